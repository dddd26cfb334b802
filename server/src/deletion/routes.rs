use actix_web::{HttpResponse, delete, get, post};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    blockers::{DeletionBlockers, find_blockers},
    donation::{donate_balance, donate_nft},
    erasure::erase_account,
    liquidity::Liquidity,
};
use crate::{
    auth::{CurrentUser, VerifiedPassword},
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig},
    id::Id,
    mail, security,
    state::AppState,
    transaction::WriteTransaction,
    users::{self, Role, User, UserStatus},
};

const MAX_DONATION_ITEM_COUNT: usize = 500;

/// It names each item, so that nothing is given away that the user has not seen.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct DonationRequest {
    password: String,
    /// A TOTP or recovery code. Required when two-factor authentication is on.
    totp_code: Option<String>,
    /// Balances whose `liquidity` is `small`.
    #[serde(default)]
    small_symbols: Vec<String>,
    /// Balances whose `liquidity` is `illiquid`.
    #[serde(default)]
    illiquid_symbols: Vec<String>,
    #[serde(default)]
    nft_ids: Vec<Id>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_deletion_blockers).service(donate_to_fund).service(delete_account);
}

#[utoipa::path(responses((status = OK, body = DeletionBlockers)))]
#[get("/me/deletion")]
async fn get_deletion_blockers(state: AppState, user: CurrentUser) -> ApiResult<Json<DeletionBlockers>> {
    let mut snapshot = state.readers().begin().await?;
    Ok(Json(find_blockers(&state, &mut snapshot, user.id).await?))
}

/// Gives small or illiquid balances and NFTs to the protection fund, all of them or none, and returns what remains.
#[utoipa::path(responses((status = OK, body = DeletionBlockers)))]
#[post("/me/deletion/donations")]
async fn donate_to_fund(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<DonationRequest>,
) -> ApiResult<Json<DeletionBlockers>> {
    let item_count = body.small_symbols.len() + body.illiquid_symbols.len() + body.nft_ids.len();
    if !(1..=MAX_DONATION_ITEM_COUNT).contains(&item_count) {
        let detail = format!("a donation must name 1 to {MAX_DONATION_ITEM_COUNT} items, got {item_count}");
        return Err(ApiError::invalid_request(detail));
    }
    let password = VerifiedPassword::verify_by_user(&state, user.id, body.password).await?;
    let mut transaction = password.begin_write(&state, body.totp_code.as_deref()).await?;
    get_deletable_user(&mut transaction, user.id).await?;
    security::check_withdrawals_not_paused(transaction.connection(), user.id, state.now()).await?;
    for symbol in &body.small_symbols {
        donate_balance(&mut transaction, user.id, symbol, Liquidity::Small).await?;
    }
    for symbol in &body.illiquid_symbols {
        donate_balance(&mut transaction, user.id, symbol, Liquidity::Illiquid).await?;
    }
    for nft_id in body.nft_ids {
        donate_nft(&mut transaction, user.id, nft_id).await?;
    }
    mail::enqueue_template(&mut transaction, user.id, "donation_made", &Vec::new()).await?;
    let blockers = find_blockers(&state, transaction.connection(), user.id).await?;
    transaction.commit().await?;
    Ok(Json(blockers))
}

/// Deletes the account, unless `GET /me/deletion` lists anything. Its e-mail address can then sign up again.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/me")]
async fn delete_account(state: AppState, user: CurrentUser) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let user = get_deletable_user(&mut transaction, user.id).await?;
    if !find_blockers(&state, transaction.connection(), user.id).await?.can_delete {
        return Err(ApiError::conflict("account_not_empty", "GET /me/deletion lists what remains"));
    }
    erase_account(&mut transaction, &user).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// A frozen account is under review, and deleting it would free its address for a new account.
async fn get_deletable_user(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<User> {
    let user = users::get_user(transaction.connection(), user_id).await?;
    if user.role != Role::User {
        return Err(ApiError::forbidden("forbidden", format!("role is {:?}, expected User", user.role)));
    }
    if user.status != UserStatus::Active {
        return Err(ApiError::forbidden("account_frozen", format!("status is {:?}, expected Active", user.status)));
    }
    Ok(user)
}
