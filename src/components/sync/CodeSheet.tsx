import { StyleSheet } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { useShare } from '../../hooks/useShare';
import { useSyncActions } from '../../hooks/useSync';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { ShareCode } from '../../types/sync';
import { formatMoment } from '../../utils/calendar';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../common/Sheet';
import { QrCode } from './QrCode';

interface Props {
  code: ShareCode;
  onClose: () => void;
}

const WORDS = {
  device: {
    title: 'Add your other device',
    how: 'Point that phone’s camera here, or choose Join in Paperkin and type the code.',
    warning: 'Drawer locks do not travel. Set them again on that device.',
  },
  family: {
    title: 'Invite a family member',
    how: 'They point their phone’s camera here, or choose Join in Paperkin and type the code.',
    warning: 'They will see every document, in every drawer. Drawer locks do not travel.',
  },
  recovery: {
    title: 'Your recovery code',
    how: 'Print it or write it down, and keep it away from this device.',
    warning: 'Anyone who has it can read your library. We cannot show it again or replace it.',
  },
};

export function CodeSheet({ code, onClose }: Props) {
  const { colors } = useTheme();
  const { recoverySheet } = useSyncActions();
  const { copyText, shareFile, shareText } = useShare();
  const { attempt } = useFeedback();
  const { kind, text, link, expiresAt } = code;
  const { title, how, warning } = WORDS[kind];

  const print = {
    label: 'Print or save',
    onPress: () => attempt(async () => shareFile(await recoverySheet(code))),
  };
  const send = {
    label: 'Send',
    onPress: () => shareText(`In Paperkin, choose Join and enter this code: ${text}`),
  };

  return (
    <Sheet
      visible
      title={title}
      caption={expiresAt ? `Works once. Expires: ${formatMoment(expiresAt)}` : 'Does not expire'}
      onClose={onClose}
      footer={
        <ButtonRow
          buttons={[
            { label: 'Copy code', size: 'medium', onPress: () => copyText(text, 'Code') },
            { ...(kind === 'recovery' ? print : send), size: 'medium', variant: 'filled' },
          ]}
        />
      }
    >
      <QrCode text={link} />
      <AppText
        selectable
        variant="subtitle"
        align="center"
        style={[styles.code, { backgroundColor: colors.inset }]}
      >
        {text}
      </AppText>
      <AppText color="secondary" align="center">
        {how}
      </AppText>
      <Banner tone="warning" message={warning} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs, borderRadius: radius.md },
});
