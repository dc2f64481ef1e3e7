import type * as z from 'zod';

/** Maps a field name to the code of its first issue. The app translates it as `validation.<code>`. */
type FieldErrors = Record<string, string>;

export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  return fieldErrors;
}
