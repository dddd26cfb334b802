-- Trigram indexes for the lists that grow without limit. A row's rowid is the id of the row that it describes.
-- GLOB on any column uses the index when the pattern has three characters in a row.
-- A list's filters are columns too, so that a rare status and a rare search term are equally fast.
-- FTS5 skips whole pages and reads the inside of one, so small pages make it fast to skip a common trigram.
-- Each write adds a segment, and a search reads every segment. A job merges any two of a level (usermerge), instead of
-- the requests that write (automerge), which would take longer the larger the table is.

-- target_email is null unless the target is a user or a staff member.
CREATE VIEW staff_log_entries AS
SELECT staff_log.*, staff.email AS staff_email, subject.email AS target_email,
       lower(staff.email || ' ' || action || ' ' || target || ' ' || coalesce(subject.email, '')) AS search_text
FROM staff_log JOIN users AS staff ON staff.id = staff_id
LEFT JOIN users AS subject ON subject.id = CASE
    WHEN target GLOB 'user:*' OR target GLOB 'staff:*' THEN substr(target, instr(target, ':') + 1)
END;

-- Select by `id = value` or `id IN (...)`. A join on id would make SQLite read every row.
CREATE VIEW search_sources (kind, id, text) AS
SELECT 'user', id, email FROM users
UNION ALL
SELECT 'kyc', kyc_submissions.id, email || ' ' || search_name FROM kyc_submissions JOIN users ON users.id = user_id
UNION ALL
SELECT 'staff_log', id, search_text FROM staff_log_entries
UNION ALL
SELECT 'nft', id, search_text FROM nft_items;

-- The text as it is indexed, so that every term has a trigram. build_search_pattern encodes a term to match.
-- It is followed by a copy with a separator, char(31), around each character: with | for it, "abc" is "abc|a|b|c|",
-- in which "b" is found as "|b|" and "bc" as "b|c". GLOB's special characters become their full-width forms.
CREATE VIEW search_texts (kind, id, text) AS
SELECT kind, id, replace(replace(replace(text || char(31) || (
    WITH RECURSIVE positions (position) AS (
        SELECT 1 UNION ALL SELECT position + 1 FROM positions WHERE position < length(text)
    )
    SELECT group_concat(substr(text, position, 1) || char(31), '') FROM positions
), '*', '＊'), '?', '？'), '[', '［')
FROM search_sources;

CREATE VIRTUAL TABLE user_search USING fts5 (email, status, tokenize = 'trigram case_sensitive 1', detail = none);
INSERT INTO user_search (user_search, rank) VALUES ('pgsz', 96), ('automerge', 0), ('usermerge', 2);

CREATE TRIGGER users_add_to_search AFTER INSERT ON users WHEN new.role = 'user' BEGIN
    INSERT INTO user_search (rowid, email, status)
    SELECT id, text, new.status FROM search_texts WHERE kind = 'user' AND id = new.id;
END;

CREATE TRIGGER users_update_search AFTER UPDATE OF email, status ON users BEGIN
    UPDATE user_search SET email = (SELECT text FROM search_texts WHERE kind = 'user' AND id = new.id), status = new.status
    WHERE rowid = new.id;
END;

-- text is the e-mail address and the folded legal name. A deleted account's submissions have no row.
CREATE VIRTUAL TABLE kyc_search USING fts5 (text, status, tokenize = 'trigram case_sensitive 1', detail = none);
INSERT INTO kyc_search (kyc_search, rank) VALUES ('pgsz', 96), ('automerge', 0), ('usermerge', 2);

CREATE TRIGGER kyc_submissions_add_to_search AFTER INSERT ON kyc_submissions BEGIN
    INSERT INTO kyc_search (rowid, text, status)
    SELECT id, text, new.status FROM search_texts WHERE kind = 'kyc' AND id = new.id;
END;

CREATE TRIGGER kyc_submissions_update_search AFTER UPDATE OF status ON kyc_submissions BEGIN
    UPDATE kyc_search SET status = new.status WHERE rowid = new.id;
END;

-- Closed threads only. agent is the agent's id in parentheses.
CREATE VIRTUAL TABLE closed_chat_search USING fts5 (email, agent, tokenize = 'trigram case_sensitive 1', detail = none);
INSERT INTO closed_chat_search (closed_chat_search, rank) VALUES ('pgsz', 96), ('automerge', 0), ('usermerge', 2);

CREATE TRIGGER chat_threads_add_to_search AFTER UPDATE OF status ON chat_threads WHEN new.status = 'closed' BEGIN
    REPLACE INTO closed_chat_search (rowid, email, agent)
    SELECT new.id, text, '(' || coalesce(new.agent_id, '') || ')' FROM search_texts WHERE kind = 'user' AND id = new.user_id;
END;

CREATE VIRTUAL TABLE staff_log_search USING fts5 (text, tokenize = 'trigram case_sensitive 1', detail = none);
INSERT INTO staff_log_search (staff_log_search, rank) VALUES ('pgsz', 96), ('automerge', 0), ('usermerge', 2);

CREATE TRIGGER staff_log_add_to_search AFTER INSERT ON staff_log BEGIN
    INSERT INTO staff_log_search (rowid, text) SELECT id, text FROM search_texts WHERE kind = 'staff_log' AND id = new.id;
END;

-- An address changes only when its account is deleted.
CREATE TRIGGER users_erase_from_search AFTER UPDATE OF email ON users BEGIN
    DELETE FROM kyc_search WHERE rowid IN (SELECT id FROM kyc_submissions WHERE user_id = new.id);
    UPDATE closed_chat_search SET email = (SELECT text FROM search_texts WHERE kind = 'user' AND id = new.id)
    WHERE rowid IN (SELECT id FROM chat_threads WHERE user_id = new.id);
    REPLACE INTO staff_log_search (rowid, text)
    SELECT id, text FROM search_texts
    WHERE kind = 'staff_log' AND id IN (SELECT id FROM staff_log WHERE target = 'user:' || new.id);
END;

CREATE VIRTUAL TABLE nft_search USING fts5 (text, tokenize = 'trigram case_sensitive 1', detail = none);
INSERT INTO nft_search (nft_search, rank) VALUES ('pgsz', 96), ('automerge', 0), ('usermerge', 2);

CREATE TRIGGER nft_items_add_to_search AFTER INSERT ON nft_items BEGIN
    INSERT INTO nft_search (rowid, text) SELECT id, text FROM search_texts WHERE kind = 'nft' AND id = new.id;
END;
