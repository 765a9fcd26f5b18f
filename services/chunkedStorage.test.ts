import AsyncStorage from '@react-native-async-storage/async-storage';

import { chunkedStorage } from './chunkedStorage';

const LARGE_VALUE = '語'.repeat(1_500_000);

async function readStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value ?? '');
}

it.each([1, 599_999, 600_000, 1_200_001])('reads back a value of %i characters', async (length) => {
  await chunkedStorage.setItem('feed', 'я'.repeat(length));

  expect(await chunkedStorage.getItem('feed')).toHaveLength(length);
});

it('stores no entry that Android could not read back', async () => {
  await chunkedStorage.setItem('feed', LARGE_VALUE);

  const sizes = (await readStoredValues()).map((value) => new TextEncoder().encode(value).length);
  expect(sizes).toEqual([1_800_000, 1_800_000, 900_000]);
});

it('keeps a surrogate pair in one chunk', async () => {
  await chunkedStorage.setItem('feed', `${'a'.repeat(599_999)}🎂!`);

  expect((await readStoredValues()).map((value) => value.slice(-2))).toEqual(['🎂', '!']);
});

it('leaves no chunk of a replaced value', async () => {
  await chunkedStorage.setItem('feed', LARGE_VALUE);

  await chunkedStorage.setItem('feed', 'short');

  expect(await readStoredValues()).toEqual(['short']);
});

it('leaves no chunk of a removed value', async () => {
  await chunkedStorage.setItem('feed', LARGE_VALUE);

  await chunkedStorage.removeItem('feed');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('lists a large value as one entry', async () => {
  await chunkedStorage.setItem('feed', LARGE_VALUE);

  const entries = await chunkedStorage.entries();

  expect(entries.map(([key, value]) => [key, value.length])).toEqual([['feed', 1_500_000]]);
});
