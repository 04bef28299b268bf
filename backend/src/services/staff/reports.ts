import type { AgentReport, Funnel, Period, PeriodQuery, UntakenVisits } from '@rel/domain/api/reports';
import { invalid, notFound } from '@rel/domain/failure';
import { addDays, istDay } from '@rel/domain/rules/ist';
import { DEFAULT_PERIOD_DAYS, FUNNEL_STEPS } from '@rel/domain/rules/reports';
import type { Context } from '../../context';
import {
  countAgentWork,
  countEnquiries,
  countEnquiryVisits,
  countUntakenVisits,
} from '../../models/staff/reports';
import { findAgent } from '../accounts';

const NO_VISITS = { visits_booked: 0, accepted: 0, done: 0, confirmed: 0, bookings: 0 };

export function readPeriod(query: PeriodQuery, now: string): Period {
  const { to = istDay(now), from = addDays(to, 1 - DEFAULT_PERIOD_DAYS) } = query;
  if (from > to) throw invalid('from', 'The first day cannot be after the last');
  return { from, to };
}

export async function reportFunnel({ db }: Context, period: Period): Promise<Funnel> {
  const [sources, groups] = await Promise.all([countEnquiries(db, period), countEnquiryVisits(db, period)]);
  const visitsBySource = new Map(groups.map(({ source, id, name, ...visits }) => [source, visits]));
  const by_source = sources.map((row) => ({ ...row, ...(visitsBySource.get(row.source) ?? NO_VISITS) }));
  const by_project = groups.filter((group) => group.id !== null).map(({ source, ...project }) => project);
  const totals = FUNNEL_STEPS.map((step) => [step, by_source.reduce((sum, row) => sum + row[step], 0)]);
  return { ...period, total: Object.fromEntries(totals), by_source, by_project };
}

export async function reportUntakenVisits({ db }: Context, period: Period): Promise<UntakenVisits> {
  return { ...period, localities: await countUntakenVisits(db, period) };
}

export async function reportAgentWork(
  { db }: Context,
  id: string,
  period: Period,
): Promise<Omit<AgentReport, 'due'>> {
  const found = await findAgent(db, id);
  if (!found?.phone) throw notFound('Agent');
  const { name, phone, city, created_at } = found;
  return {
    ...period,
    agent: { id, name, phone, city, created_at },
    ...(await countAgentWork(db, id, period)),
  };
}
