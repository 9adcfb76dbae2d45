-- Up Migration

-- 2 ^ the genus's index in GENERA of src/data/sightings/contract/genera.ts. NULL for any other value.
CREATE FUNCTION get_genus_bit(genus text) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE genus
    WHEN 'Ixodes' THEN 1
    WHEN 'Dermacentor' THEN 2
    WHEN 'Amblyomma' THEN 4
    WHEN 'Rhipicephalus' THEN 8
    WHEN 'Haemaphysalis' THEN 16
    WHEN 'Hyalomma' THEN 32
  END
$$;

-- A report has no id, and no column that describes its sender.
CREATE TABLE reports (
  cell_centre_lat double precision NOT NULL CHECK (cell_centre_lat > -90 AND cell_centre_lat < 90),
  cell_centre_lon double precision NOT NULL CHECK (cell_centre_lon BETWEEN -180 AND 180),
  received_at timestamptz NOT NULL,
  date date NOT NULL,
  genus text CHECK (genus IS NULL OR get_genus_bit(genus) IS NOT NULL)
);

CREATE INDEX reports_date_index ON reports (date);

-- Running sums over `reports` for every grid level, so that a read fetches one row per cell at any
-- number of reports. Positions are summed in integer microdegrees, which makes subtraction exact.
-- The free space on each page lets an update stay on its page and leave the index untouched.
CREATE TABLE cell_totals (
  latitude_sum bigint NOT NULL,
  longitude_sum bigint NOT NULL,
  report_count integer NOT NULL,
  grid_level smallint NOT NULL,
  genus_filter smallint NOT NULL, -- 0 sums all reports of the cell; a genus bit sums that genus only
  lat_index integer NOT NULL,
  lon_index integer NOT NULL,
  genus_mask smallint NOT NULL, -- the genus bits of the summed reports
  PRIMARY KEY (grid_level, genus_filter, lat_index, lon_index)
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
  WITH deltas AS (
    SELECT cell_centre_lat, cell_centre_lon,
           coalesce(get_genus_bit(genus), 0) AS genus_bit,
           delta_sign * count(*) AS count_delta
    FROM changed_reports
    GROUP BY 1, 2, 3
  ), updated AS (
    INSERT INTO cell_totals AS totals
      (grid_level, genus_filter, lat_index, lon_index, genus_mask, report_count, latitude_sum, longitude_sum)
    SELECT grid_level, genus_filter, lat_index, lon_index,
           bit_or(genus_bit),
           sum(count_delta),
           sum(count_delta * (cell_centre_lat * 1e6)::integer),
           sum(count_delta * (cell_centre_lon * 1e6)::integer)
    FROM deltas,
      unnest(ARRAY[0, nullif(genus_bit, 0)]) AS genus_filter,
      generate_series(0, 5) AS grid_level,
      snap_to_cell(cell_centre_lat, cell_centre_lon, grid_level)
    WHERE genus_filter IS NOT NULL
    GROUP BY 1, 2, 3, 4
    -- Every transaction locks rows in the same order, so concurrent writers cannot deadlock.
    ORDER BY 1, 2, 3, 4
    ON CONFLICT (grid_level, genus_filter, lat_index, lon_index) DO UPDATE
    SET genus_mask = totals.genus_mask | excluded.genus_mask,
        report_count = totals.report_count + excluded.report_count,
        latitude_sum = totals.latitude_sum + excluded.latitude_sum,
        longitude_sum = totals.longitude_sum + excluded.longitude_sum
    RETURNING ctid AS row_id, report_count
  )
  SELECT array_agg(row_id) INTO empty_rows FROM updated WHERE report_count = 0;

  -- Delete the rows that reached zero, and clear their genera from what remains of each cell.
  IF empty_rows IS NOT NULL THEN
    WITH deleted AS (
      DELETE FROM cell_totals WHERE ctid = ANY (empty_rows) RETURNING *
    ), cleared AS (
      SELECT grid_level, lat_index, lon_index, bit_or(genus_filter) AS genus_mask
      FROM deleted
      GROUP BY 1, 2, 3
    )
    UPDATE cell_totals AS totals
    SET genus_mask = totals.genus_mask & ~cleared.genus_mask
    FROM cleared
    WHERE (totals.grid_level, totals.genus_filter, totals.lat_index, totals.lon_index)
        = (cleared.grid_level, 0, cleared.lat_index, cleared.lon_index)
      AND totals.report_count > 0;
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
