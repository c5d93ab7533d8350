import { IconButton } from '@fleetbook/mobile/src/ui/icon-button';
import { Text } from '@fleetbook/mobile/src/ui/text';
import { createStyles } from '@fleetbook/mobile/src/ui/theme';
import { Touchable } from '@fleetbook/mobile/src/ui/touchable';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const COLUMN_PERCENT = 14.28;

/** Dates are YYYY-MM-DD. */
interface MonthCalendarProps {
  initialDate: string;
  selectedDate: string;
  isSelectable: (date: string) => boolean;
  onSelect: (date: string) => void;
}

export function MonthCalendar({
  initialDate,
  selectedDate,
  isSelectable,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(initialDate)));

  function renderDay(day: Date): ReactElement {
    const date = format(day, 'yyyy-MM-dd');
    const isSelected = date === selectedDate;
    return (
      <View key={date} style={styles.cell}>
        <Touchable
          aria-label={format(day, 'd MMMM yyyy')}
          disabled={!isSelectable(date)}
          style={[styles.day, isSelected && styles.selectedDay, !isSelectable(date) && styles.disabledDay]}
          onPress={() => onSelect(date)}
        >
          <Text variant="bodyMedium" tone={isSelected ? 'inverse' : 'primary'}>
            {day.getDate()}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.monthName}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={[styles.cell, styles.weekday]}>
            <Text variant="small" tone="secondary">
              {weekday}
            </Text>
          </View>
        ))}
        <View style={{ width: `${(getISODay(month) - 1) * COLUMN_PERCENT}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${COLUMN_PERCENT}%`, alignItems: 'center' },
  weekday: { paddingVertical: spacing.xs },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDay: { backgroundColor: colors.text },
  disabledDay: { opacity: 0.3 },
}));
