import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '../../api/resources';
import { AddRuleSheets, type AddRuleStep } from '../../components/greetings/AddRuleSheets';
import { GreetingList } from '../../components/greetings/GreetingList';
import { LockedGreetings } from '../../components/greetings/LockedGreetings';
import { QueryView } from '../../components/QueryView';
import { IconButton, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import { useGreetings } from '../../hooks/greetings';
import { useRights } from '../../hooks/me';

export function GreetingsScreen() {
  const { t } = useTranslation('greetings');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { isPremium } = useRights();
  const query = useGreetings();
  const [addRuleStep, setAddRuleStep] = useState<AddRuleStep | null>(null);
  const hasList = isPremium && query.data !== undefined;
  const refreshData = () => invalidateResources(queryClient, ['greetings', 'groups', 'me']);

  const actions = (
    <>
      <IconButton
        icon="account-multiple-outline"
        label={t('groups')}
        onPress={() => navigation.navigate('Groups')}
      />
      {hasList && (
        <IconButton icon="plus" label={t('add.title')} onPress={() => setAddRuleStep('kind')} />
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} actions={actions} />}
      scrollable={!hasList}
      onRefresh={refreshData}
    >
      {isPremium ? (
        <QueryView query={query} skeleton={<ListSkeleton withCard />}>
          {(greetings) => (
            <GreetingList
              greetings={greetings}
              updatedAt={query.dataUpdatedAt}
              onAddRule={setAddRuleStep}
              onRefresh={refreshData}
            />
          )}
        </QueryView>
      ) : (
        <LockedGreetings greetings={query.data ?? []} />
      )}
      <AddRuleSheets step={addRuleStep} onStepChange={setAddRuleStep} />
    </Screen>
  );
}
