import type { ProjectCardDraft } from '@rel/domain/api/catalogue';
import { conflict, invalid } from '@rel/domain/failure';
import { toBuyerCard } from '@rel/domain/rules/buyerCard';
import { computeCostSheet, implausibleTerms } from '@rel/domain/rules/costSheet';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import type { Db } from '../../database';
import { findCostRates } from '../../models/projects/costRates';
import { requireProjectRow, toProject } from './views';

/** A verified project as it stands now. The phone chooses a cost sheet's terms, but none of its figures. */
export async function makeBuyerCard(
  db: Db,
  { project_id, cost_sheet }: ProjectCardDraft,
): Promise<BuyerCard> {
  const row = await requireProjectRow(db, project_id);
  if (!row.verified) throw conflict('PROJECT_NOT_VERIFIED', 'This project is not verified');
  const project = toProject(row);
  if (!cost_sheet) return toBuyerCard(project, null);

  const unit = project.configurations.find(({ label, sold_out }) => label === cost_sheet.label && !sold_out);
  if (!unit) throw conflict('NOT_ON_SALE', 'That configuration is no longer on sale');
  const slip = implausibleTerms(unit, cost_sheet);
  if (slip) throw invalid(`cost_sheet.${slip.field}`, slip.message);
  const rates = await findCostRates(db, row.city);
  if (!rates) throw conflict('NO_COST_RATES', `${row.city} has no rates for a cost sheet yet`);
  return toBuyerCard(project, computeCostSheet({ ...unit, completed: project.completed }, cost_sheet, rates));
}
