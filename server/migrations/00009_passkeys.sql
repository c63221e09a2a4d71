-- +goose Up

CREATE TABLE passkeys (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id       uuid NOT NULL REFERENCES users,
    credential_id bytea NOT NULL UNIQUE,
    -- A webauthn.Credential. It holds strings from the client, and jsonb would refuse one that contains \u0000.
    credential    json NOT NULL,
    name          text NOT NULL,
    is_synced     boolean NOT NULL,
    created_at    timestamptz NOT NULL,
    last_used_at  timestamptz
);
CREATE INDEX passkeys_by_user ON passkeys (user_id);

-- One row per WebAuthn ceremony in progress. The first response to a challenge deletes its row.
CREATE TABLE passkey_challenges (
    challenge    bytea PRIMARY KEY,
    -- A webauthn.SessionData.
    session_data json NOT NULL,
    created_at   timestamptz NOT NULL
);
