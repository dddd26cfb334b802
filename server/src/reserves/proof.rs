//! A user's paths from their balances to the latest snapshot's roots.

use actix_web::get;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::{
    report::{ReserveAsset, find_latest_snapshot},
    tree::list_sibling_positions,
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig},
    id::Id,
    money::{Amount, DecimalString},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReserveProof {
    snapshot_id: Id,
    /// One per asset that the user held when the snapshot was taken.
    balances: Vec<BalanceProof>,
}

#[derive(Serialize, ToSchema)]
struct BalanceProof {
    symbol: String,
    amount: DecimalString,
    salt: String,
    /// The siblings, from the leaf upwards.
    path: Vec<ProofStep>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProofStep {
    hash: String,
    total: DecimalString,
    /// Whether the sibling is the left child.
    is_left: bool,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_reserve_proof);
}

#[utoipa::path(responses((status = OK, body = ReserveProof)))]
#[get("/reserves/proof")]
async fn get_reserve_proof(state: AppState, user: CurrentUser) -> ApiResult<Json<ReserveProof>> {
    // One read transaction, because the next snapshot deletes these nodes.
    let mut reader = state.readers().begin().await?;
    let snapshot = find_latest_snapshot(&mut reader).await?.ok_or_else(|| ApiError::not_found("snapshot", "latest"))?;
    let leaves = sqlx::query!(
        r#"SELECT nodes.symbol, node_index AS "node_index!: i64", nodes.total AS "total: Amount", salt AS "salt!"
           FROM reserve_assets AS assets
           CROSS JOIN reserve_nodes AS nodes INDEXED BY reserve_leaves_by_user
               ON nodes.snapshot_id = assets.snapshot_id AND nodes.symbol = assets.symbol
           WHERE assets.snapshot_id = ? AND user_id = ?"#,
        snapshot.id,
        user.id
    )
    .fetch_all(&mut *reader)
    .await?;

    let mut balances = Vec::new();
    for asset in &snapshot.assets {
        let Some(leaf) = leaves.iter().find(|leaf| leaf.symbol == asset.symbol) else { continue };
        balances.push(BalanceProof {
            symbol: asset.symbol.clone(),
            amount: leaf.total.to_decimal_string(asset.decimals),
            salt: leaf.salt.clone(),
            path: read_path(&mut reader, snapshot.id, asset, leaf.node_index).await?,
        });
    }
    Ok(Json(ReserveProof { snapshot_id: snapshot.id, balances }))
}

async fn read_path(
    connection: &mut SqliteConnection,
    snapshot_id: Id,
    asset: &ReserveAsset,
    leaf_index: i64,
) -> ApiResult<Vec<ProofStep>> {
    let steps = sqlx::query!(
        r#"SELECT node_index AS "node_index!: i64", hash, total AS "total: Amount" FROM jsonb_each(?)
           CROSS JOIN reserve_nodes ON level = value ->> 0 AND node_index = value ->> 1
           WHERE snapshot_id = ? AND symbol = ? ORDER BY level"#,
        serde_json::to_string(&list_sibling_positions(leaf_index, asset.leaf_count))?,
        snapshot_id,
        asset.symbol
    )
    .map(|row| ProofStep {
        hash: row.hash,
        total: row.total.to_decimal_string(asset.decimals),
        is_left: row.node_index % 2 == 0,
    })
    .fetch_all(connection)
    .await?;
    Ok(steps)
}
