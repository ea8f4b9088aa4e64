import { Group } from '@shopify/react-native-skia';
import { averageOverlayGeometry } from '../../../../domain/brows/averageFace';
import { BrowPair } from './BrowPair';

/** The illustrated face's own sparse brows. */
export function UnstyledBrows(): React.JSX.Element {
  return (
    <Group opacity={0.4}>
      <BrowPair
        browStyle={{ shapeId: 'natural', thickness: 0, tone: 'taupe' }}
        matrices={averageOverlayGeometry.browMatrices}
      />
    </Group>
  );
}
