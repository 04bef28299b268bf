/** What the file for the bank's bulk upload can hold, with what staff call each. */
export const BANK_FIELD_NAMES = {
  name: 'Name',
  account: 'Account',
  ifsc: 'IFSC',
  net: 'Net',
  reference: 'Reference',
} as const;
export type BankField = keyof typeof BANK_FIELD_NAMES;
export const BANK_FIELDS = Object.keys(BANK_FIELD_NAMES) as BankField[];

/** As many ids as fit a request's body. */
export const MAX_RUN_INVOICES = 2000;

export const DEFAULT_BANK_COLUMNS = BANK_FIELDS.map((field) => ({
  field,
  heading: BANK_FIELD_NAMES[field] as string,
}));
