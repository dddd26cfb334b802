//! The coins that a user has starred.

use actix_web::{delete, get, put, web::Path};
use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, ServiceConfig},
    id::Id,
    state::AppState,
    stream,
    transaction::WriteTransaction,
};

#[derive(Serialize, ToSchema)]
struct Watchlist {
    /// By rank.
    symbols: Vec<String>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_watchlist).service(add_to_watchlist).service(remove_from_watchlist);
}

#[utoipa::path(responses((status = OK, body = Watchlist)))]
#[get("/watchlist")]
async fn get_watchlist(state: AppState, user: CurrentUser) -> ApiResult<Json<Watchlist>> {
    Ok(Json(load_watchlist(state.readers(), user.id).await?))
}

#[utoipa::path(responses((status = OK, body = Watchlist)))]
#[put("/watchlist/{symbol}")]
async fn add_to_watchlist(state: AppState, user: CurrentUser, symbol: Path<String>) -> ApiResult<Json<Watchlist>> {
    let asset = state.catalog.get_asset(&symbol)?;
    let mut transaction = state.begin_write().await?;
    sqlx::query!("INSERT OR IGNORE INTO watchlist (user_id, symbol) VALUES (?, ?)", user.id, asset.symbol)
        .execute(transaction.connection())
        .await?;
    commit_watchlist(transaction, user.id).await
}

#[utoipa::path(responses((status = OK, body = Watchlist)))]
#[delete("/watchlist/{symbol}")]
async fn remove_from_watchlist(state: AppState, user: CurrentUser, symbol: Path<String>) -> ApiResult<Json<Watchlist>> {
    let asset = state.catalog.get_asset(&symbol)?;
    let mut transaction = state.begin_write().await?;
    sqlx::query!("DELETE FROM watchlist WHERE user_id = ? AND symbol = ?", user.id, asset.symbol)
        .execute(transaction.connection())
        .await?;
    commit_watchlist(transaction, user.id).await
}

async fn commit_watchlist(mut transaction: WriteTransaction, user_id: Id) -> ApiResult<Json<Watchlist>> {
    let watchlist = load_watchlist(transaction.connection(), user_id).await?;
    stream::publish_change(&mut transaction, user_id, "watchlist");
    transaction.commit().await?;
    Ok(Json(watchlist))
}

async fn load_watchlist(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<Watchlist> {
    let symbols = sqlx::query_scalar!(
        "SELECT symbol FROM watchlist JOIN assets USING (symbol) WHERE user_id = ? ORDER BY rank",
        user_id
    )
    .fetch_all(executor)
    .await?;
    Ok(Watchlist { symbols })
}
