use actix_web::{HttpResponse, delete, get, post};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    blockers::{DeletionBlockers, find_blockers},
    donation::{donate_balance, donate_nft},
    erasure::erase_account,
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig},
    id::Id,
    state::AppState,
    transaction::WriteTransaction,
    users::{self, Role, User, UserStatus},
};

const MAX_DONATION_ITEM_COUNT: usize = 500;

/// It names each item, so that nothing is given away that the user has not seen.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct DonationRequest {
    /// Balances whose `isSmall` is true.
    #[serde(default)]
    symbols: Vec<String>,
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

/// Gives small balances and NFTs to the protection fund, all of them or none, and returns what remains.
#[utoipa::path(responses((status = OK, body = DeletionBlockers)))]
#[post("/me/deletion/donations")]
async fn donate_to_fund(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<DonationRequest>,
) -> ApiResult<Json<DeletionBlockers>> {
    if body.symbols.len() + body.nft_ids.len() > MAX_DONATION_ITEM_COUNT {
        return Err(ApiError::invalid_request(format!("symbols and nftIds allow {MAX_DONATION_ITEM_COUNT} items")));
    }
    let mut transaction = state.begin_write().await?;
    get_deletable_user(&mut transaction, user.id).await?;
    for symbol in &body.symbols {
        donate_balance(&mut transaction, user.id, &symbol.trim().to_ascii_uppercase()).await?;
    }
    for nft_id in body.nft_ids {
        donate_nft(&mut transaction, user.id, nft_id).await?;
    }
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
