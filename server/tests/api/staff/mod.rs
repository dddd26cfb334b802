//! The staff routes behind the console.

mod assets;
mod audit_log;
mod console_files;
mod countries;
mod fees;
mod house;
mod members;
mod overview;
mod route_access;
mod search;
mod shared_changes;
mod users;

use crate::harness::{Client, Response, TestApp, TestUser, Value, json};

async fn start_with_admin() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    (app, admin)
}

async fn get_last_audit_entry(admin: &Client) -> Value {
    admin.list("/admin/audit-log").await.remove(0)
}

/// One field of each item of the list at `path`.
async fn list_field(client: &Client, path: &str, pointer: &str) -> Vec<Value> {
    client.list(path).await.iter().map(|item| item.pointer(pointer).unwrap().clone()).collect()
}

async fn change_status(admin: &Client, user: &TestUser, action: &str) -> Response {
    admin.post(&format!("/admin/users/{}/{action}", user.account.user_id), json!({ "reason": "Chargeback" })).await
}
