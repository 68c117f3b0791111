import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types';

const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Keeps the error's type and stack frames only. A message can quote a phone number, an e-mail
 * address or a transcript, and no pattern recognizes a transcript.
 */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

export function createCrashReporter(): CrashReporter {
  // getCrashlytics installs the global handler that reports uncaught errors.
  const crashlytics = getCrashlytics();
  const recordRedactedError = (error: unknown) => recordError(crashlytics, redactError(error));

  // Debug builds collect nothing, and their LogBox needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportAndCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      isFatal ? reportAndCrash(redactError(error), isFatal) : recordRedactedError(error),
    );
  }

  return { recordError: recordRedactedError };
}
