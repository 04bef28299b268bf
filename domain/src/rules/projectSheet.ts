/** Each field's heading, then others that staff use for it. Case, spaces and punctuation do not matter. */
export const SHEET_HEADINGS = {
  name: ['Project', 'Project name'],
  developer: ['Developer', 'Developer name', 'Builder', 'Promoter'],
  regulator_id: ['RERA number', 'RERA no', 'RERA ID', 'RERA reg no'],
  locality: ['Locality'],
  lat: ['Latitude', 'Lat'],
  lng: ['Longitude', 'Lng', 'Long'],
  possession: ['Possession', 'Possession date'],
  commission_pct: ['Commission %', 'Commission pct', 'Commission percent'],
  score: ['Score'],
  label: ['Configuration', 'Config'],
  carpet_sqft: ['Carpet sqft', 'Carpet area', 'Carpet area sqft'],
  price_min: ['Min price', 'Minimum price', 'Price min'],
  price_max: ['Max price', 'Maximum price', 'Price max'],
  sold_out: ['Sold out'],
  rera_valid_until: [
    'RERA valid until',
    'RERA valid till',
    'RERA valid upto',
    'RERA expiry',
    'RERA expiry date',
  ],
  completed: ['Completed', 'Project completed'],
} as const;
export type SheetField = keyof typeof SHEET_HEADINGS;

/** A preview calls out a price that moves by more than this. */
export const LARGE_PRICE_MOVE_PCT = 30;

const SAMPLE_PROJECT =
  'Sample Heights,Sample Builders,PRM/KA/RERA/0000/000/PR/000000/000000,Whitefield,12.9698,77.75,31-12-2028,2%,80';

export const SHEET_TEMPLATE = [
  Object.values(SHEET_HEADINGS).map(([heading]) => heading),
  `${SAMPLE_PROJECT},2 BHK,900,80 L,90 L,No,30-06-2029,No`,
  `${SAMPLE_PROJECT},3 BHK + 2 Toilet,1300,1.2 Cr,1.4 Cr,No,30-06-2029,No`,
  `${SAMPLE_PROJECT},3 BHK + 3 Toilet + Study,140 sq m,1.5 Cr,1.6 Cr,Yes,30-06-2029,No`,
  '',
].join('\r\n');
