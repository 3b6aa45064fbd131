import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useLoaded } from '../../hooks/useLoaded';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import type { Searcher } from '../../types/search';
import { AppText } from '../common/AppText';
import { DocumentCard } from '../documents/DocumentCard';
import { NumberChip } from './NumberChip';

interface Props {
  document: LibraryDocument;
  query: string;
  searcher: Searcher;
}

export const SearchResult = memo(function SearchResult({ document, query, searcher }: Props) {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const number = searcher.numberFor(document, query);
  const { value: snippet, error } = useLoaded(`${document.id} ${document.revision} ${query}`, () =>
    searcher.snippetFor(document, query),
  );
  const marked = [styles.match, { color: tones.accent.ink, backgroundColor: tones.accent.tint }];

  const handleOpen = () =>
    navigation.navigate('Document', {
      documentId: document.id,
      ...(snippet && { page: String(snippet.pageIndex + 1) }),
    });

  return (
    <View style={styles.result}>
      <DocumentCard document={document} onPress={handleOpen}>
        {error !== null && (
          <AppText variant="caption" color="danger">
            {error}
          </AppText>
        )}
        {snippet && (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {document.pages.length > 1 && `Page ${snippet.pageIndex + 1}: `}
            {snippet.parts.map(({ text, isMatch }, index) => (
              <Fragment key={index}>
                {isMatch ? <Text style={marked}>{text}</Text> : text}{' '}
              </Fragment>
            ))}
          </AppText>
        )}
      </DocumentCard>
      {number && <NumberChip document={document} number={number} />}
    </View>
  );
});

const styles = StyleSheet.create({
  result: { marginTop: spacing.sm },
  match: { fontWeight: '700' },
});
