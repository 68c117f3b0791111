import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddBlockSheet } from '../../components/blocks/AddBlockSheet';
import { BlockedNumberList } from '../../components/blocks/BlockedNumberList';
import { HeaderWithControl } from '../../components/HeaderWithControl';
import { ScreeningRules } from '../../components/screening/ScreeningRules';
import { IconButton, Screen, SegmentedControl } from '../../components/ui';
import { useRights } from '../../hooks/me';
import type { ScreenProps } from '../../navigation/types';

export function BlockListScreen({ navigation, route }: ScreenProps<'BlockList'>) {
  const section = route.params?.section ?? 'numbers';
  const { t } = useTranslation('blocks');
  const { isActive } = useRights();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const openAddSheet = () => setIsAddSheetOpen(true);

  const header = (
    <HeaderWithControl
      title={t('title')}
      actions={
        isActive &&
        section === 'numbers' && (
          <IconButton icon="plus" label={t('add.action')} onPress={openAddSheet} />
        )
      }
    >
      <SegmentedControl
        label={t('sections.label')}
        options={[
          { value: 'numbers', label: t('sections.numbers'), icon: 'cancel' },
          { value: 'rules', label: t('sections.rules'), icon: 'filter-outline' },
        ]}
        value={section}
        onChange={(newSection) => navigation.setParams({ section: newSection })}
      />
    </HeaderWithControl>
  );

  return (
    <Screen scrollable={false} header={header}>
      {section === 'numbers' ? <BlockedNumberList onAdd={openAddSheet} /> : <ScreeningRules />}
      <AddBlockSheet visible={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}
