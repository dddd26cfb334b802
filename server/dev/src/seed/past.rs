use std::sync::Arc;

use chrono::TimeDelta;
use rust_decimal::Decimal;
use sterna_fakes::{FakeClock, Fakes};
use sterna_server::{markets, money::DecimalString, providers::Providers, state::AppState};

/// A second application state on the same database, whose clock can be set back.
/// It runs no scheduled jobs, so its prices never reach the database.
pub struct PastState {
    pub state: AppState,
    clock: Arc<FakeClock>,
}

impl PastState {
    pub async fn open(state: &AppState, fakes: &Fakes) -> anyhow::Result<Self> {
        let clock = Arc::new(FakeClock::frozen(state.now()));
        let providers = Providers { clock: clock.clone(), ..fakes.to_providers() };
        Ok(Self { state: AppState::open(state.config.clone(), providers).await?, clock })
    }

    pub fn set_days_ago(&self, days_ago: i64) {
        self.set_time_ago(TimeDelta::days(days_ago));
    }

    pub fn set_time_ago(&self, duration: TimeDelta) {
        self.clock.advance(-duration - self.clock.get_offset());
    }

    /// Publishes and returns the closing price of the clock's day.
    pub async fn publish_price(&self, symbol: &str) -> anyhow::Result<Decimal> {
        let price: DecimalString = sqlx::query_scalar(
            "SELECT close FROM candles WHERE symbol = ? AND interval = '1d' AND open_time <= ? ORDER BY open_time DESC",
        )
        .bind(symbol)
        .bind(self.state.now())
        .fetch_one(self.state.readers())
        .await?;
        markets::publish_prices(&self.state, vec![(symbol.to_owned(), price.0)]).await?;
        Ok(price.0)
    }

    pub async fn close(self) {
        self.state.database.close().await;
    }
}
