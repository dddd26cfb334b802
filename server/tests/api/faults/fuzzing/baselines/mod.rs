//! For each route: a caller, new records and a request that succeeds.

mod account;
mod money;
mod staff;
mod support;

use reqwest::Method;
use serde::Serialize;
use serde_json::Map;
use sterna_fakes::CARD_REVIEW_TIME;

use super::route::Route;
use crate::{
    faults::{
        fixtures::{build_card_authorization, build_card_webhook},
        simulation::World,
    },
    harness::{Client, Response, TestApp, TestUser, Value, json},
};

pub struct Baseline {
    pub caller: Client,
    /// The other required parameters come from the schema.
    pub parameters: Map<String, Value>,
    /// One for each shape that the route takes. Without any, the body comes from the schema.
    pub bodies: Vec<Value>,
}

impl Baseline {
    fn new(caller: &Client) -> Self {
        Self { caller: caller.clone(), parameters: Map::new(), bodies: Vec::new() }
    }

    fn with_id(self, id: impl Serialize) -> Self {
        self.with_parameter("id", id)
    }

    fn with_parameter(mut self, name: &str, value: impl Serialize) -> Self {
        self.parameters.insert(name.to_owned(), json!(value));
        self
    }

    fn with_body(mut self, body: Value) -> Self {
        self.bodies.push(body);
        self
    }
}

/// A route that no module names gets a request made from its schema alone.
pub async fn prepare_baseline(world: &World, route: &Route) -> Baseline {
    let baseline = match route.template.split('/').nth(1).unwrap() {
        _ if route.template.contains("/support/") => support::prepare_baseline(world, route).await,
        "admin" | "agent" => staff::prepare_baseline(world, route).await,
        "address-book" | "alerts" | "api-keys" | "auth" | "kyc" | "me" => {
            account::prepare_baseline(&world.app, route).await
        }
        _ => money::prepare_baseline(world, route).await,
    };
    match baseline {
        Some(baseline) => baseline,
        None if route.is_for_staff() => Baseline::new(&world.admin),
        // This user has a history to read.
        None if route.method == Method::GET => Baseline::new(&world.users[0]),
        None => Baseline::new(&*create_customer(&world.app).await),
    }
}

async fn create_customer(app: &TestApp) -> TestUser {
    app.create_user(json!({ "card": "succeeds", "balances": { "USD": "5000", "BTC": "0.1", "ETH": "3" } })).await
}

async fn create_cardholder(app: &TestApp) -> TestUser {
    let user = create_customer(app).await;
    user.post("/card", json!({ "fundingSymbol": "ETH" })).await.expect_success();
    app.advance_time(CARD_REVIEW_TIME).await;
    user
}

/// Spends 5 USD, and returns the authorisation's id.
async fn create_card_spend(app: &TestApp, cardholder: &TestUser) -> Value {
    let event = build_card_authorization(app, cardholder.account.user_id, "5").await;
    assert_eq!(Response::receive(build_card_webhook(app, &event)).await.expect_success()["approved"], true);
    event["id"].clone()
}

async fn get_first_id(client: &Client, list_path: &str) -> Value {
    client.list(list_path).await[0]["id"].clone()
}
