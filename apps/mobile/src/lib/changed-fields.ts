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

/** Keeps the fields of `values` that differ from `base`. Each of `groups` is kept or left out whole. */
export function diffFields<Values extends object>(
  base: Partial<Record<keyof NoInfer<Values>, unknown>>,
  values: Values,
  groups: (keyof NoInfer<Values>)[][] = [],
): Partial<Values> {
  return filterFields(values, (field) => {
    const group = groups.find((fields) => fields.includes(field)) ?? [field];
    return group.some((name) => JSON.stringify(values[name]) !== JSON.stringify(base[name]));
  });
}

export function hasFields(changes: object): boolean {
  return Object.keys(changes).length > 0;
}
