-- What a company said that a column holds, for later files with the same heading.
CREATE TABLE import_answers (
  company_id uuid NOT NULL REFERENCES companies,
  kind text NOT NULL,
  -- In lower case.
  heading text NOT NULL,
  answer text NOT NULL,
  PRIMARY KEY (company_id, kind, heading)
);
