//! Spares a request the database read that tells who is calling.

use std::hash::Hash;

use parking_lot::RwLock;
use rustc_hash::FxHashMap;

use crate::{database::Database, error::ApiResult};

const MAX_ENTRY_COUNT: usize = 100_000;

/// Values read from `users`, `sessions` or `api_keys`. An entry is valid only for the database's access version at which
/// it was read, so a sign-out, a freeze or a revocation takes effect at once, whichever code wrote it.
pub struct AccessCache<K, V>(RwLock<FxHashMap<K, (u64, V)>>);

impl<K, V> Default for AccessCache<K, V> {
    fn default() -> Self {
        Self(RwLock::default())
    }
}

impl<K: Eq + Hash, V: Clone> AccessCache<K, V> {
    /// Errors are not cached.
    pub async fn get_or_load(
        &self,
        database: &Database,
        key: K,
        load: impl Future<Output = ApiResult<V>>,
    ) -> ApiResult<V> {
        // Taken before the read, so that a change that commits during the read invalidates its result.
        let version = database.get_access_version();
        if let Some((_, value)) = self.0.read().get(&key).filter(|(entry_version, _)| *entry_version == version) {
            return Ok(value.clone());
        }
        // Boxed, because a query's future is large and a hit should not pay for moving it.
        let value = Box::pin(load).await?;
        let mut entries = self.0.write();
        if entries.len() >= MAX_ENTRY_COUNT {
            entries.clear();
        }
        entries.insert(key, (version, value.clone()));
        Ok(value)
    }
}
