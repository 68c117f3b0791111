import type { DeviceContact } from '../../services/types';

export function buildContact(name: string, ...numbers: string[]): DeviceContact {
  return { id: name, name, phoneNumbers: numbers.map((number) => ({ label: 'mobile', number })) };
}

/** Builds "Contatto 0000", "Contatto 0001" and so on, each with its own mobile number. */
export function buildContacts(contactCount: number): DeviceContact[] {
  return Array.from({ length: contactCount }, (_, index) => {
    const digits = String(index).padStart(4, '0');
    return buildContact(`Contatto ${digits}`, `320 555 ${digits}`);
  });
}
