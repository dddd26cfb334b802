use std::collections::{BTreeMap, HashMap};

use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::changes::{HoldingChange, VALUE_DECIMALS, add_usd_values, load_recent_changes, load_summed_changes};
use crate::{
    error::ApiResult,
    id::Id,
    ledger,
    markets::{self, ChartRange, HistoryPoint},
    money::{CENT_DECIMALS, DecimalString, Rounding, multiply},
    state::AppState,
    time::Timestamp,
};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PortfolioHistory {
    /// The holdings of each time at the prices of that time, oldest first. The last point is now.
    points: Vec<HistoryPoint>,
    /// The current value in USD.
    value: DecimalString,
    /// USD gained or lost through price moves over the range. Deposits and withdrawals do not count.
    change: DecimalString,
    /// `change` as a fraction of the most that the user had invested during the range.
    change_rate: DecimalString,
}

pub(super) async fn build_history(state: &AppState, user_id: Id, range: ChartRange) -> ApiResult<PortfolioHistory> {
    let now = state.now();
    let (mut quantities, changes) = load_holdings(state, user_id, range, now).await?;
    let symbols: Vec<String> = quantities.keys().cloned().collect();
    let histories = markets::load_price_histories(state, &symbols, range, now).await?;

    // Walks back from the current holdings, undoing each period's changes.
    let value = compute_value(&quantities, |symbol| state.prices.find_last_price(symbol))?;
    let mut points = vec![build_point(now, value)];
    let mut start_value = value;
    for open_time in range.list_open_times(now).into_iter().rev() {
        for change in changes.get(&open_time).into_iter().flatten() {
            let quantity = change.quantity.to_decimal(state.catalog.get_decimals(&change.symbol)?);
            *quantities.entry(change.symbol.clone()).or_default() -= quantity;
        }
        start_value = compute_value(&quantities, |symbol| {
            let history = histories.get(symbol)?;
            (history.find_price_at(open_time))
                .or_else(|| history.find_first_price())
                .or_else(|| state.prices.find_last_price(symbol))
        })?;
        points.push(build_point(open_time, start_value));
    }
    points.reverse();

    let mut invested = start_value;
    let mut peak_invested = start_value;
    for period_changes in changes.values() {
        invested += period_changes.iter().map(|change| change.usd_value.to_decimal(VALUE_DECIMALS)).sum::<Decimal>();
        peak_invested = peak_invested.max(invested);
    }
    let change = round_to_cents(value - invested);
    let change_rate = markets::compute_change_rate(change.0, peak_invested);
    Ok(PortfolioHistory { points, value: round_to_cents(value), change, change_rate })
}

/// The current quantity of each asset held during `range`, and the changes by period, from one database snapshot.
async fn load_holdings(
    state: &AppState,
    user_id: Id,
    range: ChartRange,
    now: Timestamp,
) -> ApiResult<(HashMap<String, Decimal>, BTreeMap<Timestamp, Vec<HoldingChange>>)> {
    let mut snapshot = state.readers().begin().await?;
    let balances = ledger::list_balances(&mut *snapshot, &state.catalog, user_id).await?;
    let summed_changes = load_summed_changes(&mut snapshot, user_id, range, now).await?;
    let recent_changes = load_recent_changes(&mut snapshot, user_id).await?;
    snapshot.commit().await?;

    let mut quantities: HashMap<String, Decimal> = balances
        .into_iter()
        .map(|balance| (balance.symbol, balance.available.0 + balance.locked.0 + balance.earning.0))
        .filter(|(_, quantity)| !quantity.is_zero())
        .collect();
    let mut changes: BTreeMap<Timestamp, Vec<HoldingChange>> = BTreeMap::new();
    for change in summed_changes.into_iter().chain(add_usd_values(state, recent_changes).await?) {
        // An entry can be newer than `now`, which was read before the snapshot.
        let open_time = range.get_interval().get_open_time(change.open_time.min(now));
        if open_time >= range.get_start(now) {
            quantities.entry(change.symbol.clone()).or_default();
            changes.entry(open_time).or_default().push(change);
        }
    }
    Ok((quantities, changes))
}

/// A coin that has never had a price counts as zero.
fn compute_value(
    quantities: &HashMap<String, Decimal>,
    find_price: impl Fn(&str) -> Option<Decimal>,
) -> ApiResult<Decimal> {
    quantities.iter().filter(|(_, quantity)| !quantity.is_zero()).try_fold(Decimal::ZERO, |sum, (symbol, quantity)| {
        Ok(sum.saturating_add(multiply(*quantity, find_price(symbol).unwrap_or_default())?))
    })
}

fn build_point(ts: Timestamp, value: Decimal) -> HistoryPoint {
    HistoryPoint { ts, value: round_to_cents(value) }
}

fn round_to_cents(value: Decimal) -> DecimalString {
    Rounding::HalfUp.apply(value, CENT_DECIMALS).into()
}
