import {
  type BrowShapeId,
  browShapeIdSchema,
} from '@featherline/contract/browTryOns';
import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { getItem } from '../../../domain/brows/geometry';
import { labelsByBrowShape } from '../../../domain/brows/labels';
import { cameraColors } from '../../theme/browColors';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, radius } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../common/Text';
import { BrowThumbnail } from './BrowThumbnail';

const SHAPE_IDS = browShapeIdSchema.options;
const ITEM_WIDTH = 86;
const ITEM_HEIGHT = 58;

interface ShapeCarouselProps {
  shapeId: BrowShapeId;
  onChange: (shapeId: BrowShapeId) => void;
}

export function ShapeCarousel({
  shapeId,
  onChange,
}: ShapeCarouselProps): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const selectedIndex = SHAPE_IDS.indexOf(shapeId);
  const [initialIndex] = useState(selectedIndex);

  const centerItem = useCallback(
    (relativeIndex: number) => {
      'worklet';
      return {
        transform: [
          { translateX: (width - ITEM_WIDTH) / 2 + relativeIndex * ITEM_WIDTH },
        ],
      };
    },
    [width],
  );

  function selectIndex(index: number): void {
    onChange(getItem(SHAPE_IDS, index));
    carouselRef.current?.scrollTo({ index, animated: true });
  }

  // The carousel hides all but its current item from screen readers, so they adjust the selection frame instead.
  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Brow shape"
        aria-valuemin={1}
        aria-valuemax={SHAPE_IDS.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={labelsByBrowShape[shapeId]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          selectIndex(
            (selectedIndex + step + SHAPE_IDS.length) % SHAPE_IDS.length,
          );
        }}
        style={styles.selection}
      />
      <View aria-hidden>
        <Carousel
          ref={carouselRef}
          loop
          data={SHAPE_IDS}
          defaultIndex={initialIndex}
          itemSize={ITEM_WIDTH}
          itemAnimation={centerItem}
          snapMode="nearest"
          animation={{ type: 'timing', duration: 250 }}
          style={{ width, height: ITEM_HEIGHT }}
          onSnapToItem={index => onChange(getItem(SHAPE_IDS, index))}
          renderItem={({ item, index }) => {
            const colorName = item === shapeId ? 'primary' : 'text';
            return (
              // Unlike React Native's, this Pressable takes part in the carousel's gesture arbitration.
              <Pressable
                tabIndex={-1}
                style={({ pressed }) => [
                  styles.item,
                  pressed && styles.pressedItem,
                ]}
                onPress={() => selectIndex(index)}
              >
                <BrowThumbnail shapeId={item} color={colors[colorName]} />
                <Text
                  variant="tabLabel"
                  color={colorName}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {labelsByBrowShape[item]}
                </Text>
              </Pressable>
            );
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  item: { height: ITEM_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  pressedItem: { opacity: 0.6 },
  selection: {
    position: 'absolute',
    alignSelf: 'center',
    width: ITEM_WIDTH,
    height: ITEM_HEIGHT,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: cameraColors.selection,
  },
}));
