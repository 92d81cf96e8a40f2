import { useState } from 'react';

import { useAction } from './useAction';
import { useApiMutation } from './useApiMutation';
import { importFile } from '../api/imports';
import { useServices } from '../contexts/ServicesContext';

/** Picks a file and previews it. `selection` is `{file}` plus its `report` or its `error`. */
export function useFileImport(kind) {
  const { filePicker } = useServices();
  const previewImport = useApiMutation(importFile);
  const applyImport = useApiMutation(importFile, [kind, 'classrooms']);
  const [selection, setSelection] = useState(null);

  const pick = useAction(async () => {
    const file = await filePicker.pickFile();
    if (!file) {
      return;
    }
    setSelection({ file });
    try {
      setSelection({ file, report: await previewImport({ kind, file, dryRun: true }) });
    } catch (error) {
      setSelection({ file, error });
    }
  });

  return {
    selection,
    pick,
    applySelection: (options) =>
      applyImport({ kind, file: selection.file, dryRun: false, ...options }),
  };
}
