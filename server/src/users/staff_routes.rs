//! Looking users up, freezing them and setting their fee tier.

use actix_web::{
    get, post, put,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::SqliteExecutor;
use utoipa::{IntoParams, ToSchema};

use super::{KycStatus, Role, User, UserStatus, find_searched_user_id, get_user, publish_user};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    fees,
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig, parse_text},
    id::Id,
    ledger::{self, Balance},
    notifications::{self, NewNotification},
    orders::{self, CancelReason, Order},
    staff_log,
    state::AppState,
    time::Timestamp,
    trading,
    transfers::{self, Transfer, TransferFilter},
};

const RECENT_ITEM_COUNT: usize = 10;
pub(super) const MAX_REASON_LENGTH: usize = 500;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct StatusFilter {
    status: Option<UserStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UserSummary {
    id: Id,
    email: String,
    country: String,
    status: UserStatus,
    kyc_status: KycStatus,
    fee_tier: String,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UserDetail {
    user: User,
    balances: Vec<Balance>,
    /// The 10 newest, like `transfers`.
    orders: Vec<Order>,
    transfers: Vec<Transfer>,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct StatusChange {
    /// For the audit log. The user does not see it.
    reason: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct FeeTierChange {
    tier: String,
}

pub fn configure_agent_routes(routes: &mut ServiceConfig) {
    routes.service(list_users).service(get_user_detail);
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(freeze_user).service(unfreeze_user).service(set_user_fee_tier);
    super::two_factor_reset::configure_admin_routes(routes);
}

/// The app's users, newest first. `search` is an id or part of an e-mail address.
#[utoipa::path(params(StatusFilter, SearchQuery, PageQuery), responses((status = OK, body = Page<UserSummary>)))]
#[get("/users")]
async fn list_users(
    state: AppState,
    filter: Query<StatusFilter>,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<UserSummary>>> {
    let searched_user_id = find_searched_user_id(state.readers(), &search.get_term()).await?;
    let users = sqlx::query_as!(
        UserSummary,
        r#"SELECT id, email, country, status AS "status: _", kyc_status AS "kyc_status: _", fee_tier, created_at
           FROM users
           WHERE role = 'user' AND id < ?1 AND status = coalesce(?2, status) AND id IN (
               SELECT coalesce(?6, ?3)
               UNION ALL
               SELECT * FROM (
                   SELECT rowid FROM user_search
                   WHERE ?6 IS NULL AND rowid < ?1 AND status GLOB coalesce(?2, '*') AND email GLOB ?4
                   ORDER BY rowid DESC LIMIT ?5
               )
           )
           ORDER BY id DESC LIMIT ?5"#,
        page.get_before_id()?,
        filter.status,
        search.get_term().parse::<i64>().ok(),
        search.get_pattern(),
        page.get_row_limit()?,
        searched_user_id
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(users, |user| user.id)))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = UserDetail)))]
#[get("/users/{id}")]
async fn get_user_detail(state: AppState, id: Path<Id>) -> ApiResult<Json<UserDetail>> {
    let page = PageQuery { cursor: None, limit: Some(RECENT_ITEM_COUNT) };
    Ok(Json(UserDetail {
        user: get_app_user(state.readers(), *id).await?,
        balances: ledger::list_balances(state.readers(), &state.catalog, *id).await?,
        orders: list_recent_orders(&state, *id).await?,
        transfers: transfers::list_user_transfers(&state, *id, &TransferFilter::default(), &page).await?.items,
    }))
}

/// Stops every movement of money from the user's next request on, and cancels their open Pro orders.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = User)))]
#[post("/users/{id}/freeze")]
async fn freeze_user(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<StatusChange>,
) -> ApiResult<Json<User>> {
    change_status(&state, admin.id, *id, UserStatus::Frozen, &body.reason).await.map(Json)
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = User)))]
#[post("/users/{id}/unfreeze")]
async fn unfreeze_user(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<StatusChange>,
) -> ApiResult<Json<User>> {
    change_status(&state, admin.id, *id, UserStatus::Active, &body.reason).await.map(Json)
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = User)))]
#[put("/users/{id}/fee-tier")]
async fn set_user_fee_tier(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<FeeTierChange>,
) -> ApiResult<Json<User>> {
    let mut transaction = state.begin_write().await?;
    let before = get_app_user(transaction.connection(), *id).await?.fee_schedule;
    let after = fees::find_fee_schedule(transaction.connection(), &body.tier).await?;
    let after = after.ok_or_else(|| ApiError::not_found("tier", &body.tier))?;
    sqlx::query!("UPDATE users SET fee_tier = ? WHERE id = ?", after.tier, *id)
        .execute(transaction.connection())
        .await?;
    staff_log::record(&mut transaction, admin.id, "user.set_fee_tier", &format!("user:{id}"), &before, &after).await?;
    let user = publish_user(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(Json(user))
}

async fn change_status(
    state: &AppState,
    staff_id: Id,
    user_id: Id,
    status: UserStatus,
    reason: &str,
) -> ApiResult<User> {
    let reason = parse_text("reason", reason, MAX_REASON_LENGTH)?;
    let (expected_status, action, kind, link) = match status {
        UserStatus::Frozen => (UserStatus::Active, "user.freeze", "account_frozen", "support"),
        _ => (UserStatus::Frozen, "user.unfreeze", "account_unfrozen", "wallet"),
    };
    let mut transaction = state.begin_write().await?;
    let previous_status = get_app_user(transaction.connection(), user_id).await?.status;
    if previous_status != expected_status {
        let detail = format!("user {user_id} has status {previous_status:?}, expected {expected_status:?}");
        return Err(ApiError::conflict("user_status_unchanged", detail));
    }
    sqlx::query!("UPDATE users SET status = ? WHERE id = ?", status, user_id).execute(transaction.connection()).await?;
    let mut after = json!({ "status": status, "reason": reason });
    if status == UserStatus::Frozen {
        let order_count =
            trading::cancel_user_orders(&mut transaction, user_id, None, CancelReason::AccountFrozen).await?;
        after["cancelledOrderCount"] = order_count.into();
    }
    let before = json!({ "status": previous_status });
    staff_log::record(&mut transaction, staff_id, action, &format!("user:{user_id}"), &before, &after).await?;
    let notification = NewNotification { kind, arguments: Vec::new(), link: link.to_owned(), is_mailed: true };
    notifications::notify(&mut transaction, user_id, notification).await?;
    let user = publish_user(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(user)
}

/// Staff accounts are managed under `/admin/staff`, where an admin cannot lock themselves out.
pub(super) async fn get_app_user(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<User> {
    let user = get_user(executor, user_id).await?;
    if user.role == Role::User { Ok(user) } else { Err(ApiError::not_found("user", user_id)) }
}

async fn list_recent_orders(state: &AppState, user_id: Id) -> ApiResult<Vec<Order>> {
    let order_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM orders WHERE user_id = ? ORDER BY id DESC LIMIT ?"#,
        user_id,
        RECENT_ITEM_COUNT as i64
    )
    .fetch_all(state.readers())
    .await?;
    let mut recent_orders = Vec::new();
    for row in orders::list_order_rows(state.readers(), user_id, &order_ids).await? {
        recent_orders.push(row.into_order(&state.catalog)?);
    }
    Ok(recent_orders)
}
