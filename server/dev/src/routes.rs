//! The `/dev` routes. docs/development.md describes them.

use actix_web::{
    get, post,
    web::{Data, Query, ServiceConfig},
};
use serde::Deserialize;
use serde_json::{Value, json};
use sterna_fakes::{Fakes, TestAccount, TestAccountOptions, create_test_account};
use sterna_server::{
    audit,
    error::{ApiError, ApiResult},
    http::Json,
    jobs,
    state::AppState,
};

#[derive(Deserialize)]
struct MailQuery {
    to: String,
}

#[derive(Deserialize)]
struct TotpQuery {
    /// Base32. The default is the secret of the staff test accounts.
    secret: Option<String>,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(audit_ledger);
    config.service(create_user);
    config.service(get_totp_code);
    config.service(list_mail);
    config.service(crate::card_spends::create_card_spend);
    config.service(crate::card_spends::create_card_refund);
    config.service(crate::clock::advance_clock);
    config.service(crate::deposits::create_deposit);
    config.service(crate::deposits::orphan_deposit);
    config.service(crate::faults::set_fault);
    config.service(crate::prices::set_price);
}

#[post("/users")]
async fn create_user(state: AppState, Json(options): Json<TestAccountOptions>) -> ApiResult<Json<TestAccount>> {
    Ok(Json(create_test_account(&state, options).await?))
}

/// Sends the outbox first, so that a caller need not wait for the job.
#[get("/mail")]
async fn list_mail(state: AppState, fakes: Data<Fakes>, query: Query<MailQuery>) -> ApiResult<Json<Value>> {
    jobs::run_job(&state, "send_due_mail").await?;
    let mail = fakes.mailer.list_mail(&query.to).into_iter();
    let items: Vec<_> = mail.map(|mail| json!({ "subject": mail.subject, "text": mail.text })).collect();
    Ok(Json(json!({ "items": items })))
}

/// The code that an authenticator app would show at the server's time.
#[get("/totp")]
async fn get_totp_code(state: AppState, query: Query<TotpQuery>) -> ApiResult<Json<Value>> {
    let secret = query.into_inner().secret.unwrap_or_else(sterna_fakes::encode_staff_totp_secret);
    let code = sterna_fakes::generate_totp_code(&secret, state.now())
        .map_err(|cause| ApiError::invalid_request(format!("secret {secret:?} is not Base32: {cause}")))?;
    Ok(Json(json!({ "code": code })))
}

#[get("/audit")]
async fn audit_ledger(state: AppState) -> ApiResult<Json<Value>> {
    Ok(Json(json!({ "violations": audit::find_violations(state.readers()).await? })))
}
