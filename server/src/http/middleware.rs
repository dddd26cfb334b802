//! Middleware that wraps every route.

use std::time::Instant;

use actix_web::{
    body::BoxBody,
    dev::{ServiceRequest, ServiceResponse},
    http::{
        StatusCode,
        header::{HeaderName, HeaderValue},
    },
    middleware::Next,
};
use tracing::Instrument;
use uuid::Uuid;

use super::{RateLimit, get_client_address};
use crate::{error::ApiError, i18n::Language, state::AppState};

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

/// The limit on all requests from one address. Routes add stricter ones of their own.
pub async fn limit_request_rate(
    state: AppState,
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    match state.rate_limits.check(RateLimit::RequestPerAddress, get_client_address(request.request())) {
        Ok(()) => next.call(request).await,
        Err(error) => Ok(request.error_response(error)),
    }
}

/// Gives every error, Actix Web's own included, the API's error body in the request's language.
pub async fn render_errors(request: ServiceRequest, next: Next<BoxBody>) -> actix_web::Result<ServiceResponse> {
    let response = next.call(request).await?;
    let Some(cause) = response.response().error() else { return Ok(response) };
    let error = match (cause.as_error::<ApiError>(), response.status()) {
        (Some(error), _) => error.clone(),
        (None, StatusCode::NOT_FOUND) => ApiError::not_found("path", response.request().path()),
        (None, status @ StatusCode::PAYLOAD_TOO_LARGE) => ApiError::new(status, "request_too_large", cause.to_string()),
        (None, status) if status.is_client_error() => ApiError::invalid_request(cause.to_string()),
        (None, _) => ApiError::internal(cause),
    };
    if error.status == StatusCode::INTERNAL_SERVER_ERROR {
        tracing::error!(cause = error.detail, "request failed");
    }
    let language = Language::from_request(response.request());
    Ok(response.into_response(error.to_response(language)))
}

/// Logs a request under a new request id. Only the route's pattern is logged: paths and queries can hold personal data.
pub async fn log_request(request: ServiceRequest, next: Next<BoxBody>) -> actix_web::Result<ServiceResponse> {
    let request_id = Uuid::new_v4().to_string();
    let started_at = Instant::now();
    let span = tracing::error_span!("request", request_id);
    let mut response = next.call(request).instrument(span).await?;
    let route = response.request().match_pattern().unwrap_or_else(|| "unmatched".to_owned());
    let duration = started_at.elapsed();
    AppState::from_http_request(response.request()).metrics.record_request(&route, response.status(), duration);
    tracing::info!(
        request_id,
        method = %response.request().method(),
        route,
        status = response.status().as_u16(),
        duration_us = duration.as_micros() as u64,
        "request answered"
    );
    response.headers_mut().insert(REQUEST_ID_HEADER, HeaderValue::from_str(&request_id)?);
    Ok(response)
}
