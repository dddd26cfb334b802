//! Two ordinary users who keep every book alive: one quotes, and the other trades with it now and then.
//!
//! Every order is a row for good, so only a market whose book someone is watching gets a dense, moving ladder.

mod ladder;

use std::{collections::HashMap, time::Duration};

use futures_util::future::join_all;
use ladder::{DENSE_LADDER, Quote, SPARSE_LADDER, draw_quantity, is_centered};
use rand::{RngExt, rngs::SmallRng};
use rust_decimal::{Decimal, dec};
use sterna_fakes::{TestAccountOptions, create_test_account, fund_account};
use sterna_server::{
    error::ApiResult,
    id::Id,
    idempotency::IdempotentRequest,
    ledger,
    markets::Asset,
    money::{DecimalString, USD},
    orders::{OrderType, Side},
    state::AppState,
    stream::Topic,
    trading::{self, ProOrderRequest},
};
use tokio::time::{MissedTickBehavior, interval};

const ROUND_INTERVAL: Duration = Duration::from_secs(1);
/// Markets that nobody watches are checked once in this many rounds.
const ROUNDS_PER_FULL_CHECK: u64 = 10;
const TRADE_PROBABILITY: f64 = 0.5;
const MAX_QUOTE_VALUE_USD: i64 = 6_000;
const MAX_TRADE_VALUE_USD: i64 = 600;
/// What the maker holds of each coin, in USD. Its cash is 40 times this, and the taker holds a fiftieth of both.
const MAKER_INVENTORY_USD: Decimal = dec!(150_000);

struct MarketMakers {
    state: AppState,
    maker_id: Id,
    taker_id: Id,
    random: SmallRng,
}

/// The orders that one round cancels and places.
#[derive(Default)]
struct Plan {
    cancelled_ids: Vec<Id>,
    orders: Vec<(Id, ProOrderRequest)>,
}

pub async fn start_market_makers(state: &AppState) -> ApiResult<()> {
    let mut makers = MarketMakers {
        state: state.clone(),
        maker_id: find_or_create_user(state, "market-maker@sterna.test").await?,
        taker_id: find_or_create_user(state, "market-taker@sterna.test").await?,
        random: rand::make_rng(),
    };
    tokio::spawn(async move {
        let mut timer = interval(ROUND_INTERVAL);
        timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
        for round in 0.. {
            timer.tick().await;
            if let Err(error) = makers.run_round(round % ROUNDS_PER_FULL_CHECK == 0).await {
                tracing::warn!(%error, "market making failed");
            }
        }
    });
    Ok(())
}

impl MarketMakers {
    async fn run_round(&mut self, is_full_check: bool) -> ApiResult<()> {
        let state = self.state.clone();
        let is_watched = |asset: &Asset| state.hub.has_subscribers(&Topic::Book(asset.symbol.clone()));
        let mut assets = state.catalog.list_assets();
        assets.retain(|asset| asset.tradable && (is_full_check || is_watched(asset)));
        let markets: Vec<_> =
            assets.iter().filter_map(|asset| Some((&**asset, state.prices.find_last_price(&asset.symbol)?))).collect();
        if is_full_check {
            replenish_account(&state, self.maker_id, &markets, MAKER_INVENTORY_USD).await?;
            replenish_account(&state, self.taker_id, &markets, MAKER_INVENTORY_USD / dec!(50)).await?;
        }
        let mut quotes_by_symbol = self.list_open_quotes(&markets).await?;
        let mut plan = Plan::default();
        for (asset, price) in markets {
            let open_quotes = quotes_by_symbol.remove(&asset.symbol).unwrap_or_default();
            if is_watched(asset) {
                self.plan_quotes(&mut plan, asset, &open_quotes, &DENSE_LADDER.list_quotes(price, asset.tick_size));
                self.plan_trade(&mut plan, asset, price);
            } else if !is_centered(open_quotes.iter().map(|(_, quote)| *quote), price) {
                self.plan_quotes(&mut plan, asset, &open_quotes, &SPARSE_LADDER.list_quotes(price, asset.tick_size));
            }
        }
        self.execute_plan(plan).await
    }

    fn plan_quotes(&mut self, plan: &mut Plan, asset: &Asset, open_quotes: &[(Id, Quote)], target_quotes: &[Quote]) {
        let stale_quotes = open_quotes.iter().filter(|(_, quote)| !target_quotes.contains(quote));
        plan.cancelled_ids.extend(stale_quotes.map(|(id, _)| *id));
        for quote in target_quotes.iter().filter(|target| open_quotes.iter().all(|(_, quote)| quote != *target)) {
            let quantity = draw_quantity(asset, quote.price, MAX_QUOTE_VALUE_USD, &mut self.random);
            plan.orders.push((self.maker_id, build_request(asset, quote.side, quantity, Some(quote.price))));
        }
    }

