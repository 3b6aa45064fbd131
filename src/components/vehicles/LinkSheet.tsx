import { useState } from 'react';

import { useLibrary } from '../../hooks/useLibrary';
import { useVehicleActions } from '../../hooks/useVehicles';
import { kindFacts } from '../../reading/catalogue';
import type { Library, LibraryDocument, Vehicle } from '../../types/library';
import { numberKey } from '../../utils/documents';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CheckRow } from '../common/CheckRow';
import { RowGroup } from '../common/RowGroup';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { deadlineIcon } from '../reminders/deadlineIcon';

interface Props {
  vehicle: Vehicle;
  onClose: () => void;
}

const MOST_SHOWN = 30;

const isVehicleKind = ({ kind }: LibraryDocument) => kindFacts(kind).vehicleSlot !== null;

/** Vehicle papers first. The order ignores the links, so that no row moves when it is ticked. */
function findByName(documents: LibraryDocument[], query: string) {
  const words = query.split(/\s+/).map(numberKey).filter(Boolean);
  return documents
    .filter(({ displayName }) => words.every((word) => numberKey(displayName).includes(word)))
    .sort((one, other) => Number(isVehicleKind(other)) - Number(isVehicleKind(one)));
}

/** Why its link cannot be changed here. */
function obstacleOf(document: LibraryDocument, vehicle: Vehicle, library: Library) {
  if (!document.editable) return 'Only the family member who added it can link it';
  const followsPolicy = library.document(document.policyId)?.vehicleId === vehicle.id;
  return followsPolicy && document.vehicleId === vehicle.id ? 'Goes with its policy' : null;
}

export function LinkSheet({ vehicle, onClose }: Props) {
  const library = useLibrary();
  const { link } = useVehicleActions();
  const [query, setQuery] = useState('');
  const matches = findByName(library.documents, query);

  function renderRow(document: LibraryDocument) {
    const obstacle = obstacleOf(document, vehicle, library);
    const isLinked = document.vehicleId === vehicle.id;
    const elsewhere = isLinked ? undefined : library.vehicle(document.vehicleId);
    return (
      <CheckRow
        key={document.id}
        icon={deadlineIcon(document)}
        tone={isLinked ? 'cyan' : 'neutral'}
        title={document.displayName}
        caption={obstacle ?? (elsewhere && `Now with ${elsewhere.label}`)}
        checked={isLinked}
        disabled={obstacle !== null}
        onChange={(checked) => link(document, checked ? vehicle : null)}
      />
    );
  }

  return (
    <Sheet
      visible
      title="Link documents"
      caption={`Tick the papers that belong to ${vehicle.label}`}
      onClose={onClose}
      footer={<Button label="Done" size="large" onPress={onClose} />}
    >
      <SearchField
        label="Find by name"
        placeholder="Find by name"
        value={query}
        onChangeText={setQuery}
      />
      {matches.length > 0 ? (
        <RowGroup
          footnote={matches.length > MOST_SHOWN ? 'Type a name to find the others.' : undefined}
        >
          {matches.slice(0, MOST_SHOWN).map(renderRow)}
        </RowGroup>
      ) : (
        <AppText color="secondary" align="center">
          {query ? 'No document has that name.' : 'Add a document first, then link it here.'}
        </AppText>
      )}
    </Sheet>
  );
}
