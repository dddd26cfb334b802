mod blockers;
mod database_file;
mod donations;
mod erasure;

use sterna_server::ledger::HouseAccount;

use crate::harness::{TestApp, TestUser, Value, json};

async fn start_with_user(options: Value) -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(options).await;
    (app, user)
}

async fn get_blockers(user: &TestUser) -> Value {
    user.get("/me/deletion").await.expect_success()
}
