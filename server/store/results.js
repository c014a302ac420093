import { hash } from 'node:crypto';

export const refuse = (error) => ({ ok: false, error });

/**
 * Names one press of "Register". It is made without the form, which is gone once the session is
 * erased, and the random submission id keeps the values from being guessed out of it.
 */
export function submissionHash(submissionId, values) {
  if (!submissionId) return null;
  const answers = Object.keys(values)
    .filter((id) => typeof values[id] === 'string')
    .sort()
    .map((id) => [id, values[id]]);
  return hash('sha256', JSON.stringify([submissionId, answers]));
}
