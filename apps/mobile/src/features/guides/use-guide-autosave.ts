import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { subscribeToEdits } from '@/components/form/subscribe-to-edits';
import { describeError } from '@/lib/api/api-error';

import { guideDraftSchema, type GuideForm } from './guide-form-values';
import type { SaveGuide } from './use-save-guide';

const AUTOSAVE_DELAY_MS = 1000;

type AutosaveState = { status: 'unchanged' | 'saved' } | { status: 'failed'; message: string };

type GuideAutosave = {
  state: AutosaveState;
  /** Call once the guide is published, so that a scheduled save cannot make the guide a draft again. */
  stopAutosave: () => void;
};

function saveDraft(form: GuideForm, saveGuide: SaveGuide): AutosaveState {
  const result = guideDraftSchema.safeParse(form.getValues());
  if (!result.success) {
    return {
      status: 'failed',
      message: result.error.issues.map(({ message }) => message).join(' '),
    };
  }
  try {
    saveGuide(result.data, 'draft');
    return { status: 'saved' };
  } catch (error) {
    return { status: 'failed', message: describeError(error) };
  }
}

/**
 * Saves `form` as a draft within `AUTOSAVE_DELAY_MS` of each change, and at once when the screen
 * closes or the app leaves the foreground.
 */
export function useGuideAutosave(form: GuideForm, saveGuide: SaveGuide): GuideAutosave {
  const [state, setState] = useState<AutosaveState>({ status: 'unchanged' });
  const isStoppedRef = useRef(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushScheduledSave(): void {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      if (!isStoppedRef.current) setState(saveDraft(form, saveGuide));
    }

    const appStateSubscription = AppState.addEventListener('change', flushScheduledSave);
    const unsubscribe = subscribeToEdits(form, () => {
      timer ??= setTimeout(flushScheduledSave, AUTOSAVE_DELAY_MS);
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      flushScheduledSave();
    };
  }, [form, saveGuide]);

  function stopAutosave(): void {
    isStoppedRef.current = true;
  }

  return { state, stopAutosave };
}
