import { type AnimatedProp, Group, Points } from '@shopify/react-native-skia';
import type { Point } from '../../../../domain/brows/geometry';
import { cameraColors } from '../../../theme/browColors';

/** The dark edge keeps the lines visible on light skin. */
export function MappingLines({
  points,
}: {
  points: AnimatedProp<Point[]>;
}): React.JSX.Element {
  return (
    <Group style="stroke" strokeCap="round">
      <Points
        points={points}
        mode="lines"
        color={cameraColors.mappingLineEdge}
        strokeWidth={2.5}
      />
      <Points
        points={points}
        mode="lines"
        color={cameraColors.mappingLine}
        strokeWidth={1.2}
      />
    </Group>
  );
}
