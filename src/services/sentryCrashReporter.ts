import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './services';

const EMAIL_ADDRESS = /[^\s"'<>]+(@|%40)[^\s"'<>]+/g;
const TOKEN = /Bearer \S+|[\w.:-]{40,}/g;
const INVITE_PATH = /join\/[\w-]+/g;

/** Without a `dsn`, the SDK stays disabled and every call does nothing. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and console output, and native crashes do not pass through beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => Sentry.captureException(error),
  };
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: event.user && { id: event.user.id },
    request: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

function redactText(text: string | undefined): string | undefined {
  return text
    ?.replace(EMAIL_ADDRESS, '[email]')
    .replace(TOKEN, '[token]')
    .replace(INVITE_PATH, 'join/[code]');
}
