import { captureException, type ErrorEvent, init } from '@sentry/react-native';

/** Addresses with their scheme, emails, and runs of digits as long as a phone number. */
const PERSONAL = /[a-z][a-z0-9+.-]*:\S*[^\s'"`:.,)]|\S+@\S+|\+?\d[\d\s()-]{5,}\d/gi;

const scrub = (text: string | undefined): string | undefined => text?.replace(PERSONAL, '[removed]');

/** A linking error quotes the number or the address that it could not open. */
function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: scrub(exception.value),
  }));
  return {
    ...event,
    message: scrub(event.message),
    exception: values && { values },
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
  };
}

/** Starts Sentry, unless there is no DSN, and returns the way to report a caught error. */
export function startCrashReports(dsn: string | null): (error: unknown) => void {
  if (!dsn) return () => {};
  // Breadcrumbs hold console output and addresses, and a native crash is sent without passing beforeSend.
  init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutPersonalData,
  });
  return (error) => void captureException(error);
}
