use actix_web::{get, web::Query};

use super::history::{PortfolioHistory, build_history};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, ServiceConfig},
    markets::RangeQuery,
    state::AppState,
};

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_portfolio_history);
}

/// The USD value of the user's holdings over a range. The `change` of `1D` is today's change.
#[utoipa::path(params(RangeQuery), responses((status = OK, body = PortfolioHistory)))]
#[get("/portfolio/history")]
async fn get_portfolio_history(
    state: AppState,
    user: CurrentUser,
    query: Query<RangeQuery>,
) -> ApiResult<Json<PortfolioHistory>> {
    Ok(Json(build_history(&state, user.id, query.range).await?))
}
