//! Lookups in growing tables must use an index for their whole condition.

use sqlx::{AssertSqlSafe, Row};

use crate::harness::TestApp;

/// A query, and the index that it must search.
const EXPECTED_INDEXES: [(&str, &str); 5] = [
    (
        "SELECT * FROM activity WHERE user_id = 1 AND category = 'order' AND symbol = 'BTC' AND created_at >= 0
         AND (created_at, id) < (9, 9) ORDER BY created_at DESC, id DESC",
        "activity_by_category_and_symbol",
    ),
    ("SELECT * FROM card_payments WHERE user_id = 1", "card_payments_by_user"),
    ("SELECT * FROM payment_methods WHERE user_id = 1", "payment_methods_by_user"),
    ("SELECT DISTINCT network FROM transfers WHERE symbol = 'BTC'", "transfers_by_symbol"),
    ("SELECT id FROM users WHERE role = 'admin' AND status = 'active'", "admins_by_status"),
];

#[tokio::test]
async fn lookups_search_their_index() {
    let app = TestApp::start().await;

    for (sql, index_name) in EXPECTED_INDEXES {
        let query = sqlx::query(AssertSqlSafe(format!("EXPLAIN QUERY PLAN {sql}")));
        let plan: String = query.fetch_one(app.state.readers()).await.unwrap().get("detail");
        assert!(plan.starts_with("SEARCH") && plan.contains(index_name), "{sql}: {plan}");
    }
}

#[tokio::test]
async fn search_texts_are_looked_up_without_a_scan_of_their_tables() {
    let app = TestApp::start().await;

    for condition in ["id = 1", "id IN (SELECT id FROM staff_log WHERE target = 'user:1')"] {
        let sql = format!("EXPLAIN QUERY PLAN SELECT text FROM search_texts WHERE kind = 'staff_log' AND {condition}");
        let rows = sqlx::query(AssertSqlSafe(sql)).fetch_all(app.state.readers()).await.unwrap();
        let steps: Vec<String> = rows.iter().map(|row| row.get("detail")).collect();
        for table in ["users", "kyc_submissions", "staff_log", "nft_items"] {
            assert!(!steps.iter().any(|step| step.starts_with(&format!("SCAN {table}"))), "{condition}: {steps:?}");
        }
    }
}
