import { screen } from '@testing-library/react-native';

import { NOW } from '../support/builders';
import { launchApp, tapButton } from '../support/phone';

const RUN = {
  id: 'run',
  month: '2027-01',
  classroomName: null,
  status: 'completed',
  rowCount: 3,
  fileName: 'january.csv',
  createdAt: NOW,
};

function openExport(runs) {
  return launchApp('admin', {
    url: 'mantel://export',
    routes: {
      'GET /exports': { items: runs, nextCursor: null },
      'GET /exports/preview': { rowCount: 0, students: [] },
      'GET /exports/run/file': Uint8Array.of(0xef, 0xbb, 0xbf).buffer,
    },
  });
}

it('says that a month is empty', async () => {
  await openExport([]);

  expect(screen.getByText(/^No attendance was recorded/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

it('says that a run failed', async () => {
  await openExport([{ ...RUN, status: 'failed' }]);

  expect(screen.getByText(/Failed, please export it again/)).toBeOnTheScreen();
});

it('shares the bytes of an earlier export again', async () => {
  const { services } = await openExport([RUN]);

  await tapButton('Share: January 2027');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    'january.csv',
    Uint8Array.of(0xef, 0xbb, 0xbf),
  );
});
