//! A client for Bitcoin Core's JSON-RPC interface that never reads an amount as a float.

use std::path::PathBuf;

use rust_decimal::Decimal;
use serde::{Deserialize, Deserializer, de, de::DeserializeOwned};
use serde_json::{Value, json, value::RawValue};
use url::Url;

use crate::{GatewayError, node::build_http_client};

// Codes from Bitcoin Core's `rpc/protocol.h`.
pub const TYPE_ERROR: i32 = -3;
pub const WALLET_ERROR: i32 = -4;
/// Also the answer for an unknown transaction or block.
pub const INVALID_ADDRESS_OR_KEY: i32 = -5;
pub const WALLET_INSUFFICIENT_FUNDS: i32 = -6;
pub const VERIFY_ALREADY_IN_CHAIN: i32 = -27;

#[derive(Debug, thiserror::Error)]
#[error("{method}: {message}")]
pub struct RpcError {
    method: &'static str,
    /// `None` if the node gave no JSON-RPC answer.
    pub code: Option<i32>,
    pub message: String,
}

impl From<RpcError> for GatewayError {
    fn from(error: RpcError) -> Self {
        Self::Unavailable(error.to_string())
    }
}

#[derive(Deserialize)]
struct Response {
    result: Option<Box<RawValue>>,
    error: Option<ErrorBody>,
}

#[derive(Deserialize)]
struct ErrorBody {
    code: i32,
    message: String,
}

pub struct WalletRpc {
    client: reqwest::Client,
    url: Url,
    credentials_path: PathBuf,
}

impl WalletRpc {
    pub fn new(url: Url, credentials_path: PathBuf) -> reqwest::Result<Self> {
        Ok(Self { client: build_http_client()?, url, credentials_path })
    }

    pub async fn call<T: DeserializeOwned>(&self, method: &'static str, params: Value) -> Result<T, RpcError> {
        let build_error = |code, message| RpcError { method, code, message };
        let response = self.post(method, params).await.map_err(|message| build_error(None, message))?;
        if let Some(error) = response.error {
            return Err(build_error(Some(error.code), error.message));
        }
        serde_json::from_str(response.result.as_deref().map_or("null", RawValue::get))
            .map_err(|error| build_error(None, format!("unexpected result: {error}")))
    }

    /// Returns `None` if the node does not know the transaction, block or address that `params` names.
    pub async fn find<T: DeserializeOwned>(&self, method: &'static str, params: Value) -> Result<Option<T>, RpcError> {
        match self.call(method, params).await {
            Err(error) if error.code == Some(INVALID_ADDRESS_OR_KEY) => Ok(None),
            result => result.map(Some),
        }
    }

    async fn post(&self, method: &str, params: Value) -> Result<Response, String> {
        // Read for each call, because a node writes a new cookie file whenever it starts.
        let credentials = tokio::fs::read_to_string(&self.credentials_path)
            .await
            .map_err(|error| format!("credentials file is unreadable: {error}"))?;
        let (user, password) =
            credentials.trim().split_once(':').ok_or("credentials file does not hold user:password")?;

        let response = self
            .client
            .post(self.url.clone())
            .basic_auth(user, Some(password))
            .json(&json!({ "jsonrpc": "1.0", "id": 0, "method": method, "params": params }))
            .send()
            .await
            .map_err(|_| "no response")?;
        // JSON-RPC errors come with status 404 or 500, so the body decides.
        let status = response.status();
        response.json().await.map_err(|_| format!("HTTP status {status} without a JSON-RPC body"))
    }
}

/// Reads a JSON number from its digits.
pub fn deserialize_amount<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Decimal, D::Error> {
    let number = Box::<RawValue>::deserialize(deserializer)?;
    Decimal::from_str_exact(number.get()).map(|amount| amount.normalize()).map_err(de::Error::custom)
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn amount_keeps_digits_that_a_float_would_lose() {
        let mut deserializer = serde_json::Deserializer::from_str("8399999999.99999999");
        assert_eq!(deserialize_amount(&mut deserializer).unwrap(), dec!(8399999999.99999999));
    }
}
