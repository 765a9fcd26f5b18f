import AsyncStorage from '@react-native-async-storage/async-storage';

/** At 3 bytes of UTF-8 per code unit, a chunk fits Android's 2 MB cursor window. */
const CHUNK_LENGTH = 600_000;
const CHUNK_KEY_PREFIX = 'rowan.chunk/';
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${CHUNK_KEY_PREFIX}${key}/${index}`;
}

/** Only the last chunk is shorter than CHUNK_LENGTH, so it marks the end of the value. */
function splitValue(value: string): string[] {
  if (value.length < CHUNK_LENGTH) {
    return [value];
  }
  // Half of a surrogate pair cannot be encoded as UTF-8.
  const end = HIGH_SURROGATE.test(value[CHUNK_LENGTH - 1]) ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [value.slice(0, end), ...splitValue(value.slice(end))];
}

async function removeUnusedChunks(key: string, usedKeys: string[]): Promise<void> {
  const unusedKeys = (await AsyncStorage.getAllKeys()).filter(
    (storedKey) =>
      storedKey.startsWith(`${CHUNK_KEY_PREFIX}${key}/`) && !usedKeys.includes(storedKey),
  );
  if (unusedKeys.length > 0) {
    await AsyncStorage.multiRemove(unusedKeys);
  }
}

async function getItem(key: string, chunkIndex = 0): Promise<string | null> {
  const chunk = await AsyncStorage.getItem(getChunkKey(key, chunkIndex));
  if (chunk === null || chunk.length < CHUNK_LENGTH) {
    return chunk;
  }
  return chunk + ((await getItem(key, chunkIndex + 1)) ?? '');
}

async function setItem(key: string, value: string): Promise<void> {
  const chunkEntries = splitValue(value).map((chunk, index): [string, string] => [
    getChunkKey(key, index),
    chunk,
  ]);
  const usedKeys = chunkEntries.map(([chunkKey]) => chunkKey);
  await AsyncStorage.multiSet(chunkEntries);
  await removeUnusedChunks(key, usedKeys);
}

async function removeItem(key: string): Promise<void> {
  await AsyncStorage.removeItem(key);
  await removeUnusedChunks(key, []);
}

async function readEntries(): Promise<[string, string][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith(CHUNK_KEY_PREFIX));
  return Promise.all(keys.map(async (key) => [key, (await getItem(key)) ?? '']));
}

/** AsyncStorage for values of any size. Android cannot read back a single entry over 2 MB. */
export const chunkedStorage = { getItem, setItem, removeItem, entries: readEntries };
