import { notFound, orNotFound } from '@rel/domain/failure';
import { LIGHT } from '@rel/domain/palette';
import { HOUR, later } from '@rel/domain/rules/ist';
import { visitCalendar } from '@rel/domain/rules/visitCalendar';
import { slipLines } from '@rel/domain/rules/visitSlip';
import type { Context } from '../../context';
import { readClock } from '../../database';
import { leadExists } from '../../models/leads/agentLeads';
import { findVisitFacts } from '../../models/leads/visits';
import { signLink } from '../accounts';
import { describeLead } from './reading';

const SLIP_STYLE = `
  body { font: 16px/1.4 system-ui, sans-serif; color: ${LIGHT.text}; background: #fff; max-width: 640px; margin: 24px auto; padding: 0 16px }
  h1 { color: ${LIGHT.primaryText}; font-size: 24px }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 10px 8px 10px 0; border-top: 1px solid ${LIGHT.outline}; text-align: left; vertical-align: top }
  th { width: 36%; font-weight: normal; color: ${LIGHT.quietText} }
  td { overflow-wrap: anywhere }
  footer { margin-top: 64px; padding-top: 8px; border-top: 1px solid; color: ${LIGHT.quietText} }`;

const asText = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Without `agent_id`, for staff. */
export async function linkToSlip(
  ctx: Context,
  { id, agent_id }: { id: string; agent_id?: string },
): Promise<{ url: string }> {
  if (!(await leadExists(ctx.db, id, agent_id))) throw notFound('Lead');
  return { url: signLink(ctx, `/slips/${id}`, later(await readClock(ctx.db), HOUR)) };
}

export async function renderSlip({ db }: Context, leadId: string): Promise<string> {
  const rows = slipLines(orNotFound(await findVisitFacts(db, leadId), 'Lead')).map(
    ([label, value]) => `<tr><th scope="row">${asText(label)}</th><td>${asText(value)}</td></tr>`,
  );
  return `<!doctype html>
<html lang="en-IN">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Site visit slip</title>
<style>${SLIP_STYLE}</style>
<main>
<h1>Site visit slip</h1>
<table>${rows.join('')}</table>
</main>
<footer>Signature and stamp of the developer's desk</footer>
</html>`;
}

export async function renderCalendar({ db }: Context, leadId: string): Promise<string> {
  return visitCalendar(await describeLead(db, leadId), await readClock(db));
}
