import { create } from 'axios';
import { z } from 'zod';
import {
  formSchema,
  receiptSchema,
  refusalSchema,
  rowsSchema,
  STATUS_BY_ERROR,
  tokenSchema,
} from '@/validation/protocol';

const UNREACHABLE = { ok: false, error: 'unreachable' };
const publishedSchema = z.object({ token: tokenSchema });

/** Anything but this protocol's own answer, such as a Wi-Fi login page, counts as unreachable. */
function readAnswer({ status, data }, schema) {
  if (!schema && status === 204) return { ok: true };
  if (schema && (status === 200 || status === 201)) {
    const answer = schema.safeParse(data);
    return answer.success ? { ok: true, ...answer.data } : UNREACHABLE;
  }
  const refusal = refusalSchema.safeParse(data).data;
  const isOurs = refusal && STATUS_BY_ERROR[refusal.error] === status;
  return isOurs && status !== 404 && status !== 429 ? { ok: false, ...refusal } : UNREACHABLE;
}

/** The five calls over HTTP. They never throw: each gives `{ ok, ... }` or `{ ok, error }`. */
export function createHttpClient(server, { timeoutMs = 10_000 } = {}) {
  const http = create({ baseURL: `${server}/sessions`, timeout: timeoutMs, validateStatus: null });

  function call(schema, { leaderKey, ...request }) {
    const headers = leaderKey ? { Authorization: `Bearer ${leaderKey}` } : {};
    return http.request({ ...request, headers }).then(
      (response) => readAnswer(response, schema),
      () => UNREACHABLE,
    );
  }

  return {
    publish: ({ leaderKey, ...data }) => call(publishedSchema, { method: 'post', leaderKey, data }),
    form: ({ token }) => call(formSchema, { url: token }),
    register: ({ token, ...data }) =>
      call(receiptSchema, { method: 'post', url: `${token}/rows`, data }),
    rows: ({ token, leaderKey, after, wait, signal }) =>
      call(rowsSchema, { url: `${token}/rows`, params: { after, wait }, leaderKey, signal }),
    close: ({ token, leaderKey, after }) =>
      call(null, { method: 'delete', url: token, params: { after }, leaderKey }),
  };
}
