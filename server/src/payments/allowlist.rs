//! The withdrawal allowlist treats a saved card like an address-book entry.

use super::Card;
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    mail,
    security::{self, SECURITY_DELAY},
    transaction::WriteTransaction,
};

/// Refuses a payout during the withdrawal pause, and one to a new card while the allowlist applies.
pub async fn check_payout(transaction: &mut WriteTransaction, user_id: Id, card: &Card) -> ApiResult<()> {
    let now = transaction.now;
    security::check_withdrawals_not_paused(transaction.connection(), user_id, now).await?;
    let usable_at = card.created_at + SECURITY_DELAY;
    if now < usable_at && security::get_status(transaction.connection(), user_id, now).await?.is_allowlist_enforced() {
        return Err(ApiError::forbidden("card_saved_recently", format!("the card can receive from {usable_at}"))
            .with_argument("hours", security::count_hours_until(usable_at, now)));
    }
    Ok(())
}

/// Mails the user, since the card may be someone else's. Under the allowlist the mail also states the delay.
pub(super) async fn announce_new_card(transaction: &mut WriteTransaction, user_id: Id, label: &str) -> ApiResult<()> {
    let now = transaction.now;
    let status = security::get_status(transaction.connection(), user_id, now).await?;
    let template = if status.is_allowlist_enforced() { "allowlist_card_added" } else { "card_added" };
    mail::enqueue_template(transaction, user_id, template, &vec![("card", label.into())]).await
}
