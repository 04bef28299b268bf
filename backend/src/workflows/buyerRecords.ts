import { advisoryLock, lockRows, type Trx } from '../database';
import {
  type BuyerRow,
  type Claim,
  listBuyerIdsOfPhone,
  listRegistrationsOfPhone,
  type RegistrationRow,
} from '../services/buyers';
import { listLeadIdsOfPhone } from '../services/leads';

/** All that the platform holds under one phone, as a platform buyer and as agents' own client. */
export interface BuyerRecords {
  buyers: BuyerRow[];
  registrations: RegistrationRow[];
  leadIds: string[];
}

/** Once these are locked, the phone can get no new lead. The leads themselves come later in the lock order. */
export async function lockBuyerRecords(trx: Trx, phoneDigest: string): Promise<BuyerRecords> {
  await lockRows(trx, 'buyers', await listBuyerIdsOfPhone(trx, phoneDigest));
  await lockClaims(trx, await listRegistrationsOfPhone(trx, phoneDigest));
  // Read again: a registration may have been accepted meanwhile, which makes a buyer.
  const buyers = await lockRows(trx, 'buyers', await listBuyerIdsOfPhone(trx, phoneDigest), 'ifFree');
  return {
    buyers,
    registrations: await listRegistrationsOfPhone(trx, phoneDigest),
    leadIds: await listLeadIdsOfPhone(
      trx,
      phoneDigest,
      buyers.map(({ id }) => id),
    ),
  };
}

export async function lockClaims(trx: Trx, claims: Claim[]): Promise<void> {
  const keys = claims.map(({ phone_digest, project_id }) => `${phone_digest} ${project_id}`);
  for (const key of [...new Set(keys)].sort()) await advisoryLock(trx, 'claim', key);
}
