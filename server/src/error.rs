//! The API's one error type.

use std::fmt;

use actix_web::{
    HttpResponse, ResponseError,
    http::{StatusCode, header},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::i18n::{Argument, Arguments, Language, translate};

pub type ApiResult<T> = Result<T, ApiError>;

/// Long enough for any detail of ours; it only cuts a caller's own oversized value.
const MAX_DETAIL_CHARACTERS: usize = 500;

/// A refusal or failure. The user's message is the Fluent message `error-<code>`.
#[derive(Clone, Debug)]
pub struct ApiError {
    pub status: StatusCode,
    pub code: &'static str,
    /// Names the parameter and its value. For a 500 it is the cause, which is logged and never returned.
    pub detail: String,
    arguments: Arguments,
    retry_after_seconds: Option<u64>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    /// Stable, for programs.
    pub code: &'static str,
    /// For the user, in the `Accept-Language`.
    pub message: String,
    /// Technical English that names the parameter and its value.
    pub detail: String,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, detail: impl Into<String>) -> Self {
        let detail = detail.into();
        Self { status, code, detail, arguments: Vec::new(), retry_after_seconds: None }
    }

    /// 400: the request does not have the documented shape.
    pub fn invalid_request(detail: impl Into<String>) -> Self {
        Self::new(StatusCode::BAD_REQUEST, "invalid_request", detail)
    }

    /// 401: the caller is not signed in. The app answers it with a token refresh.
    pub fn unauthorized(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::UNAUTHORIZED, code, detail)
    }

    /// 403: the caller may not do this.
    pub fn forbidden(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, detail)
    }

    /// 404, also for a resource that belongs to another user.
    pub fn not_found(resource: &str, id: impl fmt::Display) -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", format!("{resource} {id} does not exist"))
    }

    /// 409: the resource's current state rules the request out.
    pub fn conflict(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, detail)
    }

    /// 422: a value breaks a rule.
    pub fn unprocessable(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, detail)
    }

    /// 503: the same request can succeed later.
    pub fn unavailable(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code, detail)
    }

    /// 503: the operator has not set up `provider`.
    pub fn provider_not_configured(provider: &str) -> Self {
        Self::unavailable("provider_not_configured", format!("no {provider} is configured"))
    }

    /// 500: a fault of the server.
    pub fn internal(cause: impl fmt::Display) -> Self {
        Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal_error", format!("{cause:#}"))
    }

    pub fn with_argument(mut self, name: &'static str, value: impl Into<Argument>) -> Self {
        self.arguments.push((name, value.into()));
        self
    }

    pub fn with_retry_after(mut self, seconds: u64) -> Self {
        self.retry_after_seconds = Some(seconds);
        self
    }

    pub fn to_body(&self, language: Language) -> ErrorBody {
        let detail = match self.status {
            StatusCode::INTERNAL_SERVER_ERROR => "the cause is in the server log".to_owned(),
            _ => self.detail.chars().take(MAX_DETAIL_CHARACTERS).collect(),
        };
        let message = translate(language, &format!("error-{}", self.code), &self.arguments);
        ErrorBody { code: self.code, message, detail }
    }

    pub fn to_response(&self, language: Language) -> HttpResponse {
        let mut response = HttpResponse::build(self.status);
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(self.to_body(language))
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}: {}", self.code, self.detail)
    }
}

impl std::error::Error for ApiError {}

/// The body is added by `http::middleware::render_errors`, which knows the request's language.
impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        HttpResponse::new(self.status)
    }
}

macro_rules! convert_to_internal_error {
    ($($cause:ty),+) => {$(
        impl From<$cause> for ApiError {
            fn from(cause: $cause) -> Self {
                Self::internal(cause)
            }
        }
    )+};
}

convert_to_internal_error!(anyhow::Error, serde_json::Error, sqlx::Error, std::io::Error, tokio::task::JoinError);
