//! Durable state of the node adapters: addresses, scan positions and signed transactions.

use std::sync::Arc;

use async_trait::async_trait;
use serde::{Serialize, de::DeserializeOwned};

use crate::GatewayError;

/// A key-value store of JSON documents. It never receives a private key.
#[async_trait]
pub trait ChainStore: Send + Sync {
    async fn get(&self, scope: &str, key: &str) -> anyhow::Result<Option<String>>;

    /// Returns the values whose keys start with `prefix`, ordered by key.
    async fn list(&self, scope: &str, prefix: &str) -> anyhow::Result<Vec<String>>;

    /// Applies all `changes` in order or none, and returns once they are durable.
    async fn write(&self, scope: &str, changes: Vec<Change>) -> anyhow::Result<()>;
}

pub struct Change {
    pub key: String,
    /// `None` deletes the key.
    pub value: Option<String>,
}

impl Change {
    pub(crate) fn put(key: impl Into<String>, value: &impl Serialize) -> Self {
        let json = serde_json::to_string(value).expect("adapter state has only string map keys");
        Self { key: key.into(), value: Some(json) }
    }

    pub(crate) fn delete(key: impl Into<String>) -> Self {
        Self { key: key.into(), value: None }
    }
}

/// Typed access to one scope of a [`ChainStore`].
pub(crate) struct ScopedStore {
    store: Arc<dyn ChainStore>,
    scope: &'static str,
}

impl ScopedStore {
    pub fn new(store: Arc<dyn ChainStore>, scope: &'static str) -> Self {
        Self { store, scope }
    }

    pub async fn get<T: DeserializeOwned>(&self, key: &str) -> Result<Option<T>, GatewayError> {
        let value = self.store.get(self.scope, key).await.map_err(to_gateway_error)?;
        value.as_deref().map(parse_value).transpose()
    }

    pub async fn list<T: DeserializeOwned>(&self, prefix: &str) -> Result<Vec<T>, GatewayError> {
        let values = self.store.list(self.scope, prefix).await.map_err(to_gateway_error)?;
        values.iter().map(|value| parse_value(value)).collect()
    }

    pub async fn write(&self, changes: Vec<Change>) -> Result<(), GatewayError> {
        if changes.is_empty() {
            return Ok(());
        }
        self.store.write(self.scope, changes).await.map_err(to_gateway_error)
    }
}

fn parse_value<T: DeserializeOwned>(json: &str) -> Result<T, GatewayError> {
    serde_json::from_str(json).map_err(|error| to_gateway_error(error.into()))
}

fn to_gateway_error(error: anyhow::Error) -> GatewayError {
    GatewayError::Unavailable(format!("chain state storage failed: {error:#}"))
}
