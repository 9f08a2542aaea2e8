/** Returns the entries of `fields` whose JSON value differs from the one in `savedFields`. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  savedFields: NoInfer<Fields>,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (JSON.stringify(fields[name]) !== JSON.stringify(savedFields[name])) {
      changes[name] = fields[name];
    }
  }
  return changes;
}
