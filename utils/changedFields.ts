/** Returns the fields of `values` that differ from `savedValues`, so that an edit overwrites nothing else. */
export function getChangedFields<Values extends object>(savedValues: Values, values: Values): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in values) {
    if (JSON.stringify(values[field]) !== JSON.stringify(savedValues[field])) changes[field] = values[field];
  }
  return changes;
}
