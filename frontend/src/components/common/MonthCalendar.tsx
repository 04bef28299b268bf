import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { IconButton } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { Row } from './Row';
import { Text } from './Text';

interface CalendarProps {
  /** Days are IST days, such as "2027-01-31". */
  day: string | null | undefined;
  firstDay: string;
  onChange(day: string): void;
}

const WEEKDAYS = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');

/** The library's own header cannot be used with a screen reader. */
function MonthHeader({
  month,
  addMonth,
}: {
  month: { toString(format: string): string };
  addMonth(count: number): void;
}): ReactElement {
  return (
    <>
      <Row spread>
        <IconButton
          icon="chevron-left"
          size={32}
          accessibilityLabel="Earlier month"
          onPress={() => addMonth(-1)}
        />
        <Text variant="titleMedium" bold>
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          size={32}
          accessibilityLabel="Later month"
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden style={styles.week}>
        {WEEKDAYS.map((name) => (
          <Text key={name} tone="neutral" variant="bodySmall" style={styles.weekday}>
            {name}
          </Text>
        ))}
      </Row>
    </>
  );
}

export default function MonthCalendar({ day, firstDay, onChange }: CalendarProps): ReactElement {
  const palette = usePalette();
  return (
    <Calendar
      // The calendar reads its theme only once.
      key={palette.card}
      initialDate={day || firstDay}
      minDate={firstDay}
      firstDay={1}
      hideExtraDays
      disableAllTouchEventsForDisabledDays
      markedDates={day ? { [day]: { selected: true } } : {}}
      onDayPress={({ dateString }) => onChange(dateString)}
      customHeader={MonthHeader}
      theme={{
        calendarBackground: palette.card,
        dayTextColor: palette.text,
        todayTextColor: palette.text,
        textDisabledColor: palette.fieldOutline,
        selectedDayBackgroundColor: palette.primary,
        selectedDayTextColor: palette.onPrimary,
        textDayFontWeight: '500',
      }}
    />
  );
}

const styles = StyleSheet.create({ week: { gap: 0 }, weekday: { flex: 1, textAlign: 'center' } });
