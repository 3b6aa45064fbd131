import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import { useCallback } from 'react';

import { FormScroll } from '../components/common/FormScroll';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { TwoPane } from '../components/common/TwoPane';
import { AddButton } from '../components/documents/AddButton';
import { FolderMenu } from '../components/folders/FolderMenu';
import { DocumentBrowser } from '../components/library/DocumentBrowser';
import { DocumentPane } from '../components/library/DocumentPane';
import { EmptyShelf } from '../components/library/EmptyShelf';
import { LibraryFilters } from '../components/library/LibraryFilters';
import { ShutDrawersNotice } from '../components/locks/ShutDrawersNotice';
import { useLayout } from '../hooks/useLayout';
import { useLibrary } from '../hooks/useLibrary';
import { useShelf } from '../hooks/useShelf';
import type { ScreenProps, TabParams } from '../types/navigation';

type Props = CompositeScreenProps<BottomTabScreenProps<TabParams, 'Library'>, ScreenProps<'Tabs'>>;

const LIST_SHARE = 0.34;
const MAX_LIST_WIDTH = 420;

export function LibraryScreen({ navigation, route: { params = {} } }: Props) {
  const { isWide, width } = useLayout();
  const library = useLibrary();
  // Looked up, since a link can name something that has since been merged or deleted.
  const folder = library.folder(params.folderId);
  const target = {
    folderId: folder?.id,
    personId: library.person(params.personId)?.id,
    vehicleId: library.vehicle(params.vehicleId)?.id,
  };
  const filter = { ...target, shelf: params.shelf === 'old' ? params.shelf : undefined };
  const documents = useShelf(filter);
  const open = documents.find(({ id }) => id === params.open) ?? documents[0];

  const handleOpen = useCallback(
    (documentId: string) => {
      if (isWide) navigation.setParams({ open: documentId });
      else navigation.navigate('Document', { documentId });
    },
    [isWide, navigation],
  );

  return (
    <Screen
      title={folder?.name ?? 'Library'}
      pageTitle="Library"
      width="full"
      scroll={false}
      actions={
        <>
          {folder && <FolderMenu folder={folder} />}
          <IconButton
            icon="folder-outline"
            label="Manage folders"
            onPress={() => navigation.navigate('Folders')}
          />
          {open && <AddButton target={target} />}
        </>
      }
      toolbar={
        <>
          <LibraryFilters filter={filter} onChange={(changes) => navigation.setParams(changes)} />
          {!filter.personId && <ShutDrawersNotice />}
        </>
      }
    >
      {open ? (
        <TwoPane
          compact="primary"
          primaryWidth={Math.min(width * LIST_SHARE, MAX_LIST_WIDTH)}
          primary={
            <DocumentBrowser
              key={JSON.stringify(filter)}
              documents={documents}
              openId={isWide ? open.id : undefined}
              onOpen={handleOpen}
            />
          }
          secondary={<DocumentPane document={open} />}
        />
      ) : (
        <FormScroll padded={false}>
          <EmptyShelf filter={filter} onClear={() => navigation.replaceParams({})} />
        </FormScroll>
      )}
    </Screen>
  );
}
