import { distanceKm } from '@rel/domain/rules/geo';
import { rupeesShort } from '@rel/domain/rules/money';
import type { ListedProject } from '@rel/domain/schemas/project';
import type { Pin } from '../../../components/map/pins';
import { earningLabel, isSoldOut } from '../format';

/** Pins that are closer than this overlap even at the closest zoom. */
const SAME_SITE_KM = 0.025;

/** The projects at one spot, such as the phases of a township, in the list's order. */
export type Site = [ListedProject, ...ListedProject[]];

export function groupBySite(projects: ListedProject[]): Site[] {
  const sites: Site[] = [];
  for (const project of projects) {
    const site = sites.find(([first]) => distanceKm(first, project) < SAME_SITE_KM);
    if (site) site.push(project);
    else sites.push([project]);
  }
  return sites;
}

function figureOf(site: Site, earningsHidden: boolean): { shown: string; spoken: string } {
  const spans = site.filter((project) => !isSoldOut(project)).map(({ matching }) => matching);
  if (!spans.length) return { shown: 'Sold out', spoken: 'sold out' };
  if (earningsHidden) {
    const shown = rupeesShort(Math.min(...spans.map(({ price_min }) => price_min)));
    return { shown, spoken: `from ${shown}` };
  }
  const earning_min = Math.min(...spans.map((span) => span.earning_min));
  const earning_max = Math.max(...spans.map((span) => span.earning_max));
  return { shown: rupeesShort(earning_max), spoken: `earn ${earningLabel({ earning_min, earning_max })}` };
}

export function toPin(site: Site, earningsHidden: boolean): Pin {
  const [{ id, lat, lng, name }, ...others] = site;
  const { shown, spoken } = figureOf(site, earningsHidden);
  if (!others.length) return { id, lat, lng, label: shown, accessibilityLabel: `${name}, ${spoken}` };
  const accessibilityLabel = `${name} and ${others.length} more here, ${spoken}`;
  return { id, lat, lng, label: `${shown} (${site.length})`, accessibilityLabel };
}
