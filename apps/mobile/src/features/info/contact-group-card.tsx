import type { Contact } from '@campus-helper/core/content/schema';
import { parsePhoneNumber } from '@campus-helper/core/phone/phone-number';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useCallPhone } from '../../components/use-call-phone';
import { useOpenLink } from '../../components/use-open-link';
import { Divider } from '../../ui/card';
import { SectionLabel } from '../../ui/headers';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { ContactGroup } from './contact-groups';

function ContactRow({ contact, isEmergency }: { contact: Contact; isEmergency: boolean }) {
  const callPhone = useCallPhone();
  const openLink = useOpenLink();
  const { name, phone, note, url } = contact;
  const phoneNumber = parsePhoneNumber(phone);
  const phoneText = phoneNumber?.displayText ?? phone;
  // A contact that is named by its number, such as 911, has its note in the position of the number.
  const isNamedByNumber = name === phoneText;
  const [subtitle, footnote] = isNamedByNumber ? [note, null] : [phoneText, note];

  return (
    <View className="py-3 pl-4 pr-3">
      <View className="flex-row items-center gap-1">
        <View accessible className="flex-1">
          <Text weight="semibold">{name}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {url ? (
          <IconButton icon={Globe} label={`${name} website`} variant="plain" onPress={() => openLink(url)} />
        ) : null}
        {phoneNumber && (
          <Touchable
            role="button"
            aria-label={isNamedByNumber ? `Call ${name}` : `Call ${name}, ${phoneText}`}
            className={`size-11 items-center justify-center rounded-full ${isEmergency ? 'bg-danger' : 'bg-accentSurface'}`}
            onPress={() => callPhone(phoneNumber)}
          >
            <Icon icon={Phone} color={isEmergency ? 'dangerSurface' : 'accent'} isFilled={isEmergency} />
          </Touchable>
        )}
      </View>
      {footnote ? (
        <Text variant="secondary" color="textSecondary" className="mt-0.5">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

export function ContactGroupCard({ group }: { group: ContactGroup }) {
  const { title, isEmergency, contacts } = group;
  return (
    <View>
      <SectionLabel title={title} color={isEmergency ? 'danger' : undefined} />
      <View className={`rounded-card ${isEmergency ? 'bg-dangerSurface' : 'bg-surface'}`}>
        {contacts.map((contact, index) => (
          <Fragment key={contact.id}>
            {index > 0 && (isEmergency ? <View className="ml-4 h-px bg-danger opacity-20" /> : <Divider />)}
            <ContactRow contact={contact} isEmergency={isEmergency} />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
