import type { ReactNode } from 'react';

import { PostLoader } from '@/components/post/post-loader';
import { GuideEditorScreen } from '@/features/guides/guide-editor-screen';

export default function EditGuideRoute(): ReactNode {
  return (
    <PostLoader type="guide" ownOnly>
      {(guide) => <GuideEditorScreen guide={guide} />}
    </PostLoader>
  );
}
