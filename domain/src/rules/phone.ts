import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** The E.164 form of a mobile number however it was typed, or null. India is the default country. */
export function toE164(typed: string): string | null {
  const parsed = parsePhoneNumberFromString(typed.replace(/[\s\p{Cf}]/gu, ''), {
    defaultCountry: 'IN',
    extract: false,
  });
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}
