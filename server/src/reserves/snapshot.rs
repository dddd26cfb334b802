//! Takes the daily snapshot without holding the write connection for long.

use std::{
    collections::{BTreeMap, HashMap, HashSet},
    time::Duration,
};

use futures_util::{TryStreamExt, future::join_all};
use rust_decimal::Decimal;

use super::{
    report::find_latest_snapshot,
    tree::{Node, build_levels, compute_root_hash},
};
use crate::{
    error::ApiResult,
    id::Id,
    money::{Amount, DecimalString},
    state::AppState,
    time::Timestamp,
    transfers,
};

const ROWS_PER_TRANSACTION: usize = 500;
const NODE_TIMEOUT: Duration = Duration::from_secs(120);

struct Leaf {
    user_id: Id,
    salt: String,
    node: Node,
}

struct AssetTree {
    symbol: String,
    decimals: u32,
    leaves: Vec<Leaf>,
    levels: Vec<Vec<Node>>,
}

impl AssetTree {
    fn build(symbol: String, decimals: u32, balances: Vec<(Id, Amount)>) -> ApiResult<Self> {
        let build_leaf = |(user_id, amount)| {
            let salt = hex::encode(rand::random::<[u8; 16]>());
            Leaf { user_id, node: Node::from_leaf(&salt, user_id, &symbol, amount), salt }
        };
        let mut leaves: Vec<Leaf> = balances.into_iter().map(build_leaf).collect();
        // The order of the salted hashes is random, so a position says nothing about a neighbour.
        leaves.sort_unstable_by_key(|leaf| leaf.node.hash);
        let levels = build_levels(leaves.iter().map(|leaf| leaf.node).collect())?;
        Ok(Self { symbol, decimals, leaves, levels })
    }

    fn get_root(&self) -> Node {
        self.levels[self.levels.len() - 1][0]
    }
}

/// Takes one snapshot per UTC day. An interrupted one is never shown, and the next run replaces it.
pub async fn take_daily_snapshot(state: AppState) -> ApiResult<()> {
    let latest = find_latest_snapshot(&mut *state.readers().acquire().await?).await?;
    if latest.is_some_and(|snapshot| snapshot.taken_at >= state.now().get_utc_day_start()) {
        return Ok(());
    }

    let holdings = fetch_holdings(&state).await;
    let taken_at = state.now();
    let trees = build_trees(&state).await?;
    let snapshot_id = insert_snapshot(&state, taken_at).await?;
    for tree in &trees {
        store_nodes(&state, snapshot_id, tree).await?;
    }
    publish_snapshot(&state, snapshot_id, taken_at, &trees, &holdings).await?;
    delete_older_nodes(&state, snapshot_id).await
}

/// What the nodes report per symbol. An asset is left out when one of its networks does not answer.
async fn fetch_holdings(state: &AppState) -> HashMap<String, Decimal> {
    let requests = state.providers.chains.iter().map(|(network, gateway)| async move {
        let assets = transfers::list_chain_assets(&state.catalog, *network);
        let response = tokio::time::timeout(NODE_TIMEOUT, gateway.get_holdings(&assets)).await;
        (network, assets, response.map_err(anyhow::Error::from).and_then(|result| Ok(result?)))
    });
    let mut totals: HashMap<String, Decimal> = HashMap::new();
    let mut unknown_symbols = HashSet::new();
    for (network, assets, result) in join_all(requests).await {
        match result {
            Ok(holdings) => {
                for holding in holdings.assets {
                    let total = totals.entry(holding.symbol).or_default();
                    *total = total.saturating_add(holding.amount);
                }
            }
            Err(error) => {
                tracing::warn!(%network, %error, "holdings are unknown");
                unknown_symbols.extend(assets.into_iter().map(|asset| asset.symbol));
            }
        }
    }
    totals.retain(|symbol, _| !unknown_symbols.contains(symbol));
    totals
}

