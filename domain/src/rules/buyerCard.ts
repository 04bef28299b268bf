import type { BuyerCard } from '../schemas/buyerCard';
import type { CostSheet } from '../schemas/costSheet';
import type { Project } from '../schemas/project';
import { costDisclaimer, type CostLine, costSections } from './costSheet';
import { formatIstDate, formatIstMonth } from './ist';
import { groupDigits, rupeesRange, rupeesShort } from './money';

export const REGULATOR_WEBSITE = 'https://rera.karnataka.gov.in';
export const NO_LONGER_VERIFIED =
  'This project is no longer verified. Check its registration before paying anything.';

/** Names each field that a buyer gets, so that one added to a project cannot reach them unnoticed. */
export function toBuyerCard(
  project: Project & { brochure?: string | null },
  cost_sheet: CostSheet | null,
): BuyerCard {
  const { id, name, developer, locality, regulator_id, possession, priced_at, verified, photos } = project;
  return {
    ...{ id, name, developer, locality, regulator_id, possession, priced_at, verified, photos, cost_sheet },
    configurations: project.configurations.map(({ label, carpet_sqft, price_min, price_max, sold_out }) => ({
      label,
      carpet_sqft,
      price_min,
      price_max,
      sold_out,
    })),
    // Opens in any phone's maps app or browser.
    map_link: `https://www.google.com/maps/search/?api=1&query=${project.lat},${project.lng}`,
    brochure: project.brochure ?? null,
  };
}

export function describeUnit({ label, carpet_sqft }: Pick<CostSheet, 'label' | 'carpet_sqft'>): string {
  return `${label}, ${groupDigits(carpet_sqft)} sq ft`;
}

function unitPrice({ sold_out, price_min, price_max }: BuyerCard['configurations'][number]): string {
  return sold_out ? 'sold out' : rupeesRange(price_min, price_max);
}

/** What a chat shows before the card is opened. */
export function summaryLines({ configurations, cost_sheet: sheet }: BuyerCard): CostLine[] {
  const prices = configurations.flatMap((unit) => (unit.sold_out ? [] : [unit.price_min, unit.price_max]));
  const range = {
    label: 'Prices',
    value: prices.length ? rupeesRange(Math.min(...prices), Math.max(...prices)) : 'Sold out',
  };
  return sheet
    ? [range, { label: `${sheet.label}, all-in`, value: `about ${rupeesShort(sheet.total)}` }]
    : [range];
}

export function detailsTitle({ cost_sheet }: BuyerCard): string {
  return cost_sheet ? 'Prices and cost sheet' : 'All prices';
}

export function priceLines({ configurations }: BuyerCard): CostLine[] {
  return configurations.map((unit) => ({ label: describeUnit(unit), value: unitPrice(unit) }));
}

export function describeDates({ possession, priced_at }: BuyerCard): string {
  return `Possession ${formatIstMonth(possession)} · Prices as of ${formatIstDate(priced_at)}`;
}

/** The card as text for another app. `toUrl` completes a path on the server. */
export function buyerCardText(card: BuyerCard, toUrl: (path: string) => string): string {
  const { cost_sheet: sheet } = card;
  const paragraphs = [
    [card.name, `${card.locality}, by ${card.developer}`],
    card.configurations.map((unit) => `• ${describeUnit(unit)}: ${unitPrice(unit)}`),
    sheet && [
      `Cost sheet for ${describeUnit(sheet)}`,
      ...costSections(sheet)
        .flat()
        .map(({ label, value }) => `${label}: ${value}`),
      costDisclaimer(sheet),
    ],
    [
      `Possession: ${formatIstMonth(card.possession)}`,
      card.verified && `RERA number: ${card.regulator_id}`,
      card.verified && `Check it at ${REGULATOR_WEBSITE}`,
      `Location: ${card.map_link}`,
      card.brochure && `Brochure: ${toUrl(card.brochure)}`,
    ],
  ];
  return paragraphs.flatMap((lines) => lines?.filter(Boolean).join('\n') ?? []).join('\n\n');
}
