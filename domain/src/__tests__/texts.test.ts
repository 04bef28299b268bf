import { describeTemplate, TEXT_KINDS, visitTime, wordText } from '../rules/texts';

const SITE = 'https://leads.example.com';
const TAG = /\{#(\w+)#\}/g;
const ACCEPTED = {
  numeric: '\\d+',
  alphanumeric: '[A-Za-z\\d][A-Za-z\\d ]{0,29}',
  url: `${SITE}/chat\\?\\S+`,
};

/** What an operator would let through for a registered template. */
const scrubber = (template) =>
  new RegExp(`^${template.replace(/[.?]/g, '\\$&').replace(TAG, (_tag, name) => ACCEPTED[name])}$`);

const NAMES = {
  'Sample Heights': 'Sample Heights',
  "St. Mary's Café & Co (Phase-2)": 'St Marys Cafe and Co Phase 2',
  'Sample Lakeside Habitat Residences Tower B': 'Sample Lakeside Habitat',
  [`A ${'b'.repeat(60)}`]: `A ${'b'.repeat(28)}`,
  'ಮಾದರಿ ನಿವಾಸ 2': 'our project',
  'ಮಾದರಿ Heights ₹ 🏠': 'Heights',
  '{app} $1\n{#url#}': 'app 1 url',
};

test.each(TEXT_KINDS)('%s can be registered, and every text of it matches its template', (kind) => {
  const { template, sample } = describeTemplate(kind, SITE);
  expect(template).toContain('Real Estate Lead');
  expect([...template.matchAll(TAG)].length).toBeLessThanOrEqual(3);
  expect(template).not.toMatch(/#\}[^a-z]*\{#|undefined/i);
  // What GSM's 7-bit alphabet and ASCII have in common.
  expect(sample).toMatch(/^[ !"#%-?A-Za-z]+$/);
  expect(sample).toMatch(scrubber(template));
  expect(sample.length).toBeLessThanOrEqual(160);

  const when = visitTime({
    visit_slot_start: '2027-12-28T07:00:00.000Z',
    visit_slot_end: '',
    all_day: false,
  });
  for (const project of Object.keys(NAMES)) {
    const values = {
      project,
      when,
      code: '012345',
      rupees: 1_250_000,
      seconds: 49,
      chat: `${SITE}/chat?t=a`,
    };
    expect(wordText(kind, values, SITE)).toMatch(scrubber(template));
  }
});

test.each(Object.entries(NAMES))('the project %j is written as %j', (project, written) => {
  expect(wordText('undated_visit', { project, code: '1234', chat: '' }, SITE)).toContain(
    `visit to ${written} has the code`,
  );
});
