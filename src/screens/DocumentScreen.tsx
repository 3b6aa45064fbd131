import { BinButtons } from '../components/bin/BinButtons';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DocumentButtons } from '../components/documents/DocumentButtons';
import { DocumentView } from '../components/documents/DocumentView';
import { OwnerButtons } from '../components/documents/OwnerButtons';
import { useGoBack } from '../hooks/useGoBack';
import { useLayout } from '../hooks/useLayout';
import { useLibrary } from '../hooks/useLibrary';
import { useOpenTab } from '../hooks/useOpenTab';
import type { ScreenProps } from '../types/navigation';

export function DocumentScreen({ route: { params } }: ScreenProps<'Document'>) {
  const { isWide, isRoomy } = useLayout();
  const goBack = useGoBack();
  const openTab = useOpenTab();
  const document = useLibrary().document(params.documentId);

  // The same for a locked document as for none, so that a link does not tell them apart.
  if (!document) {
    return (
      <Screen title="Document">
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title="This document is not available"
          message="It may have been deleted, or it may be in a locked drawer."
          action={{
            label: 'Go to Home',
            onPress: () => openTab({ screen: 'Home' }),
          }}
        />
      </Screen>
    );
  }

  const isBinned = document.status === 'binned';
  const buttons = isBinned ? (
    document.editable && <BinButtons document={document} onDeleted={goBack} />
  ) : (
    <DocumentButtons document={document} />
  );
  // A narrow header has no room for a whole name.
  const heading = !isRoomy && (
    <AppText selectable variant="heading" heading={2}>
      {document.displayName}
    </AppText>
  );

  return (
    <Screen
      title={isRoomy ? document.displayName : 'Document'}
      pageTitle="Document"
      width="full"
      scroll={false}
      actions={
        <>
          {isRoomy && buttons}
          {!isBinned && <OwnerButtons document={document} onDeleted={goBack} />}
        </>
      }
      footer={!isRoomy && buttons}
    >
      <DocumentView
        key={document.id}
        document={document}
        pageIndex={params.page ? Number(params.page) - 1 : undefined}
        sideBySide={isWide}
        heading={heading}
      />
    </Screen>
  );
}
