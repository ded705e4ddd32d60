import { expect, test } from 'vitest';
import { buildContact } from '../../../../../test/builders/content';
import { groupContacts } from './contact-groups';

const RIDE = buildContact({ id: 'ride', group: 'Getting around', emergency: false });
const CLINIC = buildContact({ id: 'clinic', group: 'Health', emergency: false });

test('pins an emergency contact first, whatever its group', () => {
  const crisisLine = buildContact({ id: 'crisis', group: 'Health', emergency: true });

  const [firstGroup] = groupContacts([CLINIC, crisisLine]);

  expect(firstGroup).toEqual({ title: 'Emergency', isEmergency: true, contacts: [crisisLine] });
});

test('joins the members of a group that are apart in the content', () => {
  const parking = { ...RIDE, id: 'parking' };

  const groups = groupContacts([RIDE, CLINIC, parking]);

  expect(groups.map((group) => group.contacts)).toEqual([[RIDE, parking], [CLINIC]]);
});
