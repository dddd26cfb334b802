//! Reads the log that [`crate::staff_log`] writes.

use std::collections::BTreeSet;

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
    users,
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
    let actions: BTreeSet<_> = filter.actions.iter().flat_map(|actions| actions.split(',')).collect();
    let searched_user_id = users::find_searched_user_id(state.readers(), &search.get_term()).await?;
    let target = filter.target.clone().or(searched_user_id.map(|user_id| format!("user:{user_id}")));
    // Each branch of the union gives one page from an index.
    let entries = sqlx::query_as!(
        AuditEntry,
        r#"SELECT id AS "id!: Id", staff_email AS "staff_email!", action AS "action!", target AS "target!",
                  target_email AS "target_email?", before_json AS "before!: Value", after_json AS "after!: Value",
                  created_at AS "created_at!: Timestamp"
           FROM staff_log_entries WHERE id IN (
               SELECT * FROM (
                   SELECT id FROM staff_log_entries
                   WHERE target = ?1 AND id < ?2 AND (instr(search_text, ?6) OR action IN (SELECT value FROM jsonb_each(?4)))
                   ORDER BY id DESC LIMIT ?5
               )
               UNION ALL
               SELECT * FROM (
                   SELECT rowid FROM staff_log_search WHERE ?1 IS NULL AND rowid < ?2 AND text GLOB ?3
                   ORDER BY rowid DESC LIMIT ?5
               )
               UNION ALL
               SELECT entry.id FROM jsonb_each(?4) CROSS JOIN staff_log AS entry
               WHERE ?1 IS NULL
                   AND entry.id IN (SELECT id FROM staff_log WHERE action = value AND id < ?2 ORDER BY id DESC LIMIT ?5)
           )
           ORDER BY id DESC LIMIT ?5"#,
        target,
        page.get_before_id()?,
        search.get_pattern(),
        serde_json::to_string(&actions)?,
        page.get_row_limit()?,
        search.get_term()
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(entries, |entry| entry.id)))
}
