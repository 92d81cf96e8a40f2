import { useEffect, useEffectEvent, useState } from 'react';

import { useCreateExport, useShareExport } from './exports';
import { useAction } from './useAction';

/** Starts an export of `scope` and opens the share sheet once `runs` shows it as completed. */
export function useExportRun(scope, runs, previewQuery) {
  const createExport = useCreateExport();
  const share = useAction(useShareExport());
  const [startedId, setStartedId] = useState(null);
  const startedRun = runs?.find(({ id }) => id === startedId);
  const completedId = startedRun?.status === 'completed' ? startedId : null;

  const start = useAction(async () => {
    try {
      const confirmed = previewQuery.data.students.length > 0;
      setStartedId((await createExport({ ...scope, confirmed })).id);
    } finally {
      // A refusal means that the preview is outdated.
      previewQuery.refetch();
    }
  });

  const shareStartedRun = useEffectEvent(() => share.run(startedRun));
  useEffect(() => {
    if (completedId) {
      shareStartedRun();
    }
  }, [completedId]);

  const isPending = startedId !== null && (!startedRun || startedRun.status === 'pending');
  return { startExport: start.run, isExporting: start.isBusy || isPending, shareRun: share.run };
}
