//! The console's routes, other than chat.

use sterna_chains::Network;
use sterna_fakes::{FakeOutput, generate_staff_totp_code, generate_tx_hash};

use super::{Baseline, Route, create_card_spend, create_cardholder, create_customer, get_first_id};
use crate::{
    faults::{
        fixtures::{build_card_refund, build_card_webhook, create_nft, create_nft_collection},
        fuzzing::values::IMAGE_PLACEHOLDER,
        simulation::World,
    },
    harness::{Response, TestApp, Value, json},
    security::enable_two_factor,
    transfers::{build_bitcoin_send, build_output, create_confirmed_send, process_output},
};

pub async fn prepare_baseline(world: &World, route: &Route) -> Option<Baseline> {
    if route.name == "POST /admin/users/{id}/reset-two-factor" {
        return Some(prepare_two_factor_reset(&world.app).await);
    }
    let mut baseline = Baseline::new(&world.admin);
    if let Some((collection, _)) = route.template.split_once("/{id}") {
        baseline = baseline.with_id(prepare_id(world, route, collection).await);
    }
    if route.name == "DELETE /admin/fees/{tier}" {
        let rates = json!({ "makerRate": "0", "takerRate": "0", "cardRate": "0" });
        world.admin.put("/admin/fees/unused", rates).await.expect_success();
        baseline = baseline.with_parameter("tier", "unused");
    }
    baseline.bodies.extend(prepare_body(world, route).await);
    Some(baseline)
}

/// The caller is a new admin, because earlier requests may have used up the code or the attempts of another.
async fn prepare_two_factor_reset(app: &TestApp) -> Baseline {
    let user = app.create_user(json!({})).await;
    enable_two_factor(app, &user).await;
    let body = json!({ "reason": "Lost phone", "totpCode": generate_staff_totp_code(app.state.now()) });
    Baseline::new(&*app.create_admin().await).with_id(user.account.user_id).with_body(body)
}

async fn prepare_id(world: &World, route: &Route, collection: &str) -> Value {
    let (app, admin) = (&world.app, &world.admin);
    match collection {
        "/admin/api-keys" => {
            // Mutations may have reached the limit on keys.
            app.execute_sql("DELETE FROM api_keys WHERE kind = 'operator'").await;
            admin.post(collection, json!({ "name": "Feed" })).await.expect_success();
        }
        "/admin/earn/products" => return json!(world.flexible_product_id),
        "/admin/kyc" => _ = app.create_user(json!({ "kycStatus": "pending" })).await,
        "/admin/nft" => return json!(create_nft(admin).await),
        "/admin/staff" => return json!(app.create_user(json!({ "role": "agent" })).await.account.user_id),
        "/admin/suspense-deposits" => create_suspense_deposit(app).await,
        "/admin/suspense-refunds" => create_suspense_refund(app).await,
        "/admin/users" | "/agent/users" => {
            let id = create_customer(app).await.account.user_id;
            if route.template.ends_with("/unfreeze") {
                admin.post(&format!("/admin/users/{id}/freeze"), json!({ "reason": "Review" })).await.expect_success();
            }
            return json!(id);
        }
        "/admin/withdrawals" => {
            let amount_above_threshold = "0.02";
            let sender = create_customer(app).await;
            return json!(create_confirmed_send(app, &sender, build_bitcoin_send(amount_above_threshold)).await);
        }
        _ => panic!("{} needs a baseline that creates a record in {collection}", route.name),
    }
    get_first_id(admin, collection).await
}

async fn prepare_body(world: &World, route: &Route) -> Option<Value> {
    let serial_number = world.generate_serial_number();
    Some(match route.name.as_str() {
        "POST /admin/assets" => {
            let network = json!({
                "network": "ethereum", "contract": format!("0xa{serial_number:039}"), "chainDecimals": 18,
                "minWithdraw": "10", "withdrawFee": "1",
            });
            let settings = json!({
                "symbol": format!("COIN{serial_number}"), "name": "Coin", "decimals": 6, "tickSize": "0.0001",
                "lotSize": "0.01", "color": "#336699", "networks": [network],
            });
            json!({ "settings": settings, "logo": IMAGE_PLACEHOLDER })
        }
        "PUT /admin/assets/{symbol}" => {
            json!({ "settings": world.admin.list("/admin/assets?limit=1").await[0]["settings"] })
        }
        "POST /admin/nft" => json!({
            "collectionId": create_nft_collection(&world.admin).await, "title": "Horizon", "listPrice": "0.05",
            "priceSymbol": "ETH", "image": IMAGE_PLACEHOLDER,
        }),
        "POST /admin/nft/collections" => json!({ "name": format!("Collection {serial_number}") }),
        "PUT /admin/prices" => json!({ "prices": { "BTC": "50000", "ETH": "2000" }, "fxRates": { "EUR": "0.9" } }),
        "POST /admin/staff" => {
            json!({ "email": format!("agent{serial_number}@example.com"), "role": "agent", "languages": ["en"] })
        }
        name if name.ends_with("/assign") => json!({ "userId": world.users[0].account.user_id }),
        _ => return None,
    })
}

/// A deposit without its memo.
async fn create_suspense_deposit(app: &TestApp) {
    let request = json!({ "symbol": "XRP", "network": Network::Xrp });
    let address = create_customer(app).await.post("/deposit-addresses", request).await.expect_success();
    let output =
        FakeOutput { tx_hash: generate_tx_hash(Network::Xrp), memo: None, ..build_output(&address, "XRP", "25") };
    process_output(app, Network::Xrp, output).await;
}

/// A refund to a deleted account.
async fn create_suspense_refund(app: &TestApp) {
    let authorization_id = create_card_spend(app, &create_cardholder(app).await).await;
    app.execute_sql("UPDATE users SET status = 'deleted' WHERE id = (SELECT max(id) FROM users)").await;
    Response::receive(build_card_webhook(app, &build_card_refund(&authorization_id, "5"))).await.expect_success();
}
