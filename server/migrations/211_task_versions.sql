-- Counts a task's patches, so that one which arrives after a later one is refused.
ALTER TABLE tasks ADD COLUMN version integer NOT NULL DEFAULT 0;
