import { useNavigation } from '@react-navigation/native';

import { useLibrary } from '../../hooks/useLibrary';
import { useDownloadState, useFamily, useSyncStatus } from '../../hooks/useSync';
import type { LibraryDocument } from '../../types/library';
import { Banner } from '../common/Banner';
import { memberName } from './syncWords';

interface Props {
  document: LibraryDocument;
}

function OwnerNotice({ document }: Props) {
  const navigation = useNavigation();
  const owner = useFamily()?.members.find(({ id }) => id === document.ownerId);
  if (document.editable) return null;

  return owner ? (
    <Banner icon="people" message={`${memberName(owner)} added this. Only they can change it.`} />
  ) : (
    <Banner
      icon="people"
      message="Added by someone you no longer share with. To change it, keep a copy of your own."
      action={{ label: 'Keep a copy', onPress: () => navigation.navigate('Sync') }}
    />
  );
}

function DownloadNotice({ document }: Props) {
  const state = useDownloadState(document.id);
  const { phase } = useSyncStatus();

  if (!state) return null;
  if (state === 'missing' || phase === 'off' || phase === 'shut-out') {
    return <Banner tone="warning" message="Some of its pages could not be downloaded." />;
  }
  const message =
    phase === 'syncing' ? 'Its pages are on their way.' : 'Its pages will come with the next sync.';
  return <Banner icon="cloud-download" title="Downloading" message={message} />;
}

function ConflictNotice({ document }: Props) {
  const navigation = useNavigation();
  const { documents } = useLibrary();
  const copy = document.conflictOf
    ? document
    : documents.find(({ conflictOf }) => conflictOf === document.id);
  if (!copy) return null;

  return (
    <Banner
      tone="warning"
      icon="git-compare"
      title={copy === document ? 'Conflict copy' : 'There is a conflict copy'}
      message="This document was changed on two devices, so both changes were kept."
      action={{
        label: 'Compare',
        onPress: () => navigation.navigate('Conflict', { documentId: copy.id }),
      }}
    />
  );
}

export function SharedDocumentNotice({ document }: Props) {
  return (
    <>
      <OwnerNotice document={document} />
      <DownloadNotice document={document} />
      <ConflictNotice document={document} />
    </>
  );
}
