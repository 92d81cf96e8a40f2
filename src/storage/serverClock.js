import { readJson, writeJson } from './jsonStorage';

const STORAGE_KEY = 'mantel.clockOffset.v1';

let offsetMs = 0;

export async function loadClockOffset() {
  offsetMs = await readJson(STORAGE_KEY, 0);
}

/** Records the offset between the phone's clock and `serverTime`, an ISO 8601 instant. */
export function updateClockOffset(serverTime) {
  offsetMs = Date.parse(serverTime) - Date.now();
  return writeJson(STORAGE_KEY, offsetMs);
}

/** Returns the phone's time in epoch milliseconds, corrected by the last known offset. */
export function getServerTime() {
  return Date.now() + offsetMs;
}
