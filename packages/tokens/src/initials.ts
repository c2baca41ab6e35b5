/** Returns the first code point of the first and last word of `name`, for an avatar. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const [firstInitial = ''] = firstWord;
  const [lastInitial = ''] = otherWords.pop() ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}
