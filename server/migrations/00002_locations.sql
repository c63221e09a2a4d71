-- +goose Up

-- Only the latest fix of each user. The fill factor leaves room for heap-only updates, which write no index entry.
CREATE TABLE location_fixes (
    user_id     uuid PRIMARY KEY,
    farm_id     uuid NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    accuracy_m  double precision NOT NULL,
    speed_mps   double precision,
    recorded_at timestamptz NOT NULL,
    FOREIGN KEY (farm_id, user_id) REFERENCES memberships (farm_id, user_id) ON DELETE CASCADE
) WITH (fillfactor = 50);
CREATE INDEX location_fixes_by_farm ON location_fixes (farm_id);
