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

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];
const ROOMS = String.raw`(?:b[ .-]*h[ .-]*k(?:s\b|\.)?|(?:bed[ -]?rooms?|beds?|bdrm?s?|br)(?![a-z]))`;
const TOILETS = String.raw`(?:toilets?|bath ?rooms?|baths?|ts?)`;
const COUNT = String.raw`\d+(?:\.\d+)?`;
const OR = String.raw`(?:[,/&]|\band\b|\bor\b)`;

/** Each brings some spellings to one, in this order. No lookbehind, which Safari before 16.4 cannot compile. */
const RESPELLINGS: [RegExp, string][] = [
  [/[\u2010-\u2015_]/g, '-'],
  [/\s+/g, ' '],
  [/(\d)(?: ?½| 1\/2| ?\. ?5(?!\d))/g, '$1.5'],
  [/\b0(\d)(?= ?b)|\b(\d)\.0\b/g, '$1$2'],
  [new RegExp(String.raw`(\d)[ -]*${ROOMS}`, 'g'), '$1bhk '],
  [new RegExp(String.raw`(\d)[ -]*${TOILETS}(?![a-z])`, 'g'), '$1t'],
  // A bare "2B" may be a flat's number, so it counts as bedrooms only before its toilets.
  [/(\d) ?b[ +/-]*(?=\d(?:\.5)?t(?![a-z]))/g, '$1bhk '],
  [/\b1[ -]*r\.? ?k\b/g, '1rk'],
  [/\b(villa|plot|site|studio)s\b/g, '$1'],
  [/ +/g, ' '],
];

const NUMBERED_PART = /\b(?:type|tower|block|wing|phase|floor|flat|unit|no)[ .:#-]*\d+(?![\d.]|bhk|rk)/g;
/** "3bhk", or several that share the word: "2/3bhk", "2 & 3bhk", "3+1bhk". */
const BEDROOMS = new RegExp(String.raw`(?:^\d |\b${COUNT} ?(?:(?:${OR}|[+-]|to) ?)+)*${COUNT}bhk`, 'g');
const STUDIO = /\b(?:1rk|studio)\b/;
const HOUSE = /\b(?:villa|bungalows?|(?:row|town|independent)[ -]?(?:house|home)s?)\b(?! (?:view|facing))/;
const PLOT = /\b(?:plot|site|plotted)\b/;
const NO_HOME = /\b(?:amenity|amenities|ca|commercial|industrial|park) (?:plot|site)|\bsite office/;
const ALTERNATIVES = new RegExp(
  String.raw`bhk (?:[a-z]+ ?)?(?:[/&]|\band\b|\bor\b) ?[a-z]|[a-z] ?(?:[/&]|\band|\bor) ?\d`,
);

function respell(label: string): string {
  const digits = label
    .toLowerCase()
    .replace(/\b[a-z]+(?=[ -]*b)/g, (word) => String(NUMBER_WORDS.indexOf(word) + 1 || word));
  return RESPELLINGS.reduce((text, [form, spelling]) => text.replace(form, spelling), digits);
}

function typesNamed(label: string): string[] {
  const text = respell(label)
    .replace(NUMBERED_PART, ' ')
    .replace(/\bvilla[ -]+(plot|site)\b/, 'plot')
    .replace(/(\+|with) ?studio/, '');
  if (NO_HOME.test(text)) return [];
  const phrases = text.match(BEDROOMS) ?? [];
  const counts = phrases.flatMap((phrase) => phrase.match(/[\d.]+/g) ?? []);
  const house = HOUSE.test(text);
  // A "4 BHK Villa" is a villa, but "4 BHK / Villa" is either.
  const flats =
    house && phrases.length < 2 && !ALTERNATIVES.test(text.replace(BEDROOMS, '0bhk')) ? [] : counts;
  const types = [
    STUDIO.test(text) && '1 RK',
    ...flats.map((count) => `${count} BHK`),
    house && 'Villa',
    PLOT.test(text) && 'Plot',
  ];
  return [...new Set(types.filter((type) => type !== false))];
}

/** The one type that a label such as "3BHK+3T" or "Row houses" names, or why it names none. */
export function readUnitType(label: string): { type: string } | { problem: string } {
  const types = typesNamed(label);
  const [type] = types;
  if (!type) return { problem: 'This names no type. Give the bedrooms, as in 2 BHK, or 1 RK, Villa or Plot' };
  if (types.length > 1)
    return { problem: `This names more than one type: ${types.join(', ')}. List each by itself` };
  if (type.endsWith('BHK') && !/^[1-9](\.5)? /.test(type))
    return { problem: `There is no ${type}. Use 1 to 9 bedrooms, or a half, as in 2.5 BHK` };
  return { type };
}

/** "2BHK", "2-bhk" and "2 Bedroom flat" all give "2 BHK". Null for what names no single type. */
export function toConfigurationType(typed: string): string | null {
  const reading = readUnitType(typed);
  return 'type' in reading ? reading.type : null;
}

/** What a configuration is known by within its project. Equal for "3BHK+2T" and "3 Bedroom + 2 Toilets". */
export function labelKey(label: string): string {
  return respell(label).replace(/(\d\.\d|\+ ?$)|[ -/:-@[-`{-~]/g, '$1');
}

export interface TypeRange {
  type: string;
  price_min: number;
  price_max: number;
  sold_out: boolean;
}

/** A type's whole range on sale, over all its configurations. Sold-out ones count only where all are. */
export function rangeOfType(
  configurations: readonly TypeRange[],
  type: string | null,
): TypeRange | undefined {
  const all = configurations.filter((unit) => unit.type === type);
  const onSale = all.filter((unit) => !unit.sold_out);
  const units = onSale.length ? onSale : all;
  return (
    units[0] && {
      type: units[0].type,
      price_min: Math.min(...units.map((unit) => unit.price_min)),
      price_max: Math.max(...units.map((unit) => unit.price_max)),
      sold_out: !onSale.length,
    }
  );
}
