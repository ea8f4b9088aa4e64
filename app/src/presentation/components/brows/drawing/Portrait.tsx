import type { FaceShape } from '@featherline/contract/browTryOns';
import {
  BlurMask,
  Fill,
  Group,
  Path,
  RadialGradient,
} from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { AVERAGE_FACE_CENTER } from '../../../../domain/brows/averageFace';
import { portraitColors } from '../../../theme/browColors';
import {
  EYE_OUTLINE,
  eyeballLayers,
  eyeSocketLayers,
  lashLayers,
  lipLayers,
  noseLayers,
} from './portraitFeatures';
import {
  backHairLayers,
  earLayers,
  frontHairLayers,
  NECK_OUTLINE,
  neckLayers,
  outlinesByFaceShape,
  skinLayers,
} from './portraitHead';
import type { PortraitLayer } from './portraitLayer';

const BACKDROP_GLOW_RADIUS = 420;

function BothSides({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <>
      {children}
      <Group origin={AVERAGE_FACE_CENTER} transform={[{ scaleX: -1 }]}>
        {children}
      </Group>
    </>
  );
}

function Layer({
  path,
  color,
  opacity = 1,
  blur,
  strokeWidth = 0,
}: PortraitLayer): React.JSX.Element {
  return (
    <Path
      path={path}
      color={portraitColors[color]}
      opacity={opacity}
      style={strokeWidth > 0 ? 'stroke' : 'fill'}
      strokeWidth={strokeWidth}
      strokeCap="round"
    >
      {blur !== undefined && <BlurMask blur={blur} />}
    </Path>
  );
}

function Layers({ layers }: { layers: PortraitLayer[] }): React.ReactNode {
  return layers.map((layer, index) =>
    layer.isMirrored ? (
      <BothSides key={index}>
        <Layer {...layer} />
      </BothSides>
    ) : (
      <Layer key={index} {...layer} />
    ),
  );
}

/** An illustrated face without brows. Its eyes and nose lie on the average face's contours. */
export function Portrait({
  faceShape,
}: {
  faceShape: FaceShape;
}): React.JSX.Element {
  const outline = outlinesByFaceShape[faceShape];

  return (
    <>
      <Fill>
        <RadialGradient
          c={AVERAGE_FACE_CENTER}
          r={BACKDROP_GLOW_RADIUS}
          colors={[portraitColors.backdropGlow, portraitColors.backdrop]}
        />
      </Fill>
      <Layers layers={backHairLayers} />
      <Group clip={NECK_OUTLINE}>
        <Layers layers={neckLayers} />
      </Group>
      <Layers layers={earLayers} />
      <Layer path={outline} color="skin" />
      <Group clip={outline}>
        <Layer
          path={outline}
          color="skinShade"
          strokeWidth={22}
          blur={12}
          opacity={0.6}
        />
        <Layers layers={skinLayers} />
      </Group>
      <Layers layers={noseLayers} />
      <Layers layers={lipLayers} />
      <BothSides>
        <Layers layers={eyeSocketLayers} />
        <Group clip={EYE_OUTLINE}>
          <Layers layers={eyeballLayers} />
        </Group>
        <Layers layers={lashLayers} />
      </BothSides>
      <Layers layers={frontHairLayers} />
    </>
  );
}
