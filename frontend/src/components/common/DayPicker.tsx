import { lazyComponent } from './lazyComponent';

export const DayPicker = lazyComponent(() => import('./MonthCalendar'));
