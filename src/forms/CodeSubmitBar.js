import { useTranslation } from 'react-i18next';

import SubmitBar from './SubmitBar';
import Banner from '../components/Banner';
import { useCountdown } from '../hooks/useCountdown';

/** A `SubmitBar` that is disabled, and shows the time left, until `lockedUntil`. */
export default function CodeSubmitBar({ lockedUntil, ...props }) {
  const { t } = useTranslation();
  const timeLeft = useCountdown(lockedUntil);
  return (
    <SubmitBar
      disabled={timeLeft !== null}
      banner={
        timeLeft && (
          <Banner
            icon="lock-clock"
            tone="warning"
            title={t('auth.locked')}
            message={t('auth.lockedMessage', { timeLeft })}
          />
        )
      }
      {...props}
    />
  );
}
