//! Orders, cash, sends, Earn, NFTs and cards.

use chrono::TimeDelta;
use sterna_fakes::CardBehavior;

use super::{Baseline, Route, create_card_spend, create_cardholder, create_customer, get_first_id};
use crate::{
    faults::{
        fixtures::{
            build_card_authorization, build_card_refund, build_nft_listing, build_nft_purchase, create_nft,
            create_owned_nft,
        },
        simulation::World,
    },
    harness::{TestUser, Value, json},
    trading::{build_limit, build_market, build_stop, set_field},
    transfers::{build_bitcoin_send, read_code},
};

const CODE_RESEND_INTERVAL: TimeDelta = TimeDelta::minutes(1);

pub async fn prepare_baseline(world: &World, route: &Route) -> Option<Baseline> {
    let user = match route.name.as_str() {
        "PATCH /card" | "POST /webhooks/card-issuer" => create_cardholder(&world.app).await,
        name if name.starts_with("POST /card/") => create_cardholder(&world.app).await,
        name if name.starts_with("GET") && !name.contains("{id}") => return None,
        _ => create_customer(&world.app).await,
    };
    let mut baseline = Baseline::new(&user);
    if let Some((collection, _)) = route.template.split_once("/{id}") {
        baseline = baseline.with_id(prepare_id(world, &user, route, collection).await);
    }
    if route.name == "POST /transfers/{id}/resend-code" {
        world.app.advance_time(CODE_RESEND_INTERVAL).await;
    }
    baseline.bodies = prepare_bodies(world, &user, route).await;
    Some(baseline)
}

async fn prepare_id(world: &World, user: &TestUser, route: &Route, collection: &str) -> String {
    match collection {
        "/activity" => {
            user.post("/cash/deposits", build_cash_request(user)).await.expect_success();
            get_first_id(user, collection).await.as_str().unwrap().to_owned()
        }
        "/cash" => user.post("/cash/deposits", build_cash_request(user)).await.expect_id(),
        "/earn/positions" => user.post("/earn/subscribe", build_subscription(world)).await.expect_id(),
        "/nft" if route.name == "POST /nft/{id}/buy" => create_nft(&world.admin).await,
        "/nft" => create_owned_nft(&world.admin, user).await,
        "/orders" => user.post(collection, build_limit("buy", "0.01", "401")).await.expect_id(),
        "/payment-methods" => user.account.payment_method_id.unwrap().to_string(),
        "/recurring" => user.post(collection, build_plan(user)).await.expect_id(),
        "/transfers" => user.post(collection, build_bitcoin_send("0.001")).await.expect_id(),
        _ => panic!("{} needs a baseline that creates a record in {collection}", route.name),
    }
}

async fn prepare_bodies(world: &World, user: &TestUser, route: &Route) -> Vec<Value> {
    let (app, card_id) = (&world.app, user.account.payment_method_id);
    let quote = json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "25" });
    match route.name.as_str() {
        "POST /cash/deposits" | "POST /cash/withdrawals" => vec![build_cash_request(user)],
        "POST /earn/subscribe" => vec![build_subscription(world)],
        "POST /nft/{id}/buy" => vec![build_nft_purchase()],
        "PUT /nft/{id}/listing" => vec![build_nft_listing()],
        "POST /orders" => vec![
            build_limit("buy", "0.01", "2010"),
            build_limit("sell", "0.01", "1990"),
            build_stop("sell", "0.01", "1900", "1890"),
            set_field(build_market("buy", "0.01"), "expectedPrice", "2000"),
            json!({ "quoteId": user.post("/quotes", quote).await.expect_id() }),
        ],
        "POST /payment-methods" => {
            let form = user.post("/payment-methods/forms", json!({})).await.expect_success();
            app.fakes.payments.submit_card_form(form["formId"].as_str().unwrap(), CardBehavior::Succeeds.build_card());
            vec![json!({ "formId": form["formId"] })]
        }
        "POST /quotes" => vec![
            quote,
            json!({ "side": "buy", "symbol": "ETH", "coinAmount": "0.1", "paymentMethodId": card_id }),
            json!({ "side": "sell", "symbol": "ETH", "coinAmount": "0.1" }),
        ],
        "POST /recurring" => vec![build_plan(user)],
        "POST /transfers/{id}/confirm" => vec![json!({ "code": read_code(app, user).await })],
        "POST /webhooks/card-issuer" => vec![
            build_card_authorization(app, user.account.user_id, "5").await,
            build_card_refund(&create_card_spend(app, user).await, "1"),
        ],
        _ => Vec::new(),
    }
}

fn build_cash_request(user: &TestUser) -> Value {
    json!({ "amount": "25", "paymentMethodId": user.account.payment_method_id })
}

fn build_subscription(world: &World) -> Value {
    json!({ "productId": world.flexible_product_id, "amount": "0.1" })
}

fn build_plan(user: &TestUser) -> Value {
    let card_id = user.account.payment_method_id;
    json!({ "symbol": "BTC", "fiatAmount": "25", "frequency": "weekly", "paymentMethodId": card_id })
}
