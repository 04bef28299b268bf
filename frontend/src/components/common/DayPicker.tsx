import { onDemand } from './onDemand';

export const DayPicker = onDemand(() => import('./MonthCalendar'));
