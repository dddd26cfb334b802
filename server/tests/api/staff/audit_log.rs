use super::{change_status, get_last_audit_entry, list_field, start_with_admin};
use crate::harness::{TestApp, TestUser, json};

/// Logs a freeze of user 2, first@example.com, then a freeze and an unfreeze of user 3, second@example.com.
async fn start_with_three_entries() -> (TestApp, TestUser) {
    let (app, admin) = start_with_admin().await;
    let first_user = app.create_user(json!({ "email": "first@example.com" })).await;
    let second_user = app.create_user(json!({ "email": "second@example.com" })).await;
    for (user, action) in [(&first_user, "freeze"), (&second_user, "freeze"), (&second_user, "unfreeze")] {
        change_status(&admin, user, action).await.expect_success();
    }
    (app, admin)
}

#[actix_web::test]
async fn audit_entry_says_who_what_before_and_after() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({})).await;
    change_status(&admin, &user, "freeze").await.expect_success();
    let entry = get_last_audit_entry(&admin).await;
    assert_eq!([&entry["staffEmail"], &entry["targetEmail"]], [&admin.account.email, &user.account.email]);
    assert_eq!([&entry["action"], &entry["before"]["status"]], ["user.freeze", "active"]);
    assert_eq!(entry["after"], json!({ "status": "frozen", "reason": "Chargeback", "cancelledOrderCount": 0 }));
}

#[actix_web::test]
async fn audit_log_refuses_changes() {
    let (app, admin) = start_with_admin().await;
    change_status(&admin, &app.create_user(json!({})).await, "freeze").await.expect_success();
    for sql in ["DELETE FROM staff_log", "UPDATE staff_log SET action = ''"] {
        let mut transaction = app.state.begin_write().await.unwrap();
        let error = sqlx::query(sql).execute(transaction.connection()).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{error}");
    }
}

#[actix_web::test]
async fn audit_log_is_searched_by_the_targets_address() {
    let (_app, admin) = start_with_three_entries().await;
    assert_eq!(list_field(&admin, "/admin/audit-log?search=first", "/targetEmail").await, ["first@example.com"]);
}

#[actix_web::test]
async fn listed_actions_add_to_the_matches_of_the_search() {
    let (_app, admin) = start_with_three_entries().await;
    assert_eq!(list_field(&admin, "/admin/audit-log?search=first&actions=user.unfreeze", "/id").await, ["3", "1"]);
}

#[actix_web::test]
async fn target_filter_limits_the_listed_actions() {
    let (_app, admin) = start_with_three_entries().await;
    let path = "/admin/audit-log?target=user:3&search=unmatched&actions=user.freeze";
    assert_eq!(list_field(&admin, path, "/id").await, ["2"]);
}

#[actix_web::test]
async fn cursor_continues_the_audit_log() {
    let (_app, admin) = start_with_three_entries().await;
    assert_eq!(list_field(&admin, "/admin/audit-log?cursor=3&limit=1", "/id").await, ["2"]);
}
