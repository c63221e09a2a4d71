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

-- The files that are to be removed: those of deleted photos and of uploads that have not committed. The server removes
-- no other file, so starting it against the wrong database loses no photo.
CREATE TABLE orphaned_photo_files (
    storage_path text PRIMARY KEY,
    remove_after timestamptz NOT NULL
);

-- +goose StatementBegin
CREATE FUNCTION record_orphaned_photo_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO orphaned_photo_files SELECT storage_path, '-infinity' FROM deleted_photos;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- A trigger also covers the cascade from a deleted farm.
CREATE TRIGGER photos_deleted AFTER DELETE ON photos REFERENCING OLD TABLE AS deleted_photos
    EXECUTE FUNCTION record_orphaned_photo_files();
