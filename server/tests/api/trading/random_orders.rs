//! Seeded random orders and cancels from concurrent users. Dropping the `TestApp` audits the ledger.

use std::collections::BTreeMap;

use futures_util::future::join_all;
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use rust_decimal::Decimal;

use super::*;

const USER_COUNT: u64 = 8;
const COMMANDS_PER_USER: usize = 80;

fn generate_order(random: &mut StdRng) -> Value {
    let side = *["buy", "sell"].choose(random).unwrap();
    let quantity = Decimal::new(random.random_range(1_000..150_000), 5).to_string();
    let [price, stop_price] = [(); 2].map(|()| Decimal::new(random.random_range(9_850..10_150), 2).to_string());
    let order = match random.random_range(0..10) {
        0 => return build_market(side, &quantity),
        1 | 2 => build_stop(side, &quantity, &stop_price, &price),
        _ => build_limit(side, &quantity, &price),
    };
    set_field(order, "timeInForce", ["gtc", "gtc", "gtc", "ioc", "fok", "post_only"].choose(random).unwrap())
}

async fn send_random_commands(user: &TestUser, seed: u64) {
    let mut random = StdRng::seed_from_u64(seed);
    let mut order_paths: Vec<String> = Vec::new();
    for _ in 0..COMMANDS_PER_USER {
        let response = match (random.random_range(0..100), order_paths.choose(&mut random)) {
            (0, _) => user.delete("/orders").await,
            (1..25, Some(path)) => user.delete(path).await,
            _ => user.post("/orders", generate_order(&mut random)).await,
        };
        assert!([200, 409, 422].contains(&response.status), "seed {seed}: {response:?}");
        if response.body["status"] == "open" {
            order_paths.push(get_order_path(&response.body));
        }
    }
}

async fn run_random_trading(exchange: &Exchange) -> Vec<TestUser> {
    let users = join_all((0..USER_COUNT).map(|_| exchange.create_trader())).await;
    join_all(users.iter().zip(0..).map(|(user, seed)| send_random_commands(user, seed))).await;
    let trade_count = exchange.app.anonymous.list("/markets/ETH/trades").await.len();
    assert!(trade_count >= 30, "the orders gave only {trade_count} trades");
    users
}

fn parse_decimal(value: &Value) -> Decimal {
    value.as_str().unwrap().parse().unwrap()
}

#[actix_web::test]
async fn book_equals_the_open_orders_before_and_after_a_restart() {
    let mut exchange = Exchange::start_with_fees().await;
    let mut expected_levels = BTreeMap::new();
    for user in run_random_trading(&exchange).await {
        let orders = user.list("/orders?status=open&limit=200").await;
        for order in orders.iter().filter(|order| order["type"] == "limit" || !order["triggeredAt"].is_null()) {
            let remaining = parse_decimal(&order["qty"]) - parse_decimal(&order["filledQty"]);
            *expected_levels.entry(parse_decimal(&order["limitPrice"])).or_default() += remaining;
        }
    }
    let book = exchange.get_book().await;
    exchange.app.restart().await;

    let levels = ["bids", "asks"].iter().flat_map(|side| book[side].as_array().unwrap());
    let levels: BTreeMap<_, _> = levels.map(|level| (parse_decimal(&level[0]), parse_decimal(&level[1]))).collect();
    assert_eq!(levels, expected_levels);
    assert_eq!(exchange.get_book().await, book);
}

#[actix_web::test]
async fn each_balance_equals_the_totals_of_its_orders() {
    let exchange = Exchange::start_with_fees().await;
    for user in run_random_trading(&exchange).await {
        user.delete("/orders").await.expect_success();
        let (mut usd, mut coins) = (Decimal::from(500), Decimal::from(10));
        for order in user.list("/orders?limit=200").await {
            let sign = if order["side"] == "buy" { Decimal::ONE } else { Decimal::NEGATIVE_ONE };
            usd -= sign * parse_decimal(&order["total"]);
            coins += sign * parse_decimal(&order["filledQty"]);
        }
        assert_eq!(user.get_balance("USD").await, [usd.normalize().to_string().as_str(), "0", "0"]);
        assert_eq!(user.get_balance("ETH").await, [coins.normalize().to_string().as_str(), "0", "0"]);
    }
}
