//! The published figures of the latest snapshot.

use actix_web::get;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use crate::{
    error::ApiResult,
    http::{Json, ServiceConfig},
    id::Id,
    money::{Amount, DecimalString},
    state::AppState,
    time::Timestamp,
};

#[derive(Serialize, ToSchema)]
struct Reserves {
    /// Null until the first snapshot is complete.
    snapshot: Option<ReserveSnapshot>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ReserveSnapshot {
    pub id: Id,
    pub taken_at: Timestamp,
    pub root_hash: String,
    /// Every asset that a user held, sorted by symbol.
    pub assets: Vec<ReserveAsset>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ReserveAsset {
    pub symbol: String,
    pub decimals: u32,
    /// The root of this asset's tree.
    pub hash: String,
    /// The sum of all users' balances.
    pub liabilities: DecimalString,
    /// What the operator's nodes reported. Null when unknown.
    pub holdings: Option<DecimalString>,
    pub status: ReserveStatus,
    #[serde(skip)]
    pub leaf_count: i64,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub(super) enum ReserveStatus {
    Covered,
    Shortfall,
    Unknown,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_reserves);
}

/// It is public, so that anyone can check that every user is shown the same root.
#[utoipa::path(security(()), responses((status = OK, body = Reserves)))]
#[get("/reserves")]
async fn get_reserves(state: AppState) -> ApiResult<Json<Reserves>> {
    Ok(Json(Reserves { snapshot: find_latest_snapshot(&mut *state.readers().acquire().await?).await? }))
}

pub(super) async fn find_latest_snapshot(connection: &mut SqliteConnection) -> ApiResult<Option<ReserveSnapshot>> {
    let snapshot = sqlx::query!(
        r#"SELECT id AS "id!: Id", taken_at, root_hash AS "root_hash!" FROM reserve_snapshots
           WHERE root_hash IS NOT NULL ORDER BY id DESC LIMIT 1"#
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(snapshot) = snapshot else { return Ok(None) };

    let assets = sqlx::query!(
        r#"SELECT symbol, decimals AS "decimals: u32", leaf_count, hash, total AS "total: Amount",
                  holdings AS "holdings: DecimalString"
           FROM reserve_assets WHERE snapshot_id = ? ORDER BY symbol"#,
        snapshot.id
    )
    .map(|row| {
        let liabilities = row.total.to_decimal_string(row.decimals);
        let status = match row.holdings {
            None => ReserveStatus::Unknown,
            Some(holdings) if holdings < liabilities => ReserveStatus::Shortfall,
            Some(_) => ReserveStatus::Covered,
        };
        ReserveAsset {
            symbol: row.symbol,
            decimals: row.decimals,
            hash: row.hash,
            liabilities,
            holdings: row.holdings,
            status,
            leaf_count: row.leaf_count,
        }
    })
    .fetch_all(connection)
    .await?;
    Ok(Some(ReserveSnapshot {
        id: snapshot.id,
        taken_at: snapshot.taken_at.into(),
        root_hash: snapshot.root_hash,
        assets,
    }))
}
