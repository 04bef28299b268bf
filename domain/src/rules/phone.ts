import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** The E.164 form of a mobile number however it was typed, or null. India is the default country. */
export function toE164(typed: string): string | null {
  const parsed = parsePhoneNumberFromString(typed.replace(/[\s\p{Cf}]/gu, ''), {
    defaultCountry: 'IN',
    extract: false,
  });
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}

/** An office's number as it is dialled: a mobile, a landline with its area code, or a toll-free number. */
export function toOfficeNumber(typed: string): string | null {
  const digits = typed.replace(/[\s()-]/g, '');
  if (/^1800\d{6,7}$/.test(digits)) return digits;
  const national = /^(?:\+91|0)?([1-9]\d{9})$/.exec(digits)?.[1];
  return national ? `+91${national}` : null;
}
