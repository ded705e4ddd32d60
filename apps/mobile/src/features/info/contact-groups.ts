import type { Contact } from '@campus-helper/core/content/schema';

const EMERGENCY_TITLE = 'Emergency';

export interface ContactGroup {
  title: string;
  isEmergency: boolean;
  contacts: Contact[];
}

/** Shown until the campus's own contacts have been downloaded. */
export const DEFAULT_EMERGENCY_GROUP: ContactGroup = {
  title: EMERGENCY_TITLE,
  isEmergency: true,
  contacts: [
    { id: '911', group: EMERGENCY_TITLE, name: '911', phone: '911', note: 'Police, fire, ambulance', emergency: true },
  ],
};

/** Emergency contacts come first, whatever their `group`. Otherwise groups and contacts keep the content's order. */
export function groupContacts(contacts: Contact[]): ContactGroup[] {
  const contactsByTitle = new Map<string, Contact[]>([[EMERGENCY_TITLE, []]]);
  for (const contact of contacts) {
    const title = contact.emergency ? EMERGENCY_TITLE : contact.group;
    contactsByTitle.set(title, [...(contactsByTitle.get(title) ?? []), contact]);
  }
  return [...contactsByTitle]
    .map(([title, members]) => ({ title, isEmergency: title === EMERGENCY_TITLE, contacts: members }))
    .filter((group) => group.contacts.length > 0);
}
