import { useTranslation } from 'react-i18next';

import Button from './Button';
import Hint from './Hint';
import Row from './Row';
import Skeleton from './Skeleton';

/** What a card shows while its `query` has no data. */
export default function InlineLoadState({ query }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return <Hint>{t('common.offline.unavailable')}</Hint>;
  }
  if (query.isError) {
    return (
      <Row>
        <Hint grow>{t('common.loadFailed')}</Hint>
        <Button variant="link" label={t('common.retry')} onPress={() => query.refetch()} />
      </Row>
    );
  }
  return <Skeleton rowCount={2} isInCard />;
}
