import type { Greeting, GreetingTarget } from '../../api/greetings';
import { findGreeting, getGreetingTarget } from '../../utils/greetingTargets';

export type RuleKind = 'group' | 'caller';

export interface GreetingSlot {
  target: GreetingTarget;
  /** Undefined while the target's callers hear the default greeting. */
  greeting: Greeting | undefined;
}

export interface GreetingSection {
  key: 'special' | RuleKind;
  data: GreetingSlot[];
}

const SPECIAL_TARGETS: GreetingTarget[] = [{ kind: 'private' }, { kind: 'foreign' }];

/** Sorts oldest first, which for groups is the order of precedence. */
function buildRuleSection(greetings: Greeting[], kind: RuleKind): GreetingSection {
  const data = greetings
    .filter((greeting) => greeting.kind === kind)
    .sort((first, second) => Date.parse(first.created_at) - Date.parse(second.created_at))
    .map((greeting) => ({ target: getGreetingTarget(greeting), greeting }));
  return { key: kind, data };
}

export function buildGreetingSections(greetings: Greeting[]): GreetingSection[] {
  const specialSlots = SPECIAL_TARGETS.map((target) => ({
    target,
    greeting: findGreeting(greetings, target),
  }));
  return [
    { key: 'special', data: specialSlots },
    buildRuleSection(greetings, 'group'),
    buildRuleSection(greetings, 'caller'),
  ];
}
