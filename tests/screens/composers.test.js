import { fireEvent, screen } from '@testing-library/react-native';

import { buildNotice } from '../support/builders';
import { failWithTimeout } from '../support/fakeServer';
import { advanceTime, fillFields, launchApp, tapButton, tapControl } from '../support/phone';

const SEND_ROUTE = 'POST /notices';

async function composeSchoolNotice() {
  const phone = await launchApp('admin', {
    url: 'mantel://compose/school-notice',
    routes: { 'GET /notices/recipient-count': { count: 0 }, [SEND_ROUTE]: failWithTimeout },
  });
  await tapControl('radio', 'Whole school');
  await fillFields({ Title: 'Farm trip', Message: 'Bring a cap.' });
  return phone;
}

function countDistinctIds(server) {
  return new Set(server.listBodies(SEND_ROUTE).map(({ id }) => id)).size;
}

it('warns when no parent would receive the notice', async () => {
  await composeSchoolNotice();

  expect(screen.getByText(/^No parent will get this/)).toBeOnTheScreen();
});

it.each([
  [80, 1],
  [81, 0],
])('with a title of %d emoji, sends %d requests', async (length, expectedCount) => {
  const { server } = await composeSchoolNotice();

  await fillFields({ Title: '🍎'.repeat(length) });
  await tapButton('Send');

  expect(screen.getByText(`${length} / 80`)).toBeOnTheScreen();
  expect(server.listBodies(SEND_ROUTE)).toHaveLength(expectedCount);
});

it('needs a connection and keeps the text while offline', async () => {
  const { setOnline } = await composeSchoolNotice();

  await setOnline(false);

  expect(screen.getByText(/^Sending needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Bring a cap.');
});

it('sends once for a double tap', async () => {
  const { server } = await composeSchoolNotice();

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await tapButton('Send');

  expect(server.listBodies(SEND_ROUTE)).toHaveLength(1);
});

it('reuses the id when retrying after a timeout', async () => {
  const { server } = await composeSchoolNotice();
  await tapButton('Send');

  await tapButton('Send');

  expect([server.listBodies(SEND_ROUTE).length, countDistinctIds(server)]).toEqual([2, 1]);
});

it('uses a new id when the text was edited after a timeout', async () => {
  const { server } = await composeSchoolNotice();
  await tapButton('Send');

  await fillFields({ Message: 'Bring a hat.' });
  await tapButton('Send');

  expect(countDistinctIds(server)).toBe(2);
});

it('offers Retract to the sender until ten minutes have passed', async () => {
  const notice = buildNotice('Trip', {
    sentAt: '2027-02-08T11:50:05Z',
    readCount: 0,
    recipientCount: 1,
  });
  await launchApp('admin', {
    url: 'mantel://notices/Trip',
    routes: { 'GET /notices/Trip': notice },
  });
  expect(screen.getByRole('button', { name: 'Retract · 0:05 left' })).toBeOnTheScreen();

  await advanceTime(6000);

  expect(screen.queryByRole('button', { name: /^Retract/ })).toBeNull();
});
