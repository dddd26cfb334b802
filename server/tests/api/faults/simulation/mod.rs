//! Users act at random and concurrently while jobs run, providers fail, the clock jumps and the server restarts.
//! The seed fixes the choices. The interleaving of concurrent requests can still differ between runs.

mod actions;
mod events;
mod world;

use std::collections::BTreeSet;

use rust_decimal::Decimal;
use sterna_chains::Network;
pub use world::World;
use world::{COINS, convert_to_minor_units};

use super::{create_seeded_random, read_setting};

/// The simulation has tested nothing of a feature whose requests were all refused.
const REQUIRED_SUCCESSES: [&str; 12] = [
    "/cash/deposits",
    "/cash/withdrawals",
    "/earn/positions/{id}/redeem",
    "/earn/subscribe",
    "/nft/{id}/buy",
    "/orders",
    "/orders/{id}",
    "/quotes",
    "/recurring",
    "/transfers",
    "/transfers/{id}/confirm",
    "/webhooks/card-issuer",
];

/// The minor units of `symbol` that entries of `kinds`, a JSON array, brought in from outside, less those sent out.
async fn sum_external_inflow(world: &World, symbol: &str, kinds: &str) -> i64 {
    let sql = "SELECT coalesce(sum(iif(from_owner = -1, amount, -amount)), 0) FROM ledger_entries
               WHERE -1 IN (from_owner, to_owner) AND symbol = ? AND kind IN (SELECT value FROM json_each(?))";
    sqlx::query_scalar(sql).bind(symbol).bind(kinds).fetch_one(world.app.state.readers()).await.unwrap()
}

async fn assert_ledger_matches_payment_provider(world: &World) {
    let collected = Decimal::new(world.app.fakes.payments.sum_collected_cents(), 2);
    assert_eq!(sum_external_inflow(world, "USD", r#"["cash", "order"]"#).await, convert_to_minor_units(collected));
    let query = sqlx::query_scalar("SELECT count(*) FROM card_payments");
    let payment_count: i64 = query.fetch_one(world.app.state.readers()).await.unwrap();
    assert!(world.app.fakes.payments.list_operation_cents().len() as i64 <= payment_count);
}

async fn assert_ledger_matches_chain(world: &World, symbol: &str, network: Network) {
    let withdrawals = world.app.fakes.chains.list_withdrawals(network);
    let amounts: BTreeSet<_> = withdrawals.iter().map(|withdrawal| withdrawal.amount).collect();
    assert_eq!(amounts.len(), withdrawals.len(), "each send has its own amount, so one was signed twice");
    let paid_withdrawals = withdrawals.iter().filter(|withdrawal| withdrawal.broadcast_at.is_some());
    let withdrawn: Decimal = paid_withdrawals.map(|withdrawal| withdrawal.amount).sum();
    let deposited = world.sum_deposits(network);
    let inflow = sum_external_inflow(world, symbol, r#"["transfer"]"#).await;
    assert_eq!(inflow, convert_to_minor_units(deposited - withdrawn), "{symbol}");
}

#[actix_web::test]
async fn random_use_with_failing_providers_keeps_the_money_right() {
    let mut random = create_seeded_random();
    let mut world = World::start().await;
    for _ in 0..read_setting("FAULT_ROUNDS", 60) {
        world.run_actions(&mut random).await;
        world.assert_clean_audit().await;
        world.apply_random_event(&mut random).await;
    }
    world.settle().await;

    let success_counts = world.success_counts.lock().clone();
    println!("{success_counts:#?}");
    for route in REQUIRED_SUCCESSES {
        assert!(success_counts.contains_key(route), "{route} never succeeded");
    }
    assert_ledger_matches_payment_provider(&world).await;
    for coin in COINS {
        assert_ledger_matches_chain(&world, coin.symbol, coin.network).await;
    }
    for user in &world.users {
        for symbol in ["USD", "BTC", "ETH"] {
            assert_eq!(user.get_balance(symbol).await[1], "0", "{symbol} is still locked");
        }
    }
}
