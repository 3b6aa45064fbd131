import { useBinActions } from '../../hooks/useBin';
import type { LibraryDocument } from '../../types/library';
import { ButtonRow } from '../common/ButtonRow';

interface Props {
  document: LibraryDocument;
  onDeleted?: () => void;
}

export function BinButtons({ document, onDeleted }: Props) {
  const { restore, deleteForever } = useBinActions();
  return (
    <ButtonRow
      buttons={[
        {
          label: 'Restore',
          icon: 'arrow-undo-outline',
          variant: 'outlined',
          onPress: () => restore(document),
        },
        {
          label: 'Delete forever',
          icon: 'trash-outline',
          variant: 'dangerTint',
          onPress: () => deleteForever([document], onDeleted),
        },
      ]}
    />
  );
}
