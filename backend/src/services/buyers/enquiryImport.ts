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
import { storeArrivals, toArrival } from './enquiries';
import type { EnquiryRow } from './enquiryRows';
import { requireCity } from './needs';

const MAX_ERRORS_SHOWN = 1000;
const MAX_UNREAD_SHOWN = 100;

export async function listImportSources(db: Db): Promise<string[]> {
  return (await listColumnMappings(db)).map(({ source }) => source);
}

/** `rows` are keyed by fingerprint. */
async function notYetImported(db: Db, rows: Map<string, EnquiryRow>): Promise<[string, EnquiryRow][]> {
  const known = new Set(await listKnownFingerprints(db, [...rows.keys()]));
  return [...rows].filter(([fingerprint]) => !known.has(fingerprint));
}

async function countNewPhones({ db, vault }: Context, rows: [string, EnquiryRow][]): Promise<number> {
  const digests = new Set<string>();
  await forEachYielding(rows, ([, { phone }]) => digests.add(vault.digest(phone)));
  return digests.size - (await countKnownPhones(db, [...digests]));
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

  const distinct = new Map<string, EnquiryRow>();
  await forEachYielding(rows, (row) => distinct.set(vault.digest(row.identity), row));
  const outcome = (created: number, fresh: unknown[]): EnquiryImport => ({
    created,
    repeats: rows.length - created,
    already_imported: distinct.size - fresh.length,
    errors: errors.slice(0, MAX_ERRORS_SHOWN),
    error_count: errors.length,
    unread: unread.slice(0, MAX_UNREAD_SHOWN),
    source,
    columns,
  });
  if (dry_run) {
    const fresh = await notYetImported(db, distinct);
    return outcome(await countNewPhones(ctx, fresh), fresh);
  }
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'enquiry import');
    const fresh = await notYetImported(trx, distinct);
    let created = 0;
    for (const batch of inBatches(fresh)) {
      const arrivals = batch.map(([fingerprint, { phone, needs, enquiry }]) =>
        toArrival(ctx, phone, needs, { ...enquiry, source, fingerprint }),
      );
      created += (await storeArrivals(trx, arrivals)).filter((buyer) => buyer.created).length;
    }
    const earlier = remembered.find((mapping) => mapping.source === source)?.columns;
    const byKey = Object.entries(chosen).map(([heading, field]) => [columnKey(heading), field] as const);
    await saveColumnMapping(trx, source, { ...earlier, ...Object.fromEntries(byKey) });
    const result = outcome(created, fresh);
    await emit(trx, 'buyers.imported', result);
    return result;
  });
}
