import AsyncStorage from '@react-native-async-storage/async-storage';
import { BUCKET_COUNT } from '@rel/domain/rules/catalogue';
import { PROJECT } from '../../../screens/projects/__tests__/sampleProject';
import { useSession } from '../../../stores/session';
import { clearPersistedQueries } from '../../queryClient';
import { readCatalogue, writeCatalogue } from '../storage';

const MB = 1024 * 1024;

function catalogueOf(cardCount, unitCount) {
  const configurations = Array.from({ length: unitCount }, (_, at) => ({
    ...PROJECT.configurations[1],
    label: `3 BHK + 3 Toilet + Study, type ${at}`,
  }));
  const photos = [`/api/v1/project-files/${'f'.repeat(64)}.webp`];
  const buckets = Array.from({ length: BUCKET_COUNT }, (_, index) => ({
    index,
    digest: 'abcdef01',
    cards: [],
  }));
  for (let at = 0; at < cardCount; at++)
    buckets[at % BUCKET_COUNT].cards.push({
      ...PROJECT,
      id: String(at).padStart(36, '0'),
      photos,
      configurations,
    });
  return { buckets, total: cardCount, saved: [], cost_rates: null, checkedAt: 1 };
}

const rows = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

beforeEach(async () => {
  await AsyncStorage.clear();
  useSession.setState({ phase: 'agent', agentId: 'asha' });
});

test("1,000 cards of 20 configurations come back whole, within half of Android's 6 MB and far within its 2 MB a row", async () => {
  const catalogue = catalogueOf(1000, 20);
  await writeCatalogue('asha', catalogue);
  const sizes = (await rows()).map(([key, value]) => Buffer.byteLength(key + value));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3 * MB);
  expect(Math.max(...sizes)).toBeLessThan(0.1 * MB);
  expect(JSON.stringify((await readCatalogue('asha')).buckets)).toBe(JSON.stringify(catalogue.buckets));
  expect(await readCatalogue('ravi')).toBeUndefined();
});

test('only a changed bucket is written, and on a full disk its old cards go', async () => {
  const before = catalogueOf(200, 2);
  await writeCatalogue('asha', before);
  AsyncStorage.setItem.mockClear().mockRejectedValueOnce(new Error('database or disk is full'));
  await writeCatalogue(
    'asha',
    { ...before, buckets: before.buckets.with(5, { ...before.buckets[5], digest: '01234567' }) },
    before,
  );
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(2);
  expect((await readCatalogue('asha')).buckets).toEqual(before.buckets.with(5, undefined));
});

test.each(['[1,{"cards"', '[1,{"cards":7}]', '[0,{"cards":[],"fields":[]}]', 'null'])(
  'a row that reads %s counts as absent',
  async (damage) => {
    const catalogue = catalogueOf(10, 2);
    await writeCatalogue('asha', catalogue);
    await AsyncStorage.setItem('account:asha:queries:catalogue:3', damage);
    expect((await readCatalogue('asha')).buckets).toEqual(catalogue.buckets.with(3, undefined));
  },
);

test('a sign-in that is refused leaves no card behind', async () => {
  await writeCatalogue('asha', catalogueOf(10, 2));
  await clearPersistedQueries('asha');
  expect(await rows()).toEqual([]);
});
