-- One row. A client whose cursor is below oldest_cursor may have missed a pruned
-- change, or have seen one that a restore or a failover undid.
CREATE TABLE change_feed (
  database_identity text PRIMARY KEY,
  oldest_cursor bigint NOT NULL
);

INSERT INTO change_feed VALUES ('', 0);
