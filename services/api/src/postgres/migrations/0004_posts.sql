CREATE INDEX users_suspended ON users (id) WHERE suspended_at IS NOT NULL;

-- A deleted post keeps its row, emptied, so that a replayed create does not recreate it.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('tip', 'ask', 'guide')),
  visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
  status text NOT NULL CHECK (status IN ('draft', 'published', 'deleted')),
  title text,
  body text NOT NULL,
  place_name text,
  city text NOT NULL,
  city_key text COLLATE "C" NOT NULL,
  country text,
  lat double precision,
  lng double precision,
  category text NOT NULL,
  budget_band smallint CHECK (budget_band BETWEEN 1 AND 4),
  -- [{id, storageKey, width, height}] in display order, so that lists need no join.
  photos jsonb NOT NULL DEFAULT '[]',
  section_count smallint NOT NULL DEFAULT 0,
  save_count integer NOT NULL DEFAULT 0,
  revision_id uuid NOT NULL,
  -- True if an earlier revision was public and published.
  was_public boolean NOT NULL DEFAULT false,
  -- Orders the feeds. It is set again the first time that an edit makes the post public.
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX posts_by_author ON posts (author_id, created_at, id);

CREATE TABLE guide_sections (
  guide_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  position smallint NOT NULL,
  id uuid NOT NULL,
  heading text NOT NULL,
  body text NOT NULL,
  photos jsonb NOT NULL DEFAULT '[]',
  tip_id uuid,
  PRIMARY KEY (guide_id, position)
);

-- Which photos a post or its sections use.
CREATE TABLE post_photos (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  PRIMARY KEY (post_id, photo_id)
);
CREATE INDEX post_photos_photo ON post_photos (photo_id);

-- Storage keys whose bytes must be deleted. A row stays until the media store has confirmed it.
CREATE TABLE media_deletions (
  storage_key text PRIMARY KEY,
  due_at timestamptz NOT NULL DEFAULT now()
);

-- A trigger also covers the photos that are deleted by cascade with their owner.
CREATE FUNCTION queue_media_deletions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO media_deletions (storage_key) SELECT storage_key FROM deleted_photos;
  RETURN NULL;
END
$$;
CREATE TRIGGER photos_queue_media_deletions AFTER DELETE ON photos
  REFERENCING OLD TABLE AS deleted_photos
  FOR EACH STATEMENT EXECUTE FUNCTION queue_media_deletions();

CREATE TABLE asks (
  post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  answer_token text NOT NULL UNIQUE,
  travel_from date,
  travel_to date,
  categories text[] NOT NULL DEFAULT '{}',
  closed boolean NOT NULL DEFAULT false,
  -- When the latest answers by link were accepted, newest first: the hourly limit's sliding window.
  link_answer_times timestamptz[] NOT NULL DEFAULT '{}'
);

CREATE TABLE answers (
  id uuid PRIMARY KEY,
  ask_id uuid NOT NULL REFERENCES asks ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  guest_name text,
  body text NOT NULL,
  source text NOT NULL CHECK (source IN ('app', 'link')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX answers_by_ask ON answers (ask_id, created_at, id) INCLUDE (author_id);
CREATE INDEX answers_author ON answers (author_id) WHERE author_id IS NOT NULL;

CREATE TABLE answer_tips (
  id uuid PRIMARY KEY,
  answer_id uuid NOT NULL REFERENCES answers ON DELETE CASCADE,
  ask_id uuid NOT NULL,
  position smallint NOT NULL,
  place_name text NOT NULL,
  place_key text COLLATE "C" NOT NULL,
  note text NOT NULL,
  url text
);
CREATE INDEX answer_tips_answer ON answer_tips (answer_id, position);
CREATE INDEX answer_tips_place ON answer_tips (ask_id, place_key);

-- Trip items outlive the answer tips that they refer to, so a deleted tip's id is never reused.
CREATE FUNCTION record_deleted_ids() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_ids (id) SELECT id FROM deleted_rows ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
CREATE TRIGGER answer_tips_record_deleted_ids AFTER DELETE ON answer_tips
  REFERENCING OLD TABLE AS deleted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION record_deleted_ids();

CREATE TABLE point_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  amount integer NOT NULL,
  ref_id uuid NOT NULL,
  -- The answerer, saver or follower, for reasons that are awarded once per actor.
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX point_entries_history ON point_entries (user_id, created_at, id);
CREATE UNIQUE INDEX point_entries_once ON point_entries (actor_id, user_id, reason, ref_id)
  WHERE actor_id IS NOT NULL;
CREATE INDEX point_entries_publishing ON point_entries (ref_id)
  WHERE reason IN ('tip_published', 'guide_published');

-- Who has ever saved a post. It backs posts.save_count and Discover's preferences.
CREATE TABLE post_saves (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX post_saves_by_user ON post_saves (user_id, created_at);

-- The edits that were applied, so that one replayed after a later edit changes nothing.
CREATE TABLE post_revisions (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (post_id, id)
);
