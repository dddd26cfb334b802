//! The data of a new development database.

mod card;
mod nft;
mod past;
mod purchases;
mod savings;
mod transfers;

use sterna_fakes::{CardBehavior, Fakes, TEST_PASSWORD, TestAccountOptions, create_test_account};
use sterna_server::{
    auth,
    state::AppState,
    users::{KycStatus, Role},
};

const HOLDER_EMAIL: &str = "holder@sterna.test";

/// E-mail address, role, identity status and description.
const LOGINS: [(&str, Role, KycStatus, &str); 7] = [
    (HOLDER_EMAIL, Role::User, KycStatus::Approved, "approved, with holdings and history"),
    ("empty@sterna.test", Role::User, KycStatus::Approved, "approved, no holdings"),
    ("new@sterna.test", Role::User, KycStatus::None, "not verified"),
    ("pending@sterna.test", Role::User, KycStatus::Pending, "verification pending"),
    ("rejected@sterna.test", Role::User, KycStatus::Rejected, "verification rejected"),
    ("agent@sterna.test", Role::Agent, KycStatus::None, "support agent"),
    ("admin@sterna.test", Role::Admin, KycStatus::None, "operations admin"),
];

/// Seeds a database that has no users yet.
pub async fn seed_once(state: &AppState, fakes: &Fakes) -> anyhow::Result<()> {
    let has_users: bool = sqlx::query_scalar("SELECT EXISTS (SELECT 1 FROM users)").fetch_one(state.readers()).await?;
    if has_users {
        return Ok(());
    }
    purchases::fund_treasury(state, fakes).await?;
    let product_ids = savings::seed_products(state).await?;
    for (email, role, kyc_status, _) in LOGINS {
        let card = (email == HOLDER_EMAIL).then_some(CardBehavior::Succeeds);
        let options =
            TestAccountOptions { email: Some(email.to_owned()), role, kyc_status, card, ..Default::default() };
        let account = create_test_account(state, options).await?;
        if email == HOLDER_EMAIL {
            purchases::seed_past_activity(state, fakes, &account).await?;
            savings::seed_savings(state, fakes, &account, &product_ids).await?;
            savings::seed_alerts(state, &account).await?;
            transfers::seed_transfers(state, fakes, &account).await?;
            nft::seed_marketplace(state, account.user_id).await?;
            card::seed_card(state, fakes, account.user_id).await?;
        }
        // No device holds the session that the account was created with.
        let mut transaction = state.begin_write().await?;
        auth::end_user_sessions(&mut transaction, account.user_id, None).await?;
        transaction.commit().await?;
    }
    Ok(())
}

pub fn print_logins() {
    println!("Test logins, all with the password {TEST_PASSWORD}");
    for (email, _, _, description) in LOGINS {
        println!("  {email:<22}{description}");
    }
}
