//! Ends everything that acts for an account, and erases the data that need not be retained.

use crate::{
    alerts, api_keys, auth, error::ApiResult, id::Id, mail, recurring, spend_card, support,
    transaction::WriteTransaction, users::User,
};

pub async fn erase_account(transaction: &mut WriteTransaction, user: &User) -> ApiResult<()> {
    alerts::delete_user_alerts(transaction, user.id).await?;
    recurring::delete_user_plans(transaction, user.id).await?;
    spend_card::close_user_card(transaction, user.id).await?;
    support::close_user_thread(transaction, user.id).await?;
    api_keys::revoke_user_keys(transaction, user.id).await?;
    auth::disable_totp(transaction, user.id).await?;
    auth::end_user_sessions(transaction, user.id, None).await?;
    erase_cards(transaction, user.id).await?;
    delete_personal_rows(transaction, user).await?;

    mail::enqueue_template(transaction, user.id, "account_deleted", &Vec::new()).await?;
    // The placeholder is not a valid address, so no sign-up can take it first.
    sqlx::query!(
        "UPDATE users SET status = 'deleted', email = 'deleted-' || id, password_hash = '', email_confirmed = FALSE,
             deleted_at = ?
         WHERE id = ?",
        transaction.now,
        user.id
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// The rows stay, because payments, plans and quotes refer to them. Without a token no card can be charged.
async fn erase_cards(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payment_methods SET provider_token = '', removed_at = coalesce(removed_at, ?) WHERE user_id = ?",
        transaction.now,
        user_id
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!("UPDATE card_payments SET card_token = '' WHERE user_id = ?", user_id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

async fn delete_personal_rows(transaction: &mut WriteTransaction, user: &User) -> ApiResult<()> {
    let connection = transaction.connection();
    sqlx::query!("DELETE FROM address_book WHERE user_id = ?", user.id).execute(&mut *connection).await?;
    sqlx::query!("DELETE FROM watchlist WHERE user_id = ?", user.id).execute(&mut *connection).await?;
    sqlx::query!("DELETE FROM notifications WHERE user_id = ?", user.id).execute(&mut *connection).await?;
    sqlx::query!("DELETE FROM email_codes WHERE email = ?", user.email).execute(connection).await?;
    Ok(())
}
