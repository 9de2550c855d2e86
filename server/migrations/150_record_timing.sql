-- The flags are listed once, in the domain's punchFlagSchema.
ALTER TABLE punches DROP CONSTRAINT IF EXISTS punches_flags_check;

ALTER TABLE location_points
  ADD mocked boolean NOT NULL DEFAULT false,
  -- Null for a point that states nothing of its time, as those of app version 1.0.
  ADD time_verified boolean;
