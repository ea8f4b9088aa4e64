import type { BrowStyle, FaceShape } from '@featherline/contract/browTryOns';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import type { CameraPreviewHandle } from '../../../domain/brows/adapters';
import { FaceShapeButton } from '../../components/brows/FaceShapeButton';
import {
  fitFaceToArea,
  IllustratedFace,
} from '../../components/brows/IllustratedFace';
import { LiveOverlay } from '../../components/brows/LiveOverlay';
import { PhotoReview } from '../../components/brows/PhotoReview';
import { PreviewHeader } from '../../components/brows/PreviewHeader';
import {
  CameraProblemHint,
  PreviewHint,
} from '../../components/brows/PreviewHint';
import { RecommendButton } from '../../components/brows/RecommendButton';
import { StylePanel } from '../../components/brows/StylePanel';
import { Button } from '../../components/common/Button';
import { useCaptureBrowPhoto } from '../../hooks/useBrowPhoto';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import { useDeviceAdapters } from '../../hooks/useDeviceAdapters';
import { useFaceTracking } from '../../hooks/useFaceTracking';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useViewLayout } from '../../hooks/useViewLayout';
import { ThemeContext } from '../../theme/ThemeProvider';
import { themes } from '../../theme/themes';

const INITIAL_BROW_STYLE: BrowStyle = {
  shapeId: 'soft_arch',
  thickness: 0.5,
  tone: 'dark_brown',
};

export function TryBrowsScreen(): React.JSX.Element {
  const { camera } = useDeviceAdapters();
  const isScreenActive = useIsScreenActive();
  const { status, reportFailure } = useCameraStatus(isScreenActive);
  const previewRef = useRef<CameraPreviewHandle>(null);
  const capture = useCaptureBrowPhoto(previewRef);
  const isCameraActive = isScreenActive && !capture.data;
  const { geometry, isFaceVisible, trackFrame, getFaceShape } =
    useFaceTracking(isCameraActive);
  const [faceArea, onFaceAreaLayout] = useViewLayout();
  const [browStyle, setBrowStyle] = useState(INITIAL_BROW_STYLE);
  const [chosenFaceShape, setChosenFaceShape] = useState<FaceShape | null>(
    null,
  );
  const [showsMappingLines, setShowsMappingLines] = useState(false);
  const [isComparing, setIsComparing] = useState(false);

  const hasCameraProblem = status === 'denied' || status === 'failed';
  const overlay = isComparing ? null : { browStyle, showsMappingLines };

  return (
    <ThemeContext value={themes.dark}>
      <View style={styles.screen}>
        {isScreenActive && <StatusBar barStyle="light-content" />}
        {status === 'available' && (
          <>
            <camera.Preview
              ref={previewRef}
              isActive={isCameraActive}
              onFrame={trackFrame}
              onError={reportFailure}
            />
            <LiveOverlay
              overlay={isFaceVisible ? overlay : null}
              geometry={geometry}
            />
          </>
        )}
        {hasCameraProblem && (
          <IllustratedFace
            {...fitFaceToArea(faceArea)}
            faceShape={chosenFaceShape ?? 'oval'}
            overlay={overlay}
            style={StyleSheet.absoluteFill}
          />
        )}

        <PreviewHeader
          browStyle={browStyle}
          showsMappingLines={showsMappingLines}
          onToggleMappingLines={() => setShowsMappingLines(!showsMappingLines)}
        />
        <Pressable
          role="button"
          aria-label="Press and hold to compare"
          style={styles.faceArea}
          onLayout={onFaceAreaLayout}
          onPressIn={() => setIsComparing(true)}
          onPressOut={() => setIsComparing(false)}
        />
        {status === 'available' && (
          <PreviewHint
            message={
              isFaceVisible
                ? 'Press and hold to compare'
                : 'Move into good light and face the camera'
            }
          />
        )}
        {hasCameraProblem && <CameraProblemHint problem={status} />}

        <StylePanel
          browStyle={browStyle}
          onChange={changes =>
            setBrowStyle(current => ({ ...current, ...changes }))
          }
        >
          {hasCameraProblem ? (
            <FaceShapeButton
              faceShape={chosenFaceShape}
              onChange={setChosenFaceShape}
            />
          ) : (
            <Button
              label="Capture"
              icon={CameraIcon}
              variant="secondary"
              isCompact
              grow
              disabled={!isFaceVisible}
              isLoading={capture.isPending}
              onPress={() => capture.mutate(browStyle)}
            />
          )}
          <RecommendButton
            browStyle={browStyle}
            getFaceShape={
              hasCameraProblem ? () => chosenFaceShape : getFaceShape
            }
          />
        </StylePanel>

        {capture.data && (
          <PhotoReview image={capture.data} onClose={capture.reset} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themes.dark.colors.background },
  faceArea: { flex: 1 },
});
