import type { FaceShape } from '@featherline/contract/browTryOns';
import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';
import { FaceShapePicker } from './FaceShapePicker';

interface FaceShapeSheetProps {
  faceShape: FaceShape | null;
  onSelect: (faceShape: FaceShape) => void;
  onClose: () => void;
}

export function FaceShapeSheet({
  faceShape,
  onSelect,
  onClose,
}: FaceShapeSheetProps): React.JSX.Element {
  return (
    <Sheet title="Your face shape" onClose={onClose}>
      <Text color="secondaryText">
        Picture your face with your hair pulled back, and choose the closest
        outline.
      </Text>
      <FaceShapePicker
        faceShape={faceShape}
        onChange={selectedShape => {
          onClose();
          onSelect(selectedShape);
        }}
      />
    </Sheet>
  );
}
