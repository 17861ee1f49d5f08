-- +goose Up
CREATE TABLE users (
    id           uuid PRIMARY KEY,
    email        text        NOT NULL UNIQUE,
    display_name text        NOT NULL,
    created_at   timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email       text        NOT NULL,
    code_hash   text        NOT NULL,
    guess_count integer     NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email ON sign_in_codes (email);

-- key is a keyed hash, so that the table holds no email or client address.
CREATE TABLE rate_limit_counters (
    key           bytea PRIMARY KEY,
    request_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limit_counters, sign_in_codes, sessions, users;
