-- +goose Up

CREATE TABLE placemarks (
    id         uuid PRIMARY KEY,
    farm_id    uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    creator_id uuid NOT NULL REFERENCES users,
    type       text NOT NULL CHECK (type IN ('fieldEntrance', 'gullyCover', 'hazard', 'fuel', 'other')),
    name       text NOT NULL,
    note       text NOT NULL,
    lat        double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng        double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    visibility text NOT NULL CHECK (visibility IN ('farm', 'farmAndFriends')),
    -- Counts up within the farm; concurrent inserts may share a value. A page of the list is a fixed range of seq, so
    -- a deletion moves no placemark to another page and the ETags of the other pages stay valid.
    seq        bigint NOT NULL,
    revision   integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX placemarks_by_farm ON placemarks (farm_id, seq);
CREATE INDEX placemarks_by_creator ON placemarks (creator_id);

-- A share ends with its friendship, so a friend who is added again starts with none.
CREATE TABLE placemark_shares (
    placemark_id  uuid REFERENCES placemarks ON DELETE CASCADE,
    friendship_id uuid REFERENCES friendships ON DELETE CASCADE,
    PRIMARY KEY (placemark_id, friendship_id)
);
CREATE INDEX placemark_shares_by_friendship ON placemark_shares (friendship_id);

-- Prevents a repeated create, whose first reply was lost, from restoring a deleted placemark.
CREATE TABLE deleted_placemarks (
    id      uuid PRIMARY KEY,
    farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE
);
CREATE INDEX deleted_placemarks_by_farm ON deleted_placemarks (farm_id);