    fn plan_trade(&mut self, plan: &mut Plan, asset: &Asset, price: Decimal) {
        if self.random.random_bool(TRADE_PROBABILITY) {
            let side = if self.random.random() { Side::Buy } else { Side::Sell };
            let quantity = draw_quantity(asset, price, MAX_TRADE_VALUE_USD, &mut self.random);
            plan.orders.push((self.taker_id, build_request(asset, side, quantity, None)));
        }
    }

    /// Cancels first, so that a new quote never meets a stale one.
    async fn execute_plan(&self, plan: Plan) -> ApiResult<()> {
        let cancels = plan.cancelled_ids.iter().map(|id| trading::cancel_order(&self.state, self.maker_id, *id));
        let mut results = join_all(cancels).await;
        let placements = plan.orders.into_iter().map(|(user_id, request)| {
            trading::place_order(&self.state, IdempotentRequest { key: None, user_id, request_hash: [0; 32] }, request)
        });
        results.extend(join_all(placements).await);
        // Refusals are routine, as when a quote fills before its cancel. The next round starts from what is open.
        results.into_iter().filter_map(Result::err).find(|error| error.status.is_server_error()).map_or(Ok(()), Err)
    }

    async fn list_open_quotes(&self, markets: &[(&Asset, Decimal)]) -> ApiResult<HashMap<String, Vec<(Id, Quote)>>> {
        let symbols: Vec<_> = markets.iter().map(|(asset, _)| &asset.symbol).collect();
        let rows: Vec<(Id, String, Side, DecimalString)> = sqlx::query_as(
            "SELECT id, symbol, side, limit_price FROM orders INDEXED BY open_orders_by_user
             WHERE user_id = ? AND status IN ('open', 'partially_filled')
                 AND symbol IN (SELECT value FROM jsonb_each(?))",
        )
        .bind(self.maker_id)
        .bind(serde_json::to_string(&symbols)?)
        .fetch_all(self.state.readers())
        .await?;
        let mut quotes_by_symbol: HashMap<_, Vec<_>> = HashMap::new();
        for (id, symbol, side, price) in rows {
            quotes_by_symbol.entry(symbol).or_default().push((id, Quote { side, price: price.0 }));
        }
        Ok(quotes_by_symbol)
    }
}

fn build_request(asset: &Asset, side: Side, quantity: Decimal, limit_price: Option<Decimal>) -> ProOrderRequest {
    ProOrderRequest {
        symbol: asset.symbol.clone(),
        side,
        order_type: if limit_price.is_some() { OrderType::Limit } else { OrderType::Market },
        qty: quantity.into(),
        limit_price: limit_price.map(DecimalString),
        stop_price: None,
        time_in_force: None,
        expected_price: None,
    }
}

async fn find_or_create_user(state: &AppState, email: &str) -> ApiResult<Id> {
    let query = sqlx::query_scalar("SELECT id FROM users WHERE email = ?").bind(email);
    if let Some(id) = query.fetch_optional(state.readers()).await? {
        return Ok(id);
    }
    let options = TestAccountOptions { email: Some(email.to_owned()), ..TestAccountOptions::default() };
    Ok(create_test_account(state, options).await?.user_id)
}

/// Adds `coin_value_usd` of each coin whose available balance has fallen below a quarter of that, and cash likewise.
async fn replenish_account(
    state: &AppState,
    user_id: Id,
    markets: &[(&Asset, Decimal)],
    coin_value_usd: Decimal,
) -> ApiResult<()> {
    let balances = ledger::list_balances(state.readers(), &state.catalog, user_id).await?;
    let available: HashMap<_, _> = balances.iter().map(|balance| (&*balance.symbol, balance.available.0)).collect();
    let targets =
        markets.iter().map(|(asset, price)| (&*asset.symbol, (coin_value_usd / price).round_dp(asset.decimals)));
    let deposits: Vec<_> = (targets.chain([(USD, coin_value_usd * dec!(40))]))
        .filter(|(symbol, target)| available.get(symbol).is_none_or(|amount| *amount < target / dec!(4)))
        .map(|(symbol, target)| (symbol.to_owned(), DecimalString(target)))
        .collect();
    if deposits.is_empty() {
        return Ok(());
    }
    let mut transaction = state.begin_write().await?;
    fund_account(&mut transaction, user_id, deposits).await?;
    transaction.commit().await
}
