import { useTranslation } from 'react-i18next';

import KitchenList from './KitchenList';
import UnmarkedClassrooms from './UnmarkedClassrooms';
import ActionBar from '../../../components/ActionBar';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import HeaderStats from '../../../components/HeaderStats';
import PrintButtons from '../../../components/PrintButtons';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SectionTitle from '../../../components/SectionTitle';
import { useFormatters, useProfile, useToday } from '../../../contexts/ProfileContext';
import { useTodaySummary } from '../../../hooks/useTodaySummary';
import { renderKitchenList } from '../../../printTemplates/kitchenList';
import { joinDetails } from '../../../utils/text';
import ClassroomCard from '../../attendance/ClassroomCard';

export default function TodayScreen() {
  const { t } = useTranslation();
  const { school } = useProfile();
  const { formatDate, formatNumber } = useFormatters();
  const dateLabel = formatDate(useToday());
  const { summary, menuDay, load } = useTodaySummary();

  const renderHtml = () =>
    renderKitchenList(t, {
      heading: joinDetails(school.name, dateLabel),
      summary,
      hasMenu: Boolean(menuDay),
    });

  return (
    <Screen>
      <Header title={t('common.today')} subtitle={dateLabel}>
        {summary && (
          <HeaderStats
            stats={[
              { label: t('today.expected'), value: formatNumber(summary.expectedCount) },
              { label: t('today.present'), value: formatNumber(summary.presentCount) },
              { label: t('today.absent'), value: formatNumber(summary.absentCount) },
            ]}
          />
        )}
      </Header>
      <ScrollContent load={load}>
        {summary ? (
          <>
            <KitchenList rows={summary.kitchenRows} hasMenu={Boolean(menuDay)} />
            <UnmarkedClassrooms classrooms={summary.unmarkedClassrooms} />
            {summary.startedClassrooms.length > 0 && (
              <SectionTitle>{t('attendance.title')}</SectionTitle>
            )}
            {summary.startedClassrooms.map((classroom) => (
              <ClassroomCard key={classroom.id} classroom={classroom} summary={classroom.summary} />
            ))}
          </>
        ) : (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('home.status.closed')}
            message={t('today.closedMessage')}
          />
        )}
      </ScrollContent>
      {summary && (
        <ActionBar>
          <PrintButtons fileName={t('today.fileName')} renderHtml={renderHtml} />
        </ActionBar>
      )}
    </Screen>
  );
}
