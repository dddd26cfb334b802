//! Finds the alerts that a price tick crosses.

use parking_lot::RwLock;
use rust_decimal::Decimal;
use rustc_hash::FxHashMap;
use strum::IntoEnumIterator;

use super::{
    alert::{AlertDirection, format_sortable_price},
    delivery::deliver_batch,
};
use crate::{
    error::ApiResult, markets::MAX_PRICE, money::DecimalString, state::AppState, transaction::WriteTransaction,
};

/// The nearest active target in each direction, by symbol. A tick that reaches none does not touch the database.
/// A deleted alert can leave its target here, which costs one transaction when the price reaches it.
#[derive(Default)]
pub struct AlertThresholds(RwLock<FxHashMap<String, [Option<Decimal>; 2]>>);

struct Crossing<'a> {
    symbol: &'a str,
    direction: AlertDirection,
    price: Decimal,
}

impl AlertThresholds {
    fn find_crossings<'a>(&self, prices: &'a [(String, Decimal)]) -> Vec<Crossing<'a>> {
        let thresholds = self.0.read();
        let mut crossings = Vec::new();
        for (symbol, price) in prices {
            let Some(targets) = thresholds.get(symbol) else { continue };
            for direction in AlertDirection::iter() {
                if targets[direction as usize].is_some_and(|target| direction.is_reached(target, *price)) {
                    crossings.push(Crossing { symbol, direction, price: *price });
                }
            }
        }
        crossings
    }
}

/// Switches off every alert that `prices` reach, and tells the first users. A job tells the rest.
pub async fn fire_crossed_alerts(state: &AppState, prices: &[(String, Decimal)]) -> ApiResult<()> {
    let crossings = state.alert_thresholds.find_crossings(prices);
    if crossings.is_empty() {
        return Ok(());
    }
    let mut transaction = state.begin_write().await?;
    for crossing in crossings {
        fire_alerts(&mut transaction, &crossing).await?;
        refresh_threshold(&mut transaction, crossing.symbol, crossing.direction).await?;
    }
    deliver_batch(&mut transaction).await?;
    transaction.commit().await
}

/// Loads the thresholds of every coin at start-up.
pub async fn restore_thresholds(state: &AppState) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    let symbols = sqlx::query_scalar!(
        "SELECT symbol FROM assets WHERE EXISTS (SELECT 1 FROM price_alerts WHERE symbol = assets.symbol AND active)"
    )
    .fetch_all(transaction.connection())
    .await?;
    for symbol in symbols {
        for direction in AlertDirection::iter() {
            refresh_threshold(&mut transaction, &symbol, direction).await?;
        }
    }
    transaction.commit().await
}

/// Reads the nearest active target, and makes it the threshold after the commit.
pub(super) async fn refresh_threshold(
    transaction: &mut WriteTransaction,
    symbol: &str,
    direction: AlertDirection,
) -> ApiResult<()> {
    let nearest_target = sqlx::query_scalar!(
        r#"SELECT iif(?2 = 'above',
               (SELECT min(target) FROM price_alerts WHERE symbol = ?1 AND direction = ?2 AND active),
               (SELECT max(target) FROM price_alerts WHERE symbol = ?1 AND direction = ?2 AND active)
           ) AS "target?: DecimalString""#,
        symbol,
        direction
    )
    .fetch_one(transaction.connection())
    .await?;
    let symbol = symbol.to_owned();
    transaction.after_commit(move |state| {
        let mut thresholds = state.alert_thresholds.0.write();
        thresholds.entry(symbol).or_default()[direction as usize] = nearest_target.map(|target| target.0.normalize());
    });
    Ok(())
}

async fn fire_alerts(transaction: &mut WriteTransaction, crossing: &Crossing<'_>) -> ApiResult<()> {
    let (min_target, max_target) = match crossing.direction {
        AlertDirection::Above => (Decimal::ZERO, crossing.price),
        AlertDirection::Below => (crossing.price, MAX_PRICE),
    };
    let (min_target, max_target) = (format_sortable_price(min_target), format_sortable_price(max_target));
    sqlx::query!(
        "INSERT INTO alert_firings (user_id, symbol, direction, target, price)
         SELECT user_id, symbol, direction, target, ? FROM price_alerts
         WHERE symbol = ? AND direction = ? AND target BETWEEN ? AND ? AND active",
        DecimalString(crossing.price),
        crossing.symbol,
        crossing.direction,
        min_target,
        max_target
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!(
        "UPDATE price_alerts SET active = FALSE, triggered_at = ?
         WHERE symbol = ? AND direction = ? AND target BETWEEN ? AND ? AND active",
        transaction.now,
        crossing.symbol,
        crossing.direction,
        min_target,
        max_target
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
