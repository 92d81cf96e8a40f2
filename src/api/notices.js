/** @typedef {import('./schema').components['schemas']} Schemas */

// The id can come from a deep link, so it is escaped.
function getNoticePath(noticeId) {
  return `/notices/${encodeURIComponent(noticeId)}`;
}

/** @returns {Promise<Schemas['NoticePage']>} */
export function listNotices(client, params) {
  return client.get('/notices', { params });
}

/** @returns {Promise<Schemas['NoticeResponse']>} */
export function getNotice(client, noticeId) {
  return client.get(getNoticePath(noticeId));
}

/**
 * @param {Schemas['NoticeCreate']} request
 * @returns {Promise<Schemas['NoticeResponse']>}
 */
export function sendNotice(client, request) {
  return client.post('/notices', request);
}

export function markNoticeRead(client, noticeId) {
  return client.post(`${getNoticePath(noticeId)}/read`);
}

export function retractNotice(client, noticeId) {
  return client.post(`${getNoticePath(noticeId)}/retract`);
}

/** @returns {Promise<Schemas['RecipientResponse'][]>} */
export async function listRecipients(client, noticeId) {
  return (await client.get(`${getNoticePath(noticeId)}/recipients`)).items;
}

export async function countUnreadNotices(client) {
  return (await client.get('/notices/unread-count')).count;
}

export async function countTargetParents(client, params) {
  return (await client.get('/notices/recipient-count', { params })).count;
}
