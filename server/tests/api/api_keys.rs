use crate::{
    harness::{Client, Response, TestUser, Value, json},
    trading::{Exchange, build_limit, cancel_order, place_order},
};

/// Returns the created key and a client that calls with it.
async fn create_key(owner: &TestUser, path: &str, scopes: &[&str]) -> (Value, Client) {
    let key = owner.post(path, json!({ "name": "Bot", "scopes": scopes })).await.expect_success();
    let client = owner.with_token(key["secret"].as_str().unwrap());
    (key, client)
}

async fn revoke_key(user: &TestUser, key: &Value) -> Response {
    user.delete(&format!("/api-keys/{}", key["id"].as_str().unwrap())).await
}

fn build_feed_update() -> Value {
    json!({ "prices": { "ETH": "101" } })
}

#[actix_web::test]
async fn trade_key_places_and_cancels_orders() {
    let exchange = Exchange::start().await;
    let (_, bot) = create_key(&exchange.buyer, "/api-keys", &["trade"]).await;
    let order = place_order(&bot, build_limit("buy", "1", "100")).await;
    assert_eq!(cancel_order(&bot, &order).await["status"], "cancelled");
}

#[actix_web::test]
async fn read_key_reads_balances() {
    let exchange = Exchange::start().await;
    let (_, bot) = create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    assert_eq!(bot.get_balance("USD").await, ["500", "0", "0"]);
}

#[actix_web::test]
async fn read_key_cannot_trade() {
    let exchange = Exchange::start().await;
    let (_, bot) = create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    bot.post("/orders", build_limit("buy", "1", "100")).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn key_cannot_confirm_a_quote_which_could_pay_out_to_a_card() {
    let exchange = Exchange::start().await;
    let (_, bot) = create_key(&exchange.buyer, "/api-keys", &["read", "trade"]).await;
    bot.post("/orders", json!({ "quoteId": "1" })).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn key_reaches_only_the_trading_routes() {
    let exchange = Exchange::start().await;
    let (_, bot) = create_key(&exchange.buyer, "/api-keys", &["read", "trade"]).await;
    let document = sterna_server::openapi::build_document().unwrap();
    let mut reached_routes = Vec::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        let operations = operations.as_object().unwrap().iter();
        for (method, _) in operations.filter(|(_, operation)| operation["security"].is_null()) {
            let concrete_path = path.split('/').map(|part| if part.starts_with('{') { "1" } else { part });
            let request =
                bot.build_request(method.to_uppercase().parse().unwrap(), &concrete_path.collect::<Vec<_>>().join("/"));
            if request.json(&build_limit("buy", "1", "100")).send().await.unwrap().status() != 403 {
                reached_routes.push(format!("{method} {path}"));
            }
        }
    }
    let expected_routes = [
        "get /balances",
        "delete /orders",
        "get /orders",
        "post /orders",
        "delete /orders/{id}",
        "get /orders/{id}",
        "get /orders/{id}/fills",
    ];
    assert_eq!(reached_routes, expected_routes);
}

#[actix_web::test]
async fn secret_is_not_listed() {
    let exchange = Exchange::start().await;
    let (mut key, _) = create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    key.as_object_mut().unwrap().remove("secret");
    assert_eq!(exchange.buyer.list("/api-keys").await, [key]);
}

#[actix_web::test]
async fn creating_a_key_mails_its_owner() {
    let exchange = Exchange::start().await;
    create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    assert!(exchange.app.list_mail(&exchange.buyer.account.email).await[0].text.contains("“Bot”"));
}

#[actix_web::test]
async fn revoked_key_is_refused() {
    let exchange = Exchange::start().await;
    let (key, bot) = create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    bot.get("/balances").await.expect_success();
    revoke_key(&exchange.buyer, &key).await.expect_success();
    bot.get("/balances").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn revoked_key_is_disconnected() {
    let exchange = Exchange::start().await;
    let (key, bot) = create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    let mut socket = bot.open_socket().await;
    revoke_key(&exchange.buyer, &key).await.expect_success();
    assert_eq!(socket.receive_message().await, None);
}

#[actix_web::test]
async fn another_users_key_cannot_be_revoked() {
    let exchange = Exchange::start().await;
    let (key, _) = create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    revoke_key(&exchange.seller, &key).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn key_socket_gets_orders_but_no_account_events() {
    let exchange = Exchange::start().await;
    let (_, bot) = create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    let mut socket = bot.open_socket().await;
    exchange.buyer.patch("/me", json!({ "fiat": "EUR" })).await.expect_success();
    place_order(&exchange.buyer, build_limit("buy", "1", "100")).await;
    assert_eq!(socket.receive_message().await.unwrap()["type"], "order");
}

#[actix_web::test]
async fn operator_key_writes_prices() {
    let exchange = Exchange::start().await;
    let admin = exchange.app.create_admin().await;
    let (_, feed) = create_key(&admin, "/admin/api-keys", &[]).await;
    feed.put("/admin/prices", build_feed_update()).await.expect_success();
    assert_eq!(exchange.app.state.prices.find_last_price("ETH"), Some(101.into()));
}

#[actix_web::test]
async fn operator_key_reaches_nothing_else() {
    let exchange = Exchange::start().await;
    let admin = exchange.app.create_admin().await;
    let (_, feed) = create_key(&admin, "/admin/api-keys", &[]).await;
    feed.get("/admin/api-keys").await.assert_error(403, "forbidden");
    feed.get("/balances").await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn revoked_operator_key_is_refused() {
    let exchange = Exchange::start().await;
    let admin = exchange.app.create_admin().await;
    let (key, feed) = create_key(&admin, "/admin/api-keys", &[]).await;
    admin.delete(&format!("/admin/api-keys/{}", key["id"].as_str().unwrap())).await.expect_success();
    feed.put("/admin/prices", build_feed_update()).await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn key_in_use_stops_working_when_its_user_is_deleted() {
    let exchange = Exchange::start().await;
    let (_, bot) = create_key(&exchange.buyer, "/api-keys", &["read"]).await;
    bot.get("/balances").await.expect_success();
    exchange.app.execute_sql("UPDATE users SET status = 'deleted'").await;
    bot.get("/balances").await.assert_error(401, "unauthorized");
}
