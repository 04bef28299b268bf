import { listChanges, mergeValues } from '../formMerge';

const two = { type: '2 BHK', price: '80 L', sold_out: false };
const three = { type: '3 BHK', price: '1.2 Cr', sold_out: false };
const villa = { type: 'Villa', price: '3 Cr', sold_out: false };
const base = { name: 'Heights', areas: ['Hebbal'], units: [two, three] };
const mergeUnits = (mine, theirs) => mergeValues(base.units, mine, theirs);

test('my edits win, and theirs fill the fields that I left', () => {
  const theirs = { ...base, name: 'Theirs', areas: [] };
  expect(mergeValues(base, { ...base, name: 'Mine' }, theirs)).toEqual({ ...theirs, name: 'Mine' });
  expect(mergeValues(base, { ...base, areas: ['Varthur'] }, theirs)).toEqual({
    ...theirs,
    areas: ['Varthur'],
  });
});

test('an item is merged with its own counterpart, wherever that has moved', () => {
  expect(mergeUnits([{ ...two, sold_out: true }, three], [villa, { ...two, price: '85 L' }, three])).toEqual([
    villa,
    { ...two, price: '85 L', sold_out: true },
    three,
  ]);
});

test('a new order is kept, whoever made it', () => {
  const soldOut = { ...two, sold_out: true };
  expect(mergeUnits([soldOut, three], [three, two])).toEqual([three, soldOut]);
  expect(mergeUnits([three, two], [soldOut, three])).toEqual([three, soldOut]);
});

test('a renamed item still takes their edit', () => {
  expect(mergeUnits([{ ...two, type: '2.5 BHK' }, three], [{ ...two, price: '85 L' }, three])).toEqual([
    { ...two, type: '2.5 BHK', price: '85 L' },
    three,
  ]);
});

test('a removed item stays removed, unless I typed in it', () => {
  const repriced = { ...three, price: '1.3 Cr' };
  expect(mergeUnits([three], [{ ...two, price: '85 L' }, repriced])).toEqual([repriced]);
  expect(mergeUnits([two, repriced], [three])).toEqual([repriced]);
  expect(mergeUnits([two, repriced], [two])).toEqual([two, repriced]);
});

test('changes name the field and its item', () => {
  expect(listChanges(base, { ...base, units: [three, two] })).toEqual([
    { field: 'units', from: ['2 BHK', '3 BHK'], to: ['3 BHK', '2 BHK'] },
  ]);
  expect(listChanges(base, { ...base, areas: [], units: [villa, { ...two, price: '85 L' }, three] })).toEqual(
    [
      { field: 'areas', from: ['Hebbal'], to: [] },
      { field: 'units', item: 'Villa', to: villa },
      { field: 'units.price', item: '2 BHK', from: '80 L', to: '85 L' },
    ],
  );
  expect(listChanges(base, { ...base, units: [three] })).toEqual([
    { field: 'units', item: '2 BHK', from: two },
  ]);
});
