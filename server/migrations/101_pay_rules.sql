ALTER TABLE companies
  ADD pay_period_start_day integer NOT NULL DEFAULT 1
    CHECK (pay_period_start_day BETWEEN 1 AND 28),
  ADD full_day_pct integer NOT NULL DEFAULT 75 CHECK (full_day_pct <= 100),
  ADD half_day_pct integer NOT NULL DEFAULT 25
    CHECK (half_day_pct BETWEEN 1 AND full_day_pct),
  ADD overtime_after_min integer NOT NULL DEFAULT 30 CHECK (overtime_after_min >= 0);
