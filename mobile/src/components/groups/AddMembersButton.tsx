import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftRef } from '../../hooks/useFormField';
import { PickContactsButton } from '../contacts/PickContactsButton';
import { BottomSheet, Button, SectionTitle } from '../ui';
import { MemberForm } from './MemberForm';

/** Opens a sheet that adds a typed number or leads to the contact picker. */
export function AddMembersButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation('groups', { keyPrefix: 'addMembers' });
  const navigation = useNavigation();
  const numberDraftRef = useDraftRef();
  const labelDraftRef = useDraftRef();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function openContactPicker() {
    closeSheet();
    navigation.navigate('ContactPicker', { purpose: 'group', groupId });
  }

  return (
    <>
      <Button icon="account-plus-outline" label={t('title')} onPress={() => setIsSheetOpen(true)} />
      <BottomSheet visible={isSheetOpen} title={t('title')} onClose={closeSheet}>
        <PickContactsButton onPress={openContactPicker} />
        <SectionTitle title={t('manualSection')} />
        <MemberForm
          groupId={groupId}
          numberDraftRef={numberDraftRef}
          labelDraftRef={labelDraftRef}
          onAdded={closeSheet}
        />
      </BottomSheet>
    </>
  );
}
