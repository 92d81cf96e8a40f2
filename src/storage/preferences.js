import { readJson, writeJson } from './jsonStorage';

const STORAGE_KEY = 'mantel.preferences.v1';

export function readPreferences() {
  return readJson(STORAGE_KEY, { theme: 'system', language: 'system' });
}

export function writePreferences(preferences) {
  return writeJson(STORAGE_KEY, preferences);
}
