import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../theme/radius';
import { MIN_TARGET } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { DocumentCard } from '../documents/DocumentCard';

interface Props {
  document: LibraryDocument;
  /** Shown in the pane beside the list. */
  open: boolean;
  /** `undefined` unless documents are being selected. */
  checked: boolean | undefined;
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
  onMenu: (id: string) => void;
}

export const DocumentRow = memo(function DocumentRow(props: Props) {
  const { document, open, checked, onOpen, onToggle, onMenu } = props;
  const handleToggle = () => onToggle(document.id);

  const control =
    checked === undefined ? (
      <IconButton
        icon="ellipsis-vertical"
        label="More actions"
        color="secondary"
        onPress={() => onMenu(document.id)}
      />
    ) : (
      <Touchable
        role="checkbox"
        aria-label={document.displayName}
        aria-checked={checked}
        borderRadius={radius.full}
        onPress={handleToggle}
        style={styles.checkbox}
      >
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={checked ? 'accent' : 'secondary'}
        />
      </Touchable>
    );

  return (
    <DocumentCard
      document={document}
      selected={checked ?? open}
      onPress={checked === undefined ? () => onOpen(document.id) : handleToggle}
      onLongPress={handleToggle}
      trailing={control}
    />
  );
});

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
