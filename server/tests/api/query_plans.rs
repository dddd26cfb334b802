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
