import type { BrowStyle, FaceShape } from '@featherline/contract/browTryOns';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../common/Button';
import { FaceShapeSheet } from './FaceShapeSheet';

interface RecommendButtonProps {
  browStyle: BrowStyle;
  getFaceShape: () => FaceShape | null;
}

/** Opens the recommendation, and first asks for the face shape when it is unknown. */
export function RecommendButton({
  browStyle,
  getFaceShape,
}: RecommendButtonProps): React.JSX.Element {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openRecommendation(faceShape: FaceShape | null): void {
    if (faceShape) {
      navigation.navigate('BrowRecommendation', { browStyle, faceShape });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Button
        label="Recommend"
        isCompact
        grow
        onPress={() => openRecommendation(getFaceShape())}
      />
      {isSheetOpen && (
        <FaceShapeSheet
          faceShape={null}
          onSelect={openRecommendation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
