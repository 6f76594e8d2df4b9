/**
 * Returns the entries of `fields` that differ from `original`. Saving only these keeps the changes
 * that sync delivered while the form was open.
 */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  original: NoInfer<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== (original[name as keyof Fields] ?? null),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
