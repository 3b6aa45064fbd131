import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScanner } from '../../hooks/useScanner';
import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Shutter } from '../../types/camera';
import type { StackParams } from '../../types/navigation';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { DarkScreen } from './DarkScreen';
import { LastShot } from './LastShot';
import { Outline } from './Outline';
import { PageGuide } from './PageGuide';

interface Props {
  params: StackParams['Camera'];
  isAllowed: boolean;
  onFail: (message: string) => void;
}

export function Scanner({ params, isAllowed, onFail }: Props) {
  const { Viewfinder, draft, live, lastShot, retakenNumber, retryStoring, ...scanner } =
    useScanner(params);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<{ hasTorch: boolean }>();
  const [isTorchOn, setTorchOn] = useState(false);

  const pageCount = draft?.pages.length ?? 0;
  const handleShoot = () => shutter.current && scanner.keep(shutter.current.shoot());
  const handleDone = () =>
    navigation.dispatch(StackActions.popTo('PageEditor', { draftId: params.draftId }));

  return (
    <DarkScreen
      title={retakenNumber > 0 ? `Retake page ${retakenNumber}` : `Scan page ${pageCount + 1}`}
      action={
        camera?.hasTorch && (
          <IconButton
            icon="flashlight-outline"
            label="Torch"
            variant="stage"
            selected={isTorchOn}
            onPress={() => setTorchOn(!isTorchOn)}
          />
        )
      }
      footer={
        <>
          <View style={styles.side}>
            {lastShot && retakenNumber === 0 && (
              <Button label="Retake" variant="grey" size="small" onPress={scanner.retakeLast} />
            )}
          </View>
          <Touchable
            aria-label="Take photo"
            borderRadius={radius.full}
            disabled={!camera || scanner.busy}
            onPress={handleShoot}
            style={styles.shutter}
          >
            <View style={styles.shutterFace} />
          </Touchable>
          <View style={styles.side}>
            {pageCount > 0 && (
              <Button label={`Done (${pageCount})`} size="small" onPress={handleDone} />
            )}
          </View>
        </>
      }
    >
      {isAllowed && isFocused && (
        <Viewfinder
          ref={shutter}
          isTorchOn={isTorchOn}
          onReady={setCamera}
          onError={onFail}
          onFrame={scanner.followFrame}
        />
      )}
      {live?.outline ? (
        <Outline label="Page found" quad={live.outline} picture={live.frame} />
      ) : (
        <PageGuide />
      )}
      <View style={styles.overlay}>
        {scanner.error !== null && (
          <Banner
            tone="danger"
            message={scanner.error}
            action={retryStoring && { label: 'Retry', onPress: retryStoring }}
          />
        )}
        {draft && lastShot && <LastShot draft={draft} page={lastShot} />}
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1 },
  shutter: { width: 76, height: 76, padding: spacing.xs, borderWidth: 4, borderColor: stage.text },
  shutterFace: { flex: 1, borderRadius: radius.full, backgroundColor: stage.text },
  overlay: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.md },
});
