import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../services/context';
import { buildContactIndex, findContactName } from '../utils/contactIndex';
import { usePermission } from './usePermission';

/**
 * Reads the address book while its permission is granted, and never prompts for it. `contacts` is
 * not a server resource, so the query stays out of the offline cache.
 */
export function useAddressBook() {
  const { addressBook } = useServices();
  const { status } = usePermission('contacts');

  return useQuery({
    queryKey: ['contacts', status],
    queryFn: async () => {
      const contacts = await addressBook.getContacts();
      return { contacts, index: buildContactIndex(contacts) };
    },
    enabled: status === 'granted',
    refetchOnMount: false,
  });
}

/** Returns a function that finds the name of the device contact with a given number. */
export function useContactNameLookup(): (number: string) => string | undefined {
  const index = useAddressBook().data?.index;
  return useCallback((number) => index && findContactName(index, number), [index]);
}
