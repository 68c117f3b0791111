import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useAddMembers, useGroupMembers } from '../../hooks/groups';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { createContactMember } from '../../utils/groupMembers';
import { ContactPicker } from '../contacts/ContactPicker';
import { Button, Footnote, showToast } from '../ui';

/** Adds several numbers from the address book to a group in one request. */
export function MemberPicker({ groupId }: { groupId: string }) {
  const { t } = useTranslation('groups');
  const addMembers = useAddMembers();
  // Only the loaded pages are known here. The server skips the other duplicates.
  const { items: members } = useGroupMembers(groupId);
  const memberNumbers = useMemo(
    () => new Set(members.map((member) => member.number_e164)),
    [members],
  );
  const [namesByNumber, setNamesByNumber] = useState<ReadonlyMap<string, string>>(new Map());
  const selectedCount = namesByNumber.size;
  const { discardSheet, leaveScreen } = useDiscardConfirmation(selectedCount > 0);

  function toggleNumber(number: string, contactName: string) {
    const newNames = new Map(namesByNumber);
    if (newNames.has(number)) {
      newNames.delete(number);
    } else {
      newNames.set(number, contactName);
    }
    setNamesByNumber(newNames);
  }

  function handleAdded({ added_count, duplicate_count }: Schemas['AddedGroupMembers']) {
    const addedMessage = t('addMembers.success', { count: added_count });
    const skippedMessage = t('addMembers.skipped', { count: duplicate_count });
    showToast(duplicate_count > 0 ? `${addedMessage} ${skippedMessage}` : addedMessage, 'success');
    leaveScreen();
  }

  function submitSelection() {
    const newMembers = [...namesByNumber].map(([number, name]) =>
      createContactMember(number, name),
    );
    addMembers.mutate({ groupId, members: newMembers }, { onSuccess: handleAdded });
  }

  return (
    <>
      <ContactPicker
        title={t('picker.title')}
        selection={{
          isChecked: (number) => namesByNumber.has(number),
          getUnavailableReason: (number) =>
            memberNumbers.has(number) ? t('alreadyMember') : undefined,
          onSelect: toggleNumber,
        }}
        footer={
          <>
            <Footnote numberOfLines={1}>
              {selectedCount > 0
                ? [...new Set(namesByNumber.values())].join(', ')
                : t('picker.hint')}
            </Footnote>
            <Button
              label={t('picker.confirm', { count: selectedCount })}
              disabled={selectedCount === 0}
              loading={addMembers.isPending}
              onPress={submitSelection}
            />
          </>
        }
      />
      {discardSheet}
    </>
  );
}
