//! The staff routes behind the console.

mod assets;
mod console_files;
mod fees;
mod house;
mod members;
mod route_access;
mod users;

use crate::harness::{Client, TestApp, TestUser, Value};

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
