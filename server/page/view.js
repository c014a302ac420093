import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { errorText } from '../../src/i18n/errorText.js';
import { formatDate, formatHours } from '../../src/i18n/formats.js';
import { i18n, pickLanguage } from '../../src/i18n/index.js';
import { inputHints } from '../../src/validation/inputs.js';
import { appLink } from '../../src/validation/links.js';
import { STATUS_BY_ERROR } from '../../src/validation/protocol.js';
import { style } from './style.js';

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

export const inputName = (fieldId) => `field.${fieldId}`;

function inputs({ fields, values, problems = {} }, t) {
  const firstWrong = fields.find((field) => problems[field.id]);
  return fields.map((field, index) => ({
    ...field,
    ...inputHints(field),
    id: `f${index}`,
    name: inputName(field.id),
    value: values[field.id] ?? '',
    problem: errorText(t, problems[field.id]),
    focused: field === firstWrong,
  }));
}

export function sendPage(reply, page) {
  const { request } = reply;
  const { course, error } = page;
  const language = pickLanguage(request.languages());
  const t = i18n.getFixedT(language);
  const html = templates.render('./page', {
    ...page,
    t,
    language,
    style,
    when: course && `${formatDate(course.date, language)} · ${formatHours(course)}`,
    message: errorText(t, error),
    inputs: page.fields && error !== 'closed' && inputs(page, t),
    submissionId: request.body?.submissionId ?? randomUUID(),
    // With the database down there is no form to show, so the retry carries the answers unseen.
    resend: Object.entries(request.body ?? {}).filter(([, value]) => typeof value === 'string'),
    appLink: appLink(request.params.token, `${request.protocol}://${request.host}`),
  });
  return reply
    .code(STATUS_BY_ERROR[error] ?? 200)
    .type('text/html; charset=utf-8')
    .send(html);
}
