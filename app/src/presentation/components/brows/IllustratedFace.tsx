import type { FaceShape } from '@featherline/contract/browTryOns';
import { Canvas, Group } from '@shopify/react-native-skia';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  AVERAGE_FACE_CENTER,
  averageOverlayGeometry,
} from '../../../domain/brows/averageFace';
import { useViewLayout } from '../../hooks/useViewLayout';
import { BrowPair } from './drawing/BrowPair';
import { MappingLines } from './drawing/MappingLines';
import { Portrait } from './drawing/Portrait';
import { UnstyledBrows } from './drawing/UnstyledBrows';
import type { Overlay } from './LiveOverlay';

/** The head's height at scale 1, with a margin. */
const HEAD_HEIGHT = 410;
/** Below this scale the brows are too small to judge, so a low area crops the head instead. */
const MIN_SCALE = 0.7;
const EYE_LINE_FRACTION = 0.46;

interface FaceFraming {
  /** The distance from the top of the view to the eyes. */
  eyeLineY: number;
  /** At 1 the face is 240 points wide. */
  scale: number;
}

export function fitFaceToArea({
  y,
  height,
}: {
  y: number;
  height: number;
}): FaceFraming {
  return {
    eyeLineY: y + height * EYE_LINE_FRACTION,
    scale: Math.max(MIN_SCALE, height / HEAD_HEIGHT),
  };
}

interface IllustratedFaceProps extends FaceFraming {
  faceShape: FaceShape;
  overlay: Overlay | null;
  style: StyleProp<ViewStyle>;
}

export function IllustratedFace({
  faceShape,
  overlay,
  eyeLineY,
  scale,
  style,
}: IllustratedFaceProps): React.JSX.Element {
  const [{ width }, onLayout] = useViewLayout();
  const { browMatrices, mappingLinePoints } = averageOverlayGeometry;

  return (
    <View
      accessible
      role="img"
      aria-label="The brows on a drawn face"
      style={style}
      onLayout={onLayout}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <Group
            origin={AVERAGE_FACE_CENTER}
            transform={[
              { translateX: width / 2 - AVERAGE_FACE_CENTER.x },
              { translateY: eyeLineY - AVERAGE_FACE_CENTER.y },
              { scale },
            ]}
          >
            <Portrait faceShape={faceShape} />
            {overlay ? (
              <BrowPair browStyle={overlay.browStyle} matrices={browMatrices} />
            ) : (
              <UnstyledBrows />
            )}
            {overlay?.showsMappingLines && (
              <MappingLines points={mappingLinePoints} />
            )}
          </Group>
        )}
      </Canvas>
    </View>
  );
}
