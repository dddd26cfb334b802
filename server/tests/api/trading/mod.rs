//! Pro trading. Every test trades ETH, whose reference price is 100.

mod durability;
mod execution;
mod funds;
mod random_orders;
mod rules;
mod stops;
mod streams;

use crate::harness::{Client, TestApp, TestUser, Value, json};

/// The market without fees, with two funded users.
pub struct Exchange {
    pub app: TestApp,
    /// Holds 500 USD.
    pub buyer: TestUser,
    /// Holds 10 ETH.
    pub seller: TestUser,
}

impl Exchange {
    pub async fn start() -> Self {
        let exchange = Self::start_with_fees().await;
        exchange.app.execute_sql("UPDATE fee_schedules SET maker_rate = '0', taker_rate = '0'").await;
        exchange
    }

    /// Maker 0.02%, taker 0.05%.
    pub async fn start_with_fees() -> Self {
        let app = TestApp::start().await;
        app.set_price("ETH", "100").await;
        let buyer = app.create_user(json!({ "balances": { "USD": "500" } })).await;
        let seller = app.create_user(json!({ "balances": { "ETH": "10" } })).await;
        Self { app, buyer, seller }
    }

    /// A user with 500 USD and 10 ETH.
    pub async fn create_trader(&self) -> TestUser {
        self.app.create_user(json!({ "balances": { "USD": "500", "ETH": "10" } })).await
    }

    pub async fn get_book(&self) -> Value {
        self.app.anonymous.get("/markets/ETH/book").await.expect_success()
    }
}

pub fn build_limit(side: &str, qty: &str, price: &str) -> Value {
    json!({ "symbol": "ETH", "side": side, "type": "limit", "qty": qty, "limitPrice": price })
}

pub fn build_market(side: &str, qty: &str) -> Value {
    json!({ "symbol": "ETH", "side": side, "type": "market", "qty": qty })
}

pub fn build_stop(side: &str, qty: &str, stop_price: &str, limit_price: &str) -> Value {
    set_field(set_field(build_limit(side, qty, limit_price), "type", "stop_limit"), "stopPrice", stop_price)
}

pub fn set_field(mut order: Value, name: &str, value: &str) -> Value {
    order[name] = value.into();
    order
}

pub async fn place_order(client: &Client, order: Value) -> Value {
    client.post("/orders", order).await.expect_success()
}

pub fn get_order_path(order: &Value) -> String {
    format!("/orders/{}", order["id"].as_str().unwrap())
}

pub async fn reload_order(client: &Client, order: &Value) -> Value {
    client.get(&get_order_path(order)).await.expect_success()
}

pub async fn cancel_order(client: &Client, order: &Value) -> Value {
    client.delete(&get_order_path(order)).await.expect_success()
}

/// The string fields `names` of `object`; `"null"` stands for null.
pub fn get_fields<'a, const N: usize>(object: &'a Value, names: [&str; N]) -> [&'a str; N] {
    names.map(|name| object[name].as_str().unwrap_or("null"))
}
