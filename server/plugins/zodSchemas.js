import plugin from 'fastify-plugin';
import { z } from 'zod';
import { check } from '../../src/validation/check.js';
import { tokenSchema } from '../../src/validation/protocol.js';

export const params = z.object({ token: tokenSchema });

/** Lets routes declare the app's own zod schemas. */
export default plugin(async (app) => {
  app.setValidatorCompiler(({ schema }) => (input) => {
    const { ok, data, fields } = check(schema, input);
    return ok
      ? { value: data }
      : { error: Object.assign(new Error('Invalid request'), { fields }) };
  });
});
