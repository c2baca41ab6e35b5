import { FlashList } from '@shopify/flash-list';
import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ContactAddress } from '@/lib/address-book';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';

import { useStyles } from './contact-list.styles';
import { ContactRow } from './contact-row';
import { searchContacts, type ListedContact } from './contact-search';
import type { Recipient } from './deliveries';

type ContactListProps = {
  contacts: ListedContact[];
  recipients: Recipient[];
  onChange: (recipients: Recipient[]) => void;
  /** Given only while access is limited. */
  onExtendAccess?: () => void;
};

export function ContactList({
  contacts,
  recipients,
  onChange,
  onExtendAccess,
}: ContactListProps): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function selectAddress({ id, name }: ListedContact, address: ContactAddress | undefined): void {
    const otherRecipients = recipients.filter(({ contactId }) => contactId !== id);
    onChange(address ? [...otherRecipients, { contactId: id, name, address }] : otherRecipients);
  }

  if (contacts.length === 0) {
    return onExtendAccess ? (
      <EmptyState
        icon={BookUser}
        title="Who would know?"
        message="Wayword sees only the people you choose."
        action={{ label: 'Choose people', onPress: onExtendAccess }}
      />
    ) : (
      <EmptyState
        icon={BookUser}
        title="No contacts to show"
        message="None has a phone number or an e-mail address. You can still share the link."
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search contacts"
          placeholder="Search contacts"
          value={query}
          onChangeText={setQuery}
        />
        {onExtendAccess && (
          <Notice
            message="Wayword sees only the people you chose."
            action={{ label: 'Choose more', onPress: onExtendAccess }}
          />
        )}
      </View>
      <FlashList
        data={searchContacts(contacts, query)}
        extraData={recipients}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item: contact }) => (
          <ContactRow
            contact={contact}
            selectedAddress={recipients.find(({ contactId }) => contactId === contact.id)?.address}
            onChange={(address) => selectAddress(contact, address)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="Nobody matches"
            message="Try another name, number or address."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}
