//! The lists that are read through a search table.

use sqlx::AssertSqlSafe;

use super::{change_status, list_field, start_with_admin};
use crate::{
    harness::{TestApp, TestUser, Value, json},
    support::{open_thread, post_action},
};

const EMAILS: [&str; 2] = ["first@example.com", "second@example.com"];

async fn start_with_two_users() -> (TestApp, TestUser, [TestUser; 2]) {
    let (app, admin) = start_with_admin().await;
    let create_user = |email| app.create_user(json!({ "email": email }));
    let users = [create_user(EMAILS[0]).await, create_user(EMAILS[1]).await];
    (app, admin, users)
}

async fn list_emails(admin: &TestUser, query: &str) -> Vec<Value> {
    list_field(admin, &format!("/agent/users?{query}"), "/email").await
}

async fn create_closed_thread(user: &TestUser, agent: &TestUser) {
    let thread = open_thread(user, "en").await;
    for action in ["claim", "close"] {
        post_action(agent, &thread, action).await.expect_success();
    }
}

#[actix_web::test]
async fn search_finds_a_user_by_part_of_the_address_in_any_case() {
    let (_app, admin, _) = start_with_two_users().await;
    assert_eq!(list_emails(&admin, "search=%20ECOND").await, [EMAILS[1]]);
}

#[actix_web::test]
async fn whole_address_must_match_in_its_domain_too() {
    let (app, admin, _) = start_with_two_users().await;
    app.create_user(json!({ "email": "first@example.org" })).await;
    assert_eq!(list_emails(&admin, "search=first@example.com").await, [EMAILS[0]]);
}

#[actix_web::test]
async fn part_of_an_address_must_match_in_its_domain_too() {
    let (app, admin, _) = start_with_two_users().await;
    app.create_user(json!({ "email": "first@example.org" })).await;
    assert_eq!(list_emails(&admin, "search=irst@example.c").await, [EMAILS[0]]);
}

#[actix_web::test]
async fn term_shorter_than_a_trigram_is_found() {
    let (_app, admin, _) = start_with_two_users().await;
    assert_eq!(list_emails(&admin, "search=rs").await, [EMAILS[0]]);
}

#[actix_web::test]
async fn single_character_is_found_at_either_end_of_the_text() {
    let (app, admin, _) = start_with_two_users().await;
    app.create_user(json!({ "email": "third@example.org" })).await;
    assert_eq!(list_emails(&admin, "search=f").await, [EMAILS[0]]);
    assert_eq!(list_emails(&admin, "search=g").await, ["third@example.org"]);
}

#[actix_web::test]
async fn two_characters_must_be_adjacent() {
    let (_app, admin, _) = start_with_two_users().await;
    assert_eq!(list_emails(&admin, "search=fr").await.len(), 0);
}

#[actix_web::test]
async fn last_and_first_character_of_a_text_are_not_adjacent() {
    let (_app, admin, _) = start_with_two_users().await;
    assert_eq!(list_emails(&admin, "search=mf").await.len(), 0);
}

#[actix_web::test]
async fn two_characters_are_found_at_the_start_of_the_text() {
    let (_app, admin, _) = start_with_two_users().await;
    assert_eq!(list_emails(&admin, "search=fi").await, [EMAILS[0]]);
}

#[actix_web::test]
async fn pattern_characters_of_an_address_are_found() {
    let (app, admin, _) = start_with_two_users().await;
    app.create_user(json!({ "email": "a*b?c@example.com" })).await;
    for term in ["*", "b%3F", "a*b%3Fc"] {
        assert_eq!(list_emails(&admin, &format!("search={term}")).await, ["a*b?c@example.com"], "{term}");
    }
}

/// The path of each staff list that has a search table, and the field that holds the user's address.
const SEARCHED_LISTS: [(&str, &str); 4] = [
    ("/agent/users?", "/email"),
    ("/admin/kyc?", "/email"),
    ("/admin/audit-log?", "/targetEmail"),
    ("/agent/support/threads?queue=closed&", "/userEmail"),
];

/// Gives each address one row in each of [`SEARCHED_LISTS`].
async fn start_with_listed_users(emails: [&str; 2]) -> (TestApp, TestUser) {
    let (app, admin) = start_with_admin().await;
    for email in emails {
        let user = app.create_user(json!({ "email": email, "kycStatus": "pending" })).await;
        create_closed_thread(&user, &admin).await;
        change_status(&admin, &user, "freeze").await.expect_success();
    }
    (app, admin)
}

#[actix_web::test]
async fn short_term_is_found_in_every_list() {
    let (_app, admin) = start_with_listed_users(["aqzb@example.com", "other@example.com"]).await;
    for (path, field) in SEARCHED_LISTS {
        assert_eq!(list_field(&admin, &format!("{path}search=qz"), field).await, ["aqzb@example.com"], "{path}");
    }
}

