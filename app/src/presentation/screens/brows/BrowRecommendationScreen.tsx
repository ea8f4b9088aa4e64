import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  formatToneAndThickness,
  labelsByBrowShape,
} from '../../../domain/brows/labels';
import { recommendationsByFaceShape } from '../../../domain/brows/recommendation';
import { BookingClosedState } from '../../components/booking/ServicePicker';
import { FaceShapePicker } from '../../components/brows/FaceShapePicker';
import {
  fitFaceToArea,
  IllustratedFace,
} from '../../components/brows/IllustratedFace';
import { RecommendedService } from '../../components/brows/RecommendedService';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Flex';
import { Notice } from '../../components/common/Notice';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Section } from '../../components/common/Section';
import {
  type Option,
  SegmentedControl,
} from '../../components/common/SegmentedControl';
import { Caption, Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { useBookBrowTryOn } from '../../hooks/useBookBrowTryOn';
import { useServices } from '../../hooks/useServices';
import { useStudio } from '../../hooks/useStudio';
import type { StackScreenProps } from '../../navigation/routes';
import { COMPACT_MAX_FONT_SCALE, radius } from '../../theme/metrics';

const DRAWING_TO_WINDOW_HEIGHT = 0.36;
const HAIR_CROP_HEIGHT = 52;

type ShapeSource = 'suggested' | 'previewed';

const shapeSourceOptions: Option<ShapeSource>[] = [
  { value: 'suggested', label: 'Suggested' },
  { value: 'previewed', label: 'Your pick' },
];

export function BrowRecommendationScreen({
  route: { params },
}: StackScreenProps<'BrowRecommendation'>): React.JSX.Element {
  const { bookingOpen } = useStudio();
  const servicesQuery = useServices();
  const { bookTryOn, isPending } = useBookBrowTryOn();
  const height = useWindowDimensions().height * DRAWING_TO_WINDOW_HEIGHT;
  const [faceShape, setFaceShape] = useState(params.faceShape);
  const [shapeSource, setShapeSource] = useState<ShapeSource>('suggested');

  const recommendation = recommendationsByFaceShape[faceShape];
  const { shapeId } =
    shapeSource === 'suggested' ? recommendation : params.browStyle;
  const browStyle = { ...params.browStyle, shapeId };
  const service = servicesQuery.data?.find(({ browStyleTags }) =>
    browStyleTags.includes(shapeId),
  );

  return (
    <Screen
      toolbar={
        <Text variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Your recommendation
        </Text>
      }
      footer={
        bookingOpen &&
        servicesQuery.data && (
          <>
            {service && <RecommendedService service={service} />}
            <Button
              label={service ? 'Book this' : 'See the brow menu'}
              requiresConnection
              isLoading={isPending}
              onPress={() => bookTryOn({ ...browStyle, faceShape })}
            />
          </>
        )
      }
    >
      <IllustratedFace
        {...fitFaceToArea({
          y: -HAIR_CROP_HEIGHT,
          height: height + HAIR_CROP_HEIGHT,
        })}
        faceShape={faceShape}
        overlay={{ browStyle }}
        style={[styles.drawing, { height }]}
      />
      <Column gap="xs">
        <ScreenTitle
          title={labelsByBrowShape[shapeId]}
          subtitle={
            shapeId === recommendation.shapeId
              ? recommendation.reason
              : 'The shape that you chose in the preview.'
          }
        />
        <Text variant="captionBold" color="primary">
          {formatToneAndThickness(browStyle)}
        </Text>
      </Column>
      {params.browStyle.shapeId !== recommendation.shapeId && (
        <SegmentedControl
          options={shapeSourceOptions}
          value={shapeSource}
          onChange={setShapeSource}
        />
      )}
      {bookingOpen ? (
        <QueryBoundary query={servicesQuery} skeletonHeights={[72]}>
          {() =>
            !service && (
              <Notice message="No service is matched to this shape yet. Choose one from the brow menu, and your artist will see this look." />
            )
          }
        </QueryBoundary>
      ) : (
        <BookingClosedState />
      )}
      <Section title="Your face shape">
        <FaceShapePicker
          faceShape={faceShape}
          onChange={selectedShape => {
            setFaceShape(selectedShape);
            setShapeSource('suggested');
          }}
        />
        <Caption>Not quite you? Choose the closest outline.</Caption>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  drawing: { borderRadius: radius.sheet, overflow: 'hidden' },
});
