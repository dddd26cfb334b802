//! The optional rule that limits a user's sends to address-book entries older than 24 hours.

use sqlx::SqliteConnection;

use super::destination::Destination;
use crate::{
    error::{ApiError, ApiResult},
    http::RateLimit,
    id::Id,
    mail,
    security::{self, SECURITY_DELAY},
    time::Timestamp,
    transaction::WriteTransaction,
};

/// An entry must match the network and the memo too, because an address with another memo is another recipient.
pub async fn check_allowlist(
    connection: &mut SqliteConnection,
    user_id: Id,
    destination: &Destination,
    now: Timestamp,
) -> ApiResult<()> {
    if !security::get_status(&mut *connection, user_id, now).await?.is_allowlist_enforced() {
        return Ok(());
    }
    let Destination { network, address, memo, .. } = destination;
    let created_at = sqlx::query_scalar!(
        "SELECT created_at FROM address_book WHERE user_id = ? AND network = ? AND address = ? AND memo IS ?",
        user_id,
        network.id(),
        address,
        memo
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::forbidden("address_not_allowlisted", format!("address {address} is not in the address book"))
    })?;
    let usable_at = Timestamp(created_at) + SECURITY_DELAY;
    if now < usable_at {
        let detail = format!("address {address} can receive from {usable_at}");
        return Err(ApiError::forbidden("address_allowlisted_recently", detail)
            .with_argument("hours", security::count_hours_until(usable_at, now)));
    }
    Ok(())
}

/// Mails the user about a new entry if the allowlist applies, since the delay protects only an owner who knows of it.
pub async fn announce_new_entry(
    transaction: &mut WriteTransaction,
    user_id: Id,
    destination: &Destination,
) -> ApiResult<()> {
    let now = transaction.now;
    if !security::get_status(transaction.connection(), user_id, now).await?.is_allowlist_enforced() {
        return Ok(());
    }
    transaction.state.rate_limits.check(RateLimit::AllowlistChangePerUser, user_id)?;
    let arguments =
        vec![("network", destination.network.display_name().into()), ("address", destination.address.as_str().into())];
    mail::enqueue_template(transaction, user_id, "allowlist_address_added", &arguments).await
}
