//! Accounts in a chosen state, created without the sign-up flow.

use std::collections::BTreeMap;

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sterna_server::{
    auth, countries,
    error::ApiResult,
    i18n::Language,
    id::Id,
    ledger::{self, Account, EntryKind, HouseAccount, Reference},
    money::{Amount, DecimalString},
    payments,
    state::AppState,
    transaction::WriteTransaction,
    users::{self, Email, KycStatus, NewUser, Role},
};
use tokio::sync::OnceCell;
use uuid::Uuid;

use crate::{CardBehavior, identity};

pub const TEST_PASSWORD: &str = "sterna-test-password";
/// Long enough to outlast any move of the fake clock.
const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(3650);

static PASSWORD_HASH: OnceCell<String> = OnceCell::const_new();

#[derive(Clone, Debug, Deserialize)]
#[serde(default, rename_all = "camelCase", deny_unknown_fields)]
pub struct TestAccountOptions {
    pub email: Option<String>,
    pub country: String,
    pub kyc_status: KycStatus,
    pub email_confirmed: bool,
    pub role: Role,
    pub balances: BTreeMap<String, DecimalString>,
    pub card: Option<CardBehavior>,
}

impl Default for TestAccountOptions {
    fn default() -> Self {
        Self {
            email: None,
            country: "PT".to_owned(),
            kyc_status: KycStatus::Approved,
            email_confirmed: true,
            role: Role::User,
            balances: BTreeMap::new(),
            card: None,
        }
    }
}

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct TestAccount {
    pub user_id: Id,
    pub email: String,
    pub password: &'static str,
    pub access_token: String,
    pub refresh_token: String,
    pub payment_method_id: Option<Id>,
}

pub async fn create_test_account(state: &AppState, options: TestAccountOptions) -> ApiResult<TestAccount> {
    let email = options.email.unwrap_or_else(|| format!("user-{:08x}@example.com", Uuid::new_v4().as_fields().0));
    let user = NewUser {
        email: Email::parse(&email)?,
        password_hash: PASSWORD_HASH
            .get_or_try_init(|| auth::hash_new_password(TEST_PASSWORD.to_owned()))
            .await?
            .clone(),
        country: countries::get_country(state.readers(), &options.country).await?.iso2,
        language: Language::En,
        role: options.role,
    };

    let has_submission = matches!(options.kyc_status, KycStatus::Pending | KycStatus::Rejected);
    let mut transaction = state.begin_write().await?;
    let user_id = users::insert_user(&mut transaction, &user).await?;
    sqlx::query("UPDATE users SET kyc_status = ?, email_confirmed = ? WHERE id = ?")
        .bind(if has_submission { KycStatus::None } else { options.kyc_status })
        .bind(options.email_confirmed)
        .bind(user_id)
        .execute(transaction.connection())
        .await?;
    fund_account(&mut transaction, user_id, options.balances).await?;
    let payment_method_id = match options.card {
        Some(behavior) => Some(payments::insert_card(&mut transaction, user_id, &behavior.build_card()).await?),
        None => None,
    };
    if options.role != Role::User {
        auth::enable_totp(&mut transaction, user_id, crate::totp::STAFF_TOTP_SECRET).await?;
    }
    let session = auth::start_session(&mut transaction, user_id).await?;
    // While its long-lived access token is in use, the session must neither be pruned nor need the password again.
    sqlx::query("UPDATE sessions SET refreshed_at = ?1, reauthenticated_at = ?1 WHERE id = ?2")
        .bind(state.now() + ACCESS_TOKEN_LIFETIME)
        .bind(session.session_id)
        .execute(transaction.connection())
        .await?;
    transaction.commit().await?;
    if has_submission {
        identity::create_submission(state, user_id, options.kyc_status).await?;
    }

    Ok(TestAccount {
        user_id,
        email,
        password: TEST_PASSWORD,
        access_token: state.token_keys.access.sign(session.session_id, "test", state.now() + ACCESS_TOKEN_LIFETIME)?,
        refresh_token: session.refresh_token,
        payment_method_id,
    })
}

/// Credits a user or a house account from external clearing.
pub async fn fund_account(
    transaction: &mut WriteTransaction,
    owner: impl Into<Id>,
    amounts: impl IntoIterator<Item = (String, DecimalString)>,
) -> ApiResult<()> {
    let account = Account::available(owner);
    let reference = Reference(EntryKind::Funding, Id(0));
    let mut entries = Vec::new();
    for (symbol, amount) in amounts.into_iter().filter(|(_, amount)| !amount.0.is_zero()) {
        let symbol = symbol.to_ascii_uppercase();
        let amount = Amount::from_input(&symbol, amount, transaction.state.catalog.get_decimals(&symbol)?)?;
        entries.push(reference.build_entry(HouseAccount::ExternalClearing, account, &symbol, amount));
    }
    ledger::post(transaction, &entries).await
}
