//! What handlers and jobs share.

use std::{
    future::{Ready, ready},
    ops::Deref,
    sync::Arc,
};

use actix_web::{FromRequest, HttpRequest, dev::Payload};
use sqlx::SqlitePool;

use crate::{
    alerts::{self, AlertThresholds},
    api_keys::StoredKey,
    auth::{AccessCache, CurrentUser, TokenKeys},
    config::Config,
    countries,
    database::Database,
    error::{ApiError, ApiResult},
    http::RateLimits,
    id::Id,
    jobs::JobLocks,
    markets::{self, Catalog, PriceBoard},
    operations::{Metrics, create_private_directory},
    providers::{Providers, nodes},
    stream::Hub,
    time::Timestamp,
    trading::{self, Engine},
    transaction::WriteTransaction,
    transfers::NetworkMonitor,
};

/// A cheap handle to the running application. Handlers take it as a parameter.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub alert_thresholds: AlertThresholds,
    /// By the hash of the secret.
    pub api_key_cache: AccessCache<[u8; 32], StoredKey>,
    pub catalog: Catalog,
    pub config: Config,
    pub database: Arc<Database>,
    pub engine: Engine,
    pub hub: Hub,
    pub job_locks: JobLocks,
    pub metrics: Metrics,
    pub network_monitor: NetworkMonitor,
    pub prices: PriceBoard,
    pub providers: Providers,
    pub rate_limits: RateLimits,
    pub session_cache: AccessCache<Id, CurrentUser>,
    pub token_keys: TokenKeys,
}

impl AppState {
    /// Opens the database and loads what is held in memory.
    pub async fn open(config: Config, mut providers: Providers) -> anyhow::Result<Self> {
        let directory = &config.data_directory;
        create_private_directory(directory)?;
        let database = Arc::new(Database::open(directory).await?);
        providers.chains.extend(nodes::connect_gateways(&config.nodes, database.clone()).await?);
        let state = Self(Arc::new(Services {
            alert_thresholds: AlertThresholds::default(),
            api_key_cache: AccessCache::default(),
            catalog: Catalog::default(),
            database,
            engine: Engine::start(config.order_queue_capacity, config.order_batch_size),
            hub: Hub::default(),
            job_locks: JobLocks::default(),
            metrics: Metrics::new()?,
            network_monitor: NetworkMonitor::default(),
            prices: PriceBoard::default(),
            rate_limits: RateLimits::new(config.rate_limits),
            session_cache: AccessCache::default(),
            token_keys: TokenKeys::new(&config)?,
            config,
            providers,
        }));

        let mut transaction = state.begin_write().await?;
        countries::install_countries(&mut transaction).await?;
        markets::install_catalog(&mut transaction).await?;
        transaction.commit().await?;
        markets::restore_prices(&state).await?;
        alerts::restore_thresholds(&state).await?;
        trading::restore_markets(&state).await?;
        Ok(state)
    }

    pub fn now(&self) -> Timestamp {
        self.providers.clock.now()
    }

    /// The read-only connections. They see committed data only.
    pub fn readers(&self) -> &SqlitePool {
        &self.database.readers
    }

    /// Waits for the write connection. Calling it while holding a transaction deadlocks.
    pub async fn begin_write(&self) -> ApiResult<WriteTransaction> {
        WriteTransaction::begin(self).await
    }

    pub fn from_http_request(request: &HttpRequest) -> &Self {
        request.app_data().expect("build_server registers AppState")
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}

impl FromRequest for AppState {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(Self::from_http_request(request).clone()))
    }
}
