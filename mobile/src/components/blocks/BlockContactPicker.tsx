import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockList } from '../../hooks/blocks';
import { ContactPicker } from '../contacts/ContactPicker';
import { BlockNumberSheet } from './BlockNumberSheet';

/** Blocks one number from the address book, after asking for the reason. */
export function BlockContactPicker() {
  const { t } = useTranslation('blocks', { keyPrefix: 'picker' });
  const navigation = useNavigation();
  const { items: entries } = useBlockList();
  const blockedNumbers = useMemo(
    () => new Set(entries.map((entry) => entry.number_e164)),
    [entries],
  );
  const [selectedNumber, setSelectedNumber] = useState<string | null>(null);

  return (
    <>
      <ContactPicker
        title={t('title')}
        selection={{
          getUnavailableReason: (number) =>
            blockedNumbers.has(number) ? t('alreadyBlocked') : undefined,
          onSelect: (number) => setSelectedNumber(number),
        }}
      />
      {selectedNumber !== null && (
        <BlockNumberSheet
          visible
          number={selectedNumber}
          onBlocked={navigation.goBack}
          onClose={() => setSelectedNumber(null)}
        />
      )}
    </>
  );
}
