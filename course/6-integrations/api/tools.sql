CREATE TABLE tools (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL
);
INSERT INTO tools (name)
VALUES ('Ladder'), ('Drill');
