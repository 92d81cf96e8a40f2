import { readJson, writeJson } from './jsonStorage';

const STORAGE_KEY = 'mantel.clockOffset.v1';
const MAX_ROUND_TRIP_MS = 15000;

let offsetMs = 0;

export async function loadClockOffset() {
  offsetMs = await readJson(STORAGE_KEY, 0);
}

/** Returns the response of `sendRequest`, and records the clock offset from its `serverTime`. */
export async function measureClockOffset(sendRequest) {
  const startTime = Date.now();
  const { serverTime, ...response } = await sendRequest();
  // A longer wait means that the app was suspended, and that `serverTime` is outdated.
  if (Date.now() - startTime <= MAX_ROUND_TRIP_MS) {
    offsetMs = Date.parse(serverTime) - Date.now();
    await writeJson(STORAGE_KEY, offsetMs);
  }
  return response;
}

/** Returns the phone's time in epoch milliseconds, corrected by the last known offset. */
export function getServerTime() {
  return Date.now() + offsetMs;
}
