//! Simulated prices: their history, the live feed and `POST /dev/prices`. Floats model the random walk only;
//! a price is rounded to its market's tick before the server sees it.

mod history;
mod model;
mod simulator;

use chrono::TimeDelta;
pub use simulator::{Simulator, set_price};
use sterna_server::{markets, state::AppState};

const FX_RATES_CSV: &str = include_str!("../../data/fx_rates.csv");

/// Symbol and days since listing, so that New listings has something to show.
const RECENT_LISTINGS: [(&str, i64); 6] =
    [("MON", 2), ("XPL", 5), ("LINEA", 9), ("PLUME", 13), ("ZORA", 20), ("BERA", 27)];

/// Fills the price history up to now, publishes the first prices and keeps publishing in the background.
pub async fn start_feed(state: &AppState, is_moving: bool) -> anyhow::Result<Simulator> {
    let last_published_at: Option<i64> =
        sqlx::query_scalar("SELECT max(published_at) FROM last_prices").fetch_one(state.readers()).await?;
    if last_published_at.is_none() {
        set_listing_dates(state).await?;
    }
    history::fill_history(state, last_published_at.map(Into::into)).await?;
    markets::restore_prices(state).await?;

    let fx_rates = model::split_csv(FX_RATES_CSV).map(|row| Ok((row[0].to_owned(), row[1].parse()?)));
    markets::publish_feed_update(state, Vec::new(), fx_rates.collect::<anyhow::Result<_>>()?).await?;
    let simulator = Simulator::start(state.clone(), is_moving).await?;
    markets::save_prices(state.clone()).await?;
    Ok(simulator)
}

/// Dates the catalogue from four years back, larger coins first, except for the recent listings.
async fn set_listing_dates(state: &AppState) -> anyhow::Result<()> {
    let mut transaction = state.begin_write().await?;
    sqlx::query("UPDATE assets SET listed_at = ? + rank * ?")
        .bind(transaction.now - TimeDelta::days(4 * 365))
        .bind(TimeDelta::days(4).num_milliseconds())
        .execute(transaction.connection())
        .await?;
    for (symbol, age_days) in RECENT_LISTINGS {
        sqlx::query("UPDATE assets SET listed_at = ? WHERE symbol = ?")
            .bind(transaction.now - TimeDelta::days(age_days))
            .bind(symbol)
            .execute(transaction.connection())
            .await?;
    }
    markets::reload_catalog(&mut transaction).await?;
    Ok(transaction.commit().await?)
}
