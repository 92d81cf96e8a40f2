import { useTranslation } from 'react-i18next';

import StaffEditor from './StaffEditor';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useStaffQuery } from '../../../hooks/staff';
import { useScreenQueries } from '../../../hooks/useScreenQueries';

export default function StaffEditorScreen({ route }) {
  const { t } = useTranslation();
  const staffQuery = useStaffQuery();
  const load = useScreenQueries(staffQuery);
  const user = staffQuery.data?.find(({ id }) => id === route.params.userId);
  return (
    <Screen>
      <Header title={user?.name ?? t('staff.title')} subtitle={user?.email} />
      {user ? (
        <StaffEditor user={user} />
      ) : (
        <ScrollContent load={load}>
          <EmptyState
            icon="account-off-outline"
            title={t('common.noResults')}
            message={t('errors.not_found')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
