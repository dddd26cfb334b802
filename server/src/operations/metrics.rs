//! Prometheus metrics, on a listener of their own so that the public proxy never exposes them.

use std::{net::SocketAddr, time::Duration};

use actix_web::{App, HttpResponse, HttpServer, dev::Server, http::StatusCode, web};
use anyhow::Context;
use prometheus::{HistogramOpts, HistogramVec, IntCounterVec, IntGauge, Opts, Registry, TEXT_FORMAT, TextEncoder};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

pub struct Metrics {
    registry: Registry,
    request_durations: HistogramVec,
    job_runs: IntCounterVec,
    pub stream_connections: IntGauge,
    queued_mail: IntGauge,
    unsettled_card_payments: IntGauge,
    stale_prices: IntGauge,
}

impl Metrics {
    pub fn new() -> prometheus::Result<Self> {
        let registry = Registry::new_custom(Some("sterna".to_owned()), None)?;
        let register_gauge = |name: &str, help: &str| -> prometheus::Result<IntGauge> {
            let gauge = IntGauge::new(name, help)?;
            registry.register(Box::new(gauge.clone()))?;
            Ok(gauge)
        };
        let request_durations = HistogramVec::new(
            HistogramOpts::new("http_request_duration_seconds", "Time from a request's headers to its response"),
            &["route", "status"],
        )?;
        let job_runs =
            IntCounterVec::new(Opts::new("job_runs_total", "Finished runs of each job"), &["job", "outcome"])?;
        registry.register(Box::new(request_durations.clone()))?;
        registry.register(Box::new(job_runs.clone()))?;
        Ok(Self {
            request_durations,
            job_runs,
            stream_connections: register_gauge("stream_connections", "Open WebSocket connections")?,
            queued_mail: register_gauge("queued_mail", "Mail in the outbox")?,
            unsettled_card_payments: register_gauge("unsettled_card_payments", "Card payments still being reconciled")?,
            stale_prices: register_gauge("stale_prices", "Tradable coins without a price from the last 30 s")?,
            registry,
        })
    }

    /// `route` is a route's pattern, never a path, so that callers cannot create new series.
    pub fn record_request(&self, route: &str, status: StatusCode, duration: Duration) {
        self.request_durations.with_label_values(&[route, status.as_str()]).observe(duration.as_secs_f64());
    }

    pub fn record_job_run(&self, job_name: &str, has_succeeded: bool) {
        self.job_runs.with_label_values(&[job_name, if has_succeeded { "success" } else { "failure" }]).inc();
    }
}

pub fn bind_metrics_server(state: AppState, address: SocketAddr) -> anyhow::Result<(Server, SocketAddr)> {
    let server =
        HttpServer::new(move || App::new().app_data(state.clone()).route("/metrics", web::get().to(get_metrics)))
            .workers(1)
            .disable_signals()
            .bind(address)
            .with_context(|| format!("cannot listen on {address}"))?;
    let bound_address = server.addrs()[0];
    Ok((server.run(), bound_address))
}

async fn get_metrics(state: AppState) -> ApiResult<HttpResponse> {
    let counts = sqlx::query!(
        r#"SELECT (SELECT count(*) FROM mail_outbox) AS "mail!: i64",
                  (SELECT count(*) FROM card_payments WHERE next_check_at IS NOT NULL) AS "payments!: i64""#
    )
    .fetch_one(state.readers())
    .await?;
    let assets = state.catalog.list_assets();
    let stale_assets = assets
        .iter()
        .filter(|asset| asset.tradable && state.prices.get_fresh_price(&asset.symbol, state.now()).is_err());

    let metrics = &state.metrics;
    metrics.queued_mail.set(counts.mail);
    metrics.unsettled_card_payments.set(counts.payments);
    metrics.stale_prices.set(stale_assets.count() as i64);
    let text = TextEncoder::new().encode_to_string(&metrics.registry.gather()).map_err(ApiError::internal)?;
    Ok(HttpResponse::Ok().content_type(TEXT_FORMAT).body(text))
}
