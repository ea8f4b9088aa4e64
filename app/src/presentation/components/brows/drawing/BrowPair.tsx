import type { BrowStyle } from '@featherline/contract/browTryOns';
import {
  type AnimatedProp,
  BlurMask,
  Group,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { buildBrowPaths } from '../../../../domain/brows/browPaths';
import { BROW_LENGTH, type Pair } from '../../../../domain/brows/browPlacement';
import { applyOpacity, hairColorsByTone } from '../../../theme/browColors';

// Opacities at each of these positions, from the inner end to the tail.
const FADE_POSITIONS = [0, 0.12, 0.34, 0.78, 1];
const TINT_OPACITIES = [0.02, 0.22, 0.4, 0.46, 0.3];
const HAIR_OPACITIES = [0.32, 0.56, 0.68, 0.66, 0.46];
const TINT_BLUR = 1.6;

function FadeGradient({
  color,
  opacities,
}: {
  color: string;
  opacities: number[];
}): React.JSX.Element {
  return (
    <LinearGradient
      start={{ x: 0, y: 0 }}
      end={{ x: BROW_LENGTH, y: 0 }}
      positions={FADE_POSITIONS}
      colors={opacities.map(opacity => applyOpacity(color, opacity))}
    />
  );
}

interface BrowPairProps {
  browStyle: BrowStyle;
  matrices: Pair<AnimatedProp<number[]>>;
}

/** Both brows, as a soft tint under hairs in three shades. A moving face changes only `matrices`. */
export function BrowPair({
  browStyle: { shapeId, thickness, tone },
  matrices,
}: BrowPairProps): React.ReactNode {
  const hairColors = hairColorsByTone[tone];
  const { outline, hairLayers } = useMemo(
    () => buildBrowPaths({ shapeId, thickness }),
    [shapeId, thickness],
  );

  return matrices.map((matrix, index) => (
    <Group key={index} matrix={matrix}>
      <Path path={outline}>
        <FadeGradient color={hairColors.dark} opacities={TINT_OPACITIES} />
        <BlurMask blur={TINT_BLUR} />
      </Path>
      {hairLayers.map(({ shade, path }) => (
        <Path key={shade} path={path}>
          <FadeGradient color={hairColors[shade]} opacities={HAIR_OPACITIES} />
        </Path>
      ))}
    </Group>
  ));
}
