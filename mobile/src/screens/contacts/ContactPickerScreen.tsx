import { useTranslation } from 'react-i18next';

import { BlockContactPicker } from '../../components/blocks/BlockContactPicker';
import { ContactPicker } from '../../components/contacts/ContactPicker';
import { MemberPicker } from '../../components/groups/MemberPicker';
import type { ScreenProps } from '../../navigation/types';

export function ContactPickerScreen({ navigation, route }: ScreenProps<'ContactPicker'>) {
  const { t } = useTranslation('contacts');

  function openGreetingEditor(targetNumber: string) {
    navigation.replace('GreetingEditor', { kind: 'caller', targetNumber });
  }

  switch (route.params.purpose) {
    case 'group':
      return <MemberPicker groupId={route.params.groupId} />;
    case 'block':
      return <BlockContactPicker />;
    case 'greeting':
      return (
        <ContactPicker title={t('greetingTitle')} selection={{ onSelect: openGreetingEditor }} />
      );
  }
}
