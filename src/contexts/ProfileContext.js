import { focusManager } from '@tanstack/react-query';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';

import { usePreferences } from './PreferencesContext';
import { getServerTime } from '../storage/serverClock';
import { getDateInTimeZone } from '../utils/dates';
import { createFormatters } from '../utils/formatters';

const DATE_CHECK_INTERVAL_MS = 60000;

const ProfileContext = createContext(null);

function subscribeToDateChanges(listener) {
  const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Provides the signed-in user, and today's date and formatters in their school's time zone. */
export function ProfileProvider({ profile, children }) {
  const { language } = usePreferences();
  const timeZone = profile.school.timezone;
  const today = useSyncExternalStore(subscribeToDateChanges, () =>
    getDateInTimeZone(getServerTime(), timeZone),
  );
  const value = useMemo(
    () => ({ profile, today, formatters: createFormatters({ language, timeZone, today }) }),
    [profile, language, timeZone, today],
  );
  return <ProfileContext value={value}>{children}</ProfileContext>;
}

export function useProfile() {
  return use(ProfileContext).profile;
}

export function useToday() {
  return use(ProfileContext).today;
}

export function useFormatters() {
  return use(ProfileContext).formatters;
}
