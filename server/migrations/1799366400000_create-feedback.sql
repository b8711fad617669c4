-- Up Migration
CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  text text NOT NULL,
  -- By the phone's clock, which may be wrong.
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX feedback_received_at ON feedback (received_at);

-- Down Migration
DROP TABLE feedback;
