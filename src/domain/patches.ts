/** Keeps the fields of `edited` that differ from `original`, so another phone's edits survive. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const field in edited) {
    if (edited[field] !== original[field]) changedFields[field] = edited[field];
  }
  return changedFields;
}
