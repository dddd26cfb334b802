//! Users' deposit addresses, and who owns an address.

use sqlx::SqliteConnection;
use sterna_chains::{Network, address::parse_address, gateway::DepositAddress};

use super::networks::{build_paused_error, get_address_space, get_available_gateway};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    state::AppState,
    users::UserStatus,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum AddressOwner {
    User(Id),
    DeletedUser,
    /// The address is shared by Sterna's users, and the memo names none of them.
    UnknownMemo,
    /// The address was not issued here.
    External,
}

/// Returns the user's address on `network`, asking the gateway for it the first time.
pub async fn issue_deposit_address(state: &AppState, user_id: Id, network: Network) -> ApiResult<DepositAddress> {
    let gateway = get_available_gateway(state, network)?;
    let stored = sqlx::query_as!(
        DepositAddress,
        "SELECT address, memo FROM deposit_addresses WHERE user_id = ? AND network = ?",
        user_id,
        network.id()
    )
    .fetch_optional(state.readers())
    .await?;
    if let Some(stored) = stored {
        return Ok(stored);
    }

    let address_index = allocate_address_index(state, user_id).await?;
    let issued = gateway.get_deposit_address(address_index).await.map_err(|error| {
        tracing::warn!(%network, %error, "gateway gave no deposit address");
        build_paused_error(network)
    })?;
    let address = parse_address(network, gateway.chain_kind(), &issued.address)
        .map_err(|error| ApiError::internal(format!("gateway issued address {:?}: {error}", issued.address)))?;

    let mut transaction = state.begin_write().await?;
    sqlx::query!(
        "INSERT INTO deposit_addresses (user_id, network, address_space, address, account, memo)
         VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING",
        user_id,
        network.id(),
        get_address_space(network),
        issued.address,
        address.account,
        issued.memo
    )
    .execute(transaction.connection())
    .await?;
    transaction.commit().await?;
    Ok(issued)
}

async fn allocate_address_index(state: &AppState, user_id: Id) -> ApiResult<u32> {
    let mut transaction = state.begin_write().await?;
    // A conflicting insert would still consume an index, so it is not attempted.
    sqlx::query!(
        "INSERT INTO deposit_address_indexes (user_id)
         SELECT ?1 WHERE NOT EXISTS (SELECT 1 FROM deposit_address_indexes WHERE user_id = ?1)",
        user_id
    )
    .execute(transaction.connection())
    .await?;
    let address_index = sqlx::query_scalar!(
        r#"SELECT address_index AS "address_index!: u32" FROM deposit_address_indexes WHERE user_id = ?"#,
        user_id
    )
    .fetch_one(transaction.connection())
    .await?;
    transaction.commit().await?;
    Ok(address_index)
}

pub async fn find_address_owner(
    connection: &mut SqliteConnection,
    network: Network,
    account: &str,
    memo: Option<&str>,
) -> ApiResult<AddressOwner> {
    let address_space = get_address_space(network);
    let owner = sqlx::query!(
        r#"SELECT user_id AS "user_id!: Id", status AS "status: UserStatus" FROM deposit_addresses JOIN users ON users.id = user_id
           WHERE address_space = ? AND account = ? AND (memo IS NULL OR memo = ?)"#,
        address_space,
        account,
        memo
    )
    .fetch_optional(&mut *connection)
    .await?;
    match owner {
        Some(owner) if owner.status == UserStatus::Deleted => return Ok(AddressOwner::DeletedUser),
        Some(owner) => return Ok(AddressOwner::User(owner.user_id)),
        None => {}
    }
    let is_shared_address = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM deposit_addresses WHERE address_space = ? AND account = ?) AS "exists!: bool""#,
        address_space,
        account
    )
    .fetch_one(connection)
    .await?;
    Ok(if is_shared_address { AddressOwner::UnknownMemo } else { AddressOwner::External })
}
