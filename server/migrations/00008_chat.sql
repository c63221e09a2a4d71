-- +goose Up

-- The farm chat has the id of its farm and no user columns. A direct conversation has both, in ascending order.
CREATE TABLE conversations (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    farm_id        uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    kind           text NOT NULL CHECK (kind IN ('farmGroup', 'direct')),
    first_user_id  uuid REFERENCES users,
    second_user_id uuid REFERENCES users,
    -- The user who took part as a friend, and who can therefore still read after the friendship has ended.
    friend_user_id uuid REFERENCES users,
    last_seq       bigint NOT NULL DEFAULT 0,
    UNIQUE (farm_id, first_user_id, second_user_id),
    CHECK ((kind = 'direct') = coalesce(first_user_id < second_user_id, false))
);

-- photo_id has no foreign key because the photo is uploaded later; placemark_id outlives a deleted placemark.
CREATE TABLE messages (
    id              uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    seq             bigint NOT NULL,
    sender_id       uuid NOT NULL REFERENCES users,
    kind            text NOT NULL CHECK (kind IN ('text', 'photo', 'placemark')),
    text            text NOT NULL,
    photo_id        uuid CHECK ((kind = 'photo') = (photo_id IS NOT NULL)),
    placemark_id    uuid CHECK ((kind = 'placemark') = (placemark_id IS NOT NULL)),
    created_at      timestamptz NOT NULL,
    UNIQUE (conversation_id, seq)
);

-- One row for everyone who has ever been in the conversation. It grants no access by itself.
CREATE TABLE read_markers (
    user_id           uuid NOT NULL REFERENCES users,
    conversation_id   uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    read_seq          bigint NOT NULL DEFAULT 0,
    -- The user's own messages after read_seq. Sending does not move read_seq, because a message that was queued offline
    -- can follow messages that its sender has not seen.
    own_message_count bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, conversation_id)
);
CREATE INDEX read_markers_by_conversation ON read_markers (conversation_id);

-- Who can read each conversation now, with their unread count.
CREATE VIEW conversation_readers AS
SELECT marker.conversation_id, marker.user_id, conversation.farm_id, conversation.last_seq, marker.read_seq,
       conversation.last_seq - marker.read_seq - marker.own_message_count AS unread_count
FROM read_markers AS marker
JOIN conversations AS conversation ON conversation.id = marker.conversation_id
WHERE marker.user_id = conversation.friend_user_id OR EXISTS (
    SELECT FROM farm_participants AS participant
    WHERE participant.farm_id = conversation.farm_id AND participant.user_id = marker.user_id
      AND (conversation.kind = 'direct' OR participant.relation <> 'friend')
);

-- The first membership creates the farm chat. A new member can read its history, but none of it counts as unread.
-- +goose StatementBegin
CREATE FUNCTION add_member_to_farm_chat() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO conversations (id, farm_id, kind) VALUES (NEW.farm_id, NEW.farm_id, 'farmGroup')
    ON CONFLICT DO NOTHING;
    INSERT INTO read_markers (user_id, conversation_id, read_seq)
    SELECT NEW.user_id, id, last_seq FROM conversations WHERE id = NEW.farm_id
    ON CONFLICT (user_id, conversation_id) DO UPDATE SET read_seq = excluded.read_seq, own_message_count = 0;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER add_member_to_farm_chat AFTER INSERT ON memberships
FOR EACH ROW EXECUTE FUNCTION add_member_to_farm_chat();
