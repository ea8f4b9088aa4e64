import type { BrowShapeId } from '@featherline/contract/browTryOns';
import { memo, useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { buildBrowPaths } from '../../../domain/brows/browPaths';

interface BrowThumbnailProps {
  shapeId: BrowShapeId;
  color: string;
}

/** Drawn as SVG, because each Skia canvas would hold its own GPU surface. */
export const BrowThumbnail = memo(function BrowThumbnail({
  shapeId,
  color,
}: BrowThumbnailProps): React.JSX.Element {
  const { outline, hairLayers } = useMemo(
    () => buildBrowPaths({ shapeId, thickness: 0.4 }),
    [shapeId],
  );

  return (
    <Svg width={62} height={24} viewBox="-4 -21 110 42">
      <G transform="scale(1 -1)" fill={color}>
        <Path d={outline} fillOpacity={0.4} />
        {hairLayers.map(({ shade, path }) => (
          <Path key={shade} d={path} />
        ))}
      </G>
    </Svg>
  );
});
