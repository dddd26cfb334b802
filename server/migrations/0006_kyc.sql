-- Every submission is kept. id_photo and selfie are file names in the uploads directory.
CREATE TABLE kyc_submissions (
    id               INTEGER NOT NULL PRIMARY KEY,
    user_id          INTEGER NOT NULL REFERENCES users,
    legal_name       TEXT NOT NULL,
    -- legal_name folded for search, because SQLite's lower() knows only ASCII.
    search_name      TEXT NOT NULL,
    date_of_birth    TEXT NOT NULL,
    id_photo         TEXT NOT NULL,
    selfie           TEXT NOT NULL,
    status           TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
    rejection_reason TEXT,
    submitted_at     INTEGER NOT NULL,
    reviewed_at      INTEGER
) STRICT;

CREATE INDEX kyc_submissions_by_user ON kyc_submissions (user_id);
CREATE INDEX kyc_submissions_by_status ON kyc_submissions (status);
