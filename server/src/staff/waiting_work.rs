//! The size of each queue that waits for staff.

use actix_web::get;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::ApiResult,
    http::{Json, ServiceConfig},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WaitingWork {
    /// Unclaimed, in any language.
    chat_count: i64,
    identity_count: i64,
    withdrawal_count: i64,
    suspense_deposit_count: i64,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(get_waiting_work);
}

#[utoipa::path(responses((status = OK, body = WaitingWork)))]
#[get("/waiting-work")]
async fn get_waiting_work(state: AppState) -> ApiResult<Json<WaitingWork>> {
    let query = sqlx::query_as!(
        WaitingWork,
        r#"SELECT (SELECT count(*) FROM chat_threads WHERE status = 'open' AND agent_id IS NULL) AS "chat_count!: i64",
                  (SELECT count(*) FROM kyc_submissions JOIN users ON users.id = user_id
                   WHERE kyc_submissions.status = 'pending' AND users.status != 'deleted') AS "identity_count!: i64",
                  (SELECT count(*) FROM transfers WHERE status = 'pending' AND requires_approval)
                      AS "withdrawal_count!: i64",
                  (SELECT count(*) FROM transfers WHERE user_id IS NULL AND status = 'confirmed')
                      AS "suspense_deposit_count!: i64""#
    );
    Ok(Json(query.fetch_one(state.readers()).await?))
}
