use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::Email;
use crate::{
    error::{ApiError, ApiResult},
    fees::FeeSchedule,
    i18n::Language,
    id::Id,
    money::DecimalString,
    stream::{ServerMessage, Topic},
    time::Timestamp,
    transaction::WriteTransaction,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Role {
    User,
    Agent,
    Admin,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum UserStatus {
    Active,
    Frozen,
    Deleted,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum KycStatus {
    None,
    Pending,
    Approved,
    Rejected,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum UiMode {
    Lite,
    Pro,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Id,
    pub email: String,
    pub country: String,
    /// Always false: a sign-up that declares US citizenship or residence creates no account.
    pub us_declared: bool,
    pub role: Role,
    pub status: UserStatus,
    pub kyc_status: KycStatus,
    pub ui_mode: UiMode,
    pub fiat: String,
    pub language: Language,
    pub email_confirmed: bool,
    pub email_notifications: bool,
    pub two_factor_enabled: bool,
    /// Whether the Sterna Card is offered in the user's country.
    pub card_enabled: bool,
    pub fee_schedule: FeeSchedule,
    pub created_at: Timestamp,
}

impl User {
    /// Call it on a user read inside the write transaction, so that a freeze cannot be overtaken.
    pub fn check_can_move_money(&self) -> ApiResult<()> {
        check_can_move_money(self.status, self.kyc_status)
    }
}

pub fn check_can_move_money(status: UserStatus, kyc_status: KycStatus) -> ApiResult<()> {
    if status != UserStatus::Active {
        return Err(ApiError::forbidden("account_frozen", format!("status is {status:?}, expected Active")));
    }
    if kyc_status != KycStatus::Approved {
        return Err(ApiError::forbidden("kyc_required", format!("kycStatus is {kyc_status:?}, expected Approved")));
    }
    Ok(())
}

pub async fn get_user(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<User> {
    let row = sqlx::query!(
        r#"SELECT email, country, role AS "role: Role", status AS "status: UserStatus",
                  kyc_status AS "kyc_status: KycStatus", ui_mode AS "ui_mode: UiMode", fiat,
                  language AS "language: Language", email_confirmed AS "email_confirmed: bool",
                  email_notifications AS "email_notifications: bool",
                  two_factor_enabled AS "two_factor_enabled: bool", card_enabled AS "card_enabled: bool", tier,
                  maker_rate AS "maker_rate: DecimalString", taker_rate AS "taker_rate: DecimalString",
                  card_rate AS "card_rate: DecimalString", created_at
           FROM users JOIN countries ON iso2 = country JOIN fee_schedules ON tier = fee_tier
           WHERE id = ?"#,
        user_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("user", user_id))?;
    Ok(User {
        id: user_id,
        email: row.email,
        country: row.country,
        us_declared: false,
        role: row.role,
        status: row.status,
        kyc_status: row.kyc_status,
        ui_mode: row.ui_mode,
        fiat: row.fiat,
        language: row.language,
        email_confirmed: row.email_confirmed,
        email_notifications: row.email_notifications,
        two_factor_enabled: row.two_factor_enabled,
        card_enabled: row.card_enabled,
        fee_schedule: FeeSchedule {
            tier: row.tier,
            maker_rate: row.maker_rate,
            taker_rate: row.taker_rate,
            card_rate: row.card_rate,
        },
        created_at: row.created_at.into(),
    })
}

/// The app's user whose whole address is `term`, in any case. A staff search for it lists only that user's rows, and
/// skips the search table, in which a long term is slow.
pub async fn find_searched_user_id(executor: impl SqliteExecutor<'_>, term: &str) -> ApiResult<Option<Id>> {
    if !term.contains('@') {
        return Ok(None);
    }
    let query = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM users WHERE email = ? AND role = 'user'"#,
        term.to_lowercase()
    );
    Ok(query.fetch_optional(executor).await?)
}

/// Reads the user and sends it to their devices after the commit. Call it after every change to a `users` row.
pub async fn publish_user(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<User> {
    let user = get_user(transaction.connection(), user_id).await?;
    transaction.publish(Topic::User(user_id), ServerMessage::User { user: Box::new(user.clone()) });
    Ok(user)
}

pub struct NewUser {
    pub email: Email,
    pub password_hash: String,
    pub country: String,
    pub language: Language,
    pub role: Role,
}

pub async fn insert_user(transaction: &mut WriteTransaction, user: &NewUser) -> ApiResult<Id> {
    sqlx::query_scalar!(
        r#"INSERT INTO users (email, password_hash, country, language, role, created_at) VALUES (?, ?, ?, ?, ?, ?)
           ON CONFLICT (email) DO NOTHING RETURNING id AS "id!: Id""#,
        user.email,
        user.password_hash,
        user.country,
        user.language,
        user.role,
        transaction.now
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::conflict("email_taken", "email already has an account"))
}
