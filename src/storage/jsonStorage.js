import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readJson(key, defaultValue, storage = AsyncStorage) {
  const text = await storage.getItem(key);
  return text === null ? defaultValue : JSON.parse(text);
}

export function writeJson(key, value, storage = AsyncStorage) {
  return storage.setItem(key, JSON.stringify(value));
}

let previousUpdate = Promise.resolve();

/** Stores and returns `transform(storedValue)`. Updates run in sequence, so none is lost. */
export function updateJson(key, defaultValue, transform, storage = AsyncStorage) {
  const applyUpdate = async () => {
    const value = transform(await readJson(key, defaultValue, storage));
    await writeJson(key, value, storage);
    return value;
  };
  previousUpdate = previousUpdate.then(applyUpdate, applyUpdate);
  return previousUpdate;
}
