import { formatIstDate } from './ist';

const FORMS = {
  registration: /^(TOR\/)?PRM\/KA\/RERA\/\d{4}\/\d{3}\/PR\/\d{6}\/\d{6}$/,
  agent: /^[A-Z\d/]+\/AG\/[A-Z\d/]+$/,
  application: /^((TOR\/)?ACK|PR\/KN)\/[A-Z\d/]+$/,
};
type NumberKind = keyof typeof FORMS;

export const EXAMPLE_REGULATOR_ID = 'PRM/KA/RERA/1251/446/PR/190826/008878';

/** What a number in its stored form stands for. Only a registration can be verified. */
export function regulatorIdKind(number: string): NumberKind | undefined {
  return (Object.keys(FORMS) as NumberKind[]).find((kind) => FORMS[kind].test(number));
}

/** The stored form of a Karnataka RERA number, typed in any case and with stray spaces. Null if it is none. */
export function toRegulatorId(typed: string): string | null {
  const number = typed.replace(/[\s\u200b]/g, '').toUpperCase();
  return regulatorIdKind(number) ? number : null;
}

/** Staff are shown the registrations that end within this many days. */
export const ENDING_SOON_DAYS = 30;

export interface Validity {
  rera_valid_until: string | null;
  completed: boolean;
}

/** Why a registration is over on the day `today`, or null. It holds through its last day, and for good once completed. */
export function lapseReason({ rera_valid_until, completed }: Validity, today: string): string | null {
  if (completed || !rera_valid_until || rera_valid_until >= today) return null;
  return `Its registration ended on ${formatIstDate(rera_valid_until)}, and it is not marked completed`;
}
