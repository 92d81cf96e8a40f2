import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { readQueue } from '../../src/storage/attendanceQueue';
import { buildProfile, HUGO, NOW, TODAY } from '../support/builders';
import { failWith, failWithTimeout } from '../support/fakeServer';
import { advanceTime, launchApp, signIn, signOut, tapButton, tapControl } from '../support/phone';

const UPLOAD_ROUTE = 'PUT /attendance';
const HOUR_MS = 3600000;

let phone;
let server;

beforeEach(async () => {
  phone = await launchApp('monitor');
  server = phone.server;
  await tapButton(/^2A/);
});

async function saveAllPresent() {
  await tapButton('Mark all present');
  await tapButton('Save');
}

function rejectFirstRecord({ body }) {
  const [first, ...records] = body.records;
  const response = server.acceptRecords({ body: { records } });
  const rejection = { ...first, status: 'rejected', code: 'not_dining_enrolled' };
  return { ...response, results: [rejection, ...response.results] };
}

it('shows the unsynced count after an offline save', async () => {
  await phone.setOnline(false);

  await saveAllPresent();

  expect(screen.getByText('2 unsynced')).toBeOnTheScreen();
});

it('counts a student and date once after several saves', async () => {
  await phone.setOnline(false);
  await saveAllPresent();

  await tapControl('radio', 'Hugo Castro: Absent');
  await tapButton('Save');

  expect(screen.getByText('2 unsynced')).toBeOnTheScreen();
});

it.each([
  ['reconnect', () => phone.setOnline(false).then(() => phone.setOnline(true))],
  ['foreground', () => phone.returnToForeground()],
  ['a tap on the badge', () => tapButton('2 unsynced')],
  ['the backoff timer', () => advanceTime(2500)],
])('uploads the queue on %s', async (_name, triggerUpload) => {
  server.routes[UPLOAD_ROUTE] = failWithTimeout;
  await saveAllPresent();
  server.routes[UPLOAD_ROUTE] = server.acceptRecords;

  await triggerUpload();

  expect(server.storedRecords).toHaveLength(2);
  expect(await readQueue('monitor')).toEqual([]);
});

it('resends identical records when the response is lost', async () => {
  server.routes[UPLOAD_ROUTE] = failWithTimeout;
  await saveAllPresent();

  await tapButton('2 unsynced');

  const [firstBody, secondBody] = server.listBodies(UPLOAD_ROUTE);
  expect(firstBody.records).toHaveLength(2);
  expect(secondBody).toEqual(firstBody);
});

it('uploads an edit made while its row is being uploaded', async () => {
  let releaseResponse;
  server.routes[UPLOAD_ROUTE] = (request) =>
    new Promise((resolve) => (releaseResponse = () => resolve(server.acceptRecords(request))));
  await saveAllPresent();
  server.routes[UPLOAD_ROUTE] = server.acceptRecords;

  await tapControl('radio', 'Hugo Castro: Absent');
  await tapButton('Save');
  releaseResponse();
  await advanceTime();

  expect(server.listBodies(UPLOAD_ROUTE)[1].records).toMatchObject([
    { studentId: HUGO.id, state: 'absent' },
  ]);
});

describe('when the token expires with a full queue', () => {
  beforeEach(async () => {
    server.routes[UPLOAD_ROUTE] = failWith(401, 'invalid_token');
    await saveAllPresent();
    server.routes[UPLOAD_ROUTE] = server.acceptRecords;
  });

  it('uploads nothing under another monitor', async () => {
    server.profile = buildProfile('monitor', { id: 'other-monitor' });

    await signIn();
    await phone.returnToForeground();

    expect(server.storedRecords).toEqual([]);
    expect(await readQueue('monitor')).toHaveLength(2);
  });

  it('uploads the queue when its owner signs in again', async () => {
    await signIn();

    expect(server.storedRecords).toHaveLength(2);
  });
});

it.each([2, -2])('corrects a phone clock that is off by %d hours', async (hourCount) => {
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  server.clockOffsetMs = -hourCount * HOUR_MS;
  await phone.returnToForeground();

  await saveAllPresent();

  expect(server.storedRecords[0].updatedAt).toMatch(/^2027-02-08T12:00:/);
});

it('keeps only the rejected record of a batch, with its reason', async () => {
  server.routes[UPLOAD_ROUTE] = rejectFirstRecord;

  await saveAllPresent();

  expect(screen.getByText(/the student isn’t enrolled in the dining room/)).toBeOnTheScreen();
  expect(await readQueue('monitor')).toMatchObject([{ studentId: HUGO.id, pendingSync: false }]);
});

it('removes a rejected record when it is dismissed', async () => {
  server.routes[UPLOAD_ROUTE] = rejectFirstRecord;
  await saveAllPresent();

  await tapButton(/1 record was not accepted/);
  await tapButton('Dismiss all');
  await tapButton('Dismiss');

  expect(await readQueue('monitor')).toEqual([]);
});

it('shows the winning state of a superseded record', async () => {
  server.routes['GET /attendance'] = failWithTimeout;
  server.routes[UPLOAD_ROUTE] = {
    results: [{ status: 'superseded', state: 'excused', updatedAt: NOW }],
    serverTime: NOW,
  };

  await tapControl('radio', 'Hugo Castro: Absent');
  await tapButton('Save');

  expect(screen.getByRole('radio', { name: 'Hugo Castro: Excused' })).toBeChecked();
});

it('leaves records queued when the school is not enrolled', async () => {
  server.routes[UPLOAD_ROUTE] = failWith(403, 'school_not_enrolled');

  await saveAllPresent();

  expect(await readQueue('monitor')).toMatchObject([{ pendingSync: true }, { pendingSync: true }]);
});

it('keeps the marks unsaved when the phone cannot store them', async () => {
  await tapButton('Mark all present');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await tapButton('Save');

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('uploads a stored version 1 queue in batches of 500', async () => {
  const records = Array.from({ length: 501 }, (_, index) => ({
    studentId: `student-${index}`,
    date: TODAY,
    state: 'present',
    updatedAt: NOW,
    pendingSync: true,
  }));
  await AsyncStorage.setItem('mantel.attendanceQueue.v1.monitor', JSON.stringify(records));

  await phone.restartApp();

  expect(server.listBodies(UPLOAD_ROUTE).map((body) => body.records.length)).toEqual([500, 1]);
});

it('warns before a sign-out with unsynced records', async () => {
  await phone.setOnline(false);
  await saveAllPresent();
  await tapButton('Back');

  await signOut();

  expect(screen.getByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
});
