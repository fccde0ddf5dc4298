import { type Language, localeOf } from '@/i18n/languages';
import type { Ports } from '@/ports';
import type { Stores } from '@/stores';
import type { Contact } from '@/stores/records';

const SAMPLE_CONTACTS: Omit<Contact, 'id'>[] = [
  { name: 'Ravi', phone: '+919876543210' },
  { name: 'Amma', phone: '+919876543211' },
  { name: 'Eye clinic', phone: '+919876543212' },
];

/** Skips registration, through the app's own stores. */
export async function saveTestProfile(
  stores: Stores,
  { clock, newId }: Pick<Ports, 'clock' | 'newId'>,
  language: Language = 'en',
  contacts = SAMPLE_CONTACTS,
): Promise<void> {
  await stores.contacts.put(...contacts.map((contact) => ({ id: newId(), ...contact })));
  await stores.profile.save(() => ({
    id: newId(),
    name: 'Test Wearer',
    phone: '+919876500000',
    speechLang: localeOf(language),
    createdAt: clock.date().toISOString(),
  }));
}
