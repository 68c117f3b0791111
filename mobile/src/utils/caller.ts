import type { Call } from '../api/calls';

/** The fields that a call and a message share. */
export type CallerFields = Pick<
  Call,
  'caller_number' | 'revealed_number' | 'is_foreign' | 'caller_label' | 'caller_country'
>;

/** Returns the presented number, else the revealed one, else null. */
export function getCallerNumber(caller: CallerFields): string | null {
  return caller.caller_number ?? caller.revealed_number;
}

/** Returns the fields of a number for which no call is at hand. */
export function createCallerFields(number: string, label: string | null = null): CallerFields {
  return {
    caller_number: number,
    caller_label: label,
    revealed_number: null,
    is_foreign: false,
    caller_country: null,
  };
}
