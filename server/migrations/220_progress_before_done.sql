-- Null unless the task is done. Reopening the task restores it.
ALTER TABLE tasks
  ADD COLUMN progress_before_done_pct integer
    CHECK (progress_before_done_pct BETWEEN 0 AND 100);
