use std::{collections::HashMap, sync::Arc, time::Duration};

use actix_web::{post, web::Data};
use rand::rngs::SmallRng;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sterna_server::{
    error::ApiResult,
    http::Json,
    markets::{self, Asset},
    money::DecimalString,
    state::AppState,
};
use tokio::sync::Mutex;

use super::model::{MS_PER_DAY, PriceModel, convert_to_float, draw_shock, get_current_price};

const MOVING_TICK_PERIOD: Duration = Duration::from_secs(1);
const CONSTANT_TICK_PERIOD: Duration = Duration::from_secs(2);

/// The development server's price feed.
#[derive(Clone)]
pub struct Simulator {
    state: AppState,
    /// Locked for a whole publication, so that a tick never overwrites a price that was just set.
    walks: Arc<Mutex<HashMap<String, Walk>>>,
}

enum Walk {
    Held,
    /// The price is `mean * exp(distance)`.
    Moving {
        mean: f64,
        distance: f64,
    },
}

#[derive(Serialize, Deserialize)]
struct PriceRequest {
    symbol: String,
    price: DecimalString,
}

impl Simulator {
    pub(super) async fn start(state: AppState, is_moving: bool) -> ApiResult<Self> {
        let simulator = Self { state, walks: Arc::default() };
        simulator.republish_prices().await?;
        tokio::spawn(simulator.clone().run(is_moving));
        Ok(simulator)
    }

    /// Publishes the current prices again, which makes them fresh.
    pub async fn republish_prices(&self) -> ApiResult<()> {
        let _guard = self.walks.lock().await;
        let assets = self.state.catalog.list_assets();
        let prices = assets.iter().map(|asset| (asset.symbol.clone(), get_current_price(&self.state, asset)));
        markets::publish_prices(&self.state, prices.collect()).await
    }

    async fn run(self, is_moving: bool) {
        let mut random = rand::make_rng();
        loop {
            tokio::time::sleep(if is_moving { MOVING_TICK_PERIOD } else { CONSTANT_TICK_PERIOD }).await;
            let result = if is_moving { self.move_prices(&mut random).await } else { self.republish_prices().await };
            if let Err(error) = result {
                tracing::error!(%error, "cannot publish simulated prices");
            }
        }
    }

    async fn move_prices(&self, random: &mut SmallRng) -> ApiResult<()> {
        let mut walks = self.walks.lock().await;
        let days = MOVING_TICK_PERIOD.as_millis() as f64 / MS_PER_DAY;
        let market_shock = draw_shock(random);
        let mut prices = Vec::new();
        for asset in self.state.catalog.list_assets() {
            let current_price = get_current_price(&self.state, &asset);
            let walk = (walks.entry(asset.symbol.clone()))
                .or_insert_with(|| Walk::Moving { mean: convert_to_float(current_price), distance: 0.0 });
            let price = match walk {
                Walk::Held => current_price,
                Walk::Moving { mean, distance } => {
                    *distance = PriceModel::for_asset(&asset).advance(*distance, days, market_shock, random);
                    round_to_tick(*mean * distance.exp(), &asset)
                }
            };
            prices.push((asset.symbol.clone(), price));
        }
        markets::publish_prices(&self.state, prices).await
    }
}

/// Publishes a price and holds it there.
#[post("/prices")]
pub async fn set_price(simulator: Data<Simulator>, Json(body): Json<PriceRequest>) -> ApiResult<Json<PriceRequest>> {
    let symbol = simulator.state.catalog.get_asset(&body.symbol)?.symbol.clone();
    let mut walks = simulator.walks.lock().await;
    markets::publish_prices(&simulator.state, vec![(symbol.clone(), body.price.0)]).await?;
    walks.insert(symbol, Walk::Held);
    Ok(Json(body))
}

fn round_to_tick(price: f64, asset: &Asset) -> Decimal {
    let tick_count = (price / convert_to_float(asset.tick_size)).round().max(1.0);
    asset.tick_size.saturating_mul(Decimal::from(tick_count as i64))
}
