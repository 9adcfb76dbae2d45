-- Up Migration

-- A report has no id, and no column that describes its sender.
CREATE TABLE reports (
  cell_centre_lat double precision NOT NULL CHECK (cell_centre_lat > -90 AND cell_centre_lat < 90),
  cell_centre_lon double precision NOT NULL CHECK (cell_centre_lon BETWEEN -180 AND 180),
  received_at timestamptz NOT NULL,
  date date NOT NULL,
  genus text COLLATE "C"
);

CREATE INDEX reports_date_index ON reports (date);

-- Running sums over `reports` for every grid level, so that a read costs the same at any number of
-- reports. Positions are summed in integer microdegrees, which makes subtraction exact.
-- The free space on each page lets an update stay on its page and leave the index untouched.
CREATE TABLE cell_totals (
  latitude_sum bigint NOT NULL,
  longitude_sum bigint NOT NULL,
  report_count integer NOT NULL,
  lat_index integer NOT NULL,
  lon_index integer NOT NULL,
  grid_level smallint NOT NULL,
  genus text COLLATE "C" NOT NULL, -- '' for reports without a genus
  PRIMARY KEY (grid_level, lat_index, lon_index, genus)
) WITH (fillfactor = 85);

-- snapToCell of src/data/sightings/contract/grid.ts, for a latitude below 90 degrees.
CREATE FUNCTION snap_to_cell(latitude double precision, longitude double precision, grid_level integer)
RETURNS TABLE (lat_index integer, lon_index integer)
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT row_index::integer,
         floor(longitude / (row_height / 1e6 / cos(centre_latitude * pi() / 180)))::integer
  FROM (SELECT (10000 << (2 * grid_level))::double precision) AS height (row_height),
    LATERAL (SELECT floor(round(latitude * 1e6) / row_height)) AS grid_row (row_index),
    LATERAL (
      SELECT (greatest(row_index * row_height, -90e6) + least((row_index + 1) * row_height, 90e6)) / 2 / 1e6
    ) AS centre (centre_latitude)
$$;

-- Adds the rows of the transition table `changed_reports` to cell_totals, or subtracts them.
CREATE FUNCTION update_cell_totals() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  delta_sign CONSTANT integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  empty_rows tid[];
BEGIN
  WITH updated AS (
    INSERT INTO cell_totals AS totals
      (grid_level, lat_index, lon_index, genus, report_count, latitude_sum, longitude_sum)
    SELECT grid_level, lat_index, lon_index, coalesce(genus, ''),
           delta_sign * count(*),
           delta_sign * sum((cell_centre_lat * 1e6)::integer),
           delta_sign * sum((cell_centre_lon * 1e6)::integer)
    FROM changed_reports,
      generate_series(0, 5) AS grid_level,
      snap_to_cell(cell_centre_lat, cell_centre_lon, grid_level)
    GROUP BY 1, 2, 3, 4
    -- Every transaction locks rows in the same order, so concurrent writers cannot deadlock.
    ORDER BY 1, 2, 3, 4
    ON CONFLICT (grid_level, lat_index, lon_index, genus) DO UPDATE
    SET report_count = totals.report_count + excluded.report_count,
        latitude_sum = totals.latitude_sum + excluded.latitude_sum,
        longitude_sum = totals.longitude_sum + excluded.longitude_sum
    RETURNING ctid AS row_id, report_count
  )
  SELECT array_agg(row_id) INTO empty_rows FROM updated WHERE report_count = 0;

  IF empty_rows IS NOT NULL THEN
    DELETE FROM cell_totals WHERE ctid = ANY (empty_rows);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER add_to_cell_totals AFTER INSERT ON reports
REFERENCING NEW TABLE AS changed_reports
FOR EACH STATEMENT EXECUTE FUNCTION update_cell_totals();

CREATE TRIGGER subtract_from_cell_totals AFTER DELETE ON reports
REFERENCING OLD TABLE AS changed_reports
FOR EACH STATEMENT EXECUTE FUNCTION update_cell_totals();

CREATE FUNCTION reject_report_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on reports would bypass cell_totals; use INSERT or DELETE', TG_OP;
END
$$;

CREATE TRIGGER reject_report_change BEFORE UPDATE OR TRUNCATE ON reports
FOR EACH STATEMENT EXECUTE FUNCTION reject_report_change();
