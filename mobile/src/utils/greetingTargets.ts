import type { Greeting, GreetingTarget } from '../api/greetings';

export function getGreetingTarget(greeting: Greeting): GreetingTarget {
  return {
    kind: greeting.kind,
    targetGroupId: greeting.target_group_id ?? undefined,
    targetNumber: greeting.target_number ?? undefined,
  };
}

/** An account has at most one greeting for each key. */
export function getTargetKey({ kind, targetGroupId, targetNumber }: GreetingTarget): string {
  return targetGroupId ?? targetNumber ?? kind;
}

export function findGreeting(greetings: Greeting[], target: GreetingTarget): Greeting | undefined {
  const targetKey = getTargetKey(target);
  return greetings.find((greeting) => getTargetKey(getGreetingTarget(greeting)) === targetKey);
}
