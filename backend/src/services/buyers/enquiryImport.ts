import { columnKey } from '@rel/domain/rules/enquiryColumns';
import type { EnquiryImport, EnquiryImportQuery } from '@rel/domain/schemas/enquiry';
import type { Context } from '../../context';
import { advisoryLock, type Db, forEachYielding, inBatches, readClock, transact } from '../../database';
import { emit } from '../../events';
import {
  countKnownPhones,
  listColumnMappings,
  listKnownFingerprints,
  saveColumnMapping,
} from '../../models/buyers/enquiries';
import { readIsolated } from '../../uploads/isolated';
import { listOpenCities } from '../accounts';
import { type Arrival, storeArrivals, toArrival } from './enquiries';
import { requireCity } from './needs';

const MAX_ERRORS_SHOWN = 1000;
const MAX_UNREAD_SHOWN = 100;

export async function listImportSources(db: Db): Promise<string[]> {
  return (await listColumnMappings(db)).map(({ source }) => source);
}

/** `arrivals` are keyed by fingerprint. */
async function notYetImported(db: Db, arrivals: Map<string, Arrival>): Promise<Arrival[]> {
  const known = new Set(await listKnownFingerprints(db, [...arrivals.keys()]));
  return [...arrivals].flatMap(([fingerprint, arrival]) => (known.has(fingerprint) ? [] : arrival));
}

async function countNewPhones(db: Db, arrivals: Arrival[]): Promise<number> {
  const phones = [...new Set(arrivals.map(({ buyer }) => buyer.phone_digest))];
  return phones.length - (await countKnownPhones(db, phones));
}

export async function importEnquiries(
  ctx: Context,
  path: string,
  { dry_run, columns: chosen = {}, ...query }: EnquiryImportQuery,
): Promise<EnquiryImport> {
  const { db, vault } = ctx;
  const [cities, remembered, now] = [
    await listOpenCities(db),
    await listColumnMappings(db),
    await readClock(db),
  ];
  const city = query.city ? requireCity(cities, query.city).name : undefined;
  const settings = { source: query.source, city, chosen, remembered, cities, now };
  const { rows, source, columns, errors, unread } = await readIsolated('enquiries', [path, settings]);

  const arrivals = new Map<string, Arrival>();
  await forEachYielding(rows, ({ phone, needs, enquiry, identity }) => {
    const fingerprint = vault.digest(identity);
    arrivals.set(fingerprint, toArrival(ctx, phone, needs, { ...enquiry, source, fingerprint }));
  });
  const outcome = (created: number, fresh: Arrival[]): EnquiryImport => ({
    created,
    repeats: rows.length - created,
    already_imported: arrivals.size - fresh.length,
    errors: errors.slice(0, MAX_ERRORS_SHOWN),
    error_count: errors.length,
    unread: unread.slice(0, MAX_UNREAD_SHOWN),
    source,
    columns,
  });
  if (dry_run) {
    const fresh = await notYetImported(db, arrivals);
    return outcome(await countNewPhones(db, fresh), fresh);
  }
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'enquiry import');
    const fresh = await notYetImported(trx, arrivals);
    let created = 0;
    for (const batch of inBatches(fresh))
      created += (await storeArrivals(trx, batch)).filter((buyer) => buyer.created).length;
    const earlier = remembered.find((mapping) => mapping.source === source)?.columns;
    const byKey = Object.entries(chosen).map(([heading, field]) => [columnKey(heading), field] as const);
    await saveColumnMapping(trx, source, { ...earlier, ...Object.fromEntries(byKey) });
    const result = outcome(created, fresh);
    await emit(trx, 'buyers.imported', result);
    return result;
  });
}
