import * as Sentry from '@sentry/react-native';

/** Reports unhandled errors with the user's id and role only. Without `dsn` it sends nothing. */
export function createCrashReporter(dsn) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs would record URLs, console output and tapped labels, which hold names.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: ({ request, extra, breadcrumbs, ...event }) => event,
    });
  }
  return {
    setUser: (user) => Sentry.setUser(user && { id: user.id, role: user.role }),
    captureError: (error) => Sentry.captureException(error),
  };
}
