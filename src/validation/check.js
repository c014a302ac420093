/** Runs a schema. Gives `{ ok, data }`, or an error code for each path that failed. */
export function check(schema, input) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return { ok: true, data: parsed.data };
  const fields = {};
  for (const { path, message } of parsed.error.issues) {
    // Our schemas give codes as messages; zod's own messages are sentences.
    fields[path.join('.')] ??= /^[a-z_]+$/.test(message) ? message : 'invalid';
  }
  return { ok: false, error: 'invalid_request', fields };
}
