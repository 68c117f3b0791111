import type { CrashReporter } from '../../src/services/types';

export function createFakeCrashReporter(): CrashReporter & { errors: Error[] } {
  const errors: Error[] = [];
  return { errors, recordError: (error) => errors.push(error) };
}
