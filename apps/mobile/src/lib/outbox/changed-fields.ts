/** Keeps the fields of `changes` that are defined and that `isKept` accepts. */
export function filterFields<Changes extends object>(
  changes: Changes,
  isKept: (field: keyof Changes) => boolean = () => true,
): Partial<Changes> {
  const entries = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && isKept(field as keyof Changes),
  );
  return Object.fromEntries(entries) as Partial<Changes>;
}

export function hasFields(changes: object): boolean {
  return Object.keys(changes).length > 0;
}
