-- +goose Up

-- A machine is archived, never deleted, so that its tracks and tasks keep their reference.
CREATE TABLE machines (
    id         uuid PRIMARY KEY,
    farm_id    uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    name       text NOT NULL,
    kind       text NOT NULL CHECK (kind IN ('tractor', 'combine', 'trailer', 'sprayer', 'other')),
    colour     text NOT NULL,
    archived   boolean NOT NULL DEFAULT false,
    updated_at timestamptz NOT NULL
);
CREATE INDEX machines_by_farm ON machines (farm_id);

CREATE TABLE track_sessions (
    id               uuid PRIMARY KEY,
    farm_id          uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    machine_id       uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    driver_id        uuid NOT NULL REFERENCES users,
    started_at       timestamptz NOT NULL,
    ended_at         timestamptz CHECK (ended_at >= started_at),
    end_reason       text CHECK (end_reason IN ('driver', 'admin', 'inactivity', 'accessEnded')),
    -- The latest recorded_at of the session's points.
    last_point_at    timestamptz,
    -- The server's time when the session or its newest batch arrived. It bounds the effect of a clock that runs ahead.
    last_received_at timestamptz NOT NULL,
    distance_m       double precision NOT NULL DEFAULT 0,
    revision         integer NOT NULL DEFAULT 0,
    CHECK ((ended_at IS NULL) = (end_reason IS NULL))
) WITH (fillfactor = 80);
CREATE UNIQUE INDEX one_active_session_per_machine ON track_sessions (machine_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX one_active_session_per_driver ON track_sessions (driver_id) WHERE ended_at IS NULL;
CREATE INDEX track_sessions_by_interval ON track_sessions (farm_id, coalesce(ended_at, 'infinity'), started_at);
CREATE INDEX track_sessions_by_machine ON track_sessions (machine_id);

CREATE TABLE track_points (
    session_id  uuid NOT NULL REFERENCES track_sessions ON DELETE CASCADE,
    seq         integer NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    recorded_at timestamptz NOT NULL,
    PRIMARY KEY (session_id, seq)
);

-- Derived from track_points, one row per fixed range of seq. Reads use only these rows, and an append recomputes only
-- the last of them.
CREATE TABLE track_chunks (
    session_id  uuid NOT NULL REFERENCES track_sessions ON DELETE CASCADE,
    index       integer NOT NULL,
    -- The session's revision at which polyline last changed.
    revision    integer NOT NULL,
    polyline    text NOT NULL,
    -- The state of the distance function after the chunk's last point. Null if all of its points were discarded.
    accumulator jsonb,
    PRIMARY KEY (session_id, index)
);
CREATE INDEX track_chunks_by_revision ON track_chunks (session_id, revision);
