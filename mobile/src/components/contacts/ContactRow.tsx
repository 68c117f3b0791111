import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { i18n } from '../../i18n';
import type { DeviceContact } from '../../services/types';
import { getContactNumbers, type ContactNumber } from '../../utils/contactNumbers';
import { Avatar, ListItem, SelectionMark } from '../ui';
import type { ContactSelection } from './contactSelection';

const AVATAR_SIZE = 40;
/** Android reports its standard labels in English. iOS translates them. */
const UNTRANSLATED_LABELS = ['mobile', 'home', 'work', 'other'] as const;

function describeNumber({ label, displayNumber }: ContactNumber): string {
  const labelKey = UNTRANSLATED_LABELS.find((key) => key === label);
  const labelText = labelKey ? i18n.t(`labels.${labelKey}`, { ns: 'contacts' }) : label;
  return labelText ? `${displayNumber} · ${labelText}` : displayNumber;
}

interface ContactRowProps {
  contact: DeviceContact;
  selection: ContactSelection;
}

/** One line for each of the contact's numbers, which are parsed only when the row is rendered. */
export function ContactRow({ contact, selection }: ContactRowProps) {
  const { t } = useTranslation('contacts');
  const numbers = useMemo(() => getContactNumbers(contact), [contact]);

  // The index is the key so that the list can recycle the lines for another contact.
  return numbers.map((contactNumber, index) => {
    const { numberE164, displayNumber } = contactNumber;
    const leading =
      index === 0 ? (
        <Avatar name={contact.name} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.indent} />
      );
    const unavailableReason = numberE164
      ? selection.getUnavailableReason?.(numberE164)
      : t('unusableNumber');

    if (numberE164 === null || unavailableReason) {
      return (
        <ListItem
          key={index}
          title={contact.name}
          titleColor="textSecondary"
          subtitle={`${displayNumber} · ${unavailableReason}`}
          leading={leading}
        />
      );
    }
    const lineProps = {
      title: contact.name,
      subtitle: describeNumber(contactNumber),
      leading,
      onPress: () => selection.onSelect(numberE164, contact.name),
    };
    const isChecked = selection.isChecked?.(numberE164);
    return isChecked === undefined ? (
      <ListItem key={index} chevron {...lineProps} />
    ) : (
      <ListItem
        key={index}
        role="checkbox"
        aria-checked={isChecked}
        trailing={<SelectionMark kind="checkbox" checked={isChecked} />}
        {...lineProps}
      />
    );
  });
}

const styles = StyleSheet.create({
  indent: { width: AVATAR_SIZE },
});
