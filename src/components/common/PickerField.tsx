import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { FIELD_HEIGHT, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  hint?: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a list to choose from. */
export function PickerField({ label, value, placeholder = 'Choose', icon, hint, onPress }: Props) {
  const { colors } = useTheme();
  const shown = value || placeholder;
  return (
    <FieldFrame label={label} note={hint}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        borderRadius={radius.md}
        onPress={onPress}
        style={[styles.box, { backgroundColor: colors.card, borderColor: colors.borderStrong }]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <AppText
          variant="bodyLarge"
          color={value ? undefined : 'secondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {shown}
        </AppText>
        <Icon name="chevron-down" size={18} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
