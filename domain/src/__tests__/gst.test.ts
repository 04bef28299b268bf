import fc from 'fast-check';
import { addGst, gstin, paiseInRupees } from '../rules/gst';
import { MAX_RUPEES } from '../rules/money';

// Specimens from outside this project, so that the checksum is not held only against itself.
const SPECIMENS = ['27AAPFU0939F1ZV', '29AAGCB7383J1Z4'];
const [MAHARASHTRA, KARNATAKA] = SPECIMENS;

test('a GST number is read in any case and with stray spaces', () => {
  expect(gstin.parse(' 27 aapfu 0939f 1zv ')).toBe(MAHARASHTRA);
  expect(gstin.parse(KARNATAKA)).toBe(KARNATAKA);
});

test('every single wrong character is caught', () => {
  for (const right of SPECIMENS) {
    const typos = [...right].flatMap((_, at) =>
      [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(
        (typo) => right.slice(0, at) + typo + right.slice(at + 1),
      ),
    );
    expect(new Set(typos.filter((typed) => gstin.safeParse(typed).success))).toEqual(new Set([right]));
  }
});

test('₹70,005 within the state carries ₹6,300.45 twice, and rounds to ₹82,606', () => {
  const half = { pct: 9, paise: 630_045 };
  expect(addGst(70_005, KARNATAKA, '29')).toEqual({
    taxes: [
      { name: 'CGST', ...half },
      { name: 'SGST', ...half },
    ],
    total: 82_606,
  });
});

test("another state's number carries IGST, and no number carries nothing", () => {
  expect(addGst(70_000, MAHARASHTRA, '29')).toEqual({
    taxes: [{ name: 'IGST', pct: 18, paise: 1_260_000 }],
    total: 82_600,
  });
  expect(addGst(70_000, null, '29')).toEqual({ taxes: [], total: 70_000 });
});

test('the total is the nearest rupee to 118 %, halves up, whichever the state', () => {
  expect(addGst(25, KARNATAKA, '29').total).toBe(30);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_RUPEES }), fc.constantFrom(...SPECIMENS), (amount, number) => {
      const excess = addGst(amount, number, '29').total * 100 - amount * 118;
      return excess > -50 && excess <= 50;
    }),
    { seed: 1 },
  );
});

test('paise are written with two digits', () => {
  expect([630_045, 12_345_600, 10, -8].map(paiseInRupees)).toEqual([
    '₹6,300.45',
    '₹1,23,456.00',
    '₹0.10',
    '−₹0.08',
  ]);
});
