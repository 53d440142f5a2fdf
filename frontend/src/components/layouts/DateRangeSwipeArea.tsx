import { addCalendarDays, type DateRange } from '@shiftlark/domain/businessDate';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** The drag distance that activates a swipe (horizontal) or a scroll (vertical). */
const DIRECTION_THRESHOLD = 16;
const MIN_SWIPE_DISTANCE = 60;

interface DateRangeSwipeAreaProps {
  range: DateRange;
  onSelectDate: (date: string) => void;
  children: ReactNode;
}

/** A swipe to the left shows the next range, and one to the right the previous range. */
export function DateRangeSwipeArea({
  range,
  onSelectDate,
  children,
}: DateRangeSwipeAreaProps): ReactNode {
  const swipe = Gesture.Pan()
    .withTestId('rangeSwipe')
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted) return;
      if (translationX <= -MIN_SWIPE_DISTANCE) onSelectDate(addCalendarDays(range.to, 1));
      if (translationX >= MIN_SWIPE_DISTANCE) onSelectDate(addCalendarDays(range.from, -1));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
