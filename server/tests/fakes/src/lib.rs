//! Fake providers and test accounts, for the API tests and `sterna-dev`.

mod accounts;
mod card_issuer;
mod chains;
mod clock;
mod identity;
mod mailer;
mod payments;
mod totp;

use std::sync::Arc;

pub use accounts::{TEST_PASSWORD, TestAccount, TestAccountOptions, create_test_account, fund_account};
pub use card_issuer::{CARD_REVIEW_TIME, FakeCardIssuer, IssuerBehavior, configure_card_details_routes};
pub use chains::{ChainFault, FakeChains, FakeOutput, FakeWithdrawal, WITHDRAWAL_CONFIRMATION_TIME, generate_tx_hash};
pub use clock::FakeClock;
pub use identity::{draw_id_photo, draw_selfie};
pub use mailer::FakeMailer;
pub use payments::{CardBehavior, FakePaymentProvider, configure_card_form_routes};
use sterna_server::providers::Providers;
pub use totp::{encode_staff_totp_secret, generate_staff_totp_code, generate_totp_code};

/// One fake of each provider, with its controls.
#[derive(Clone)]
pub struct Fakes {
    pub card_issuer: Arc<FakeCardIssuer>,
    pub chains: Arc<FakeChains>,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub payments: Arc<FakePaymentProvider>,
}

impl Fakes {
    pub fn new(clock: FakeClock) -> Self {
        let clock = Arc::new(clock);
        Self {
            card_issuer: Arc::new(FakeCardIssuer::new(clock.clone())),
            chains: Arc::new(FakeChains::new(clock.clone())),
            clock,
            mailer: Arc::default(),
            payments: Arc::default(),
        }
    }

    pub fn to_providers(&self) -> Providers {
        Providers {
            card_issuer: Some(self.card_issuer.clone()),
            chains: self.chains.to_gateways(),
            clock: self.clock.clone(),
            mailer: Some(self.mailer.clone()),
            payments: Some(self.payments.clone()),
        }
    }
}
