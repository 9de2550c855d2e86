-- Empty for an announcement to the whole company. Sites are never deleted.
ALTER TABLE announcements ADD site_ids uuid[] NOT NULL DEFAULT '{}';

ALTER TABLE employees ADD other_site_ids uuid[] NOT NULL DEFAULT '{}';
