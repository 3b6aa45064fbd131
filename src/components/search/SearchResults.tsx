import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useSearch } from '../../hooks/useSearch';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { LongList } from '../common/LongList';
import { SearchResult } from './SearchResult';
import { SearchStart } from './SearchStart';

interface Props {
  typed: string;
  onSearch: (query: string) => void;
}

// Every query draws its rows afresh, so few are kept ready beyond the view.
const DRAW_DISTANCE = 100;

export function SearchResults({ typed, onSearch }: Props) {
  const { query, searcher, documents, error, retry } = useSearch(typed);
  const list = useRef<FlashListRef<LibraryDocument>>(null);
  useEffect(() => list.current?.scrollToTop(), [query]);

  if (error !== null) return <ErrorState message={error} onRetry={retry} />;
  if (!query) return <SearchStart onSearch={onSearch} />;
  if (!searcher) return <LoadingState label="Searching" />;
  if (documents.length === 0) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="No results"
        message={`Nothing has all of “${query}”. Try fewer words, or the last digits of a number.`}
      />
    );
  }

  return (
    <LongList
      ref={list}
      data={documents}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <AppText role="status" variant="captionStrong" color="secondary">
          {countOf(documents.length, 'result')} for “{query}”
        </AppText>
      }
      renderItem={({ item }) => <SearchResult document={item} query={query} searcher={searcher} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm, paddingBottom: spacing.xxl },
});
