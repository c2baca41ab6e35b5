CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  answer_id uuid REFERENCES answers ON DELETE CASCADE,
  trip_id uuid REFERENCES trips ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  read_at timestamptz(3),
  emailed_at timestamptz(3)
);
CREATE INDEX notifications_history ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_answer ON notifications (answer_id) WHERE answer_id IS NOT NULL;
CREATE INDEX notifications_trip ON notifications (trip_id, actor_id, created_at)
  WHERE trip_id IS NOT NULL;

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject_type text NOT NULL CHECK (subject_type IN ('post', 'answer', 'user')),
  subject_id uuid NOT NULL,
  reason text NOT NULL,
  details text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  resolved_at timestamptz(3)
);
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_subject ON reports (subject_id);
