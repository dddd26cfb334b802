use actix_web::{
    get, post, put,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::members::{
    StaffMember, StaffRole, generate_password, get_member, insert_member, load_members, log_change, reset_access,
};
use crate::{
    auth::{self, CurrentUser},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    i18n::Language,
    id::Id,
    state::AppState,
    support,
    transaction::WriteTransaction,
    users::{self, Email, Role, UserStatus},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct NewStaffMember {
    email: String,
    role: StaffRole,
    languages: Vec<Language>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct StaffMemberUpdate {
    role: StaffRole,
    languages: Vec<Language>,
    is_active: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StaffCredentials {
    member: StaffMember,
    /// Returned only here. The admin passes it on.
    password: String,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_staff).service(create_staff_member).service(update_staff_member).service(reset_staff_access);
}

/// Agents and admins, newest first.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<StaffMember>)))]
#[get("/staff")]
async fn list_staff(
    state: AppState,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<StaffMember>>> {
    let mut connection = state.readers().acquire().await?;
    let member_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM users WHERE role != 'user' AND id < ? AND instr(email, ?) ORDER BY id DESC LIMIT ?"#,
        page.get_before_id()?,
        search.get_term(),
        page.get_row_limit()?
    )
    .fetch_all(&mut *connection)
    .await?;
    let members = load_members(&mut connection, &member_ids).await?;
    Ok(Json(page.build_page(members, |member| member.id)))
}

/// Creates a separate account. A user's account never becomes a staff account.
#[utoipa::path(responses((status = OK, body = StaffCredentials)))]
#[post("/staff")]
async fn create_staff_member(
    state: AppState,
    admin: CurrentUser,
    Json(body): Json<NewStaffMember>,
) -> ApiResult<Json<StaffCredentials>> {
    let email = Email::parse(&body.email)?;
    check_has_language(&body.languages)?;
    let password = generate_password().await?;
    let mut transaction = state.begin_write().await?;
    let member_id = insert_member(&mut transaction, email, body.role, &password).await?;
    support::set_agent_languages(&mut transaction, member_id, &body.languages).await?;
    let member = log_change(&mut transaction, admin.id, "staff.create", member_id, None).await?;
    transaction.commit().await?;
    Ok(Json(StaffCredentials { member, password: password.text }))
}

/// Deactivating a member signs them out and returns their chats to the queue.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = StaffMember)))]
#[put("/staff/{id}")]
async fn update_staff_member(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<StaffMemberUpdate>,
) -> ApiResult<Json<StaffMember>> {
    check_has_language(&body.languages)?;
    let mut transaction = state.begin_write().await?;
    let before = get_member(transaction.connection(), *id).await?;
    if (before.role, before.is_active) != (body.role, body.is_active) {
        check_can_change_access(&mut transaction, &admin, *id).await?;
    }
    let status = if body.is_active { UserStatus::Active } else { UserStatus::Frozen };
    sqlx::query!("UPDATE users SET role = ?, status = ? WHERE id = ?", Role::from(body.role), status, *id)
        .execute(transaction.connection())
        .await?;
    support::set_agent_languages(&mut transaction, *id, &body.languages).await?;
    users::publish_user(&mut transaction, *id).await?;
    if !body.is_active {
        auth::end_user_sessions(&mut transaction, *id, None).await?;
        support::release_agent_threads(&mut transaction, &admin, *id).await?;
    }
    let member = log_change(&mut transaction, admin.id, "staff.update", *id, Some(before)).await?;
    transaction.commit().await?;
    Ok(Json(member))
}

/// For a member who lost their password or authenticator. They set up TOTP again at their next sign-in.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = StaffCredentials)))]
#[post("/staff/{id}/reset-access")]
async fn reset_staff_access(state: AppState, admin: CurrentUser, id: Path<Id>) -> ApiResult<Json<StaffCredentials>> {
    let password = generate_password().await?;
    let mut transaction = state.begin_write().await?;
    check_can_change_access(&mut transaction, &admin, *id).await?;
    let member = reset_access(&mut transaction, admin.id, *id, &password).await?;
    transaction.commit().await?;
    Ok(Json(StaffCredentials { member, password: password.text }))
}

/// Keeps one active admin in place, even when two admins remove each other at once.
async fn check_can_change_access(
    transaction: &mut WriteTransaction,
    admin: &CurrentUser,
    member_id: Id,
) -> ApiResult<()> {
    if admin.id == member_id {
        return Err(ApiError::conflict("own_staff_account", format!("staff member {member_id} is the caller")));
    }
    let caller = get_member(transaction.connection(), admin.id).await?;
    if !caller.is_active || caller.role != StaffRole::Admin {
        return Err(ApiError::forbidden("forbidden", "the caller is no longer an active admin"));
    }
    Ok(())
}

fn check_has_language(languages: &[Language]) -> ApiResult<()> {
    if languages.is_empty() {
        return Err(ApiError::unprocessable("staff_languages_empty", "languages is empty"));
    }
    Ok(())
}
