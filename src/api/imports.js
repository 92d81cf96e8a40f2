import { ApiError, TRANSFER_TIMEOUT_MS } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

/**
 * @param {{kind: 'students' | 'menus', file: object, dryRun: boolean, diningEnrolled?: boolean}} request
 * @returns {Promise<Schemas['RosterReport'] | Schemas['MenuReport']>}
 */
export async function importFile(client, { kind, file, ...params }) {
  if (file.size > MAX_UPLOAD_BYTES) {
    const response = { status: 413, data: { code: 'payload_too_large' } };
    throw new ApiError(`file.size ${file.size} exceeds ${MAX_UPLOAD_BYTES} bytes`, response);
  }
  const body = new FormData();
  body.append('file', file.formDataValue);
  return client.postForm(`/imports/${kind}`, body, { params, timeout: TRANSFER_TIMEOUT_MS });
}
