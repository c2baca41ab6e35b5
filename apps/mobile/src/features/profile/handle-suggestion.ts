import { minimumTextLengths, textLimits } from '@wayword/contract/limits';
import { foldText } from '@wayword/contract/text-folding';

/** "Inês Rocha" gives "inesrocha". Empty when too few characters are valid in a handle. */
export function suggestHandle(displayName: string): string {
  const handle = foldText(displayName).replace(/\W/g, '').slice(0, textLimits.handle);
  return handle.length < minimumTextLengths.handle ? '' : handle;
}
