import {
  Canvas,
  Group,
  ImageFormat,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type {
  CameraPreviewProps,
  FacePhoto,
} from '../../app/src/domain/brows/adapters';
import { AVERAGE_FACE_CENTER } from '../../app/src/domain/brows/averageFace';
import { Portrait } from '../../app/src/presentation/components/brows/drawing/Portrait';
import { renderImage } from '../../app/src/presentation/components/brows/drawing/renderImage';
import { UnstyledBrows } from '../../app/src/presentation/components/brows/drawing/UnstyledBrows';
import { portraitColors } from '../../app/src/presentation/theme/browColors';
import { buildPosedFace, type FacePose, getSwayingPose } from './fakeFace';

const FRAME_INTERVAL_MS = 1000 / 30;
const PHOTO_SIZE = { width: 720, height: 1280 };
const PHOTO_POSE: FacePose = {
  center: { x: 360, y: 560 },
  rollRadians: 0.04,
  scale: 1.9,
};
const PICTURE_SIZE = { width: 900, height: 1500 };
const PICTURE_POSE: FacePose = {
  center: { x: PICTURE_SIZE.width / 2, y: PICTURE_SIZE.height / 2 },
  rollRadians: 0,
  scale: 1.2,
};

/** Tests and the preview page set the first two fields and read the others. */
export interface FakeCameraState {
  hasFrontCamera: boolean;
  isFaceDetectable: boolean;
  isRunning: boolean;
  frameCount: number;
}

function drawPortrait({
  center,
  rollRadians,
  scale,
}: FacePose): React.JSX.Element {
  const transform: Transforms3d = [
    { translate: [center.x, center.y] },
    { rotate: rollRadians },
    { scale },
    { translate: [-AVERAGE_FACE_CENTER.x, -AVERAGE_FACE_CENTER.y] },
  ];
  return (
    <Group transform={transform}>
      <Portrait faceShape="oval" />
      <UnstyledBrows />
    </Group>
  );
}

// The picture is drawn once and moved as a view, because its blurs are slow in a browser without a GPU.
const picture = (
  <Canvas style={PICTURE_SIZE}>{drawPortrait(PICTURE_POSE)}</Canvas>
);

async function renderPhoto(): Promise<FacePhoto> {
  const image = await renderImage(drawPortrait(PHOTO_POSE), PHOTO_SIZE);
  return {
    jpegBytes: image.encodeToBytes(ImageFormat.JPEG),
    contours: buildPosedFace(PHOTO_POSE).contours,
  };
}

/** Shows the illustrated face in motion, and reports its contours as the detector would. */
export function FakeCameraPreview({
  ref,
  isActive,
  onFrame,
  onError,
  state,
}: CameraPreviewProps & { state: FakeCameraState }): React.JSX.Element {
  const windowSize = useWindowDimensions();
  const pose = useSharedValue(getSwayingPose(windowSize, Date.now()));
  const pictureStyle = useAnimatedStyle(() => {
    const { center, rollRadians, scale } = pose.get();
    return {
      transform: [
        { translateX: center.x - PICTURE_POSE.center.x },
        { translateY: center.y - PICTURE_POSE.center.y },
        { rotate: `${rollRadians}rad` },
        { scale: scale / PICTURE_POSE.scale },
      ],
    };
  });

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => (state.isFaceDetectable ? renderPhoto() : null),
  }));

  useEffect(() => {
    if (!isActive) {
      return;
    }
    if (!state.hasFrontCamera) {
      onError();
      return;
    }
    state.isRunning = true;
    const timer = setInterval(() => {
      const framePose = getSwayingPose(windowSize, Date.now());
      pose.set(framePose);
      state.frameCount += 1;
      onFrame(state.isFaceDetectable ? buildPosedFace(framePose) : null);
    }, FRAME_INTERVAL_MS);

    return () => {
      state.isRunning = false;
      clearInterval(timer);
    };
  }, [isActive, onError, onFrame, pose, state, windowSize]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Animated.View style={[PICTURE_SIZE, pictureStyle]}>
        {picture}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: portraitColors.backdrop },
});
