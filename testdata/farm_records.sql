-- Fills a farm that has members. Tasks are assigned in rotation; every second one is finished.
CREATE PROCEDURE insert_farm_records(farm uuid, task_count integer, placemark_count integer, message_count integer)
LANGUAGE plpgsql AS $$
DECLARE
    owner   uuid := (SELECT owner_id FROM farms WHERE id = farm);
    members uuid[] := ARRAY(SELECT user_id FROM memberships WHERE farm_id = farm);
BEGIN
    WITH new_tasks AS (
        INSERT INTO tasks (id, farm_id, creator_id, assignee_id, title, notes, due_at, status, comment_count, version,
                           created_at, updated_at, finished_at)
        SELECT gen_random_uuid(), farm, owner, members[1 + n / 2 % cardinality(members)], 'Check field ' || n,
               'Walk the headland and report any damage.', now() + (n - 10) * interval '1 hour',
               CASE WHEN n % 2 = 0 THEN 'done' ELSE 'open' END, 3, 4, now() - n * interval '1 minute',
               now() - n * interval '1 minute', CASE WHEN n % 2 = 0 THEN now() - n * interval '1 minute' END
        FROM generate_series(1, task_count) AS n
        RETURNING id, created_at
    )
    INSERT INTO task_events (id, task_id, seq, actor_id, kind, value, at)
    SELECT gen_random_uuid(), id, seq, owner, CASE WHEN seq = 1 THEN 'created' ELSE 'comment' END,
           CASE WHEN seq = 1 THEN '' ELSE 'The gate is open.' END, created_at
    FROM new_tasks, generate_series(1, 4) AS seq;

    INSERT INTO placemarks (id, farm_id, creator_id, type, name, note, lat, lng, visibility, seq, created_at, updated_at)
    SELECT gen_random_uuid(), farm, members[1 + n % cardinality(members)],
           (ARRAY['fieldEntrance', 'gullyCover', 'hazard', 'fuel', 'other'])[1 + n % 5], 'Marker ' || n,
           'Hidden in long grass.', 52.39 + random() * 0.06, 0.22 + random() * 0.1, 'farm', n, now(), now()
    FROM generate_series(1, placemark_count) AS n;

    INSERT INTO messages (id, conversation_id, seq, sender_id, kind, text, created_at)
    SELECT gen_random_uuid(), farm, n, members[1 + n % cardinality(members)], 'text', 'Trailer ' || n || ' is full',
           now() - (message_count - n) * interval '1 minute'
    FROM generate_series(1, message_count) AS n;
    UPDATE conversations SET last_seq = message_count WHERE id = farm;
    UPDATE read_markers SET read_seq = message_count - 5 WHERE conversation_id = farm;
END
$$;

-- Creates farms of 10 members, 50 tasks, 20 placemarks and 100 messages.
CREATE PROCEDURE insert_other_farms(farm_count integer) LANGUAGE plpgsql AS $$
DECLARE
    farm    uuid;
    members uuid[];
BEGIN
    FOR farm_index IN 1..farm_count LOOP
        members := ARRAY(SELECT gen_random_uuid() FROM generate_series(1, 10));
        INSERT INTO users (id, email, display_name, colour, created_at)
        SELECT id, id || '@example.test', 'Worker', '#1F6FD0', now() FROM unnest(members) AS id;
        INSERT INTO farms (name, invite_code, owner_id, created_at)
        VALUES ('Other farm', gen_random_uuid(), members[1], now()) RETURNING id INTO farm;
        INSERT INTO memberships (user_id, farm_id, role, joined_at) SELECT unnest(members), farm, 'admin', now();
        CALL insert_farm_records(farm, 50, 20, 100);
    END LOOP;
END
$$;

-- Copies an ended session with its points. Together with the original, there are ten sessions a day.
CREATE PROCEDURE copy_track_session(original uuid, copy_count integer) LANGUAGE plpgsql AS $$
DECLARE
    new_id uuid;
    shift  interval;
BEGIN
    FOR copy_index IN 1..copy_count LOOP
        new_id := gen_random_uuid();
        shift := copy_index / 10 * interval '1 day';
        INSERT INTO track_sessions (id, farm_id, machine_id, driver_id, started_at, ended_at, end_reason, last_point_at,
                                    last_received_at, distance_m, revision)
        SELECT new_id, farm_id, machine_id, driver_id, started_at - shift, ended_at - shift, end_reason,
               last_point_at - shift, last_received_at - shift, distance_m, revision
        FROM track_sessions WHERE id = original;
        INSERT INTO track_points (session_id, seq, lat, lng, recorded_at)
        SELECT new_id, seq, lat, lng, recorded_at - shift FROM track_points WHERE session_id = original;
        INSERT INTO track_chunks (session_id, index, revision, polyline, accumulator)
        SELECT new_id, index, revision, polyline, accumulator FROM track_chunks WHERE session_id = original;
    END LOOP;
END
$$;
