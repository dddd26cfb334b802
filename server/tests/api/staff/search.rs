//! The lists that are read through a search table.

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
async fn term_shorter_than_a_trigram_is_found() {
    let (_app, admin, _) = start_with_two_users().await;
    assert_eq!(list_emails(&admin, "search=rs").await, [EMAILS[0]]);
}

#[actix_web::test]
async fn search_finds_a_user_by_id() {
    let (_app, admin, [user, _]) = start_with_two_users().await;
    assert_eq!(list_emails(&admin, &format!("search={}", user.account.user_id)).await, [EMAILS[0]]);
}

#[actix_web::test]
async fn pattern_characters_in_a_term_are_literal() {
    let (_app, admin, _) = start_with_two_users().await;
    for term in ["f*t", "f%3Frst", "[fs]", "com%00"] {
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

    for path in ["/agent/users?", "/admin/kyc?", "/admin/audit-log?", "/agent/support/threads?queue=closed&"] {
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
    app.execute_sql("UPDATE users SET status = 'deleted', email = 'deleted-' || id WHERE id % 1000 < 600").await;

    let query = sqlx::query_scalar::<_, String>("PRAGMA integrity_check");
    assert_eq!(query.fetch_all(app.state.readers()).await.unwrap(), ["ok"]);
}