/// One statement reads every balance, so they are all from the same commit.
async fn build_trees(state: &AppState) -> ApiResult<Vec<AssetTree>> {
    let mut balances: BTreeMap<String, Vec<(Id, Amount)>> = BTreeMap::new();
    let mut rows = sqlx::query!(
        r#"SELECT owner_id, symbol, available + locked + earning AS "total!: Amount" FROM balances
           WHERE owner_id > 0 AND available + locked + earning > 0"#
    )
    .fetch(state.readers());
    while let Some(row) = rows.try_next().await? {
        balances.entry(row.symbol).or_default().push((row.owner_id.into(), row.total));
    }
    let state = state.clone();
    let build_tree = move |(symbol, balances): (String, _)| {
        let decimals = state.catalog.get_decimals(&symbol)?;
        AssetTree::build(symbol, decimals, balances)
    };
    tokio::task::spawn_blocking(|| balances.into_iter().map(build_tree).collect()).await?
}

async fn insert_snapshot(state: &AppState, taken_at: Timestamp) -> ApiResult<Id> {
    let mut transaction = state.begin_write().await?;
    let id = sqlx::query_scalar!(
        r#"INSERT INTO reserve_snapshots (taken_at) VALUES (?) RETURNING id AS "id!: Id""#,
        taken_at
    )
    .fetch_one(transaction.connection())
    .await?;
    transaction.commit().await?;
    Ok(id)
}

async fn store_nodes(state: &AppState, snapshot_id: Id, tree: &AssetTree) -> ApiResult<()> {
    let positions: Vec<(usize, usize)> = (tree.levels.iter().enumerate())
        .flat_map(|(level, nodes)| (0..nodes.len()).map(move |index| (level, index)))
        .collect();
    for chunk in positions.chunks(ROWS_PER_TRANSACTION) {
        let build_row = |&(level, index): &(usize, usize)| {
            let node = tree.levels[level][index];
            let leaf = tree.leaves.get(index).filter(|_| level == 0);
            (level, index, node.to_hex(), node.total, leaf.map(|leaf| leaf.user_id.0), leaf.map(|leaf| &leaf.salt))
        };
        let rows_json = serde_json::to_string(&chunk.iter().map(build_row).collect::<Vec<_>>())?;
        let mut transaction = state.begin_write().await?;
        sqlx::query!(
            "INSERT INTO reserve_nodes (snapshot_id, symbol, level, node_index, hash, total, user_id, salt)
             SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
             FROM jsonb_each(?)",
            snapshot_id,
            tree.symbol,
            rows_json
        )
        .execute(transaction.connection())
        .await?;
        transaction.commit().await?;
        state.database.checkpoint().await?;
    }
    Ok(())
}

async fn publish_snapshot(
    state: &AppState,
    snapshot_id: Id,
    taken_at: Timestamp,
    trees: &[AssetTree],
    holdings: &HashMap<String, Decimal>,
) -> ApiResult<()> {
    let root_hash =
        compute_root_hash(taken_at, trees.iter().map(|tree| (tree.symbol.as_str(), tree.decimals, tree.get_root())));
    let rows: Vec<_> = trees
        .iter()
        .map(|tree| {
            let (root, holding) = (tree.get_root(), holdings.get(&tree.symbol).copied().map(DecimalString));
            (&tree.symbol, tree.decimals, tree.leaves.len(), root.to_hex(), root.total, holding)
        })
        .collect();

    let mut transaction = state.begin_write().await?;
    sqlx::query!(
        "INSERT INTO reserve_assets (snapshot_id, symbol, decimals, leaf_count, hash, total, holdings)
         SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM jsonb_each(?)",
        snapshot_id,
        serde_json::to_string(&rows)?
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!("UPDATE reserve_snapshots SET root_hash = ? WHERE id = ?", root_hash, snapshot_id)
        .execute(transaction.connection())
        .await?;
    transaction.commit().await
}

async fn delete_older_nodes(state: &AppState, snapshot_id: Id) -> ApiResult<()> {
    loop {
        let mut transaction = state.begin_write().await?;
        let result = sqlx::query!(
            "DELETE FROM reserve_nodes WHERE (snapshot_id, symbol, level, node_index) IN
                 (SELECT snapshot_id, symbol, level, node_index FROM reserve_nodes WHERE snapshot_id < ? LIMIT ?)",
            snapshot_id,
            ROWS_PER_TRANSACTION as i64
        )
        .execute(transaction.connection())
        .await?;
        transaction.commit().await?;
        state.database.checkpoint().await?;
        if result.rows_affected() < ROWS_PER_TRANSACTION as u64 {
            return Ok(());
        }
    }
}
