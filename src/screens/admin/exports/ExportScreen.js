import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ExportRunRow from './ExportRunRow';
import MissingIdsCard from './MissingIdsCard';
import ActionBar from '../../../components/ActionBar';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import InlineLoadState from '../../../components/InlineLoadState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SectionTitle from '../../../components/SectionTitle';
import Select from '../../../components/Select';
import { useFormatters, useToday } from '../../../contexts/ProfileContext';
import { buildScopeOptions } from '../../../forms/options';
import { useClassroomsQuery } from '../../../hooks/classrooms';
import { useExportPreviewQuery, useExportsQuery } from '../../../hooks/exports';
import { useExportRun } from '../../../hooks/useExportRun';
import { useRefetchOnFocus, useScreenQueries } from '../../../hooks/useScreenQueries';
import { getMonth, shiftMonth } from '../../../utils/dates';

const MONTH_OPTION_COUNT = 25;

export default function ExportScreen() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useToday());
  const [scope, setScope] = useState({ month: shiftMonth(currentMonth, -1), classroomId: null });
  const classroomsQuery = useClassroomsQuery();
  const exportsQuery = useExportsQuery();
  const previewQuery = useExportPreviewQuery(scope);
  const load = useScreenQueries(classroomsQuery, exportsQuery);
  useRefetchOnFocus(previewQuery);
  const { startExport, isExporting, shareRun } = useExportRun(
    scope,
    exportsQuery.data,
    previewQuery,
  );

  const preview = previewQuery.data;
  const months = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) =>
    shiftMonth(currentMonth, -index),
  );

  return (
    <Screen>
      <Header title={t('exports.title')} subtitle={t('exports.subtitle')} />
      <ScrollContent load={load}>
        <Card>
          <Select
            label={t('exports.month')}
            options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
            value={scope.month}
            onChange={(month) => setScope({ ...scope, month })}
          />
          <Select
            label={t('common.classroom')}
            options={buildScopeOptions(t, classroomsQuery.data ?? [])}
            value={scope.classroomId}
            onChange={(classroomId) => setScope({ ...scope, classroomId })}
          />
          {previewQuery.isError && <InlineLoadState query={previewQuery} />}
        </Card>
        {preview?.rowCount === 0 && (
          <Banner icon="calendar-blank-outline" message={t('errors.no_attendance')} />
        )}
        {preview?.students.length > 0 && <MissingIdsCard students={preview.students} />}
        {exportsQuery.data?.length > 0 && <SectionTitle>{t('exports.history')}</SectionTitle>}
        {exportsQuery.data?.map((run) => (
          <ExportRunRow key={run.id} run={run} onShare={() => shareRun(run)} />
        ))}
        {exportsQuery.hasNextPage && (
          <Button
            variant="link"
            label={t('common.showMore')}
            isBusy={exportsQuery.isFetchingNextPage}
            onPress={() => exportsQuery.fetchNextPage()}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          grow
          label={t(preview?.students.length > 0 ? 'exports.exportAnyway' : 'exports.export')}
          disabled={!preview?.rowCount}
          isBusy={isExporting}
          onPress={startExport}
        />
      </ActionBar>
    </Screen>
  );
}
