import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { formatOutgoingLink, useShareLink, type OutgoingLink } from '@/components/use-share-link';
import { composeEmail, composeSms } from '@/lib/device/message-composer';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

import { planDeliveries, type Delivery, type Recipient } from './deliveries';

const channelDetails = {
  sms: { verb: 'Text', icon: MessageCircle, hue: 'green', appName: 'messages app' },
  email: { verb: 'E-mail', icon: Mail, hue: 'blue', appName: 'mail app' },
} as const;

type SendSheetProps = {
  visible: boolean;
  onClose: () => void;
  onDone: () => void;
  recipients: Recipient[];
  link: OutgoingLink;
  subject: string;
};

export function SendSheet({
  onDone,
  recipients,
  link,
  subject,
  ...sheetProps
}: SendSheetProps): ReactNode {
  const shareLink = useShareLink();
  const { control, getValues } = useForm({ defaultValues: { message: link.message } });
  const [composedKeys, setComposedKeys] = useState<string[]>([]);
  const [failedChannel, setFailedChannel] = useState<Delivery['channel'] | null>(null);
  const deliveries = planDeliveries(recipients);
  const isComplete = deliveries.every(({ key }) => composedKeys.includes(key));

  async function composeMessage(delivery: Delivery): Promise<void> {
    const body = formatOutgoingLink({ ...link, ...getValues() });
    setFailedChannel(null);
    try {
      const isComposed =
        delivery.channel === 'sms'
          ? await composeSms(delivery.phoneNumber, body)
          : await composeEmail({ bccRecipients: delivery.bccRecipients, subject, body });
      if (isComposed) setComposedKeys((keys) => [...keys, delivery.key]);
    } catch {
      setFailedChannel(delivery.channel);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      title="Send your ask"
      footer={
        <>
          {failedChannel && (
            <Notice
              tone="error"
              message={`Your ${channelDetails[failedChannel].appName} didn’t open.`}
              action={{
                label: 'Share instead',
                onPress: () => shareLink({ ...link, ...getValues() }),
              }}
            />
          )}
          <Button label="Done" variant={isComplete ? 'primary' : 'outline'} onPress={onDone} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="message"
        label="Message"
        hint={`Your link goes at the end: ${link.url}`}
        multiline
      />
      <View>
        {deliveries.map((delivery) => {
          const { verb, icon, hue, appName } = channelDetails[delivery.channel];
          const isComposed = composedKeys.includes(delivery.key);
          const detail =
            delivery.channel === 'sms' ? delivery.phoneNumber : 'In Bcc, so addresses stay private';
          return (
            <ListRow
              key={delivery.key}
              title={`${verb} ${delivery.recipientNames}`}
              subtitle={isComposed ? `Opened in your ${appName}` : detail}
              leading={<IconTile icon={icon} hue={hue} />}
              trailing={isComposed && <Icon icon={CircleCheck} color="success" />}
              chevron={!isComposed}
              onPress={() => composeMessage(delivery)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
