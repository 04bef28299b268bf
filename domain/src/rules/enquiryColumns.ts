/** What a column of an enquiry file can hold. */
export const COLUMN_LABELS = {
  phone: 'Mobile number',
  name: 'Name',
  time: 'Time of enquiry',
  campaign: 'Campaign',
  consent: 'Consent',
  budget: 'Budget',
  configuration: 'Configuration',
  areas: 'Areas',
  timing: 'Planning to buy',
  city: 'City',
  note: 'Note for the caller',
  ignored: 'Not imported',
};
export type ColumnField = keyof typeof COLUMN_LABELS;
export const COLUMN_FIELDS = Object.keys(COLUMN_LABELS) as [ColumnField, ...ColumnField[]];

/** Staff's choices, by heading. */
export type ColumnMapping = Record<string, ColumnField>;

/** Equal for "Mobile No." and "mobile_no". */
export function columnKey(heading: string): string {
  return (heading.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join(' ');
}

const WHOSE = '((your|lead|customer|client|buyer|contact|sender|user|primary) ?)?';

/** The first that fits a heading's key names its field. Forms' questions are matched by a word in them. */
const USUAL_HEADINGS: [ColumnField, RegExp][] = [
  [
    'phone',
    new RegExp(`^${WHOSE}(phone|mobile( phone)?|mob|cell|contact|whatsapp) ?(no|num|number)?( ?1)?$`),
  ],
  ['name', new RegExp(`^${WHOSE}((full|first) ?)?name$|^(customer|client|buyer)$`)],
  [
    'time',
    /^((created|received|submitted|submission|lead|[ei]nquiry|response|contacted) ?(on|at|date|time)|date( ?(and )?time| of [ei]nquiry)?|timestamp)$/,
  ],
  ['campaign', /^(utm ?)?campaign( ?name)?$/],
  ['consent', /^(consent|opt ?in|opted in)\b/],
  ['budget', /budget|price range/],
  ['timing', /\b(when\b.*\b(buy|purchase)|how soon|timeline|time ?frame|timing|planning to buy)\b/],
  ['configuration', /\b(bhk|bedrooms?|config(uration)?|requirements?|(unit|property) type|which home)\b/],
  ['areas', /^areas?$|\b(localit(y|ies)|locations?|(preferred|which) areas?)\b/],
  ['city', /^city$/],
  ['note', /^(project( ?name)?|notes?|remarks?|comments?|message|query)$/],
];

export function usualField(heading: string): ColumnField | undefined {
  const key = columnKey(heading);
  const question = heading.endsWith('?') ? 'note' : undefined;
  return USUAL_HEADINGS.find(([, pattern]) => pattern.test(key))?.[0] ?? question;
}

/** Each column's field. A field has one column: staff's choice, or else the first. Notes may have many. */
export function mapColumns(headings: string[], chosen: ColumnMapping): ColumnField[] {
  const byKey = new Map(Object.entries(chosen).map(([heading, field]) => [columnKey(heading), field]));
  const choices = headings.map((heading) => byKey.get(columnKey(heading)));
  const fields = headings.map((heading, index) => choices[index] ?? usualField(heading) ?? 'ignored');
  return fields.map((field, index) => {
    const column = choices.includes(field) ? choices.indexOf(field) : fields.indexOf(field);
    if (column === index || field === 'ignored') return field;
    return field === 'phone' ? 'ignored' : 'note';
  });
}
