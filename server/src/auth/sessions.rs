use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{attempts::delete_expired_attempts, email_codes::delete_expired_codes};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    state::AppState,
    stream::{self, Topic},
    transaction::WriteTransaction,
    users::{self, User},
};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
pub const REFRESH_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(60);
const PRUNE_BATCH_SIZE: i64 = 500;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionTokens {
    /// Lasts 15 minutes.
    pub access_token: String,
    /// Lasts 60 days. A refresh replaces it.
    pub refresh_token: String,
    pub user: User,
    #[serde(skip)]
    pub session_id: Id,
}

pub async fn start_session(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<SessionTokens> {
    let token_id = Uuid::new_v4().to_string();
    let session_id = sqlx::query_scalar!(
        r#"INSERT INTO sessions (user_id, current_token_id, created_at, refreshed_at) VALUES (?1, ?2, ?3, ?3)
           RETURNING id AS "id!: Id""#,
        user_id,
        token_id,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    issue_tokens(transaction, user_id, session_id, &token_id).await
}

/// Replaces a refresh token.
///
/// The previous token stays usable until its successor is used, because the response that carried the successor
/// may have been lost. Using it again replaces that successor. So when two parties hold a session's tokens, one of
/// them soon presents a token that is neither current nor previous, which ends the session.
pub async fn refresh_session(state: &AppState, refresh_token: &str) -> ApiResult<SessionTokens> {
    let claims = state.token_keys.refresh.verify(refresh_token, state.now())?;
    let token_id = Uuid::new_v4().to_string();
    let mut transaction = state.begin_write().await?;
    let user_id = sqlx::query_scalar!(
        r#"UPDATE sessions SET previous_token_id = ?1, current_token_id = ?2, refreshed_at = ?3
           WHERE id = ?4 AND ?1 IN (current_token_id, previous_token_id)
           RETURNING user_id AS "user_id: Id""#,
        claims.jti,
        token_id,
        transaction.now,
        claims.sid
    )
    .fetch_optional(transaction.connection())
    .await?;

    let Some(user_id) = user_id else {
        end_session(&mut transaction, claims.sid).await?;
        transaction.commit().await?;
        return Err(ApiError::unauthorized("unauthorized", "refreshToken was replaced or its session has ended"));
    };
    let tokens = issue_tokens(&mut transaction, user_id, claims.sid, &token_id).await?;
    transaction.commit().await?;
    Ok(tokens)
}

/// Invalidates the session's tokens and closes its WebSocket connections.
pub async fn end_session(transaction: &mut WriteTransaction, session_id: Id) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = ?", session_id).execute(transaction.connection()).await?;
    transaction.after_commit(move |state| state.hub.disconnect(&Topic::Session(session_id)));
    Ok(())
}

/// Ends every session of the user except `kept_session_id`, and forgets the other devices.
pub async fn end_user_sessions(
    transaction: &mut WriteTransaction,
    user_id: Id,
    kept_session_id: Option<Id>,
) -> ApiResult<()> {
    let session_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM sessions WHERE user_id = ? AND id IS NOT ?"#,
        user_id,
        kept_session_id
    )
    .fetch_all(transaction.connection())
    .await?;
    for session_id in session_ids {
        end_session(transaction, session_id).await?;
    }
    sqlx::query!(
        "DELETE FROM known_devices
         WHERE user_id = ? AND device_digest IS NOT (SELECT device_digest FROM sessions WHERE id = ?)",
        user_id,
        kept_session_id
    )
    .execute(transaction.connection())
    .await?;
    stream::publish_change(transaction, user_id, "sessions");
    Ok(())
}

/// Deletes sessions whose refresh token has expired, expired mailed codes, and failed attempts that no longer count.
pub async fn prune_expired_credentials(state: AppState) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    let session_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM sessions WHERE refreshed_at <= ? LIMIT ?"#,
        transaction.now - REFRESH_TOKEN_LIFETIME,
        PRUNE_BATCH_SIZE
    )
    .fetch_all(transaction.connection())
    .await?;
    for session_id in session_ids {
        end_session(&mut transaction, session_id).await?;
    }
    delete_expired_codes(&mut transaction).await?;
    delete_expired_attempts(&mut transaction).await?;
    transaction.commit().await
}

async fn issue_tokens(
    transaction: &mut WriteTransaction,
    user_id: Id,
    session_id: Id,
    token_id: &str,
) -> ApiResult<SessionTokens> {
    let user = users::get_user(transaction.connection(), user_id).await?;
    let keys = &transaction.state.token_keys;
    Ok(SessionTokens {
        access_token: keys.access.sign(session_id, token_id, transaction.now + ACCESS_TOKEN_LIFETIME)?,
        refresh_token: keys.refresh.sign(session_id, token_id, transaction.now + REFRESH_TOKEN_LIFETIME)?,
        user,
        session_id,
    })
}
