/** The choices that forms offer. A project may hold others, such as "4.5 BHK". */
export const COMMON_CONFIGURATIONS = [
  '1 RK',
  '1 BHK',
  '2 BHK',
  '2.5 BHK',
  '3 BHK',
  '3.5 BHK',
  '4 BHK',
  '5 BHK',
  'Villa',
  'Plot',
];

/** "2BHK", "2-bhk" and "2 Bedroom" all give "2 BHK". Null for anything that is no configuration. */
export function toConfigurationType(typed: string): string | null {
  const compact = typed.toLowerCase().replace(/[\s\u2010-\u2015-]/g, '');
  const bedrooms = /^([1-9](?:\.5)?)(?:bhk|b\.h\.k\.?|br|beds?|bedrooms?)$/.exec(compact)?.[1];
  if (bedrooms) return `${bedrooms} BHK`;
  if (compact === '1rk') return '1 RK';
  if (/^villas?$/.test(compact)) return 'Villa';
  return /^plots?$/.test(compact) ? 'Plot' : null;
}
