import type { ReactElement } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { usePalette } from '../../hooks/usePalette';
import { Icon } from './Icon';

interface CalendarProps {
  /** Days are IST days, such as "2027-01-31". */
  day: string | null | undefined;
  firstDay: string;
  onChange(day: string): void;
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
      renderArrow={(direction: 'left' | 'right') => (
        <Icon name={`chevron-${direction}`} color={palette.primaryText} />
      )}
      theme={{
        calendarBackground: palette.card,
        monthTextColor: palette.text,
        dayTextColor: palette.text,
        todayTextColor: palette.text,
        textSectionTitleColor: palette.quietText,
        textDisabledColor: palette.fieldOutline,
        selectedDayBackgroundColor: palette.primary,
        selectedDayTextColor: palette.onPrimary,
        textDayFontWeight: '500',
        textMonthFontWeight: '700',
      }}
    />
  );
}