#[actix_web::test]
async fn whole_address_lists_only_its_user_in_every_list() {
    let (_app, admin) = start_with_listed_users(["ann@example.com", "joann@example.com"]).await;
    for (path, field) in SEARCHED_LISTS {
        let emails = list_field(&admin, &format!("{path}search=Ann@example.com"), field).await;
        assert_eq!(emails, ["ann@example.com"], "{path}");
    }
}

#[actix_web::test]
async fn whole_address_keeps_the_status_filter() {
    let (_app, admin) = start_with_listed_users(EMAILS).await;
    for path in ["/agent/users?status=active", "/admin/kyc?status=approved"] {
        assert_eq!(admin.list(&format!("{path}&search={}", EMAILS[0])).await.len(), 0, "{path}");
    }
}

#[actix_web::test]
async fn whole_address_does_not_show_an_agent_the_closed_chats_of_another() {
    let (app, _admin) = start_with_listed_users(EMAILS).await;
    let agent = app.create_user(json!({ "role": "agent" })).await;
    assert_eq!(agent.list(&format!("/agent/support/threads?queue=closed&search={}", EMAILS[0])).await.len(), 0);
}

async fn count_segments(app: &TestApp, table: &str) -> i64 {
    let sql = format!("SELECT count(DISTINCT segid) FROM {table}_idx");
    sqlx::query_scalar(AssertSqlSafe(sql)).fetch_one(app.state.readers()).await.unwrap()
}

#[actix_web::test]
async fn job_merges_the_segments_of_each_search_table() {
    let (app, _admin) = start_with_listed_users(EMAILS).await;
    let tables = ["user_search", "kyc_search", "closed_chat_search", "staff_log_search"];
    for table in tables {
        assert!(count_segments(&app, table).await > 1, "{table}");
    }

    app.run_jobs().await;

    for table in tables {
        assert_eq!(count_segments(&app, table).await, 1, "{table}");
    }
}

#[actix_web::test]
async fn search_finds_a_user_by_id() {
    let (_app, admin, [user, _]) = start_with_two_users().await;
    assert_eq!(list_emails(&admin, &format!("search={}", user.account.user_id)).await, [EMAILS[0]]);
}

#[actix_web::test]
async fn pattern_characters_in_a_term_are_literal() {
    let (_app, admin, _) = start_with_two_users().await;
    for term in ["f*t", "f%3Frst", "[fs]", "com%00", "*", "%1F"] {
        assert_eq!(list_emails(&admin, &format!("search={term}")).await.len(), 0, "{term}");
    }
}

#[actix_web::test]
async fn status_filter_follows_a_freeze() {
    let (_app, admin, [user, _]) = start_with_two_users().await;
    change_status(&admin, &user, "freeze").await.expect_success();
    assert_eq!(list_emails(&admin, "status=frozen&search=example").await, [EMAILS[0]]);
}

#[actix_web::test]
async fn closed_chats_are_searched_by_the_users_address() {
    let (_app, admin, users) = start_with_two_users().await;
    for user in &users {
        create_closed_thread(user, &admin).await;
    }
    assert_eq!(list_field(&admin, "/agent/support/threads?queue=closed&search=first", "/userEmail").await, [EMAILS[0]]);
}

#[actix_web::test]
async fn agent_sees_only_their_own_closed_chats() {
    let (app, admin, users) = start_with_two_users().await;
    let agent = app.create_user(json!({ "role": "agent" })).await;
    create_closed_thread(&users[0], &agent).await;
    create_closed_thread(&users[1], &admin).await;
    assert_eq!(list_field(&agent, "/agent/support/threads?queue=closed", "/userEmail").await, [EMAILS[0]]);
}

#[actix_web::test]
async fn deleted_accounts_address_is_in_no_search_table() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "email": "qzj@example.com", "kycStatus": "pending" })).await;
    create_closed_thread(&user, &admin).await;
    for action in ["freeze", "unfreeze"] {
        change_status(&admin, &user, action).await.expect_success();
    }

    user.delete("/me").await.expect_success();

    for (path, _) in SEARCHED_LISTS {
        assert_eq!(admin.list(&format!("{path}search=qzj")).await.len(), 0, "{path}");
    }
}

#[actix_web::test]
async fn search_tables_stay_consistent_through_many_changes() {
    let app = TestApp::start().await;
    app.execute_sql(
        "WITH RECURSIVE numbers (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM numbers WHERE id < 2000)
         INSERT INTO users (email, password_hash, country, role, language, created_at)
         SELECT id || '@example.com', '', 'PT', 'user', 'en', 0 FROM numbers",
    )
    .await;
    app.execute_sql("UPDATE users SET status = 'frozen' WHERE id % 3 = 0").await;
    app.run_jobs().await;
    app.execute_sql("UPDATE users SET status = 'deleted', email = 'deleted-' || id WHERE id % 1000 < 600").await;
    app.run_jobs().await;

    let query = sqlx::query_scalar::<_, String>("PRAGMA integrity_check");
    assert_eq!(query.fetch_all(app.state.readers()).await.unwrap(), ["ok"]);
}
