//! The user's balances.

use actix_web::get;

use crate::{
    api_keys::ReadAccess,
    error::ApiResult,
    http::{Json, Page, ServiceConfig},
    ledger::{self, Balance},
    state::AppState,
};

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_balances);
}

/// Every asset that the user holds or has held. Cash has the symbol `USD`.
#[utoipa::path(responses((status = OK, body = Page<Balance>)))]
#[get("/balances")]
async fn list_balances(state: AppState, caller: ReadAccess) -> ApiResult<Json<Page<Balance>>> {
    Ok(Json(Page::complete(ledger::list_balances(state.readers(), &state.catalog, caller.user_id).await?)))
}
