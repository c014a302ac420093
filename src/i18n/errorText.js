import { LIMITS } from '../validation/limits.js';

/** The one place where an error code becomes words. */
export function errorText(t, code, details) {
  return code ? t([`errors.${code}`, 'errors.unknown'], { ...LIMITS, ...details }) : undefined;
}
