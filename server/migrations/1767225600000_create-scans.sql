-- Up Migration

-- One row per free scan, counted or in progress.
CREATE TABLE scans (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  install_id uuid NOT NULL,
  -- The UTC calendar month, as YYYY-MM.
  month text NOT NULL,
  -- The SHA-256 of the scan id and the photo, which identifies a retry.
  digest bytea NOT NULL,
  -- Set while recognition runs; null once the scan has counted.
  reserved_until timestamptz
);

CREATE INDEX scans_install_id_index ON scans (install_id);

-- Down Migration

DROP TABLE scans;
