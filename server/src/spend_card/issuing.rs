//! Calls to the issuer. Applications and closures are recorded first, and a job repeats each until it is answered.

use std::time::Duration;

use futures_util::{StreamExt, stream};

use super::{card::SpendCardStatus, notify_cardholder};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    providers::{ApplicationStatus, CardApplication, CardIssuer, IssuedCard},
    state::AppState,
    time::Timestamp,
};

const ISSUER_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_CONCURRENT_CALLS: usize = 8;

struct AwaitingCard {
    id: Id,
    user_id: Id,
    issuer_card_id: Option<String>,
    created_at: Timestamp,
}

pub async fn sync_spend_cards(state: AppState) -> ApiResult<()> {
    let Some(issuer) = state.providers.card_issuer.as_deref() else { return Ok(()) };
    let cards = sqlx::query_as!(
        AwaitingCard,
        r#"SELECT id AS "id!: Id", user_id, issuer_card_id, created_at FROM spend_cards WHERE awaits_issuer"#
    )
    .fetch_all(state.readers())
    .await?;
    let state = &state;
    let sync_one = |card: AwaitingCard| async move {
        if let Err(error) = sync_card(state, issuer, &card).await {
            tracing::warn!(card_id = %card.id, %error, "card is not synchronised with its issuer yet");
        }
    };
    stream::iter(cards).for_each_concurrent(MAX_CONCURRENT_CALLS, sync_one).await;
    Ok(())
}

/// Bounds a call to the issuer. Its error is logged here, because it can hold the issuer's own details.
pub async fn call_issuer<T>(call: impl Future<Output = anyhow::Result<T>>) -> ApiResult<T> {
    let cause = match tokio::time::timeout(ISSUER_TIMEOUT, call).await {
        Ok(Ok(answer)) => return Ok(answer),
        Ok(Err(error)) => error,
        Err(timeout) => timeout.into(),
    };
    tracing::warn!(%cause, "card issuer call failed");
    Err(ApiError::unavailable("card_issuer_unavailable", "the card issuer did not answer"))
}

async fn sync_card(state: &AppState, issuer: &dyn CardIssuer, card: &AwaitingCard) -> ApiResult<()> {
    // An issued card awaits the issuer only after it was closed.
    if let Some(issuer_card_id) = &card.issuer_card_id {
        call_issuer(issuer.close_card(issuer_card_id)).await?;
        let mut transaction = state.begin_write().await?;
        sqlx::query!("UPDATE spend_cards SET awaits_issuer = FALSE WHERE id = ?", card.id)
            .execute(transaction.connection())
            .await?;
        return transaction.commit().await;
    }
    let application = CardApplication {
        idempotency_key: format!("spend-card-{}", card.id),
        user_id: card.user_id,
        applied_at: card.created_at,
    };
    match call_issuer(issuer.apply(&application)).await? {
        ApplicationStatus::Pending => Ok(()),
        ApplicationStatus::Issued(issued_card) => store_issued_card(state, card, issued_card).await,
        ApplicationStatus::Declined => store_refusal(state, card).await,
    }
}

/// A card that was closed during its application stays closed, and the next run closes it at the issuer.
async fn store_issued_card(state: &AppState, card: &AwaitingCard, issued_card: IssuedCard) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    let status = sqlx::query_scalar!(
        r#"UPDATE spend_cards SET issuer_card_id = ?, last4 = ?, exp_month = ?, exp_year = ?,
               status = iif(status = 'applied', 'active', status), awaits_issuer = (status = 'closed')
           WHERE id = ? RETURNING status AS "status: SpendCardStatus""#,
        issued_card.id,
        issued_card.last4,
        issued_card.exp_month,
        issued_card.exp_year,
        card.id
    )
    .fetch_one(transaction.connection())
    .await?;
    if status == SpendCardStatus::Active {
        let arguments = vec![("last4", issued_card.last4.into())];
        notify_cardholder(&mut transaction, card.user_id, "card_issued", arguments).await?;
    }
    transaction.commit().await
}

async fn store_refusal(state: &AppState, card: &AwaitingCard) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    let status = sqlx::query_scalar!(
        r#"UPDATE spend_cards SET status = iif(status = 'applied', 'declined', status), awaits_issuer = FALSE
           WHERE id = ? RETURNING status AS "status: SpendCardStatus""#,
        card.id
    )
    .fetch_one(transaction.connection())
    .await?;
    if status == SpendCardStatus::Declined {
        notify_cardholder(&mut transaction, card.user_id, "card_application_declined", Vec::new()).await?;
    }
    transaction.commit().await
}
