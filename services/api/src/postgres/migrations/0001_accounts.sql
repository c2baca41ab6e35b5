CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Null for a social account without a verified address.
  email text UNIQUE,
  -- Null, like display_name, until Profile setup.
  handle text UNIQUE,
  display_name text,
  bio text NOT NULL DEFAULT '',
  home_city text,
  avatar_key text,
  points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
  follower_count integer NOT NULL DEFAULT 0,
  following_count integer NOT NULL DEFAULT 0,
  email_on_answers boolean NOT NULL DEFAULT true,
  unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  storage_key text NOT NULL UNIQUE,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX photos_owner ON photos (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_key) REFERENCES photos (storage_key) ON DELETE SET NULL;
CREATE INDEX users_avatar ON users (avatar_key) WHERE avatar_key IS NOT NULL;

-- Client-made ids of deleted rows, so that a replayed create does not recreate them.
CREATE TABLE deleted_ids (id uuid PRIMARY KEY);
