import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ContactAddress } from '@/lib/address-book';
import { Avatar } from '@/ui/avatar';
import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';
import { ListRow } from '@/ui/list-row';

import { useStyles } from './contact-row.styles';
import type { ListedContact } from './contact-search';

type ContactRowProps = {
  contact: ListedContact;
  /** Undefined while the contact is not selected. */
  selectedAddress: ContactAddress | undefined;
  onChange: (address: ContactAddress | undefined) => void;
};

export function ContactRow({ contact, selectedAddress, onChange }: ContactRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ListRow
        title={contact.name}
        subtitle={(selectedAddress ?? contact.defaultAddress).value}
        leading={<Avatar name={contact.name} />}
        checked={selectedAddress !== undefined}
        onPress={() => onChange(selectedAddress ? undefined : contact.defaultAddress)}
      />
      {selectedAddress && contact.addresses.length > 1 && (
        <View style={styles.addresses}>
          <ChipGroup role="radiogroup" label={`How to reach ${contact.name}`}>
            {contact.addresses.map((address) => (
              <Chip
                key={address.value}
                role="radio"
                label={address.value}
                icon={address.channel === 'sms' ? MessageCircle : Mail}
                selected={address.value === selectedAddress.value}
                onPress={() => onChange(address)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}
