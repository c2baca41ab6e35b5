import type { PostDetail } from '@wayword/contract/post';
import { useCallback, useState, type ReactNode } from 'react';

import { DraftGuideEditor } from './draft-guide-editor';
import { PublishedGuideEditor } from './published-guide-editor';

/** Opens on the cached guide, and follows fresher versions of it until the first edit. */
export function GuideEditorScreen({ guide: latestGuide }: { guide: PostDetail }): ReactNode {
  const [editedGuide, setEditedGuide] = useState<PostDetail | null>(null);
  const guide = editedGuide ?? latestGuide;
  const markEdited = useCallback(() => setEditedGuide(guide), [guide]);
  const Editor = guide.status === 'draft' ? DraftGuideEditor : PublishedGuideEditor;
  return <Editor key={guide.revisionId} guide={guide} onEdit={markEdited} />;
}
