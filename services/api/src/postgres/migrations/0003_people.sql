CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followers ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_following ON follows (follower_id, created_at, followee_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);
CREATE INDEX blocks_history ON blocks (blocker_id, created_at, blocked_id);

CREATE INDEX users_most_followed ON users (follower_count) WHERE follower_count > 0;

-- A trigger keeps the counts, so that they stay exact when deleting an account cascades here.
-- TG_ARGV[0] is 1 for inserted rows and -1 for deleted rows.
CREATE FUNCTION count_follows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := TG_ARGV[0];
BEGIN
  UPDATE users
  SET follower_count = follower_count + delta.followers,
    following_count = following_count + delta.followees
  FROM (
    SELECT side.user_id, sum(side.followers) AS followers, sum(side.followees) AS followees
    FROM changed_rows,
      LATERAL (VALUES (followee_id, step, 0), (follower_id, 0, step))
        AS side (user_id, followers, followees)
    GROUP BY side.user_id
  ) delta
  WHERE users.id = delta.user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER count_inserted AFTER INSERT ON follows REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION count_follows('1');
CREATE TRIGGER count_deleted AFTER DELETE ON follows REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION count_follows('-1');
