import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCallerNumber, type CallerFields } from '../utils/caller';
import { formatPhoneNumber } from '../utils/phoneNumber';
import { useContactNameLookup } from './contacts';

export interface Caller {
  /** Null for a withheld number that was not revealed. */
  number: string | null;
  /** The device contact's name, else the group member's label. */
  name: string | null;
  /** `name`, else the formatted number, else "Numero privato". */
  displayName: string;
  isRevealed: boolean;
  isForeign: boolean;
  country: string | null;
}

export function useCaller(fields: CallerFields): Caller {
  const { t } = useTranslation('calls');
  const findContactName = useContactNameLookup();

  return useMemo(() => {
    const number = getCallerNumber(fields);
    const name = (number && findContactName(number)) || fields.caller_label;
    return {
      number,
      name,
      displayName: name ?? (number ? formatPhoneNumber(number) : t('caller.withheld')),
      isRevealed: fields.revealed_number !== null,
      isForeign: fields.is_foreign,
      country: fields.caller_country,
    };
  }, [fields, findContactName, t]);
}
