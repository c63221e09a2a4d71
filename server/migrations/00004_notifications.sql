-- +goose Up

CREATE SEQUENCE notification_seq;

-- One row per recipient. Jobs refer to these rows, so deleting one removes the only copy of its text.
CREATE TABLE notifications (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users,
    -- The only user whom title and body may name.
    actor_id   uuid REFERENCES users,
    farm_id    uuid REFERENCES farms ON DELETE CASCADE,
    title      text NOT NULL,
    body       text NOT NULL,
    data       jsonb NOT NULL,
    -- Whether the push sender has accepted the notification.
    is_sent    boolean NOT NULL DEFAULT false,
    -- Null until the notification is in the user's inbox. A user's values are committed in increasing order.
    seq        bigint,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, seq);
CREATE INDEX notifications_by_actor ON notifications (actor_id);
CREATE INDEX notifications_by_farm ON notifications (farm_id);
CREATE INDEX notifications_by_age ON notifications (created_at);
