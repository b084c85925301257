-- Up Migration

-- `rates` maps currency codes to the numbers that `source` published for `date`.
CREATE TABLE daily_rates (
  date date NOT NULL,
  source text NOT NULL,
  rates jsonb NOT NULL,
  PRIMARY KEY (date, source)
);

-- Derived from daily_rates at import, so that a request does not scan the whole history.
CREATE TABLE rate_coverage (
  source text NOT NULL,
  currency text NOT NULL,
  first_date date NOT NULL,
  last_date date NOT NULL,
  PRIMARY KEY (source, currency)
);

-- Down Migration

DROP TABLE rate_coverage;
DROP TABLE daily_rates;
