//! Keeps the adapters' state in the ledger's database, so that one backup covers both.

use std::sync::Arc;

use async_trait::async_trait;
use sterna_chains::store::{ChainStore, Change};

use crate::database::Database;

pub struct SqliteChainStore(pub Arc<Database>);

#[async_trait]
impl ChainStore for SqliteChainStore {
    async fn get(&self, scope: &str, key: &str) -> anyhow::Result<Option<String>> {
        let query = sqlx::query_scalar!("SELECT value FROM chain_state WHERE scope = ? AND key = ?", scope, key);
        Ok(query.fetch_optional(&self.0.readers).await?)
    }

    async fn list(&self, scope: &str, prefix: &str) -> anyhow::Result<Vec<String>> {
        let upper_bound = format!("{prefix}{}", char::MAX);
        let query = sqlx::query_scalar!(
            "SELECT value FROM chain_state WHERE scope = ? AND key >= ? AND key < ? ORDER BY key",
            scope,
            prefix,
            upper_bound
        );
        Ok(query.fetch_all(&self.0.readers).await?)
    }

    async fn write(&self, scope: &str, changes: Vec<Change>) -> anyhow::Result<()> {
        let (mut transaction, _write_guard) = self.0.begin_immediate().await?;
        for Change { key, value } in changes {
            match value {
                Some(value) => {
                    sqlx::query!("REPLACE INTO chain_state (scope, key, value) VALUES (?, ?, ?)", scope, key, value)
                        .execute(&mut *transaction)
                        .await?
                }
                None => {
                    sqlx::query!("DELETE FROM chain_state WHERE scope = ? AND key = ?", scope, key)
                        .execute(&mut *transaction)
                        .await?
                }
            };
        }
        Ok(transaction.commit().await?)
    }
}
