//! Builds and runs the server, the same way for production, dev and tests.

use std::{
    net::{SocketAddr, TcpListener},
    time::Duration,
};

use actix_cors::Cors;
use actix_web::{
    App, HttpRequest, HttpResponse, HttpServer,
    dev::Server,
    http::header,
    middleware::{DefaultHeaders, from_fn},
    web,
};
use anyhow::Context;
use tokio::{
    signal::unix::{SignalKind, signal},
    time::timeout,
};

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
    http::{MAX_JSON_BYTES, ServiceConfig, middleware},
    jobs, markets, operations,
    providers::Providers,
    routes::configure_routes,
    staff,
    state::AppState,
};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
/// The standard library's 128 would drop connections when every client returns after a restart.
const CONNECTION_BACKLOG: i32 = 4096;

pub struct Application {
    pub state: AppState,
    pub address: SocketAddr,
    /// Answers requests once it is awaited or spawned.
    pub server: Server,
}

pub async fn build_server(config: Config, providers: Providers) -> anyhow::Result<Application> {
    bind_server(AppState::open(config, providers).await?, configure_api)
}

/// Binds a server whose routes `configure` registers. It adds the API by calling [`configure_api`].
pub fn bind_server(
    state: AppState,
    configure: impl Fn(&mut web::ServiceConfig) + Clone + Send + 'static,
) -> anyhow::Result<Application> {
    let listener = bind_listener(&state.config)?;
    let address = listener.local_addr()?;
    let worker_state = state.clone();
    let mut server = HttpServer::new(move || {
        // Credentials are bearer tokens and never cookies, so another origin gains nothing by calling.
        let cors = Cors::default()
            .allow_any_origin()
            .send_wildcard()
            .allow_any_method()
            .allow_any_header()
            .expose_any_header()
            .max_age(3600);
        App::new()
            .app_data(worker_state.clone())
            .app_data(web::PayloadConfig::new(MAX_JSON_BYTES))
            .configure(|config| staff::configure_console_files(config, &worker_state.config))
            .configure(configure.clone())
            .wrap(from_fn(middleware::limit_request_rate))
            .wrap(from_fn(middleware::render_errors))
            .wrap(from_fn(middleware::log_request))
            // Otherwise a phone's HTTP cache writes balances and tokens to disk. A handler's own header is kept.
            .wrap(DefaultHeaders::new().add((header::CACHE_CONTROL, "no-store")))
            .wrap(cors)
            .default_service(web::to(refuse_unknown_route))
    })
    .tcp_nodelay(true)
    .disable_signals()
    .shutdown_timeout(SHUTDOWN_TIMEOUT.as_secs());
    if let Some(worker_count) = state.config.worker_count {
        server = server.workers(worker_count.get());
    }
    Ok(Application { state, address, server: server.listen(listener)?.run() })
}

fn bind_listener(config: &Config) -> anyhow::Result<TcpListener> {
    let address = config.listen_address;
    let listener = TcpListener::bind(address).with_context(|| format!("cannot listen on {address}"))?;
    let socket = socket2::SockRef::from(&listener);
    socket.listen(CONNECTION_BACKLOG)?;
    // Accepted sockets inherit it. Actix Web has no write timeout, so without it a client that stops reading would
    // keep its socket and its buffers for ever.
    #[cfg(target_os = "linux")]
    socket.set_tcp_user_timeout(Some(Duration::from_secs(config.send_timeout_seconds)))?;
    Ok(listener)
}

pub fn configure_api(config: &mut web::ServiceConfig) {
    configure_routes(&mut ServiceConfig::new(config));
}

async fn refuse_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    Err(ApiError::not_found("route", format!("{} {}", request.method(), request.path())))
}

impl Application {
    /// Serves requests and runs jobs. On SIGINT or SIGTERM it finishes the requests in progress and returns.
    pub async fn run_until_signal(self) -> anyhow::Result<()> {
        let Self { state, address, server } = self;
        let mut interrupt = signal(SignalKind::interrupt())?;
        let mut terminate = signal(SignalKind::terminate())?;
        if let Some(metrics_address) = state.config.metrics_address {
            tokio::spawn(operations::bind_metrics_server(state.clone(), metrics_address)?.0);
        }
        let mut scheduler = jobs::start_scheduler(&state).await?;
        let handle = server.handle();
        let mut server_task = tokio::spawn(server);
        tracing::info!(%address, "listening");

        tokio::select! {
            result = &mut server_task => return Ok(result??),
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        scheduler.shutdown().await?;
        state.hub.disconnect_all();
        handle.stop(true).await;
        markets::save_prices(state.clone()).await?;
        let _job_guards = timeout(SHUTDOWN_TIMEOUT, state.job_locks.lock_all()).await;
        state.database.close().await;
        Ok(())
    }
}
