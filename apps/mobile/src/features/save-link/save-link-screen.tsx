import { parseSharedLink } from '@wayword/contract/shared-text';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useVerbatimParams } from '@/lib/use-verbatim-params';

import { buildPasteMessageHref } from './paste-message-href';
import { SaveLinkForm } from './save-link-form';

/** Opens with a share from another app, or empty for a pasted link. */
export function SaveLinkScreen(): ReactNode {
  const { url, text = '', title, tripId } = useVerbatimParams();
  const sharedLink = parseSharedLink({ url, text, title });
  if (sharedLink === null && text.trim() !== '')
    return <Redirect href={buildPasteMessageHref(text, tripId)} />;
  // A second share can replace the parameters while the screen is open.
  return (
    <SaveLinkForm key={sharedLink?.url} sharedLink={sharedLink} sharedText={text} tripId={tripId} />
  );
}
