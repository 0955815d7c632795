-- Hashes of the tokens
-- demo-kiosk and demo-staff.
CREATE TABLE tokens (
  hash TEXT PRIMARY KEY,
  client TEXT NOT NULL,
  scope TEXT NOT NULL
);
INSERT INTO tokens VALUES
  ('49d6cc27f1e3b72fb829ac8ec864fc2045e8684b5bfb2b46b0a922330c84d6ea',
   'Kiosk', 'read'),
  ('b0928309e618c687cb6d92b283753560e5d25cce293b464283b76bd8fa5d065f',
   'Staff app', 'write');

CREATE TABLE calls (
  client TEXT NOT NULL,
  minute INTEGER NOT NULL
);
