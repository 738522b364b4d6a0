import type { DatePickerProps } from '@/platform/datePicker/types';
import { toDateString } from '@/shared/format/dates';
import { IconButton } from '@/shared/ui/IconButton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import {
  addDays,
  addMonths,
  format,
  isSameMonth,
  isToday,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

const DAYS_PER_WEEK = 7;
/** The most that a month spans. A constant count keeps the arrows still between months. */
const WEEK_COUNT = 6;

interface DayButtonProps {
  date: Date;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ date, isSelected, onPress }: DayButtonProps): ReactNode {
  const unselectedClass = isToday(date) ? 'bg-brand-subtle' : '';
  return (
    <Pressable
      role="button"
      aria-label={format(date, 'MMMM d, yyyy')}
      onPress={onPress}
      className="active:opacity-60"
      style={styles.cell}
    >
      <View className={isSelected ? 'bg-primary' : unselectedClass} style={styles.day}>
        <Text variant="rowTitle" color={isSelected ? 'primary-foreground' : 'foreground'}>
          {date.getDate()}
        </Text>
      </View>
    </Pressable>
  );
}

/** Stands in for the system date picker. */
export function CalendarSheet({
  title,
  initialDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(initialDate)));
  const dates = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(startOfWeek(month), index),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="outlined"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="cardTitle">{format(month, 'MMMM yyyy')}</Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="outlined"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <View key={date.getDay()} style={styles.cell}>
            <Text variant="timestamp">{format(date, 'EEEEE')}</Text>
          </View>
        ))}
      </View>
      <View style={styles.grid}>
        {dates.map((date) => {
          const dateString = toDateString(date);
          if (!isSameMonth(date, month)) return <View key={dateString} style={styles.cell} />;
          return (
            <DayButton
              key={dateString}
              date={date}
              isSelected={dateString === initialDate}
              onPress={() => onSelect(dateString)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The negative margin keeps the cells 44 points wide on the narrowest phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -14 },
  cell: {
    width: `${100 / DAYS_PER_WEEK}%`,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
});
