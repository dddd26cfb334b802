mod accrual;
mod products;
mod redemption;
mod subscription;

use chrono::TimeDelta;
use sterna_server::ledger::HouseAccount;

use crate::harness::{Response, TestApp, TestUser, Value, json};

/// A user with 10,000 USDT and one USDT product at 7.3%, which pays 0.2 a day on 1,000.
pub struct Saver {
    app: TestApp,
    admin: TestUser,
    user: TestUser,
    product_id: String,
}

impl Saver {
    async fn start_flexible() -> Self {
        Self::start(None, "1000").await
    }

    async fn start_locked() -> Self {
        Self::start(Some(30), "1000").await
    }

    async fn start(term_days: Option<i64>, interest_funds: &str) -> Self {
        let app = TestApp::start().await;
        app.fund_house(HouseAccount::EarnInterest, json!({ "USDT": interest_funds })).await;
        let admin = app.create_admin().await;
        let user = app.create_user(json!({ "balances": { "USDT": "10000" } })).await;
        let product_type = if term_days.is_some() { "locked" } else { "flexible" };
        let product =
            json!({ "symbol": "USDT", "type": product_type, "apr": "0.073", "termDays": term_days, "minAmount": "10" });
        let product_id = admin.post("/admin/earn/products", product).await.expect_id();
        Self { app, admin, user, product_id }
    }

    async fn subscribe(&self, amount: &str) -> Response {
        self.user.post("/earn/subscribe", json!({ "productId": self.product_id, "amount": amount })).await
    }

    async fn redeem(&self, position_id: &str, amount: Option<&str>) -> Response {
        self.user.post(&format!("/earn/positions/{position_id}/redeem"), json!({ "amount": amount })).await
    }

    async fn update_product(&self, body: Value) -> Response {
        self.admin.patch(&format!("/admin/earn/products/{}", self.product_id), body).await
    }

    async fn advance_days(&self, days: i64) {
        self.app.advance_time(TimeDelta::days(days)).await;
    }

    async fn get_position(&self) -> Value {
        self.user.list("/earn/positions").await.remove(0)
    }

    async fn get_balance(&self) -> [String; 3] {
        self.user.get_balance("USDT").await
    }
}
