import { captureException, type ErrorEvent, init } from '@sentry/react-native';

import type { CrashReporter } from '../CrashReporter';

/** Copies an allowlist of fields. Error messages are omitted because they can quote typed text. */
function removeUserContent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

/** Also installs Sentry's handlers for uncaught errors and native crashes. Without `dsn`, nothing is sent. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      beforeSend: removeUserContent,
      // Native crashes bypass `beforeSend`, so the sources of user content are disabled as well.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableMemoryIntrospection: false,
      enableCaptureFailedRequests: false,
      enableAutoPerformanceTracing: false,
    });
  }
  return {
    reportError(error) {
      captureException(error);
    },
  };
}
