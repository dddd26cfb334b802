use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::publish_change;
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    time::Timestamp,
    transaction::WriteTransaction,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum SpendCardStatus {
    Applied,
    /// The issuer refused the application. The user may apply again.
    Declined,
    Active,
    Frozen,
    /// The account was deleted.
    Closed,
}

/// The last four digits and the expiry are null until the card is issued.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendCard {
    pub id: Id,
    pub user_id: Id,
    pub status: SpendCardStatus,
    pub funding_symbol: String,
    pub last4: Option<String>,
    pub exp_month: Option<i64>,
    pub exp_year: Option<i64>,
    pub created_at: Timestamp,
    #[serde(skip)]
    pub issuer_card_id: Option<String>,
}

/// The user's latest card or application.
pub async fn find_card(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<Option<SpendCard>> {
    let card = sqlx::query_as!(
        SpendCard,
        r#"SELECT id AS "id!: Id", user_id, status AS "status: _", funding_symbol, last4, exp_month, exp_year,
                  created_at, issuer_card_id
           FROM spend_cards WHERE user_id = ? AND status != 'closed' ORDER BY id DESC LIMIT 1"#,
        user_id
    );
    Ok(card.fetch_optional(executor).await?)
}

/// The user's active or frozen card.
pub async fn get_issued_card(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<SpendCard> {
    let card = find_card(executor, user_id).await?.filter(|card| card.issuer_card_id.is_some());
    card.ok_or_else(|| ApiError::conflict("card_not_issued", format!("user {user_id} has no issued card")))
}

/// Records an application, which the job `sync_spend_cards` submits to the issuer.
pub async fn insert_application(
    transaction: &mut WriteTransaction,
    user_id: Id,
    funding_symbol: &str,
) -> ApiResult<SpendCard> {
    let asset = transaction.state.catalog.get_tradable_asset(funding_symbol)?;
    let card = sqlx::query_as!(
        SpendCard,
        r#"INSERT INTO spend_cards (user_id, status, funding_symbol, awaits_issuer, created_at)
           VALUES (?, 'applied', ?, TRUE, ?) ON CONFLICT DO NOTHING
           RETURNING id AS "id!: Id", user_id, status AS "status: _", funding_symbol, last4, exp_month, exp_year,
                     created_at, issuer_card_id"#,
        user_id,
        asset.symbol,
        transaction.now
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::conflict("card_exists", format!("user {user_id} has a card or an open application")))?;
    publish_change(transaction, user_id);
    Ok(card)
}

/// Stores the status and the funding coin of `card`.
pub async fn update_card(transaction: &mut WriteTransaction, card: &SpendCard) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE spend_cards SET status = ?, funding_symbol = ? WHERE id = ?",
        card.status,
        card.funding_symbol,
        card.id
    )
    .execute(transaction.connection())
    .await?;
    publish_change(transaction, card.user_id);
    Ok(())
}

/// Closes the user's card or application, if any. Spends are declined at once, and a job tells the issuer.
pub async fn close_user_card(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE spend_cards SET status = 'closed', awaits_issuer = TRUE
         WHERE user_id = ? AND status IN ('applied', 'active', 'frozen')",
        user_id
    )
    .execute(transaction.connection())
    .await?;
    publish_change(transaction, user_id);
    Ok(())
}
