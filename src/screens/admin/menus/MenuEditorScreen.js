import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuEditor from './MenuEditor';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useFormatters } from '../../../contexts/ProfileContext';
import { useMenuMonthQuery } from '../../../hooks/menus';
import { useDateParam } from '../../../hooks/useDateParam';
import { useScreenQueries } from '../../../hooks/useScreenQueries';
import { findByDate } from '../../../utils/collections';
import { getMonth } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export default function MenuEditorScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = useDateParam();
  const menusQuery = useMenuMonthQuery(getMonth(date));
  const load = useScreenQueries(menusQuery);
  const menuDay = findByDate(menusQuery.data ?? [], date);
  // Starting from the cached copy would cause a conflict whenever that copy is outdated.
  const isRefreshingCopy = menusQuery.isFetching && !menusQuery.isFetchedAfterMount;
  const [hasOpened, setHasOpened] = useState(false);
  const status = isRefreshingCopy && !hasOpened ? 'loading' : load.status;
  if (status === 'ready' && !hasOpened) {
    setHasOpened(true);
  }
  return (
    <Screen>
      <Header
        title={formatDate(date)}
        subtitle={joinDetails(
          t('menuAdmin.editor'),
          menuDay && t(`menuAdmin.statuses.${menuDay.status}`),
        )}
      />
      {status === 'ready' ? (
        <MenuEditor key={date} date={date} menuDay={menuDay} />
      ) : (
        <ScrollContent load={{ ...load, status }} />
      )}
    </Screen>
  );
}
