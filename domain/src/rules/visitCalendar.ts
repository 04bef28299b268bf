import type { Lead } from '../schemas/lead';
import { istDay } from './ist';

/** A line holds 75 bytes, and a character can take four. */
const FOLD = /[\x20-\x7e]{1,74}|[^\x20-\x7e]{1,18}/gu;

const compact = (time: string): string => time.replace(/[-:]|\.\d+/g, '');
const asText = (text: string): string => text.replace(/[\\;,]/g, '\\$&').replace(/\p{Cc}+/gu, ' ');

/** The visit in iCalendar (RFC 5545). Its id stays the same, so adding it again replaces the old time. */
export function visitCalendar(
  { id, project, stage, all_day, visit_slot_start, visit_slot_end }: Lead,
  now: string,
): string {
  const time = (at: string): string => (all_day ? `;VALUE=DATE:${compact(istDay(at))}` : `:${compact(at)}`);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Real Estate Lead//Visits//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${compact(now)}`,
    `DTSTART${time(visit_slot_start)}`,
    `DTEND${time(visit_slot_end)}`,
    `SUMMARY:${asText(`Site visit: ${project.name}`)}`,
    `LOCATION:${asText(`${project.name}, ${project.locality}`)}`,
    `GEO:${project.lat};${project.lng}`,
    `STATUS:${stage === 'lost' ? 'CANCELLED' : 'CONFIRMED'}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${line.match(FOLD)?.join('\r\n ')}\r\n`).join('');
}
