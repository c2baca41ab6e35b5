import { parseChatMessage } from '@wayword/contract/chat-message';
import { linkSchema } from '@wayword/contract/link';
import { parseSharedLink, type SharedLink } from '@wayword/contract/shared-text';
import type { Trip } from '@wayword/contract/trip';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';

import { PasteButton } from '@/components/paste-button';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { TripChoiceField } from '@/components/trip/trip-choice-field';
import { useOpenTrip } from '@/components/trip/use-open-trip';
import { useTripChoice } from '@/components/trip/use-trip-choice';
import { useRunAction } from '@/components/use-run-action';
import { useLinkPreview } from '@/lib/trips/use-link-preview';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';

import { buildLinkItem } from './link-item';
import { LinkPreviewCard } from './link-preview-card';
import { buildPasteMessageHref } from './paste-message-href';

type SaveLinkFormProps = {
  /** Null shows a field for the link. */
  sharedLink: SharedLink | null;
  sharedText: string;
  tripId: string | undefined;
};

/** Saving never waits for the preview, and never adds a link that the trip already has. */
export function SaveLinkForm({ sharedLink, sharedText, tripId }: SaveLinkFormProps): ReactNode {
  const runAction = useRunAction();
  const openTrip = useOpenTrip();
  const [typedText, setTypedText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const link = sharedLink ?? parseSharedLink({ text: typedText });
  const previewState = useLinkPreview(link?.url);
  const hasLink = ({ items }: Trip): boolean => items.some((item) => item.url === link?.url);
  const choice = useTripChoice(tripId, hasLink);
  const { selectedTrip: trip } = choice;
  const isSaved = trip !== undefined && hasLink(trip);
  const linkError = isSubmitted && !link ? linkSchema.safeParse(typedText).error : undefined;

  function saveLink(): void {
    setIsSubmitted(true);
    if (!trip || !link) return;
    if (isSaved) return openTrip(trip.id, `Already in ${trip.title}`);
    void runAction((actions) => {
      actions.addItem(trip.id, buildLinkItem(link, previewState.preview));
      openTrip(trip.id, `Saved to ${trip.title}`);
    });
  }

  return (
    <FormScreen
      title="Save from web"
      fallbackHref="/trips"
      banner={<OfflineBanner />}
      footer={
        trip && (
          <Button
            label={isSaved ? `Open ${trip.title}` : `Save to ${trip.title}`}
            onPress={saveLink}
          />
        )
      }
    >
      {sharedLink === null && (
        <TextField
          label="Link"
          icon={Link}
          placeholder="example.com/best-tascas"
          hint="Any web page, or a place from Google Maps, Apple Maps or OpenStreetMap."
          error={linkError?.issues[0]?.message}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={typedText}
          onChangeText={setTypedText}
          trailing={<PasteButton onPaste={setTypedText} />}
        />
      )}
      {parseChatMessage(sharedText).tips.length > 1 && (
        <Notice
          message="This message has several lines. Each can be a tip of its own."
          action={{
            label: 'Split it',
            onPress: () => router.replace(buildPasteMessageHref(sharedText, tripId)),
          }}
        />
      )}
      {link && <LinkPreviewCard link={link} {...previewState} />}
      <TripChoiceField
        choice={choice}
        getNote={(listedTrip) => (hasLink(listedTrip) ? 'already saved' : null)}
      />
    </FormScreen>
  );
}
