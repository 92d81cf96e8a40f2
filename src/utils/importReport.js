import { getErrorMessage } from './errorMessages';
import { capitalizeText, joinDetails } from './text';

function describeIssue(t, { code, sheet, row, column, value }) {
  return {
    title: joinDetails(sheet, t('imports.row', { row }), column),
    subtitle: t(`imports.issues.${code}`, { value }),
  };
}

/** Returns the non-empty sections of an import's preview as `{name, icon, tone, entries}`. */
export function listReportSections(t, formatDate, report) {
  const describeChange = ({ name, classroomName, date, dishNames }) =>
    date
      ? { title: formatDate(date), subtitle: joinDetails(...dishNames) }
      : { title: name, subtitle: classroomName };
  const skippedDays = (report.skippedDays ?? []).map(({ date, reason }) => ({
    title: formatDate(date),
    subtitle: capitalizeText(t(`menuAdmin.skipReasons.${reason}`)),
  }));
  const skippedRows = report.skippedRows.map((issue) => describeIssue(t, issue));

  return [
    {
      name: 'errors',
      icon: 'alert-circle-outline',
      tone: 'danger',
      entries: report.errors.map((issue) => describeIssue(t, issue)),
    },
    { name: 'created', icon: 'plus', tone: 'success', entries: report.created.map(describeChange) },
    {
      name: 'updated',
      icon: 'pencil-outline',
      tone: 'primary',
      entries: report.updated.map(describeChange),
    },
    {
      name: 'skipped',
      icon: 'debug-step-over',
      tone: 'warning',
      entries: [...skippedDays, ...skippedRows],
    },
  ].filter(({ entries }) => entries.length > 0);
}

/** Returns one sentence for each fact of the report that is not about a single row. */
export function listReportNotes(t, report) {
  const listNotes = ['newClassrooms', 'ignoredColumns', 'ignoredSheets']
    .filter((name) => report[name]?.length > 0)
    .map((name) => t(`imports.${name}`, { names: report[name].join(', ') }));
  return report.unchangedCount > 0
    ? [t('imports.unchanged', { count: report.unchangedCount }), ...listNotes]
    : listNotes;
}

export function describeFileError(t, error) {
  const { columns = [], titles = [], row } = error.body ?? {};
  return t(`imports.fileErrors.${error.code}`, {
    defaultValue: getErrorMessage(t, error),
    columns: [...columns.map((column) => t(`imports.columns.${column}`)), ...titles].join(', '),
    row,
  });
}
