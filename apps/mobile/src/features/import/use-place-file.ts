import { byteLimits } from '@wayword/contract/limits';
import type { ImportResult } from '@wayword/contract/place-import';
import { useState } from 'react';

import { describeError } from '@/lib/api/api-error';
import { pickFile } from '@/lib/device/pick-file';
import { useActions } from '@/lib/runtime/use-actions';

export const FILE_SIZE_LABEL = `${byteLimits.importFile / 2 ** 20} MB`;

type PlaceFileState = { file?: ImportResult; errorMessage?: string; isReading?: boolean };

/** Lets the user pick a file, and has the server read the places in it. */
export function usePlaceFile(): PlaceFileState & {
  chooseFile: () => Promise<void>;
  clearFile: () => void;
} {
  const actions = useActions();
  const [state, setState] = useState<PlaceFileState>({});

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await pickFile();
      if (!pickedFile) return;
      if (pickedFile.size > byteLimits.importFile) {
        return setState({ errorMessage: `The file can be at most ${FILE_SIZE_LABEL}.` });
      }
      setState({ isReading: true });
      setState({ file: await actions.importPlaces(pickedFile) });
    } catch (error) {
      setState({ errorMessage: describeError(error) });
    }
  }

  return { ...state, chooseFile, clearFile: () => setState({}) };
}
