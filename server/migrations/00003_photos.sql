-- +goose Up

CREATE TABLE photos (
    id           uuid PRIMARY KEY,
    -- Orders an owner's photos, also those with the same created_at.
    seq          bigint GENERATED ALWAYS AS IDENTITY,
    farm_id      uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    owner_type   text NOT NULL CHECK (owner_type IN ('task', 'placemark', 'message')),
    owner_id     uuid NOT NULL,
    uploader_id  uuid NOT NULL REFERENCES users,
    -- The path of the photo's files in PHOTO_DIRECTORY, without their extensions.
    storage_path text NOT NULL UNIQUE,
    width        integer NOT NULL,
    height       integer NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX photos_by_owner ON photos (owner_type, owner_id);
CREATE INDEX photos_by_farm ON photos (farm_id);
