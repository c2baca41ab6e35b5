CREATE TABLE trips (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  destination text NOT NULL,
  country text,
  start_date date,
  end_date date,
  bucket_list boolean NOT NULL DEFAULT false,
  invite_token text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (end_date >= start_date)
);
CREATE INDEX trips_owner ON trips (owner_id);

CREATE TABLE trip_members (
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'editor')),
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  -- When the other members were last notified of this member's edits.
  edits_notified_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (trip_id, user_id)
);
CREATE INDEX trip_members_user ON trip_members (user_id);

CREATE TABLE trip_invitations (
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  invited_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (trip_id, user_id)
);
CREATE INDEX trip_invitations_user ON trip_invitations (user_id);
CREATE INDEX trip_invitations_inviter ON trip_invitations (invited_by);

-- A removed item keeps its row while Undo may need it. Then only its id is kept, in deleted_ids.
CREATE TABLE trip_items (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  added_by uuid REFERENCES users ON DELETE SET NULL,
  source_type text NOT NULL CHECK (source_type IN ('post', 'answerTip', 'web', 'note')),
  -- A post or an answer tip. It has no foreign key, because the item outlives its source.
  source_id uuid,
  recommended_by text,
  url text,
  image_key text REFERENCES photos (storage_key) ON DELETE SET NULL,
  title text NOT NULL,
  -- True until a link preview has given a title, if the item was created without one.
  title_provisional boolean NOT NULL DEFAULT false,
  note text NOT NULL DEFAULT '',
  category text,
  lat double precision,
  lng double precision,
  day smallint,
  position double precision NOT NULL,
  visited boolean NOT NULL DEFAULT false,
  replaced_title text,
  replaced_note text,
  title_edited_by uuid REFERENCES users ON DELETE SET NULL,
  note_edited_by uuid REFERENCES users ON DELETE SET NULL,
  field_edited_at jsonb NOT NULL DEFAULT '{}',
  updated_at timestamptz(3) NOT NULL,
  removed_at timestamptz(3),
  CHECK ((lat IS NULL) = (lng IS NULL))
) WITH (fillfactor = 85);
CREATE INDEX trip_items_trip ON trip_items (trip_id);
CREATE INDEX trip_items_added_by ON trip_items (added_by);
CREATE INDEX trip_items_title_editor ON trip_items (title_edited_by);
CREATE INDEX trip_items_note_editor ON trip_items (note_edited_by);
CREATE INDEX trip_items_image ON trip_items (image_key) WHERE image_key IS NOT NULL;
CREATE INDEX trip_items_removed ON trip_items (removed_at) WHERE removed_at IS NOT NULL;
