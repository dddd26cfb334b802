use actix_web::{
    HttpResponse, get,
    http::header::ContentDisposition,
    web::{Path, Query},
};

use super::{ActivityFilter, ActivityItem, list::get_item, list_page, statement::stream_statement};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, Page, PageQuery, RateLimit, ServiceConfig},
    id::Id,
    state::AppState,
};

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_activity).service(download_statement).service(get_activity_item);
}

/// The user's events, newest first.
#[utoipa::path(params(ActivityFilter, PageQuery), responses((status = OK, body = Page<ActivityItem>)))]
#[get("/activity")]
async fn list_activity(
    state: AppState,
    user: CurrentUser,
    filter: Query<ActivityFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<ActivityItem>>> {
    list_page(state.readers(), user.id, &filter, &page).await.map(Json)
}

/// The same events as CSV, streamed.
#[utoipa::path(params(ActivityFilter), responses((status = OK, body = String, content_type = "text/csv")))]
#[get("/activity/statement")]
async fn download_statement(
    state: AppState,
    user: CurrentUser,
    filter: Query<ActivityFilter>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.check(RateLimit::StatementPerUser, user.id)?;
    filter.check_range()?;
    Ok(HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(ContentDisposition::attachment("sterna-statement.csv"))
        .streaming(stream_statement(state, user.id, filter.into_inner())))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = ActivityItem)))]
#[get("/activity/{id}")]
async fn get_activity_item(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<Json<ActivityItem>> {
    get_item(state.readers(), user.id, *id).await.map(Json)
}
