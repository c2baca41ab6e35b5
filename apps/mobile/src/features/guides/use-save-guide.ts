import type { PostDetail } from '@wayword/contract/post';
import { useCallback, useRef } from 'react';

import { useActions } from '@/lib/runtime/use-actions';

import type { GuideFields } from './guide-form-values';

/** Queues the write and returns the guide's id. */
export type SaveGuide = (fields: GuideFields, status: PostDetail['status']) => string;

/**
 * Creates the guide on the first save and edits it afterwards. Each edit names the revision that
 * the form last loaded or saved, so it cannot overwrite a newer version from another device.
 */
export function useSaveGuide(guide?: Pick<PostDetail, 'id' | 'revisionId'>): SaveGuide {
  const actions = useActions();
  const savedGuideRef = useRef(guide);

  return useCallback(
    (fields, status) => {
      const savedGuide = savedGuideRef.current;
      if (!savedGuide) {
        const id = actions.createPost({ ...fields, type: 'guide', status });
        savedGuideRef.current = { id, revisionId: id };
        return id;
      }
      const { id, revisionId: baseRevisionId } = savedGuide;
      const revisionId = actions.editPost(id, { ...fields, status, baseRevisionId });
      savedGuideRef.current = { id, revisionId };
      return id;
    },
    [actions],
  );
}
