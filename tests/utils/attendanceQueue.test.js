import * as fc from 'fast-check';

import {
  applyUploadResults,
  createQueuedRecord,
  mergeRecords,
} from '../../src/utils/attendanceQueue';
import { NOW } from '../support/builders';

const edits = fc.array(
  fc.record({
    studentId: fc.constantFrom('a', 'b', 'c'),
    date: fc.constantFrom('2027-02-05', '2027-02-08'),
    state: fc.constantFrom('present', 'absent', 'excused'),
  }),
);

function enqueueEdits(queue, newEdits, now) {
  return mergeRecords(
    queue,
    newEdits.map((edit) => createQueuedRecord(edit, now)),
  );
}

it('stamps an edit after the record that it replaces', () => {
  const record = createQueuedRecord({ previousUpdatedAt: '2027-02-08T12:00:30Z' }, Date.parse(NOW));

  expect(record.updatedAt).toBe('2027-02-08T12:00:30.001Z');
});

it('keeps exactly the edits made during an upload when that upload is acknowledged', () => {
  fc.assert(
    fc.property(edits, edits, (earlierEdits, laterEdits) => {
      const sentRecords = enqueueEdits([], earlierEdits, 1);
      const results = sentRecords.map(() => ({ status: 'applied' }));

      const queue = applyUploadResults(
        enqueueEdits(sentRecords, laterEdits, 2),
        sentRecords,
        results,
      );

      expect(new Set(queue)).toEqual(new Set(enqueueEdits([], laterEdits, 2)));
    }),
  );
});
