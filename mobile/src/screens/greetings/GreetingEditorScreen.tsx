import { GreetingEditor } from '../../components/greetingEditor/GreetingEditor';
import { UpgradePrompt } from '../../components/greetings/UpgradePrompt';
import { useTargetPresentation } from '../../components/greetings/useTargetPresentation';
import { QueryFallback } from '../../components/QueryView';
import { Screen, ScreenHeader, Skeleton, SkeletonGroup } from '../../components/ui';
import { useGreetings } from '../../hooks/greetings';
import { useRights } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';
import { findGreeting } from '../../utils/greetingTargets';

function EditorSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={50} radius={14} />
      <Skeleton height={320} radius={20} />
    </SkeletonGroup>
  );
}

export function GreetingEditorScreen({ navigation, route }: ScreenProps<'GreetingEditor'>) {
  const target = route.params;
  const { editorTitle } = useTargetPresentation(target);
  const { isPremium } = useRights();
  const query = useGreetings();

  if (isPremium && query.data) {
    return (
      <GreetingEditor
        title={editorTitle}
        target={target}
        savedGreeting={findGreeting(query.data, target)}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={editorTitle} onBack={navigation.goBack} />}>
      {isPremium ? (
        <QueryFallback query={query} skeleton={<EditorSkeleton />} />
      ) : (
        <UpgradePrompt />
      )}
    </Screen>
  );
}
