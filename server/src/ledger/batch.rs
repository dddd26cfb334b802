use std::collections::BTreeMap;

use rustc_hash::{FxHashMap, FxHashSet};

use super::{Balance, Entry, Holding, HouseAccount, account::is_user, balance::build_shortfall_error};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    money::Amount,
    state::AppState,
    stream::{ServerMessage, Topic},
    transaction::WriteTransaction,
};

/// An owner id and a symbol.
type HoldingKey = (Id, String);

/// Posts many groups of entries with one statement per table: load the holdings, apply each group, write once.
/// Nothing else may post to the transaction between `load` and `write`.
#[derive(Default)]
pub struct Batch {
    holdings: FxHashMap<HoldingKey, Holding>,
    entries: Vec<Entry>,
}

impl Batch {
    /// Reads the holdings that later calls use. Those already loaded keep their applied changes.
    pub async fn load(
        &mut self,
        transaction: &mut WriteTransaction,
        keys: impl IntoIterator<Item = HoldingKey>,
    ) -> ApiResult<()> {
        let missing_keys: FxHashSet<HoldingKey> =
            keys.into_iter().filter(|key| !self.holdings.contains_key(key)).collect();
        if missing_keys.is_empty() {
            return Ok(());
        }
        let key_rows: Vec<_> = missing_keys.iter().map(|(id, symbol)| (id.0, symbol)).collect();
        // One JSON value, because SQLx wakes this task once for every row.
        let rows_json = sqlx::query_scalar!(
            r#"SELECT json_group_array(
                   json_array(owner_id, symbol, available, locked, earning, cost_quantity, cost_value)
               ) AS "rows!: String"
               FROM jsonb_each(?) CROSS JOIN balances ON owner_id = value ->> 0 AND symbol = value ->> 1"#,
            serde_json::to_string(&key_rows)?
        )
        .fetch_one(transaction.connection())
        .await?;
        self.holdings.extend(missing_keys.into_iter().map(|key| (key, Holding::default())));
        let rows: Vec<(i64, String, _, _, _, _, _)> = serde_json::from_str(&rows_json)?;
        for (owner_id, symbol, available, locked, earning, cost_quantity, cost_value) in rows {
            let holding = Holding { available, locked, earning, cost_quantity, cost_value };
            self.holdings.insert((Id(owner_id), symbol), holding);
        }
        Ok(())
    }

    /// A loaded holding, with the entries applied so far.
    pub fn get_holding(&self, key: &HoldingKey) -> ApiResult<Holding> {
        let holding = self.holdings.get(key).copied();
        holding.ok_or_else(|| ApiError::internal(format!("holding {key:?} is not loaded")))
    }

    /// Applies all of `entries`, or none when their net effect would overdraw an account.
    pub fn apply(&mut self, entries: &[Entry]) -> ApiResult<()> {
        let entries = entries.iter().filter(|entry| entry.amount != Amount::ZERO);
        let mut changes = BTreeMap::new();
        for entry in entries.clone() {
            self.stage_entry(&mut changes, entry)?;
        }
        for (key, holding) in &mut changes {
            check_not_overdrawn(key, holding)?;
            if is_user(key.0) {
                holding.limit_cost_basis(holding.get_total()?);
            }
        }
        self.holdings.extend(changes);
        self.entries.extend(entries.cloned());
        Ok(())
    }

    /// Stores the applied entries and the balances that they changed, and tells the owners after the commit.
    pub async fn write(self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        if self.entries.is_empty() {
            return Ok(());
        }
        let changed_keys: FxHashSet<HoldingKey> = self.entries.iter().flat_map(Entry::get_holding_keys).collect();
        let changes = self.holdings.into_iter().filter(|(key, _)| changed_keys.contains(key)).collect();
        insert_entries(transaction, &self.entries).await?;
        store_holdings(transaction, &changes).await?;
        transaction.after_commit(|state| {
            if let Err(error) = publish_balances(state, changes) {
                tracing::error!(%error, "balances were not published");
            }
        });
        Ok(())
    }

    fn stage_entry(&self, changes: &mut BTreeMap<HoldingKey, Holding>, entry: &Entry) -> ApiResult<()> {
        if entry.amount < Amount::ZERO {
            return Err(ApiError::internal(format!("entry has a negative amount: {entry:?}")));
        }
        let [source_key, target_key] = entry.get_holding_keys();

        let stored_source = self.get_holding(&source_key)?;
        let source = changes.entry(source_key).or_insert(stored_source).get_bucket_mut(entry.from.bucket);
        *source = source.checked_sub(entry.amount)?;

        let stored_target = self.get_holding(&target_key)?;
        let target = changes.entry(target_key).or_insert(stored_target);
        let bucket = target.get_bucket_mut(entry.to.bucket);
        *bucket = bucket.checked_add(entry.amount)?;
        if let Some(cost) = entry.cost {
            target.cost_quantity = target.cost_quantity.checked_add(entry.amount)?;
            // A statistic must not make a fill fail.
            target.cost_value = Amount(target.cost_value.0.saturating_add(cost.0));
        }
        Ok(())
    }
}

