import { orNotFound } from '@rel/domain/failure';
import { BUYER_STATUS, NO_NAME } from '@rel/domain/rules/buyers';
import type { NewBuyer, PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { Context } from '../../context';
import { transact, type Trx } from '../../database';
import { emit } from '../../events';
import { findBuyer } from '../../models/buyers/buyers';
import {
  type BuyerDraft,
  type EnquiringBuyer,
  type EnquiryDraft,
  insertEnquiries,
  noteConsent,
  reopenBuyers,
  upsertBuyers,
} from '../../models/buyers/enquiries';
import { listOpenCities } from '../accounts';
import { phoneTaken } from './buyers';
import { tidyNeeds } from './needs';

/** An enquiry from any source, with the buyer that it makes if its phone is new. */
interface Arrival {
  buyer: BuyerDraft;
  enquiry: EnquiryDraft;
}

export function toArrival(
  { vault }: Context,
  phone: string,
  needs: ReturnType<typeof tidyNeeds>,
  enquiry: EnquiryDraft,
): Arrival {
  const { first_name, ...wanted } = needs;
  const given = Object.entries({ ...wanted, first_name: first_name === NO_NAME ? null : first_name });
  return {
    buyer: {
      ...needs,
      phone_sealed: vault.seal(phone),
      phone_digest: vault.digest(phone),
      set_aside_reason: enquiry.consent === false ? 'Did not agree to be contacted' : null,
    },
    enquiry: {
      ...enquiry,
      asked: { ...Object.fromEntries(given.filter(([, value]) => value)), ...enquiry.asked },
    },
  };
}

function earlierStatus({ created, state, set_aside_reason }: EnquiringBuyer): string | null {
  if (created || state === 'new') return null;
  return [BUYER_STATUS[state].label, set_aside_reason].filter(Boolean).join(': ');
}

/**
 * Keeps each enquiry, and gives their buyers. A known buyer goes back among the new with their details
 * unchanged, since anyone can type any phone.
 */
export async function storeArrivals(trx: Trx, arrivals: Arrival[]): Promise<EnquiringBuyer[]> {
  const firsts = new Map(arrivals.toReversed().map(({ buyer }) => [buyer.phone_digest, buyer]));
  const buyers = await upsertBuyers(trx, [...firsts.values()]);
  const byPhone = new Map(buyers.map((buyer) => [buyer.phone_digest, buyer]));
  const stored = await insertEnquiries(
    trx,
    arrivals.map(({ buyer: { phone_digest }, enquiry }) => {
      const buyer = byPhone.get(phone_digest) as EnquiringBuyer;
      return { ...enquiry, buyer_id: buyer.id, earlier_status: earlierStatus(buyer) };
    }),
  );
  const willing = new Set(stored.flatMap(({ buyer_id, consent }) => (consent === false ? [] : buyer_id)));
  const returning = buyers.filter(
    ({ id, created, state }) => willing.has(id) && !(created && state === 'new'),
  );
  await reopenBuyers(
    trx,
    returning.map(({ id }) => id),
  );
  await noteConsent(
    trx,
    stored.flatMap(({ buyer_id, consent }) => (consent ? buyer_id : [])),
  );
  return buyers;
}

async function storeTyped(trx: Trx, arrival: Arrival): Promise<EnquiringBuyer> {
  return (await storeArrivals(trx, [arrival]))[0] as EnquiringBuyer;
}

async function fromForm(ctx: Context, form: NewBuyer, where: 'website' | 'desk'): Promise<Arrival> {
  return toArrival(ctx, form.phone, tidyNeeds(await listOpenCities(ctx.db), form, form.phone), {
    source: form.source || where,
    campaign: form.campaign || null,
    consent: where === 'website' || null,
    enquired_at: null,
    fingerprint: null,
    asked: {},
  });
}

/** The caller cannot tell whether the phone was known. */
export async function receiveEnquiry(ctx: Context, form: NewBuyer): Promise<void> {
  const arrival = await fromForm(ctx, form, 'website');
  await transact(ctx, async (trx) =>
    emit(trx, 'buyer.enquired', { buyer_id: (await storeTyped(trx, arrival)).id }),
  );
}

export async function addBuyer(ctx: Context, form: NewBuyer): Promise<PlatformBuyer> {
  const arrival = await fromForm(ctx, form, 'desk');
  return transact(ctx, async (trx) => {
    const { id, created } = await storeTyped(trx, arrival);
    if (!created) throw phoneTaken();
    const buyer = orNotFound(await findBuyer(trx, id), 'Buyer');
    await emit(trx, 'buyer.added', { buyer });
    return buyer;
  });
}
