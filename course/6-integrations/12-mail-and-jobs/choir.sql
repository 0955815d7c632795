CREATE TABLE tickets (
  id INTEGER PRIMARY KEY,
  email TEXT NOT NULL
);
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY,
  email TEXT NOT NULL,
  subject TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'waiting',
  tries INTEGER NOT NULL DEFAULT 0
);
INSERT INTO tickets (email) VALUES
  ('efua@example.com'),
  ('jan@down.example');
INSERT INTO outbox (email, subject)
VALUES
  ('efua@example.com', 'Ticket 1'),
  ('jan@down.example', 'Ticket 2');
