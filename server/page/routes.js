import accepts from '@fastify/accepts';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import { recall, remember } from '../../src/validation/inputs.js';
import { checkValues } from '../../src/validation/values.js';
import { errorCode } from '../errors.js';
import { createCspHook } from '../plugins/securityHeaders.js';
import { params } from '../plugins/zodSchemas.js';
import { forgetMemory, readMemory, writeMemory } from './memory.js';
import { styleHash } from './style.js';
import { inputName, sendPage } from './view.js';

const onSend = createCspHook({
  styleSrc: [styleHash],
  formAction: ["'self'"],
  imgSrc: ['data:'],
});
const body = z.record(z.string(), z.string());

/** The registration page for any phone's browser: a plain form with no script. */
export default async function registrationPage(app, { store }) {
  await app.register(accepts);
  await app.register(cookie);
  await app.register(formBody);
  await app.register(compress, { globalDecompression: false });

  app.decorateRequest('filledForm');
  app.setErrorHandler((error, request, reply) =>
    sendPage(reply, { ...request.filledForm, error: errorCode(error, request).error }),
  );

  app.get('/j/:token', { onSend, schema: { params } }, async (request, reply) => {
    const { ok, error, course, fields } = await store.form(request.params);
    if (!ok) return sendPage(reply, { error });
    const values = recall('another' in request.query ? {} : readMemory(request), fields);
    const prefilled = Object.values(values).some(Boolean);
    return sendPage(reply, { course, fields, values, prefilled, remembering: prefilled });
  });

  // The limit is checked once the body is read, so that a refusal keeps what was typed.
  app.post(
    '/j/:token',
    { onSend, preHandler: app.limits.registrations, schema: { params, body } },
    async (request, reply) => {
      const { token } = request.params;
      const typed = request.body;
      if (typed.forget) return forgetMemory(reply).redirect(token, 303);

      const values = Object.fromEntries(
        Object.keys(typed)
          .filter((name) => name.startsWith(inputName('')))
          .map((name) => [name.slice(inputName('').length), typed[name]]),
      );
      const { course, fields } = await store.form({ token });
      const form = {
        course,
        fields,
        values,
        prefilled: typed.prefilled,
        remembering: typed.remember,
      };
      request.filledForm = form;

      // The confirmation is the answer to this POST and has no address of its own, which could be
      // passed on to someone who never registered. A reload repeats the same submission.
      const result = await store.register({ token, values, submissionId: typed.submissionId });
      if (!result.ok)
        return sendPage(reply, { ...form, error: result.error, problems: result.fields });

      if (typed.remember && fields) {
        const checked = checkValues(fields, values).values;
        writeMemory(reply, remember(readMemory(request), fields, checked));
      }
      if (!typed.remember && typed.prefilled) forgetMemory(reply);
      return sendPage(reply, { course, registered: true });
    },
  );
}
