import { StyleSheet, View } from 'react-native';

import { PREVIEW_SIDE, UNTOUCHED } from '../../constants/pages';
import { useCrop } from '../../hooks/useCrop';
import { spacing } from '../../theme/spacing';
import type { Draft, DraftPage } from '../../types/draft';
import { Button } from '../common/Button';
import { CropFrame } from './CropFrame';
import { DarkScreen } from './DarkScreen';
import { PagePicture } from './PagePicture';

interface Props {
  draft: Draft;
  page: DraftPage;
}

export function CropView({ draft, page }: Props) {
  const crop = useCrop(draft.id, page);
  const uncropped = { ...UNTOUCHED, rotation: page.recipe.rotation };

  return (
    <DarkScreen
      title="Crop"
      action={<Button label="Apply crop" icon="checkmark" onPress={crop.apply} />}
      footer={
        <>
          <Button label="Find edges" icon="scan-outline" variant="grey" onPress={crop.findEdges} />
          <Button
            label="Whole image"
            icon="expand-outline"
            variant="grey"
            onPress={crop.keepWhole}
          />
        </>
      }
    >
      <View style={styles.room}>
        <PagePicture
          draft={draft}
          page={page}
          recipe={uncropped}
          maxSide={PREVIEW_SIDE}
          label="The page before cropping"
        >
          {(picture) => <CropFrame {...picture} corners={crop.corners} onMove={crop.moveCorner} />}
        </PagePicture>
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, padding: spacing.xxl },
});
