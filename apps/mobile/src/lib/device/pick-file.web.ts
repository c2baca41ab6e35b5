/** Resolves to null if the user cancels. */
export function pickFile(): Promise<Blob | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;

    function finishPicking(): void {
      input.remove();
      resolve(input.files?.[0] ?? null);
    }

    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    input.click();
  });
}
