import axios, { AxiosError } from 'axios';

import { CALENDAR, CLASSROOM, HUGO, LUCIA } from './builders';

/** Returns a route handler that answers with an API error. */
export function failWith(status, code, fields) {
  return () => {
    throw new AxiosError(code, null, null, null, { status, data: { code, ...fields } });
  };
}

export function failWithTimeout() {
  throw new AxiosError('timeout exceeded');
}

/** Answers the app's HTTP requests from `routes`: "METHOD /path" to a body or a handler. */
export function createFakeServer(profile, routes) {
  const requests = [];
  const server = {
    profile,
    isReachable: true,
    clockOffsetMs: 0,
    storedRecords: [],
    getTime: () => new Date(Date.now() + server.clockOffsetMs).toISOString(),
    listRequests: (route) => requests.filter((request) => request.route === route),
    listBodies: (route) => server.listRequests(route).map(({ body }) => body),
    acceptRecords({ body }) {
      server.storedRecords = [...server.storedRecords, ...body.records];
      const results = body.records.map((record) => ({ ...record, status: 'applied' }));
      return { results, serverTime: server.getTime() };
    },
  };
  server.routes = {
    'GET /me': () => ({ ...server.profile, serverTime: server.getTime() }),
    'POST /auth/login': () => ({ token: `new-token-${server.profile.id}`, user: server.profile }),
    'POST /auth/logout': {},
    'PATCH /me': {},
    'PUT /me/push-token': {},
    'GET /school/calendar': CALENDAR,
    'GET /classrooms': { items: [CLASSROOM] },
    'GET /students': { items: [HUGO, LUCIA] },
    'GET /overview': { studentCount: 2, dinerCount: 2, classroomCount: 1, staffCount: 2 },
    'GET /absences': { items: [] },
    'GET /notices/unread-count': { count: 0 },
    'GET /menus': { items: [] },
    'GET /notices': { items: [], nextCursor: null },
    'GET /attendance': ({ params }) => ({
      items: server.storedRecords.filter(
        ({ date }) => params.startDate <= date && date <= params.endDate,
      ),
    }),
    'PUT /attendance': server.acceptRecords,
    ...routes,
  };

  axios.defaults.adapter = async ({ method, url, params, data, headers }) => {
    if (!server.isReachable) {
      failWithTimeout();
    }
    const route = `${method.toUpperCase()} ${decodeURI(url)}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { route, params, body, authorization: headers.Authorization };
    requests.push(request);
    const handler = server.routes[route] ?? failWith(404, 'not_found');
    return { status: 200, data: typeof handler === 'function' ? await handler(request) : handler };
  };
  return server;
}
