import { formatDate } from '@featherline/contract/formatting/dates';
import type { SlotDay } from '@featherline/contract/slots';
import { useEffect, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';
import { HorizontalScroll } from '../common/HorizontalScroll';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const DAY_WIDTH = 56;
const DAY_STRIDE = DAY_WIDTH + spacing.sm;

interface DayOptionProps {
  day: SlotDay;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

function DayOption({
  day,
  isSelected,
  onSelect,
}: DayOptionProps): React.JSX.Element {
  const styles = useStyles();
  const isFull = day.startTimes.length === 0;
  const unselectedColor = isFull ? 'secondaryText' : 'text';
  const textProps = {
    color: isSelected ? 'onPrimary' : unselectedColor,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day.date, 'long')}${isFull ? ', no free times' : ''}`}
      onPress={() => onSelect(day.date)}
      style={[
        styles.day,
        isFull && styles.fullDay,
        isSelected && styles.selectedDay,
      ]}
    >
      <Text {...textProps} variant="caption">
        {formatDate(day.date, 'weekday')}
      </Text>
      <Text
        {...textProps}
        variant={isFull ? 'body' : 'heading'}
        style={isFull && styles.fullDayNumber}
      >
        {formatDate(day.date, 'dayOfMonth')}
      </Text>
    </Touchable>
  );
}

interface DayStripProps {
  days: SlotDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** A row of days under the name of the month that is in view. */
export function DayStrip({
  days,
  selectedDate,
  onSelect,
}: DayStripProps): React.JSX.Element {
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleDayCount = Math.floor(useWindowDimensions().width / DAY_STRIDE);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  const visibleDates = days
    .slice(firstVisibleIndex, firstVisibleIndex + visibleDayCount)
    .map(day => day.date);
  const monthDate = visibleDates.includes(selectedDate)
    ? selectedDate
    : (visibleDates[0] ?? selectedDate);

  useEffect(() => {
    const leadingDayCount = Math.floor((visibleDayCount - 1) / 2);
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedIndex - leadingDayCount) * DAY_STRIDE,
    });
  }, [selectedIndex, visibleDayCount]);

  return (
    <Section title={formatDate(monthDate, 'monthAndYear')}>
      <HorizontalScroll
        ref={scrollViewRef}
        role="radiogroup"
        aria-label="Day"

        scrollEventThrottle={100}
        onScroll={event =>
          setFirstVisibleIndex(
            Math.max(
              0,
              Math.round(event.nativeEvent.contentOffset.x / DAY_STRIDE),
            ),
          )
        }
      >
        {days.map(day => (
          <DayOption
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </HorizontalScroll>
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  day: {
    width: DAY_WIDTH,
    minHeight: 68,
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  fullDay: { backgroundColor: colors.background },
  fullDayNumber: { lineHeight: 24, textDecorationLine: 'line-through' },
  selectedDay: { backgroundColor: colors.primary },
}));
