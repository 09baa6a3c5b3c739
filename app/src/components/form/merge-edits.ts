/** Returns `currentValues` with the fields that the user edited, so that saving keeps a colleague's concurrent change. */
export function mergeEdits<Values extends object>(
  initialValues: Values,
  editedValues: Values,
  currentValues: Values,
): Values {
  const edits = Object.entries(editedValues).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return { ...currentValues, ...Object.fromEntries(edits) };
}
