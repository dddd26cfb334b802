//! `POST /dev/faults`: makes the API fail or stall.

use std::time::Duration;

use actix_web::{
    body::BoxBody,
    dev::{ServiceRequest, ServiceResponse},
    http::StatusCode,
    middleware::Next,
    post,
    web::Data,
};
use parking_lot::Mutex;
use serde::{Deserialize, Serialize};
use sterna_server::{
    error::{ApiError, ApiResult},
    http::Json,
};

#[derive(Clone, Copy, Default, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Fault {
    status: Option<u16>,
    delay_ms: Option<u64>,
}

pub type CurrentFault = Mutex<Fault>;

#[post("/faults")]
pub async fn set_fault(current_fault: Data<CurrentFault>, Json(fault): Json<Fault>) -> ApiResult<Json<Fault>> {
    if let Some(status) = fault.status.filter(|status| !(400..600).contains(status)) {
        return Err(ApiError::invalid_request(format!("status must be from 400 to 599, got {status}")));
    }
    *current_fault.lock() = fault;
    Ok(Json(fault))
}

pub async fn inject_fault(
    current_fault: Data<CurrentFault>,
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    let fault = *current_fault.lock();
    if let Some(delay_ms) = fault.delay_ms {
        tokio::time::sleep(Duration::from_millis(delay_ms)).await;
    }
    match fault.status.and_then(|status| StatusCode::from_u16(status).ok()) {
        Some(status) => Ok(request.error_response(ApiError::new(status, "internal_error", "injected by /dev/faults"))),
        None => next.call(request).await,
    }
}
