import { id, type Page, type PageQuery } from '@rel/domain/schemas/fields';
import { z } from 'zod';
import { type Db, decodeCursor, encodeCursor, type Listing, readListings } from '../../database';
import { mirror } from './mirror';

const placeSchema = z.object({ name: z.string(), id });
type Place = z.output<typeof placeSchema>;

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
const byName = (a: Place, b: Place): number => compare(a.name, b.name) || compare(a.id, b.id);

/** Listings in order of name, joined into one text: a native search of that is far quicker than one of each. */
class JoinedListings {
  private readonly text: string;
  private readonly starts = [0];

  constructor(private readonly listings: Listing[]) {
    this.text = listings.map(({ text }) => `${text}\n`).join('');
    for (const [at, { text }] of listings.entries()) this.starts.push(this.startOf(at) + text.length + 1);
  }

  find(words: string[], after: Place | undefined, count: number): Place[] {
    const found: Place[] = [];
    let at = after ? this.listings.findLastIndex((listing) => byName(listing, after) <= 0) + 1 : 0;
    for (let listing; (listing = this.listings[at]) && found.length < count;) {
      const next = Math.max(...words.map((word) => this.nextWith(word, at)));
      if (next === at) found.push({ id: listing.id, name: listing.name });
      at = Math.max(next, at + 1);
    }
    return found;
  }

  private startOf(at: number): number {
    return this.starts[at] ?? Infinity;
  }

  private nextWith(word: string, from: number): number {
    const offset = this.text.indexOf(word, this.startOf(from));
    if (offset < 0) return this.listings.length;
    let at = from;
    while (this.startOf(at + 1) <= offset) at++;
    return at;
  }
}

type Search = <Row extends { id: string }>(
  db: Db,
  words: string[],
  page: PageQuery,
  /** May leave out the rows that another filter refuses. */
  load: (ids: string[]) => Promise<Row[]>,
) => Promise<Page<Row>>;

/** Finds, by name, the rows that hold every word anywhere in `columns`, which no built-in index can. */
export function directoryOf(table: 'agents' | 'projects', columns: string[]): Search {
  const read = mirror<Listing, { byId: Map<string, Listing>; joined?: JoinedListings }>({
    readChanges: (db, since) => readListings(db, table, columns, since),
    empty: () => ({ byId: new Map() }),
    apply(copy, { id, name, text }): void {
      copy.byId.set(id, { id, name: name.toLowerCase(), text: text.toLowerCase() });
      copy.joined = undefined;
    },
  });
  return async (db, words, { cursor, limit }, load) => {
    const wanted = words.map((word) => word.toLowerCase());
    const hits = [];
    let after = cursor ? decodeCursor(cursor, placeSchema) : undefined;
    for (let count = limit + 1; hits.length <= limit; count *= 4) {
      const places = await read(db, (copy) => {
        copy.joined ??= new JoinedListings([...copy.byId.values()].sort(byName));
        return copy.joined.find(wanted, after, count);
      });
      const rows = new Map((await load(places.map((place) => place.id))).map((row) => [row.id, row]));
      for (const place of places) {
        const row = rows.get(place.id);
        if (row) hits.push({ place, row });
      }
      if (places.length < count) break;
      after = places.at(-1);
    }
    return {
      items: hits.slice(0, limit).map(({ row }) => row),
      next_cursor: hits.length > limit ? encodeCursor(hits[limit - 1]?.place) : null,
    };
  };
}
