//! Reads the log that [`crate::staff_log`] writes.

use actix_web::{get, web::Query};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::{IntoParams, ToSchema};

use crate::{
    error::ApiResult,
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    id::Id,
    state::AppState,
    time::Timestamp,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AuditFilter {
    /// Only the entries on this target, such as `user:42`.
    target: Option<String>,
    /// Comma-separated actions whose entries count as matches of `search`.
    actions: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditEntry {
    id: Id,
    staff_email: String,
    /// Such as `user.freeze`.
    action: String,
    /// Such as `user:42` or `asset:BTC`.
    target: String,
    /// The account's e-mail address, when the target is a user or a staff member.
    target_email: Option<String>,
    before: Value,
    after: Value,
    created_at: Timestamp,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_audit_entries);
}

/// What staff did, newest first. `search` covers who, the action and the target.
#[utoipa::path(params(AuditFilter, SearchQuery, PageQuery), responses((status = OK, body = Page<AuditEntry>)))]
#[get("/audit-log")]
async fn list_audit_entries(
    state: AppState,
    filter: Query<AuditFilter>,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<AuditEntry>>> {
    let entries = sqlx::query_as!(
        AuditEntry,
        r#"SELECT staff_log.id AS "id!: Id", staff.email AS staff_email, action, target,
                  subject.email AS "target_email?", before_json AS "before: Value", after_json AS "after: Value",
                  staff_log.created_at
           FROM staff_log JOIN users AS staff ON staff.id = staff_id
           LEFT JOIN users AS subject ON subject.id = CASE
               WHEN target GLOB 'user:*' OR target GLOB 'staff:*' THEN substr(target, instr(target, ':') + 1)
           END
           WHERE staff_log.id < ? AND target = coalesce(?, target)
               AND (instr(lower(concat_ws(' ', staff.email, action, target, subject.email)), ?)
                   OR instr(',' || ? || ',', ',' || action || ','))
           ORDER BY staff_log.id DESC LIMIT ?"#,
        page.get_before_id()?,
        filter.target,
        search.get_term(),
        filter.actions,
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(entries, |entry| entry.id)))
}
