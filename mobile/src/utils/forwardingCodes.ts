/** In the order in which the user dials their codes. */
export const FORWARDING_CONDITIONS = ['busy', 'noAnswer', 'unreachable'] as const;
export type ForwardingCondition = (typeof FORWARDING_CONDITIONS)[number];

export const NO_ANSWER_DELAYS_SECONDS = [10, 15, 20, 25, 30];
export const DEFAULT_NO_ANSWER_DELAY_SECONDS = 20;
export const MAX_NO_ANSWER_DELAY_SECONDS = Math.max(...NO_ANSWER_DELAYS_SECONDS);

/** Erases the forwarding of all three conditions. */
export const DEACTIVATION_CODE = '##004#';

/** Each condition has its own code, because the combined `**004*` is unreliable on TIM. */
export function buildForwardingCode(
  condition: ForwardingCondition,
  serviceNumber: string,
  noAnswerDelaySeconds: number,
): string {
  switch (condition) {
    case 'busy':
      return `**67*${serviceNumber}#`;
    case 'noAnswer':
      return `**61*${serviceNumber}**${noAnswerDelaySeconds}#`;
    case 'unreachable':
      return `**62*${serviceNumber}#`;
  }
}
