import { TRANSFER_TIMEOUT_MS } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ExportPage']>} */
export function listExports(client, cursor) {
  return client.get('/exports', { params: { cursor } });
}

/** @returns {Promise<Schemas['ExportPreview']>} */
export function previewExport(client, params) {
  return client.get('/exports/preview', { params });
}

/**
 * @param {Schemas['ExportCreate']} request
 * @returns {Promise<Schemas['ExportResponse']>}
 */
export function createExport(client, request) {
  return client.post('/exports', request);
}

/** Returns bytes, because decoding the file as text would drop its byte order mark. */
export async function downloadExport(client, exportId) {
  const options = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS };
  return new Uint8Array(await client.get(`/exports/${exportId}/file`, options));
}
