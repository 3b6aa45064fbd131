import { StyleSheet, View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import type { Review } from '../../hooks/useReview';
import { spacing } from '../../theme/spacing';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { folderLook } from '../documents/folderLook';

interface Props {
  review: Review;
  fileName: string;
}

/** The whole outcome at a glance, so that a right proposal is saved without scrolling. */
export function NameCard({ review: { filing, change }, fileName }: Props) {
  const { name, form, edition, doubtful } = filing;
  const folder = useLibrary().folder(form.folderId);

  return (
    <RowGroup>
      <View style={styles.name}>
        <AppText variant="overline" color="accent">
          Saves as
        </AppText>
        <AppText variant="heading" heading={2}>
          {name}
        </AppText>
        <View style={styles.facts}>
          {folder && <Pill label={folder.name} {...folderLook(folder.id)} />}
          {form.expiry !== '' && <Pill label={`Until ${form.expiry}`} icon="alarm-outline" />}
          {edition && (
            <Pill
              label={edition.isReplaced ? 'Renewal' : 'Older copy'}
              icon="refresh"
              tone="neutral"
            />
          )}
          {doubtful.length > 0 && (
            <Pill
              label={`Check ${countOf(doubtful.length, 'field')} below`}
              icon="warning"
              tone="warning"
            />
          )}
        </View>
      </View>
      <SwitchRow
        title="Keep original filename"
        caption={fileName}
        value={form.useOriginalName}
        onValueChange={(useOriginalName) => change({ useOriginalName })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  name: { gap: spacing.xs, padding: spacing.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
