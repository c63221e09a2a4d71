-- +goose Up

CREATE TABLE tasks (
    id            uuid PRIMARY KEY,
    farm_id       uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    creator_id    uuid NOT NULL REFERENCES users,
    assignee_id   uuid NOT NULL REFERENCES users,
    title         text NOT NULL,
    notes         text NOT NULL,
    due_at        timestamptz,
    -- Not a foreign key: the link outlives the placemark, so the task can show that its placemark is gone.
    placemark_id  uuid,
    machine_id    uuid REFERENCES machines ON DELETE SET NULL,
    status        text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'inProgress', 'done', 'cancelled')),
    comment_count integer NOT NULL DEFAULT 0,
    -- The seq of the task's latest event.
    version       integer NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL,
    finished_at   timestamptz,
    is_finished   boolean NOT NULL GENERATED ALWAYS AS (finished_at IS NOT NULL) STORED,
    sort_time     timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(finished_at, created_at)) STORED,
    CHECK ((status IN ('done', 'cancelled')) = (finished_at IS NOT NULL))
);
CREATE INDEX tasks_by_farm ON tasks (farm_id, is_finished, sort_time, id);
CREATE INDEX tasks_by_creator ON tasks (creator_id, farm_id, is_finished, sort_time, id);
CREATE INDEX tasks_by_assignee ON tasks (assignee_id, farm_id, is_finished, sort_time, id);
CREATE INDEX tasks_by_machine ON tasks (machine_id) WHERE machine_id IS NOT NULL;

CREATE TABLE task_events (
    id       uuid PRIMARY KEY,
    task_id  uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    seq      integer NOT NULL,
    actor_id uuid NOT NULL REFERENCES users,
    kind     text NOT NULL CHECK (kind IN ('created', 'statusChanged', 'comment', 'photo', 'edited', 'reassigned')),
    value    text NOT NULL,
    at       timestamptz NOT NULL,
    UNIQUE (task_id, seq)
);
