import { LIMITS } from '../../src/validation/limits.js';

// `forms`, `register` and `rows` take one array per parameter and give one row per element.
export const QUERIES = {
  publish: `
    INSERT INTO tokens AS known (token, key_hash, course, fields, accepts_until)
    VALUES ($1, $2, $3, $4, greatest(now(), $5::timestamp AT TIME ZONE 'UTC') + interval '2 days')
    ON CONFLICT (token) DO UPDATE
      SET course = excluded.course, accepts_until = excluded.accepts_until
      WHERE known.key_hash = $2 AND NOT known.closed
    RETURNING token`,

  isClosed: 'SELECT closed FROM tokens WHERE token = $1',

  // Like every other write, this locks the token before its rows, so that none can deadlock.
  remove: `
    WITH locked AS (SELECT token FROM tokens WHERE token = $1 FOR NO KEY UPDATE),
         gone AS (
           DELETE FROM registration_rows USING locked
           WHERE session_token = token AND id = ANY ($2::bigint[]) RETURNING id)
    UPDATE tokens SET people = people - (SELECT count(*) FROM gone) WHERE token = $1`,

  forms: `
    SELECT found.*
    FROM unnest($1::text[]) WITH ORDINALITY AS asked (token, n)
    LEFT JOIN LATERAL (
      SELECT course, fields, NOT closed AND accepts_until > now() AS accepting
      FROM tokens WHERE token = asked.token LIMIT 1) found ON true
    ORDER BY n`,

  // Sorted by token, so that two batches take their locks in the same order.
  register: `
    WITH sorted AS MATERIALIZED (
           SELECT * FROM unnest($1::text[], $2::jsonb[], $3::text[], $4::text[])
             WITH ORDINALITY AS asked (token, answers, person, submission, n)
           ORDER BY token COLLATE "C", n),
         done AS MATERIALIZED (
           SELECT n, register(token, answers, person, submission, ${LIMITS.people}) AS outcome
           FROM sorted)
    SELECT outcome FROM done ORDER BY n`,

  rows: `
    SELECT allowed, CASE WHEN allowed AND last_row_id > after THEN (
        SELECT json_agg(json_build_object(
          'id', id::text,
          'values', "values",
          'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
        ) ORDER BY id)
        FROM (SELECT * FROM registration_rows WHERE session_token = asked.token AND id > after
              ORDER BY id LIMIT ${LIMITS.pageRows}) page
      ) END AS rows
    FROM unnest($1::text[], $2::text[], $3::bigint[])
      WITH ORDINALITY AS asked (token, key_hash, after, n)
    LEFT JOIN LATERAL (
      SELECT key_hash = asked.key_hash AS allowed, last_row_id
      FROM tokens WHERE token = asked.token AND erased_at IS NULL LIMIT 1) found ON true
    ORDER BY n`,

  close: `
    INSERT INTO tokens AS known (token, key_hash, closed, erased_at) VALUES ($1, $2, true, now())
    ON CONFLICT (token) DO UPDATE SET closed = true WHERE known.key_hash = $2
    RETURNING token`,

  waiting: 'SELECT id FROM registration_rows WHERE session_token = $1 AND id > $2 LIMIT 1',

  erase: `
    WITH locked AS (
           SELECT token FROM tokens WHERE token = $1 AND erased_at IS NULL FOR NO KEY UPDATE),
         gone AS (
           DELETE FROM registration_rows USING locked WHERE session_token = token
           RETURNING id, submission_hash)
    UPDATE tokens
    SET erased_at = now(), course = NULL, fields = NULL, people = 0,
        receipts = (SELECT jsonb_object_agg(submission_hash, id::text) FROM gone
                    WHERE submission_hash IS NOT NULL)
    FROM locked WHERE tokens.token = locked.token`,

  expiredRows: `
    SELECT session_token AS token, array_agg(id) AS ids FROM registration_rows
    WHERE created_at < now() - make_interval(days => $1) GROUP BY session_token`,

  // An abandoned token with no rows holds nothing that its leader could not publish again.
  prune: `
    DELETE FROM tokens WHERE token IN (
      SELECT token FROM tokens
      WHERE people = 0 AND coalesce(erased_at, accepts_until) < now() - interval '30 days'
      FOR UPDATE SKIP LOCKED)`,

  ping: 'SELECT 1',
};
