use actix_multipart::Multipart;
use actix_web::{get, post};
use utoipa::ToSchema;

use super::{Identity, KycState, get_kyc_state, submit_identity};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, RateLimit, ServiceConfig},
    state::AppState,
    uploads::{ImageFile, UploadForm},
};

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "it only documents the form that Identity::parse reads")]
struct KycForm {
    legal_name: String,
    #[schema(format = Date)]
    date_of_birth: String,
    id_photo: ImageFile,
    selfie: ImageFile,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_kyc).service(submit_kyc);
}

#[utoipa::path(responses((status = OK, body = KycState)))]
#[get("/kyc")]
async fn get_kyc(state: AppState, user: CurrentUser) -> ApiResult<Json<KycState>> {
    Ok(Json(get_kyc_state(state.readers(), user.id).await?))
}

/// Submits an identity for review, for the first time or after a rejection.
#[utoipa::path(
    request_body(content = KycForm, content_type = "multipart/form-data"),
    responses((status = OK, body = KycState))
)]
#[post("/kyc")]
async fn submit_kyc(state: AppState, user: CurrentUser, body: Multipart) -> ApiResult<Json<KycState>> {
    state.rate_limits.check(RateLimit::UploadPerUser, user.id)?;
    let identity = Identity::parse(&UploadForm::read(body).await?, state.now())?;
    submit_identity(&state, user.id, identity).await?;
    Ok(Json(get_kyc_state(state.readers(), user.id).await?))
}