/// Gives the error with which the ledger refuses a holding that has gone below zero.
pub fn check_not_overdrawn((owner_id, symbol): &HoldingKey, holding: &Holding) -> ApiResult<()> {
    if holding.locked < Amount::ZERO || holding.earning < Amount::ZERO {
        return Err(ApiError::internal(format!("owner {owner_id} releases more {symbol} than is held: {holding:?}")));
    }
    if holding.available >= Amount::ZERO || *owner_id == HouseAccount::ExternalClearing.into() {
        return Ok(());
    }
    Err(build_shortfall_error(*owner_id, symbol))
}

async fn insert_entries(transaction: &mut WriteTransaction, entries: &[Entry]) -> ApiResult<()> {
    let rows: Vec<_> = entries
        .iter()
        .map(|Entry { reference, from, to, symbol, amount, .. }| {
            (
                reference.0,
                reference.1.0,
                symbol,
                amount,
                from.owner_id.0,
                from.bucket as u8,
                to.owner_id.0,
                to.bucket as u8,
            )
        })
        .collect();
    sqlx::query!(
        "INSERT INTO ledger_entries
             (kind, reference_id, symbol, amount, from_owner, from_bucket, to_owner, to_bucket, created_at)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
                value ->> 7, ?
         FROM jsonb_each(?)",
        transaction.now,
        serde_json::to_string(&rows)?
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn store_holdings(transaction: &mut WriteTransaction, holdings: &BTreeMap<HoldingKey, Holding>) -> ApiResult<()> {
    let rows: Vec<_> = holdings
        .iter()
        .map(|((owner_id, symbol), holding)| {
            let Holding { available, locked, earning, cost_quantity, cost_value } = holding;
            (owner_id.0, symbol, available, locked, earning, cost_quantity, cost_value)
        })
        .collect();
    sqlx::query!(
        "INSERT INTO balances (owner_id, symbol, available, locked, earning, cost_quantity, cost_value)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
         FROM jsonb_each(?) WHERE TRUE
         ON CONFLICT DO UPDATE SET available = excluded.available, locked = excluded.locked,
             earning = excluded.earning, cost_quantity = excluded.cost_quantity, cost_value = excluded.cost_value",
        serde_json::to_string(&rows)?
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Builds a message only for a user who is connected.
fn publish_balances(state: &AppState, holdings: BTreeMap<HoldingKey, Holding>) -> ApiResult<()> {
    let mut balances_by_user: BTreeMap<Id, Vec<Balance>> = BTreeMap::new();
    for ((owner_id, symbol), holding) in holdings {
        if state.hub.has_subscribers(&Topic::Trading(owner_id)) {
            balances_by_user.entry(owner_id).or_default().push(holding.to_balance(symbol, &state.catalog)?);
        }
    }
    for (user_id, items) in balances_by_user {
        state.hub.publish(&Topic::Trading(user_id), &ServerMessage::Balances { items });
    }
    Ok(())
}
