import { z } from 'zod';
import { REGISTRATION_STATES } from '../registrations';
import { day, id, instant, optionalText, pageOf, pageQuery, phone, text } from '../schemas/fields';
import { projectBriefSchema } from '../schemas/lead';
import { LEAD_STAGES } from '../stages';
import type { RouteTable } from './spec';

export const newRegistration = z.object({
  buyer_name: text(100),
  buyer_phone: phone,
  project_id: id,
  expected_visit: day,
});
export type NewRegistration = z.output<typeof newRegistration>;

const registrationSchema = z.object({
  id,
  agent_id: id,
  buyer_name: z.string(),
  buyer_phone: z.string().describe('Masked for agents'),
  project_id: id,
  expected_visit: day,
  state: z.enum(REGISTRATION_STATES),
  valid_until: day.nullable().describe('The last day on which it holds'),
  lead_id: id.nullable(),
  lead_stage: z.enum(LEAD_STAGES).nullable(),
  regulator_agent_id: z.string().nullable().describe("The platform's number, while accepted"),
  created_at: instant,
  project: projectBriefSchema,
});
export type ClientRegistration = z.output<typeof registrationSchema>;

const deskRegistrationSchema = registrationSchema.extend({ agent_name: z.string() });
export type DeskRegistration = z.output<typeof deskRegistrationSchema>;

const ownRegistrationQuery = pageQuery.extend({
  q: optionalText(100).optional().describe("Part of the client's or the project's name"),
});
export type OwnRegistrationQuery = z.output<typeof ownRegistrationQuery>;

const registrationQuery = pageQuery.extend({ state: z.enum(REGISTRATION_STATES).optional() });
export type RegistrationQuery = z.output<typeof registrationQuery>;

export const registrationRoutes = {
  'GET /registrations': {
    summary: "The agent's own clients, newest first",
    access: 'agent',
    query: ownRegistrationQuery,
    reply: pageOf(registrationSchema),
  },
  'POST /registrations': {
    summary: 'Register an own client. A duplicate is stored too, with its state',
    access: 'agent',
    body: newRegistration,
    reply: registrationSchema,
    status: 201,
  },
  'GET /ops/registrations': {
    summary: 'Registrations: pending ones oldest first, any other list newest first',
    access: 'staff',
    query: registrationQuery,
    reply: pageOf(deskRegistrationSchema),
  },
  'POST /ops/registrations/{id}/accept': {
    summary: 'Accept a registration',
    access: 'staff',
    reply: deskRegistrationSchema,
  },
  'POST /ops/registrations/{id}/reject': {
    summary: 'Reject a registration as a duplicate',
    access: 'staff',
    reply: deskRegistrationSchema,
  },
} satisfies RouteTable;
