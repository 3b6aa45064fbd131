import { StyleSheet, View } from 'react-native';

import { THUMBNAIL, UNTOUCHED } from '../../constants/pages';
import type { Draft, DraftPage } from '../../types/draft';
import { Outline } from './Outline';
import { PagePicture } from './PagePicture';

interface Props {
  draft: Draft;
  page: DraftPage;
}

export function LastShot({ draft, page }: Props) {
  const { crop } = page.recipe;
  return (
    <View style={styles.shot}>
      <PagePicture
        draft={draft}
        page={page}
        recipe={UNTOUCHED}
        maxSide={THUMBNAIL.maxSide}
        label="Last photo"
      >
        {({ size }) =>
          crop && <Outline label="Edges of the last photo" quad={crop} picture={size} />
        }
      </PagePicture>
    </View>
  );
}

const styles = StyleSheet.create({
  shot: { width: 128, height: 160 },
});
