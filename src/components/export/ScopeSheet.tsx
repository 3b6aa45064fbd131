import { useLibrary } from '../../hooks/useLibrary';
import type { ExportScope } from '../../types/navigation';
import { countOf } from '../../utils/format';
import type { IconName } from '../common/Icon';
import { PickerSheet } from '../common/PickerSheet';
import { folderLook } from '../documents/folderLook';

interface Props {
  visible: boolean;
  scope: ExportScope;
  onChange: (scope: ExportScope) => void;
  onClose: () => void;
}

type GroupKey = 'personId' | 'folderId' | 'vehicleId';

/** Every key is named, so that a new choice clears the last one from the route. */
const EVERYTHING: ExportScope = {
  documentIds: undefined,
  folderId: undefined,
  personId: undefined,
  vehicleId: undefined,
};

export function ScopeSheet({ scope, ...sheet }: Props) {
  const { documents, people, folders, vehicles } = useLibrary();

  function group(key: GroupKey, id: string, label: string, icon: IconName) {
    const count = documents.filter((document) => document[key] === id).length;
    return count > 0
      ? { value: { ...EVERYTHING, [key]: id }, label, icon, caption: countOf(count, 'document') }
      : [];
  }

  const options = [
    {
      value: EVERYTHING,
      label: 'All documents',
      icon: 'library-outline' as const,
      caption: countOf(documents.length, 'document'),
    },
    ...people.flatMap(({ id, displayName }) =>
      group('personId', id, displayName, 'person-outline'),
    ),
    ...folders.flatMap(({ id, name }) => group('folderId', id, name, folderLook(id).icon)),
    ...vehicles.flatMap(({ id, label, registrationNo }) =>
      group('vehicleId', id, label || registrationNo, 'car-outline'),
    ),
  ];
  const chosen = options.find(({ value }) => JSON.stringify(value) === JSON.stringify(scope));

  return (
    <PickerSheet
      {...sheet}
      title="What to export"
      options={options}
      value={chosen?.value ?? scope}
    />
  );
}
