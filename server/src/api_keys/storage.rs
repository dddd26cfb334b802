use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use sqlx::{SqliteExecutor, types::Json};
use utoipa::ToSchema;

use crate::{error::ApiResult, id::Id, stream::Topic, time::Timestamp, transaction::WriteTransaction};

pub const SECRET_PREFIX: &str = "sterna_";
/// The characters of a secret that are stored, so that its owner can recognise the key.
const VISIBLE_LENGTH: usize = SECRET_PREFIX.len() + 6;

/// `read`: balances, orders and fills. `trade`: placing and cancelling Pro orders.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApiKeyScope {
    Read,
    Trade,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
pub enum KeyKind {
    /// Acts for its user, within its scopes.
    Trader,
    /// Writes reference prices. It has no scopes, and belongs to the operator rather than to the admin who made it.
    Operator,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApiKey {
    pub id: Id,
    pub name: String,
    /// Empty for an operator key.
    #[schema(value_type = Vec<ApiKeyScope>)]
    pub scopes: Json<Vec<ApiKeyScope>>,
    /// The first characters of the secret.
    pub prefix: String,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct CreatedApiKey {
    #[serde(flatten)]
    pub key: ApiKey,
    /// The bearer token. It is returned only here.
    pub secret: String,
}

/// A secret has 256 random bits, so a fast hash protects it as well as a password hash would.
pub fn hash_secret(secret: &str) -> [u8; 32] {
    Sha256::digest(secret).into()
}

pub async fn insert_key(
    transaction: &mut WriteTransaction,
    user_id: Id,
    kind: KeyKind,
    name: String,
    scopes: Vec<ApiKeyScope>,
) -> ApiResult<CreatedApiKey> {
    let secret = format!("{SECRET_PREFIX}{}", hex::encode(rand::random::<[u8; 32]>()));
    let (prefix, secret_hash) = (secret[..VISIBLE_LENGTH].to_owned(), hash_secret(&secret));
    let id = sqlx::query_scalar!(
        r#"INSERT INTO api_keys (user_id, kind, name, scopes_json, prefix, secret_hash, created_at)
           VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        user_id,
        kind,
        name,
        serde_json::to_string(&scopes)?,
        prefix,
        secret_hash.as_slice(),
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(CreatedApiKey { key: ApiKey { id, name, scopes: Json(scopes), prefix, created_at: transaction.now }, secret })
}

/// The trader keys of `owner_id`, or the operator keys when it is `None`. Newest first.
pub async fn list_keys(executor: impl SqliteExecutor<'_>, owner_id: Option<Id>) -> ApiResult<Vec<ApiKey>> {
    let keys = sqlx::query_as!(
        ApiKey,
        r#"SELECT id AS "id!: Id", name, scopes_json AS "scopes: _", prefix, created_at FROM api_keys
           WHERE (kind = 'trader' AND user_id = ?1) OR (kind = 'operator' AND ?1 IS NULL) ORDER BY created_at DESC, +id DESC"#,
        owner_id
    )
    .fetch_all(executor)
    .await?;
    Ok(keys)
}

/// Deletes the key and closes its WebSocket connections.
pub async fn revoke_key(transaction: &mut WriteTransaction, key_id: Id) -> ApiResult<()> {
    sqlx::query!("DELETE FROM api_keys WHERE id = ?", key_id).execute(transaction.connection()).await?;
    transaction.after_commit(move |state| state.hub.disconnect(&Topic::ApiKey(key_id)));
    Ok(())
}

/// Revokes all of the user's trader keys, as a password reset or an account deletion must.
pub async fn revoke_user_keys(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    for key in list_keys(transaction.connection(), Some(user_id)).await? {
        revoke_key(transaction, key.id).await?;
    }
    Ok(())
}
