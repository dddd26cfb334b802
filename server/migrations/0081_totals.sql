-- The console's figures. Triggers keep them, so that reading one does not scan what it counts.

-- The app's users, without staff and deleted accounts.
CREATE TABLE user_counts (
    fee_tier   TEXT NOT NULL,
    kyc_status TEXT NOT NULL,
    user_count INTEGER NOT NULL,
    PRIMARY KEY (fee_tier, kyc_status)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER users_add_to_counts AFTER INSERT ON users WHEN new.role = 'user' AND new.status != 'deleted' BEGIN
    INSERT INTO user_counts VALUES (new.fee_tier, new.kyc_status, 1)
    ON CONFLICT DO UPDATE SET user_count = user_count + 1;
END;

CREATE TRIGGER users_update_counts AFTER UPDATE OF role, status, kyc_status, fee_tier ON users BEGIN
    UPDATE user_counts SET user_count = user_count - 1
    WHERE fee_tier = old.fee_tier AND kyc_status = old.kyc_status AND old.role = 'user' AND old.status != 'deleted';
    INSERT INTO user_counts SELECT new.fee_tier, new.kyc_status, 1 WHERE new.role = 'user' AND new.status != 'deleted'
    ON CONFLICT DO UPDATE SET user_count = user_count + 1;
END;

-- starts_at is the start of a UTC day. An amount stops at the largest integer, because an overflow would fail the trade.
CREATE TABLE daily_totals (
    starts_at INTEGER NOT NULL,
    metric    TEXT NOT NULL CHECK (metric IN ('lite_volume', 'pro_volume', 'fees')),
    symbol    TEXT NOT NULL,
    amount    INTEGER NOT NULL,
    PRIMARY KEY (starts_at, metric, symbol)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER orders_add_to_daily_totals AFTER UPDATE OF filled_value ON orders WHEN new.fiat_amount IS NOT NULL BEGIN
    INSERT INTO daily_totals
    VALUES (new.created_at / 86400000 * 86400000, 'lite_volume', 'USD', new.filled_value - old.filled_value)
    ON CONFLICT DO UPDATE SET amount = min(amount, 0x7FFFFFFFFFFFFFFF - excluded.amount) + excluded.amount;
END;

CREATE TRIGGER trades_add_to_daily_totals AFTER INSERT ON trades BEGIN
    INSERT INTO daily_totals VALUES (new.created_at / 86400000 * 86400000, 'pro_volume', 'USD', new.value)
    ON CONFLICT DO UPDATE SET amount = min(amount, 0x7FFFFFFFFFFFFFFF - excluded.amount) + excluded.amount;
END;

-- -3 is the fees account.
CREATE TRIGGER ledger_entries_add_to_daily_totals AFTER INSERT ON ledger_entries
WHEN new.to_owner = -3 AND new.from_owner != -3 AND new.kind != 'funding' BEGIN
    INSERT INTO daily_totals VALUES (new.created_at / 86400000 * 86400000, 'fees', new.symbol, new.amount)
    ON CONFLICT DO UPDATE SET amount = min(amount, 0x7FFFFFFFFFFFFFFF - excluded.amount) + excluded.amount;
END;
