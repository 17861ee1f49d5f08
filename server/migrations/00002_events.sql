-- +goose Up
CREATE TABLE events (
    id            text PRIMARY KEY,
    preserve_id   text        NOT NULL,
    preserve_name text        NOT NULL,
    title         text        NOT NULL,
    description   text        NOT NULL,
    starts_at     timestamptz NOT NULL,
    ends_at       timestamptz NOT NULL,
    capacity      integer     NOT NULL CHECK (capacity >= 0),
    status        text        NOT NULL CHECK (status IN ('scheduled', 'cancelled')),
    -- The sum of the confirmed party sizes. It exceeds capacity after a publisher lowers that.
    seats_taken   integer     NOT NULL CHECK (seats_taken >= 0),
    -- Incremented by each publish that changes the event.
    revision      integer     NOT NULL,
    -- A removed event stays until the retention period ends, for its emails and attendee list.
    is_removed    boolean     NOT NULL
);

CREATE TABLE registrations (
    -- Also the order of the waitlist.
    number       bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- Chosen by the client, so it is unique only within one user.
    id           uuid        NOT NULL,
    user_id      uuid        REFERENCES users ON DELETE SET NULL,
    event_id     text        NOT NULL REFERENCES events ON DELETE CASCADE,
    party_size   integer     NOT NULL CHECK (party_size BETWEEN 1 AND 10),
    phone        text,
    notes        text        NOT NULL,
    state        text        NOT NULL CHECK (state IN ('confirmed', 'waitlisted', 'cancelled')),
    created_at   timestamptz NOT NULL,
    -- The start time for which a reminder was queued. A rescheduled event gets another reminder.
    reminded_for timestamptz,
    UNIQUE (user_id, id)
);
CREATE UNIQUE INDEX registrations_one_active ON registrations (user_id, event_id) WHERE state <> 'cancelled';
CREATE INDEX registrations_event_id ON registrations (event_id, state, number);

-- Ids that were cancelled before their registration request arrived.
CREATE TABLE registration_tombstones (
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid        NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- A row is deleted only after the SMTP server has accepted its email.
CREATE TABLE outbox_emails (
    id                  bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind                text        NOT NULL,
    registration_number bigint      NOT NULL REFERENCES registrations ON DELETE CASCADE,
    attempt_count       integer     NOT NULL DEFAULT 0,
    enqueue_after       timestamptz NOT NULL DEFAULT 'epoch',
    send_after          timestamptz NOT NULL DEFAULT 'epoch'
);
CREATE INDEX outbox_emails_registration_number ON outbox_emails (registration_number);

-- +goose Down
DROP TABLE outbox_emails, registration_tombstones, registrations, events;
