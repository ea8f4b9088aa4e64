import type { BrowStyle } from '@featherline/contract/browTryOns';
import { Canvas } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { OverlayGeometry } from '../../../domain/brows/overlayGeometry';
import { BrowPair } from './drawing/BrowPair';
import { MappingLines } from './drawing/MappingLines';

export interface Overlay {
  browStyle: BrowStyle;
  showsMappingLines?: boolean;
}

interface LiveOverlayProps {
  overlay: Overlay | null;
  geometry: SharedValue<OverlayGeometry>;
}

/** A transparent canvas over the camera, which Skia redraws on the UI thread when `geometry` changes. */
export function LiveOverlay({
  overlay,
  geometry,
}: LiveOverlayProps): React.JSX.Element {
  const leftMatrix = useDerivedValue(() => geometry.get().browMatrices[0]);
  const rightMatrix = useDerivedValue(() => geometry.get().browMatrices[1]);
  const linePoints = useDerivedValue(() => geometry.get().mappingLinePoints);

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      {overlay && (
        <BrowPair
          browStyle={overlay.browStyle}
          matrices={[leftMatrix, rightMatrix]}
        />
      )}
      {overlay?.showsMappingLines && <MappingLines points={linePoints} />}
    </Canvas>
  );
}
