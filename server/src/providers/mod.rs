//! The outside world, behind traits. Production passes real adapters; tests and dev pass fakes.

mod card_issuer;
mod clock;
mod mailer;
pub mod nodes;
mod payments;

use std::{collections::HashMap, sync::Arc};

pub use card_issuer::{ApplicationStatus, CardApplication, CardIssuer, IssuedCard};
pub use clock::{Clock, SystemClock};
pub use mailer::{Mail, Mailer, SmtpMailer};
pub use payments::{CardForm, CardOperation, PaymentProvider, PaymentStatus, SavedCard};
use secrecy::ExposeSecret;
use sterna_chains::{ChainGateway, Network};

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
};

/// An absent provider makes its feature unavailable. Nothing falls back to a fake.
#[derive(Clone)]
pub struct Providers {
    pub card_issuer: Option<Arc<dyn CardIssuer>>,
    pub chains: HashMap<Network, Arc<dyn ChainGateway>>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Option<Arc<dyn Mailer>>,
    pub payments: Option<Arc<dyn PaymentProvider>>,
}

impl Providers {
    /// The real adapters that `config` names. `AppState::open` adds the nodes', which need the database.
    pub async fn from_config(config: &Config) -> anyhow::Result<Self> {
        let mailer: Option<Arc<dyn Mailer>> = match (&config.smtp_url, &config.mail_sender) {
            (Some(url), Some(sender)) => Some(Arc::new(SmtpMailer::new(url.expose_secret(), sender)?)),
            _ => None,
        };
        Ok(Self { card_issuer: None, chains: HashMap::new(), clock: Arc::new(SystemClock), mailer, payments: None })
    }

    pub fn require_card_issuer(&self) -> ApiResult<&dyn CardIssuer> {
        self.card_issuer.as_deref().ok_or_else(|| ApiError::provider_not_configured("card issuer"))
    }

    pub fn require_chain(&self, network: Network) -> ApiResult<&dyn ChainGateway> {
        let gateway = self.chains.get(&network).map(Arc::as_ref);
        gateway.ok_or_else(|| ApiError::provider_not_configured(&format!("node for network {network}")))
    }

    pub fn require_mailer(&self) -> ApiResult<&dyn Mailer> {
        self.mailer.as_deref().ok_or_else(|| ApiError::provider_not_configured("SMTP server"))
    }

    pub fn require_payments(&self) -> ApiResult<&dyn PaymentProvider> {
        self.payments.as_deref().ok_or_else(|| ApiError::provider_not_configured("payment provider"))
    }
}
