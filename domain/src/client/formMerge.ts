type Fields = Record<string, unknown>;

export interface FieldChange {
  /** The field's name without its list index, such as "configurations.price_min". */
  field: string;
  /** The list item that holds the field, such as "2 BHK". */
  item?: string;
  /** Undefined where a whole item was added. */
  from: unknown;
  /** Undefined where a whole item was removed. */
  to: unknown;
}

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isItemList = (value: unknown): value is Fields[] => Array.isArray(value) && value.every(isFields);

const keysOf = (...objects: Fields[]): string[] => [...new Set(objects.flatMap(Object.keys))];

/** An item is known by its first field, such as a configuration's type. */
const nameOf = (item: Fields): string => String(Object.values(item)[0]);

export function sameValues(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((value, index) => sameValues(value, b[index]));
  return isFields(a) && isFields(b) ? keysOf(a, b).every((key) => sameValues(a[key], b[key])) : a === b;
}

/** Maps each edited item to its original: the one of its name, or the one in its position if it was renamed. */
function matchItems(originals: Fields[], edited: Fields[]): Map<Fields, Fields> {
  const matches = new Map<Fields, Fields>();
  const unmatched = new Set(originals);
  function match(item: Fields, original: Fields | undefined): void {
    if (original && !matches.has(item) && unmatched.delete(original)) matches.set(item, original);
  }
  for (const item of edited)
    match(
      item,
      [...unmatched].find((original) => nameOf(original) === nameOf(item)),
    );
  edited.forEach((item, index) => match(item, originals[index]));
  return matches;
}

/** Whether the items that have an original still stand in the originals' order. */
function keepsOrder(originals: Fields[], edited: Fields[]): boolean {
  const matches = matchItems(originals, edited);
  const kept = edited.flatMap((item) => matches.get(item) ?? []);
  return originals.filter((item) => kept.includes(item)).every((item, index) => item === kept[index]);
}

function mergeItems(base: Fields[], mine: Fields[], theirs: Fields[]): Fields[] {
  const byOriginal = (edited: Fields[]): Map<Fields, Fields> => {
    const originals = matchItems(base, edited);
    return new Map(edited.map((item) => [originals.get(item) ?? item, item]));
  };
  const [myItems, theirItems] = [byOriginal(mine), byOriginal(theirs)];
  const [first, second] = keepsOrder(base, mine) ? [theirItems, myItems] : [myItems, theirItems];
  return [...new Set([...first.keys(), ...second.keys()])].flatMap((original) => {
    const [myItem, theirItem] = [myItems.get(original), theirItems.get(original)];
    if (!base.includes(original)) return [original];
    if (myItem && theirItem) return [mergeValues(original, myItem, theirItem)];
    // One side removed it. That stands, unless I typed in it.
    return myItem && !sameValues(myItem, original) ? [myItem] : [];
  });
}

/** A three-way merge of a form's values: my edits, and theirs wherever I left `base` as it was. */
export function mergeValues<Values>(base: Values, mine: Values, theirs: Values): Values {
  if (sameValues(mine, base)) return theirs;
  if (isItemList(base) && isItemList(mine) && isItemList(theirs))
    return mergeItems(base, mine, theirs) as Values;
  if (isFields(base) && isFields(mine) && isFields(theirs))
    return Object.fromEntries(
      keysOf(mine, theirs).map((key) => [key, mergeValues(base[key], mine[key], theirs[key])]),
    ) as Values;
  return mine;
}

/** The fields in which two sets of a form's values differ. */
export function listChanges(from: unknown, to: unknown, field = '', item?: string): FieldChange[] {
  if (sameValues(from, to)) return [];
  if (isFields(from) && isFields(to))
    return keysOf(from, to).flatMap((key) =>
      listChanges(from[key], to[key], field ? `${field}.${key}` : key, item),
    );
  if (!isItemList(from) || !isItemList(to)) return [{ field, item, from, to }];
  const originals = matchItems(from, to);
  const removed = from.filter((original) => ![...originals.values()].includes(original));
  return [
    ...to.flatMap((edited) => {
      const original = originals.get(edited);
      return listChanges(original, edited, field, nameOf(original ?? edited));
    }),
    ...removed.flatMap((original) => listChanges(original, undefined, field, nameOf(original))),
    ...(keepsOrder(from, to) ? [] : [{ field, from: from.map(nameOf), to: to.map(nameOf) }]),
  ];
}
