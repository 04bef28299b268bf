import { LAKH } from '@rel/domain/rules/money';
import sharp from 'sharp';
import { storePicture } from '../backend/src/services/projects/pictures';
import { addAgent, addProject } from '../backend/src/testing/fixtures';
import { toRenditions } from '../backend/src/uploads/picture';
import { expect } from './fixtures';

const unit = (type, carpet_sqft, lakhsFrom, lakhsTo, sold_out = false) => ({
  type,
  carpet_sqft,
  price_min: lakhsFrom * LAKH,
  price_max: lakhsTo * LAKH,
  sold_out,
});

export const flatColour = (background) =>
  sharp({ create: { width: 64, height: 40, channels: 3, background } });

/** Four verified projects, whose order differs by every sort, one unverified, and an agent. */
export async function addCatalogue(service) {
  const picture = async (colour) => storePicture(service.ctx, await toRenditions(flatColour(colour)));
  await service.clock.set('2027-01-06T06:00:00Z');
  const alder = await addProject(service, {
    name: 'Alder Heights',
    photos: [await picture('skyblue'), await picture('teal')],
    floor_plans: JSON.stringify([{ type: '3 BHK', path: await picture('wheat') }]),
    brochure: '/api/v1/project-files/sample.pdf',
    regulator_id: 'PRM/KA/RERA/1251/446/PR/190826/008878',
    score_factors: JSON.stringify({
      developer_record: 90,
      legal_approvals: 94,
      location: 85,
      value_for_money: 55,
      construction_progress: 85,
    }),
    verified_at: '2026-11-02T20:00:00Z',
    rated_at: '2026-12-10T06:00:00Z',
    priced_at: '2026-12-28T06:00:00Z',
    configurations: [
      unit('1 BHK', 500, 45, 50, true),
      unit('2 BHK', 900, 80, 90),
      unit('3 BHK', 1300, 120, 140),
    ],
  });
  const others = [
    ['Birch Bay', 'Hebbal', 13.04, 77.6, 91, '2029-06-30', unit('3 BHK', 1400, 200, 220)],
    ['Cedar Court', 'Whitefield', 12.99, 77.75, 72, '2030-03-31', unit('2 BHK', 800, 88, 96)],
    ['Dune <b>Acres</b>', 'Devanahalli', 13.24, 77.71, 55, '2026-09-30', unit('Plot', 1200, 40, 44)],
  ];
  const [birch, cedar, dune] = await Promise.all(
    others.map(([name, locality, lat, lng, score, possession, only]) =>
      addProject(service, { name, locality, lat, lng, score, possession, configurations: [only] }),
    ),
  );
  const unverified = await addProject(service, { name: 'Elm Unchecked', verified: false });
  const agent = await addAgent(service, { areas: ['Hebbal', 'Devanahalli'] });
  return { agent, alder, birch, cedar, dune, unverified };
}

export const detailOf = ({ id }) => `/projects/project-detail?id=${id}`;
export const group = (page, name) => page.getByRole('group', { name, exact: true });
export const cards = (page) => page.getByTestId('project card').filter({ visible: true });
export const card = (page, name) => cards(page).filter({ hasText: name });
export const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** By the first word of each name. The list recycles its cards, so their order is read from where they stand. */
export function expectListed(page, names) {
  const listed = () =>
    cards(page).evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(({ innerText }) => /[A-Z]\w+/.exec(innerText)[0])
        .join(' '),
    );
  return expect.poll(listed).toBe(names);
}

export const SMALL_PHONE = { width: 360, height: 640 };
