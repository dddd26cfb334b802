//! Checks that the ledger agrees with itself and with the records that hold funds.

use std::collections::{BTreeMap, BTreeSet};

use futures_util::TryStreamExt;
use sqlx::{SqliteConnection, SqlitePool};

use crate::{
    error::ApiResult,
    id::Id,
    ledger::{Bucket, Hold},
};

/// Minor units by owner id, symbol and bucket.
type Totals = BTreeMap<(Id, String, i64), i128>;

/// Describes each inconsistency in one snapshot of the database. A sound ledger gives none.
pub async fn find_violations(readers: &SqlitePool) -> ApiResult<Vec<String>> {
    let mut snapshot = readers.begin().await?;
    let mut balances = read_balances(&mut snapshot).await?;
    let mut violations = find_unbalanced_assets(&balances);
    violations.extend(compare_totals(&balances, &sum_entries(&mut snapshot).await?, "entries"));
    balances.retain(|(_, _, bucket), _| *bucket != Bucket::Available as i64);
    violations.extend(compare_totals(&balances, &sum_holds(&mut snapshot).await?, "open records"));
    Ok(violations)
}

/// Every feature that locks funds or puts them in Earn adds its holds here.
async fn list_holds(connection: &mut SqliteConnection) -> ApiResult<Vec<Hold>> {
    let mut holds = Vec::new();
    holds.extend(crate::earn::list_holds(connection).await?);
    holds.extend(crate::lite::list_holds(connection).await?);
    holds.extend(crate::payments::list_holds(connection).await?);
    holds.extend(crate::transfers::list_holds(connection).await?);
    holds.extend(crate::trading::list_holds(connection).await?);
    Ok(holds)
}

async fn read_balances(connection: &mut SqliteConnection) -> ApiResult<Totals> {
    let mut totals = Totals::new();
    let mut rows = sqlx::query!("SELECT owner_id, symbol, available, locked, earning FROM balances").fetch(connection);
    while let Some(row) = rows.try_next().await? {
        for (bucket, amount) in
            [(Bucket::Available, row.available), (Bucket::Locked, row.locked), (Bucket::Earning, row.earning)]
        {
            totals.insert((Id(row.owner_id), row.symbol.clone(), bucket as i64), amount.into());
        }
    }
    Ok(totals)
}

/// Sums in Rust, because SQLite's `sum` fails once an account's turnover passes 64 bits.
async fn sum_entries(connection: &mut SqliteConnection) -> ApiResult<Totals> {
    let mut totals = Totals::new();
    let mut rows =
        sqlx::query!("SELECT symbol, amount, from_owner, from_bucket, to_owner, to_bucket FROM ledger_entries")
            .fetch(connection);
    while let Some(row) = rows.try_next().await? {
        let amount = i128::from(row.amount);
        *totals.entry((Id(row.from_owner), row.symbol.clone(), row.from_bucket)).or_default() -= amount;
        *totals.entry((Id(row.to_owner), row.symbol, row.to_bucket)).or_default() += amount;
    }
    Ok(totals)
}

async fn sum_holds(connection: &mut SqliteConnection) -> ApiResult<Totals> {
    let mut totals = Totals::new();
    for Hold { account, symbol, amount } in list_holds(connection).await? {
        *totals.entry((account.owner_id, symbol, account.bucket as i64)).or_default() += i128::from(amount.0);
    }
    Ok(totals)
}

fn find_unbalanced_assets(balances: &Totals) -> Vec<String> {
    let mut sums: BTreeMap<&str, i128> = BTreeMap::new();
    for ((_, symbol, _), amount) in balances {
        *sums.entry(symbol).or_default() += amount;
    }
    sums.into_iter()
        .filter(|(_, sum)| *sum != 0)
        .map(|(symbol, sum)| format!("{symbol} balances sum to {sum}, expected 0"))
        .collect()
}

fn compare_totals(balances: &Totals, expected_totals: &Totals, source_name: &str) -> Vec<String> {
    let keys: BTreeSet<_> = balances.keys().chain(expected_totals.keys()).collect();
    keys.into_iter()
        .filter_map(|key| {
            let (owner_id, symbol, bucket) = key;
            let actual = balances.get(key).unwrap_or(&0);
            let expected = expected_totals.get(key).unwrap_or(&0);
            (actual != expected).then(|| {
                format!(
                    "owner {owner_id} has {actual} {symbol} in bucket {bucket}, but its {source_name} sum to {expected}"
                )
            })
        })
        .collect()
}
