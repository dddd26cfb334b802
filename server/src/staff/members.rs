//! Staff accounts. Each starts with a generated password and must set up TOTP before it can do anything else.

use rand::distr::{Alphanumeric, SampleString};
use serde::{Deserialize, Serialize};
use sqlx::{SqliteConnection, types::Json};
use utoipa::ToSchema;

use crate::{
    auth,
    error::{ApiError, ApiResult},
    i18n::Language,
    id::{Id, serialize_row_ids},
    staff_log,
    state::AppState,
    support,
    time::Timestamp,
    transaction::WriteTransaction,
    users::{self, Email, NewUser, Role, UserStatus},
};

const GENERATED_PASSWORD_LENGTH: usize = 20;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum StaffRole {
    Agent,
    Admin,
}

impl From<StaffRole> for Role {
    fn from(role: StaffRole) -> Self {
        match role {
            StaffRole::Agent => Self::Agent,
            StaffRole::Admin => Self::Admin,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMember {
    pub id: Id,
    pub email: String,
    pub role: StaffRole,
    pub is_active: bool,
    pub two_factor_enabled: bool,
    /// The languages whose chats the member answers.
    pub languages: Vec<Language>,
    pub created_at: Timestamp,
}

pub struct GeneratedPassword {
    pub text: String,
    hash: String,
}

pub async fn generate_password() -> ApiResult<GeneratedPassword> {
    let text = Alphanumeric.sample_string(&mut rand::rng(), GENERATED_PASSWORD_LENGTH);
    Ok(GeneratedPassword { hash: auth::hash_new_password(text.clone()).await?, text })
}

pub async fn get_member(connection: &mut SqliteConnection, member_id: Id) -> ApiResult<StaffMember> {
    load_members(connection, &[member_id]).await?.pop().ok_or_else(|| ApiError::not_found("staff member", member_id))
}

/// In the order of `member_ids`, without the ids that are not a staff member's.
pub async fn load_members(connection: &mut SqliteConnection, member_ids: &[Id]) -> ApiResult<Vec<StaffMember>> {
    let members = sqlx::query!(
        r#"SELECT users.id AS "id!: Id", email, role AS "role: StaffRole", status AS "status: UserStatus",
                  two_factor_enabled AS "two_factor_enabled: bool", created_at AS "created_at: Timestamp",
                  (SELECT json_group_array(language) FROM agent_languages WHERE agent_id = users.id)
                      AS "chosen_languages!: Json<Vec<Language>>"
           FROM jsonb_each(?) CROSS JOIN users ON users.id = value WHERE role != 'user' ORDER BY key"#,
        serialize_row_ids(member_ids)?
    )
    .map(|row| StaffMember {
        id: row.id,
        email: row.email,
        role: row.role,
        is_active: row.status == UserStatus::Active,
        two_factor_enabled: row.two_factor_enabled,
        languages: support::resolve_agent_languages(&row.chosen_languages),
        created_at: row.created_at,
    })
    .fetch_all(connection)
    .await?;
    Ok(members)
}

pub async fn insert_member(
    transaction: &mut WriteTransaction,
    email: Email,
    role: StaffRole,
    password: &GeneratedPassword,
) -> ApiResult<Id> {
    // The column is required, but nothing reads a staff account's country.
    let country = sqlx::query_scalar!("SELECT iso2 FROM countries LIMIT 1").fetch_one(transaction.connection()).await?;
    let user =
        NewUser { email, password_hash: password.hash.clone(), country, language: Language::En, role: role.into() };
    users::insert_user(transaction, &user).await
}

/// Replaces the member's password, removes their TOTP secret and signs them out everywhere.
pub async fn reset_access(
    transaction: &mut WriteTransaction,
    staff_id: Id,
    member_id: Id,
    password: &GeneratedPassword,
) -> ApiResult<StaffMember> {
    let before = get_member(transaction.connection(), member_id).await?;
    sqlx::query!("UPDATE users SET password_hash = ? WHERE id = ?", password.hash, member_id)
        .execute(transaction.connection())
        .await?;
    auth::disable_totp(transaction, member_id).await?;
    auth::end_user_sessions(transaction, member_id, None).await?;
    log_change(transaction, staff_id, "staff.reset_access", member_id, Some(before)).await
}

/// Logs the member's present state as the result of `action`, and returns it.
pub async fn log_change(
    transaction: &mut WriteTransaction,
    staff_id: Id,
    action: &str,
    member_id: Id,
    before: Option<StaffMember>,
) -> ApiResult<StaffMember> {
    let after = get_member(transaction.connection(), member_id).await?;
    staff_log::record(transaction, staff_id, action, &format!("staff:{member_id}"), &before, &after).await?;
    Ok(after)
}

/// `sterna-server create-admin`. Returns the admin's new password. With `is_reset`, the admin must already exist.
/// The log names the admin as the author of their own entry, since a command line has no signed-in member.
pub async fn create_admin(state: &AppState, email: &str, is_reset: bool) -> ApiResult<String> {
    let email = Email::parse(email)?;
    let password = generate_password().await?;
    let mut transaction = state.begin_write().await?;
    if is_reset {
        let admin_id =
            sqlx::query_scalar!(r#"SELECT id AS "id!: Id" FROM users WHERE email = ? AND role = 'admin'"#, email)
                .fetch_optional(transaction.connection())
                .await?
                .ok_or_else(|| ApiError::not_found("admin", email.as_str()))?;
        reset_access(&mut transaction, admin_id, admin_id, &password).await?;
    } else {
        let admin_id = insert_member(&mut transaction, email, StaffRole::Admin, &password).await?;
        log_change(&mut transaction, admin_id, "staff.create", admin_id, None).await?;
    }
    transaction.commit().await?;
    Ok(password.text)
}
