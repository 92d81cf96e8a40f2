import { useTranslation } from 'react-i18next';

import AppText from './AppText';
import MonthGridCell from './MonthGridCell';
import Row from './Row';
import Stack from './Stack';
import { getMonth, listMonthWeeks } from '../utils/dates';

/** `getCellProps(date)` returns the props of that date's `MonthGridCell`. */
export default function MonthGrid({ month, getCellProps }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Row gap="none" aria-hidden>
        {[...t('common.weekdayInitials')].map((initial, index) => (
          <AppText key={index} variant="caption" color="textSecondary" centered grow isInFixedArea>
            {initial}
          </AppText>
        ))}
      </Row>
      {listMonthWeeks(month).map((dates) => (
        <Row key={dates[0]} gap="none" align="stretch">
          {dates.map((date) => (
            <Stack key={date} grow>
              {getMonth(date) === month && <MonthGridCell date={date} {...getCellProps(date)} />}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
