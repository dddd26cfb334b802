-- The read ids are the newest message that each side has seen.
CREATE TABLE chat_threads (
    id            INTEGER NOT NULL PRIMARY KEY,
    user_id       INTEGER NOT NULL REFERENCES users,
    language      TEXT NOT NULL,
    agent_id      INTEGER REFERENCES users,
    status        TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
    user_read_id  INTEGER NOT NULL DEFAULT 0,
    agent_read_id INTEGER NOT NULL DEFAULT 0,
    created_at    INTEGER NOT NULL,
    closed_at     INTEGER
) STRICT;

CREATE INDEX chat_threads_by_user ON chat_threads (user_id);
CREATE INDEX chat_threads_by_status ON chat_threads (status, agent_id);
CREATE UNIQUE INDEX chat_threads_one_open_per_user ON chat_threads (user_id) WHERE status = 'open';

-- client_id is chosen by the author, so that a message that is sent again is stored once.
CREATE TABLE chat_messages (
    id                INTEGER NOT NULL PRIMARY KEY,
    thread_id         INTEGER NOT NULL REFERENCES chat_threads,
    author_id         INTEGER NOT NULL REFERENCES users,
    client_id         TEXT NOT NULL,
    sender            TEXT NOT NULL CHECK (sender IN ('user', 'agent')),
    text              TEXT NOT NULL,
    attachment        TEXT,
    attachment_width  INTEGER,
    attachment_height INTEGER,
    sent_at           INTEGER NOT NULL,
    UNIQUE (author_id, client_id)
) STRICT;

CREATE INDEX chat_messages_by_thread ON chat_messages (thread_id);

-- The languages whose chats a staff member answers. One without a row answers every language.
CREATE TABLE agent_languages (
    agent_id INTEGER NOT NULL REFERENCES users,
    language TEXT NOT NULL,
    PRIMARY KEY (agent_id, language)
) STRICT, WITHOUT ROWID;
