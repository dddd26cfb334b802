//! Saves the price board to the database in batches, and restores it at start-up.

use std::collections::HashMap;

use super::{Candle, CandleInterval, candle_buffer::get_buffer_start, prices::LastPrice};
use crate::{error::ApiResult, money::DecimalString, state::AppState, time::Timestamp, transaction::WriteTransaction};

/// Loads the last prices, the FX rates and the recent candles. Call it before any price is published.
pub async fn restore_prices(state: &AppState) -> ApiResult<()> {
    let symbols: Vec<_> = state.catalog.list_assets().iter().map(|asset| asset.symbol.clone()).collect();
    for interval in CandleInterval::ALL {
        let candles = load_candles(state, &symbols, interval, get_buffer_start(interval, state.now())).await?;
        let mut markets = state.prices.markets.write();
        for (symbol, candles) in candles {
            markets.entry(symbol).or_default().candles.restore(interval, candles);
        }
    }

    let price_rows = sqlx::query!(r#"SELECT symbol, price AS "price: DecimalString", published_at FROM last_prices"#)
        .fetch_all(state.readers())
        .await?;
    for row in price_rows {
        let last_price = LastPrice { price: row.price, published_at: row.published_at.into() };
        state.prices.markets.write().entry(row.symbol).or_default().last_price = Some(last_price);
    }

    let rate_rows = sqlx::query!(r#"SELECT currency, units_per_usd AS "rate: DecimalString" FROM fx_rates"#)
        .fetch_all(state.readers())
        .await?;
    state.prices.fx_rates.write().extend(rate_rows.into_iter().map(|row| (row.currency, row.rate)));
    Ok(())
}

/// Writes the changed candles, the last prices and the FX rates in one transaction.
pub async fn save_prices(state: AppState) -> ApiResult<()> {
    // The board is read under the write lock, so that an older snapshot never overwrites a newer one.
    let mut transaction = state.begin_write().await?;
    save_candles(&mut transaction).await?;

    let price_rows: Vec<_> = (state.prices.markets.read().iter())
        .filter_map(|(symbol, market)| market.last_price.map(|last| (symbol.clone(), last.price, last.published_at.0)))
        .collect();
    sqlx::query!(
        "REPLACE INTO last_prices SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?)",
        serde_json::to_string(&price_rows)?
    )
    .execute(transaction.connection())
    .await?;

    let fx_rates = serde_json::to_string(&*state.prices.fx_rates.read())?;
    sqlx::query!("REPLACE INTO fx_rates SELECT key, value FROM json_each(?)", fx_rates)
        .execute(transaction.connection())
        .await?;
    transaction.commit().await
}

/// Deletes the candles that are past their interval's retention.
pub async fn prune_candles(state: AppState) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    for interval in CandleInterval::ALL {
        let Some(retention) = interval.get_retention() else { continue };
        // Naming every symbol turns a table scan into one key range per symbol.
        sqlx::query!(
            "DELETE FROM candles WHERE symbol IN (SELECT symbol FROM assets) AND interval = ? AND open_time < ?",
            interval,
            transaction.now - retention
        )
        .execute(transaction.connection())
        .await?;
    }
    transaction.commit().await
}

/// Each symbol's stored candles from `start` on, and the last one before it, oldest first.
pub(super) async fn load_candles(
    state: &AppState,
    symbols: &[String],
    interval: CandleInterval,
    start: Timestamp,
) -> ApiResult<HashMap<String, Vec<Candle>>> {
    let rows = sqlx::query!(
        r#"SELECT symbol, open_time AS "open_time!", open AS "open: DecimalString", high AS "high: DecimalString",
                  low AS "low: DecimalString", close AS "close: DecimalString", volume AS "volume: DecimalString"
           FROM json_each(?1) AS symbols CROSS JOIN candles
           WHERE symbol = symbols.value AND interval = ?2 AND open_time >= coalesce(
               (SELECT max(open_time) FROM candles WHERE symbol = symbols.value AND interval = ?2 AND open_time < ?3), ?3)
           ORDER BY open_time"#,
        serde_json::to_string(symbols)?,
        interval,
        start
    )
    .fetch_all(state.readers())
    .await?;
    let mut candles_by_symbol: HashMap<String, Vec<Candle>> = HashMap::new();
    for row in rows {
        candles_by_symbol.entry(row.symbol).or_default().push(Candle {
            open_time: row.open_time.into(),
            open: row.open,
            high: row.high,
            low: row.low,
            close: row.close,
            volume: row.volume,
        });
    }
    Ok(candles_by_symbol)
}

async fn save_candles(transaction: &mut WriteTransaction) -> ApiResult<()> {
    let mut unsaved = Vec::new();
    for (symbol, market) in transaction.state.prices.markets.read().iter() {
        unsaved.extend(market.candles.list_unsaved().map(|(interval, candle)| (symbol.clone(), interval, candle)));
    }
    let rows: Vec<_> = unsaved
        .iter()
        .map(|(symbol, interval, Candle { open_time, open, high, low, close, volume })| {
            (symbol, interval, open_time.0, open, high, low, close, volume)
        })
        .collect();
    sqlx::query!(
        "REPLACE INTO candles (symbol, interval, open_time, open, high, low, close, volume)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
         FROM jsonb_each(?)",
        serde_json::to_string(&rows)?
    )
    .execute(transaction.connection())
    .await?;

    let now = transaction.now;
    transaction.after_commit(move |state| {
        let mut markets = state.prices.markets.write();
        for (symbol, interval, candle) in unsaved {
            markets.entry(symbol).or_default().candles.mark_saved(interval, &candle, now);
        }
    });
    Ok(())
}
