/** Only what the user changed, so that a colleague's edit of another field survives. */
export function editedFields<Values extends object>(
  values: Values,
  opened: { [Field in keyof Values]?: unknown },
): Partial<Values> {
  const edited = Object.entries(values).filter(
    ([field, value]) => (value ?? null) !== opened[field as keyof Values],
  );
  return Object.fromEntries(edited) as Partial<Values>;
}
