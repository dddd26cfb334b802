//! What an owner can do with an item, and the change of owner.

use super::{ListingRequest, NftItem, item::get_item, publish_change};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    ledger::HouseAccount,
    transaction::WriteTransaction,
};

/// Lists the item, changes its price, or delists it when `listing` is `None`.
/// A new price keeps the listing's time, so that repricing cannot move an item up the newest listings.
pub async fn set_listing(
    transaction: &mut WriteTransaction,
    owner_id: Id,
    nft_id: Id,
    listing: Option<&ListingRequest>,
) -> ApiResult<NftItem> {
    check_owner(transaction, owner_id, nft_id).await?;
    let (price, symbol) = listing.map(|listing| listing.parse(&transaction.state.catalog)).transpose()?.unzip();
    sqlx::query!(
        "UPDATE nft_items SET list_price = ?1, price_symbol = coalesce(?2, price_symbol),
                              listed_at = iif(?1 IS NULL, NULL, coalesce(listed_at, ?3))
         WHERE id = ?4",
        price,
        symbol,
        transaction.now,
        nft_id
    )
    .execute(transaction.connection())
    .await?;
    publish_change(transaction, owner_id);
    get_item(transaction.connection(), owner_id, nft_id).await
}

/// Gives the user's NFT to the protection fund, unlisted. The caller records the donation in Activity.
pub async fn donate_nft(transaction: &mut WriteTransaction, user_id: Id, nft_id: Id) -> ApiResult<NftItem> {
    check_owner(transaction, user_id, nft_id).await?;
    change_owner(transaction, nft_id, user_id, HouseAccount::ProtectionFund.into()).await?;
    get_item(transaction.connection(), user_id, nft_id).await
}

/// Also ends the listing.
pub(super) async fn change_owner(
    transaction: &mut WriteTransaction,
    nft_id: Id,
    old_owner_id: Id,
    new_owner_id: Id,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE nft_items SET owner_id = ?, list_price = NULL, listed_at = NULL WHERE id = ?",
        new_owner_id,
        nft_id
    )
    .execute(transaction.connection())
    .await?;
    publish_change(transaction, old_owner_id);
    publish_change(transaction, new_owner_id);
    Ok(())
}

pub(super) async fn get_owner_id(transaction: &mut WriteTransaction, nft_id: Id) -> ApiResult<Id> {
    sqlx::query_scalar!(r#"SELECT owner_id AS "owner_id: Id" FROM nft_items WHERE id = ?"#, nft_id)
        .fetch_optional(transaction.connection())
        .await?
        .ok_or_else(|| ApiError::not_found("NFT", nft_id))
}

pub(super) fn build_not_owned_error(nft_id: Id) -> ApiError {
    ApiError::forbidden("nft_not_owned", format!("NFT {nft_id} has another owner"))
}

async fn check_owner(transaction: &mut WriteTransaction, owner_id: Id, nft_id: Id) -> ApiResult<()> {
    if get_owner_id(transaction, nft_id).await? != owner_id {
        return Err(build_not_owned_error(nft_id));
    }
    Ok(())
}
