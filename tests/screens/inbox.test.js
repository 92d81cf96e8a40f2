import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildNotice } from '../support/builders';
import { failWith, failWithTimeout } from '../support/fakeServer';
import { advanceTime, launchApp, tapButton, tapControl } from '../support/phone';

const TRIP = buildNotice('Farm trip');
const NOTE = buildNotice('', {
  id: 'note',
  type: 'dining',
  category: 'ate_little',
  readAt: TRIP.sentAt,
});
const TRIP_ROUTE = `GET /notices/${TRIP.id}`;

function openInbox(items = [TRIP, NOTE]) {
  return launchApp('parent', {
    url: 'mantel://notices',
    routes: {
      'GET /notices': { items, nextCursor: null },
      'GET /notices/unread-count': { count: 1 },
      [TRIP_ROUTE]: TRIP,
      [`POST /notices/${TRIP.id}/read`]: {},
    },
  });
}

it('shows only unread notices in bold', async () => {
  await openInbox();

  expect(screen.getByText('Farm trip')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByText('Ate little')).toHaveStyle({ fontWeight: '400' });
});

it('shows the unread count on the tab', async () => {
  await openInbox();

  expect(screen.getByRole('tab', { name: 'Notices, 1 unread' })).toBeOnTheScreen();
});

it('marks an opened notice as read', async () => {
  const { server } = await openInbox();

  await tapButton(/^Farm trip/);

  expect(server.listRequests(`POST /notices/${TRIP.id}/read`)).toHaveLength(1);
});

it('mounts only the visible rows of 2,000 notices', async () => {
  await openInbox(Array.from({ length: 2000 }, (_, index) => buildNotice(`Notice ${index}`)));

  expect(screen.getAllByText(/^Notice \d+$/).length).toBeLessThan(40);
});

it('loads the next page at the end of the list', async () => {
  const { server, returnToForeground } = await openInbox();
  server.routes['GET /notices'] = ({ params }) =>
    params.cursor
      ? { items: [buildNotice('Older notice')], nextCursor: null }
      : { items: [TRIP], nextCursor: 'next' };
  await returnToForeground();

  fireEvent(screen.getByText('Farm trip'), 'endReached');
  await advanceTime();

  expect(screen.getByText('Older notice')).toBeOnTheScreen();
});

it('opens a cached notice after an offline restart', async () => {
  const { setOnline, restartApp } = await openInbox();
  await setOnline(false);
  await restartApp();

  await tapButton(/^Farm trip/);

  expect(screen.getByRole('heading', { name: 'Farm trip' })).toBeOnTheScreen();
});

it('filters cached notices offline', async () => {
  const { setOnline } = await openInbox();
  await setOnline(false);

  await tapControl('radio', 'Dining');

  expect(screen.getByText(/Ate little|Farm trip/)).toHaveTextContent('Ate little');
});

it('refetches when the socket reconnects', async () => {
  const { server, emitSocketEvent } = await openInbox([]);
  server.routes['GET /notices'] = { items: [TRIP], nextCursor: null };

  await emitSocketEvent('connect');

  expect(screen.getByText('Farm trip')).toBeOnTheScreen();
});

it('says that an open notice was retracted', async () => {
  const { server, emitSocketEvent } = await openInbox();
  await tapButton(/^Farm trip/);
  server.routes[TRIP_ROUTE] = failWith(404, 'notice_retracted');

  await emitSocketEvent('notice:retracted', { id: TRIP.id });

  expect(screen.getByText('This notice was retracted')).toBeOnTheScreen();
});

it('removes a retracted notice from storage even if the refetch fails', async () => {
  const { server, emitSocketEvent } = await openInbox();
  server.routes['GET /notices'] = failWithTimeout;

  await emitSocketEvent('notice:retracted', { id: TRIP.id });

  const storedCache = await AsyncStorage.getItem('mantel.queryCache.v1');
  expect(storedCache).toContain('ate_little');
  expect(storedCache).not.toContain('Farm trip');
});

it('opens the system settings from the permission banner', async () => {
  const { services, returnToForeground } = await openInbox();
  services.push.getPermission.mockResolvedValue('denied');
  await returnToForeground();

  await tapButton(/Notifications are off/);

  expect(services.push.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the notice of a tapped push', async () => {
  const { services } = await openInbox();
  const [handleTap] = services.push.subscribeToNoticeTaps.mock.lastCall;

  act(() => handleTap(TRIP.id));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Farm trip' })).toBeOnTheScreen();
});

it('opens the notice of a push that launched the app', async () => {
  const { services, restartApp } = await openInbox([]);
  services.push.consumeInitialNoticeId.mockReturnValueOnce(TRIP.id);

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Farm trip' })).toBeOnTheScreen();
});
