//! Erased data is gone from the bytes of the database file, not only from its rows.

use sterna_server::database::DATABASE_FILE_NAME;

use super::*;
use crate::support::open_thread;

const EMAIL: &str = "qzjxqk@example.com";

/// Copies the whole WAL into the file first.
async fn is_in_database_file(app: &TestApp, text: &str) -> bool {
    app.state.database.checkpoint().await.unwrap();
    let content = std::fs::read(app.state.config.data_directory.join(DATABASE_FILE_NAME)).unwrap();
    content.windows(text.len()).any(|window| window == text.as_bytes())
}

/// Reads the stored pages of the indexes, where a deleted row's trigrams can outlast it. A page omits the first
/// character of a trigram when the previous one has it too.
async fn count_indexes_with_trigram(app: &TestApp, trigram: &str) -> i64 {
    let query = sqlx::query_scalar(
        "SELECT EXISTS (SELECT 1 FROM user_search_data WHERE instr(block, ?1))
              + EXISTS (SELECT 1 FROM kyc_search_data WHERE instr(block, ?1))
              + EXISTS (SELECT 1 FROM closed_chat_search_data WHERE instr(block, ?1))
              + EXISTS (SELECT 1 FROM staff_log_search_data WHERE instr(block, ?1))",
    );
    query.bind(&trigram.as_bytes()[1..]).fetch_one(app.state.readers()).await.unwrap()
}

/// A user with a row in each search table, and mail in the outbox.
async fn start_with_indexed_user() -> (TestApp, TestUser) {
    let (app, user) = start_with_user(json!({ "email": EMAIL, "kycStatus": "pending" })).await;
    let admin = app.create_admin().await;
    user.post(&format!("{}/close", open_thread(&user, "en").await), json!({})).await.expect_success();
    for action in ["freeze", "unfreeze"] {
        let path = format!("/admin/users/{}/{action}", user.account.user_id);
        admin.post(&path, json!({ "reason": "Review" })).await.expect_success();
    }
    (app, user)
}

#[actix_web::test]
async fn deleted_accounts_address_leaves_the_database_file() {
    let (app, user) = start_with_indexed_user().await;
    assert!(is_in_database_file(&app, EMAIL).await);

    user.delete("/me").await.expect_success();
    // The outbox holds the address until the last mail is sent.
    app.run_jobs().await;

    assert!(!is_in_database_file(&app, EMAIL).await);
}

#[actix_web::test]
async fn deleted_accounts_trigrams_leave_the_search_indexes() {
    let (app, user) = start_with_indexed_user().await;
    assert_eq!(count_indexes_with_trigram(&app, "zjx").await, 4);

    user.delete("/me").await.expect_success();

    assert_eq!(count_indexes_with_trigram(&app, "zjx").await, 0);
}

#[actix_web::test]
async fn erased_rows_leave_the_pages_that_become_free() {
    let (app, user) = start_with_user(json!({})).await;
    app.execute_sql(
        "WITH RECURSIVE numbers (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < 1000)
         INSERT INTO address_book (user_id, label, network, address, created_at)
         SELECT users.id, 'Private label', 'bitcoin', number, 0 FROM users, numbers",
    )
    .await;
    assert!(is_in_database_file(&app, "Private label").await);

    user.delete("/me").await.expect_success();

    assert!(!is_in_database_file(&app, "Private label").await);
}
