import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import { useSelection } from '../../hooks/useSelection';
import type { LibraryDocument } from '../../types/library';
import { DocumentList } from '../documents/DocumentList';
import { DocumentActionsSheet } from './DocumentActionsSheet';
import { DocumentRow } from './DocumentRow';
import { ListBar } from './ListBar';
import { MoveSheet } from './MoveSheet';
import { SelectionBar } from './SelectionBar';

interface Props {
  documents: LibraryDocument[];
  openId?: string;
  /** Keep it stable, or every row is drawn again with the list. */
  onOpen: (documentId: string) => void;
  header?: ReactNode;
  footer?: ReactElement | null;
  empty?: ReactElement;
}

/** A list of documents to sort, select from and act on. */
export function DocumentBrowser({ documents, openId, onOpen, header, footer, empty }: Props) {
  const library = useLibrary();
  const selection = useSelection(documents);
  // By id, so that a sheet shuts when its document is locked away.
  const [menuId, setMenuId] = useState<string>();
  const [movingId, setMovingId] = useState<string>();
  const inMenu = library.document(menuId);
  const moving = library.document(movingId);
  const stopMoving = () => setMovingId(undefined);

  return (
    <View role="region" aria-label="Documents" style={styles.browser}>
      <DocumentList
        data={documents}
        ListHeaderComponent={
          <>
            {header}
            {documents.length > 0 && (
              <ListBar
                count={documents.length}
                onSelect={selection.ids ? undefined : () => selection.choose([])}
              />
            )}
          </>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        renderItem={({ item }) => (
          <DocumentRow
            document={item}
            open={item.id === openId}
            checked={selection.ids?.has(item.id)}
            onOpen={onOpen}
            onToggle={selection.toggle}
            onMenu={setMenuId}
          />
        )}
      />
      {selection.ids && (
        <SelectionBar
          all={documents}
          chosen={selection.chosen}
          onChoose={selection.choose}
          onDone={selection.stop}
        />
      )}
      {inMenu && (
        <DocumentActionsSheet
          document={inMenu}
          onMove={() => setMovingId(inMenu.id)}
          onClose={() => setMenuId(undefined)}
        />
      )}
      {moving && <MoveSheet documents={[moving]} onMoved={stopMoving} onClose={stopMoving} />}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
});
