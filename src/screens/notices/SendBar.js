import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import SubmitBar from '../../forms/SubmitBar';
import { useIsOnline } from '../../hooks/deviceState';

export default function SendBar({ form, submit }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <SubmitBar
      form={form}
      submit={submit}
      icon="send"
      label={t('notices.compose.send')}
      disabled={!isOnline}
      banner={
        !isOnline && (
          <Banner icon="cloud-off-outline" tone="warning" message={t('notices.compose.offline')} />
        )
      }
    />
  );
}
