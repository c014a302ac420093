-- Up Migration

CREATE TABLE tokens (
  token text COLLATE "C" PRIMARY KEY,
  key_hash text NOT NULL,
  course jsonb,
  fields jsonb,
  accepts_until timestamptz,
  last_row_id bigint NOT NULL DEFAULT 0,
  people integer NOT NULL DEFAULT 0,
  closed boolean NOT NULL DEFAULT false,
  erased_at timestamptz,
  -- Submission hash -> row id, kept from the erased rows so that a late retry gets its answer.
  receipts jsonb
) WITH (fillfactor = 50);

CREATE TABLE registration_rows (
  session_token text COLLATE "C" NOT NULL REFERENCES tokens ON DELETE CASCADE,
  id bigint NOT NULL,
  "values" jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- Covers the token too, so it is unique across sessions.
  person_hash text COLLATE "C" NOT NULL UNIQUE,
  submission_hash text,
  PRIMARY KEY (session_token, id)
);

-- Gives the row's id or an error code. The token stays locked until the commit, so ids rise in
-- commit order and no row can slip in behind a closing.
CREATE FUNCTION register(
  the_token text, answers jsonb, person text, submission text, capacity integer
) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  list record;
  twin record;
  new_id bigint;
BEGIN
  SELECT people, receipts ->> submission AS receipt, NOT closed AND accepts_until > now() AS accepting
    INTO list FROM tokens WHERE token = the_token FOR NO KEY UPDATE;
  IF list.receipt IS NOT NULL THEN RETURN list.receipt; END IF;

  SELECT id, submission_hash INTO twin FROM registration_rows WHERE person_hash = person;
  IF twin.submission_hash = submission THEN RETURN twin.id; END IF;
  IF list.accepting IS NOT TRUE OR answers IS NULL THEN RETURN 'closed'; END IF;
  IF twin.id IS NOT NULL THEN RETURN 'duplicate'; END IF;
  IF list.people >= capacity THEN RETURN 'session_full'; END IF;

  WITH next AS (
    UPDATE tokens
       SET people = people + 1,
           last_row_id = greatest(last_row_id + 1, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint)
     WHERE token = the_token
    RETURNING last_row_id
  )
  INSERT INTO registration_rows (session_token, id, "values", person_hash, submission_hash)
  SELECT the_token, last_row_id, answers, person, submission FROM next
  RETURNING id INTO new_id;
  RETURN new_id;
END;
$$;
