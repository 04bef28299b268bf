import { gstinCheckCharacter } from '@rel/domain/rules/gst';
import { transact } from '../database';
import { writeTransition } from '../models/leads/leads';
import { openBooking } from '../services/billing/bookings';
import { addLockedLead, ONBOARDING } from './fixtures';

export function gstinOf(pan = ONBOARDING.pan, stateCode = '29') {
  const body = `${stateCode}${pan}1Z`;
  return body + gstinCheckCharacter(body);
}

export const PLATFORM = {
  legal_name: 'Sample Platform Private Limited',
  address: '1 Sample Road, Bengaluru 560001',
  gstin: gstinOf('AAACS1234K'),
  regulator_agent_id: 'PRM/KA/RERA/1251/309/AG/010125/000001',
};

export function fillInSettings(service) {
  return service.db.insertInto('platform_settings').values(PLATFORM).execute();
}

/** At the sample project's 2 %, the default unit value earns ₹70,000. */
export async function addBooking(service, agent, { unit_value = 5_000_000, ...leadOptions } = {}) {
  const lead = await addLockedLead(service, agent, leadOptions);
  return transact(service.ctx, async (trx) =>
    openBooking(
      trx,
      await writeTransition(trx, lead.id, { stage: 'booked' }, { stage: 'booked' }),
      unit_value,
    ),
  );
}

export async function addSignedBooking(service, agent, options = {}) {
  const { id } = await addBooking(service, agent, options);
  return service.admin.api('POST /ops/bookings/{id}/agreement', { params: { id } });
}

export function raise(agent, booking, body = {}) {
  const address = 'gst_number' in body ? '2 Sample Lane, Bengaluru' : undefined;
  return agent.api('POST /bookings/{id}/invoices', {
    params: { id: booking.id },
    body: { amount: 70_000, address, ...body },
  });
}

let references = 0;

/** Operations' three decisions on an invoice. */
export function deciding(service, { id }) {
  const post = (step, body) => service.admin.api(`POST /ops/invoices/{id}/${step}`, { params: { id }, body });
  return {
    approve: () => post('approve', {}),
    reject: (reason = 'The transfer bounced') => post('reject', { reason }),
    pay: (body = {}) => post('pay', { paid_ref: `SAMPLE${++references}`, tax_withheld: 1400, ...body }),
  };
}

export async function addApprovedInvoice(service, agent, body = {}, bookingOptions = {}) {
  return deciding(
    service,
    await raise(agent, await addSignedBooking(service, agent, bookingOptions), body),
  ).approve();
}

export async function addPaidInvoice(service, agent, booking, body = {}) {
  const staff = deciding(service, await raise(agent, booking, body));
  await staff.approve();
  return staff.pay();
}

/** Stops the clock at `time`. A jump of months ends every sign-in, so the admin signs in again. */
export async function travelTo(service, time) {
  await service.clock.freeze(time);
  service.admin = await service.signedIn(service.admin.phone);
}
