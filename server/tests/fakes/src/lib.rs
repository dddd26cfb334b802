//! Fake providers and test accounts, for the API tests and `sterna-dev`.

mod accounts;
mod clock;
mod identity;
mod mailer;
mod payments;

use std::sync::Arc;

pub use accounts::{TEST_PASSWORD, TestAccount, TestAccountOptions, create_test_account, fund_account};
pub use clock::FakeClock;
pub use identity::{draw_id_photo, draw_selfie};
pub use mailer::FakeMailer;
pub use payments::{CardBehavior, FakePaymentProvider, configure_card_form_routes};
use sterna_server::providers::Providers;

/// One fake of each provider, with its controls.
#[derive(Clone)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub payments: Arc<FakePaymentProvider>,
}

impl Fakes {
    pub fn new(clock: FakeClock) -> Self {
        Self { clock: Arc::new(clock), mailer: Arc::default(), payments: Arc::default() }
    }

    pub fn to_providers(&self) -> Providers {
        Providers {
            clock: self.clock.clone(),
            mailer: Some(self.mailer.clone()),
            payments: Some(self.payments.clone()),
        }
    }
}
