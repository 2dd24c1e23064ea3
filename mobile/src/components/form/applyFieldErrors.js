/** Shows each message in an ApiError's `fields` on the react-hook-form field of the same name. */
export function applyFieldErrors(form, error) {
  const values = form.getValues();
  Object.entries(error.fields ?? {})
    .filter(([name]) => name in values)
    .forEach(([name, message], index) => {
      form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
    });
}
