import type { FaceShape } from '@featherline/contract/browTryOns';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { labelsByFaceShape } from '../../../domain/brows/labels';
import { Button } from '../common/Button';
import { FaceShapeSheet } from './FaceShapeSheet';

interface FaceShapeButtonProps {
  faceShape: FaceShape | null;
  onChange: (faceShape: FaceShape) => void;
}

export function FaceShapeButton({
  faceShape,
  onChange,
}: FaceShapeButtonProps): React.JSX.Element {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label={
          faceShape ? `${labelsByFaceShape[faceShape]} face` : 'Face shape'
        }
        icon={ChevronDown}
        variant="secondary"
        isCompact
        grow
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FaceShapeSheet
          faceShape={faceShape}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
