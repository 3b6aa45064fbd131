import { useBinContents } from '../../hooks/useBin';
import { useLibrary } from '../../hooks/useLibrary';
import { RowGroup } from '../common/RowGroup';
import { LinkRow } from './LinkRow';

const howMany = ({ length }: readonly unknown[]) => (length > 0 ? String(length) : undefined);

export function LibraryRows() {
  const { people, folders, vehicles } = useLibrary();
  const binned = useBinContents();

  return (
    <RowGroup label="Library">
      <LinkRow to="People" title="People" icon="people" tone="pink" value={howMany(people)} />
      <LinkRow to="Folders" title="Folders" icon="folder" tone="indigo" value={howMany(folders)} />
      <LinkRow to="Vehicles" title="Vehicles" icon="car" tone="cyan" value={howMany(vehicles)} />
      <LinkRow
        to="Export"
        title="Export"
        caption="Everything as one PDF, or as a ZIP of folders"
        icon="download"
        tone="sky"
      />
      <LinkRow
        to="RecycleBin"
        title="Recycle Bin"
        icon="trash"
        tone="red"
        value={howMany(binned)}
      />
    </RowGroup>
  );
}
