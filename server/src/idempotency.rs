//! Makes a repeated request return its first result instead of moving money again.

use std::{
    collections::BTreeMap,
    future::{Ready, ready},
};

use actix_web::{FromRequest, HttpRequest, dev::Payload};
use serde::{Serialize, de::DeserializeOwned};
use sha2::{Digest, Sha256};
use utoipa::{
    IntoParams, PartialSchema,
    openapi::path::{Parameter, ParameterBuilder, ParameterIn},
};

use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    transaction::WriteTransaction,
};

const HEADER_NAME: &str = "Idempotency-Key";
const MAX_KEY_LENGTH: usize = 64;

/// The request's `Idempotency-Key` header. List it in the route's `params`.
pub struct IdempotencyKey {
    key: Option<String>,
    path: String,
}

/// A key bound to its user and to the content of the request.
#[derive(Clone, Debug)]
pub struct IdempotentRequest {
    pub key: Option<String>,
    pub user_id: Id,
    pub request_hash: [u8; 32],
}

impl IdempotencyKey {
    pub fn bind(self, user_id: Id, body: &impl Serialize) -> ApiResult<IdempotentRequest> {
        let request_hash = Sha256::digest(serde_json::to_vec(&(self.path, body))?).into();
        Ok(IdempotentRequest { key: self.key, user_id, request_hash })
    }

    fn parse(request: &HttpRequest) -> ApiResult<Self> {
        let header = request.headers().get(HEADER_NAME);
        let key = header.map(|value| String::from_utf8_lossy(value.as_bytes()).into_owned());
        if let Some(length) = key.as_ref().map(|key| key.chars().count())
            && !(1..=MAX_KEY_LENGTH).contains(&length)
        {
            return Err(ApiError::invalid_request(format!(
                "{HEADER_NAME} must have 1 to {MAX_KEY_LENGTH} characters, got {length}"
            )));
        }
        Ok(Self { key, path: request.path().to_owned() })
    }
}

impl IdempotentRequest {
    /// The stored result when this request is a repeat. Call it first in the transaction.
    pub async fn find_result<T: DeserializeOwned>(&self, transaction: &mut WriteTransaction) -> ApiResult<Option<T>> {
        let Some(key) = &self.key else { return Ok(None) };
        let row = sqlx::query!(
            "SELECT request_hash, result_json FROM idempotency_keys WHERE key = ? AND user_id = ?",
            key,
            self.user_id
        )
        .fetch_optional(transaction.connection())
        .await?;
        let Some(row) = row else { return Ok(None) };
        self.check_same_request(&row.request_hash)?;
        Ok(Some(serde_json::from_str(&row.result_json)?))
    }

    /// Stores `result` in the transaction that produced it.
    pub async fn store_result(&self, transaction: &mut WriteTransaction, result: &impl Serialize) -> ApiResult<()> {
        let Some(key) = &self.key else { return Ok(()) };
        sqlx::query!(
            "INSERT INTO idempotency_keys (key, user_id, request_hash, result_json, created_at)
             VALUES (?, ?, ?, ?, ?)",
            key,
            self.user_id,
            self.request_hash.as_slice(),
            serde_json::to_string(result)?,
            transaction.now
        )
        .execute(transaction.connection())
        .await?;
        Ok(())
    }

    /// Refuses a key that was first used for a request with the hash `first_hash` and other content.
    pub fn check_same_request(&self, first_hash: &[u8]) -> ApiResult<()> {
        if first_hash == self.request_hash {
            return Ok(());
        }
        let key = self.key.as_deref().unwrap_or_default();
        let detail = format!("{HEADER_NAME} {key:?} was used for a different request");
        Err(ApiError::conflict("idempotency_key_reused", detail))
    }
}

/// [`IdempotentRequest::find_result`] and [`IdempotentRequest::store_result`] for many requests, one statement each.
pub struct IdempotencyBatch {
    /// By key and user.
    results: BTreeMap<(String, Id), StoredResult>,
}

struct StoredResult {
    request_hash: Vec<u8>,
    json: String,
    is_new: bool,
}

impl IdempotencyBatch {
    pub async fn load(transaction: &mut WriteTransaction, requests: &[&IdempotentRequest]) -> ApiResult<Self> {
        let keys: Vec<_> =
            requests.iter().filter_map(|request| Some((request.key.as_ref()?, request.user_id.0))).collect();
        let rows = sqlx::query!(
            "SELECT stored.key, user_id, request_hash, result_json FROM jsonb_each(?)
             CROSS JOIN idempotency_keys AS stored ON stored.key = value ->> 0 AND user_id = value ->> 1",
            serde_json::to_string(&keys)?
        )
        .fetch_all(transaction.connection())
        .await?;
        let results = rows.into_iter().map(|row| {
            let result = StoredResult { request_hash: row.request_hash, json: row.result_json, is_new: false };
            ((row.key, Id(row.user_id)), result)
        });
        Ok(Self { results: results.collect() })
    }

    /// Also finds a result that was added to this batch.
    pub fn find_result<T: DeserializeOwned>(&self, request: &IdempotentRequest) -> ApiResult<Option<T>> {
        let result = request.key.clone().and_then(|key| self.results.get(&(key, request.user_id)));
        let Some(result) = result else { return Ok(None) };
        request.check_same_request(&result.request_hash)?;
        Ok(Some(serde_json::from_str(&result.json)?))
    }

    pub fn add_result(&mut self, request: &IdempotentRequest, result: &impl Serialize) -> ApiResult<()> {
        if let Some(key) = request.key.clone() {
            let (request_hash, json) = (request.request_hash.to_vec(), serde_json::to_string(result)?);
            self.results.insert((key, request.user_id), StoredResult { request_hash, json, is_new: true });
        }
        Ok(())
    }

    pub async fn write(self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        let rows: Vec<_> = (self.results.iter())
            .filter(|(_, result)| result.is_new)
            .map(|((key, user_id), result)| (key, user_id.0, hex::encode(&result.request_hash), &result.json))
            .collect();
        sqlx::query!(
            "INSERT INTO idempotency_keys (key, user_id, request_hash, result_json, created_at)
             SELECT value ->> 0, value ->> 1, unhex(value ->> 2), value ->> 3, ? FROM jsonb_each(?)",
            transaction.now,
            serde_json::to_string(&rows)?
        )
        .execute(transaction.connection())
        .await?;
        Ok(())
    }
}

impl FromRequest for IdempotencyKey {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Self::parse(request))
    }
}

impl IntoParams for IdempotencyKey {
    fn into_params(_: impl Fn() -> Option<ParameterIn>) -> Vec<Parameter> {
        let parameter = ParameterBuilder::new()
            .name(HEADER_NAME)
            .parameter_in(ParameterIn::Header)
            .description(Some("Up to 64 characters. A repeat returns the first result."))
            .schema(Some(String::schema()));
        vec![parameter.build()]
    }
}
