use async_trait::async_trait;

use crate::{id::Id, time::Timestamp};

#[derive(Clone, Debug)]
pub struct CardApplication {
    /// The issuer creates at most one card per key.
    pub idempotency_key: String,
    pub user_id: Id,
    pub applied_at: Timestamp,
}

/// All that Sterna learns about a card. Its number and security code stay with the issuer.
#[derive(Clone, Debug)]
pub struct IssuedCard {
    pub id: String,
    pub last4: String,
    pub exp_month: u32,
    pub exp_year: u32,
}

#[derive(Clone, Debug)]
pub enum ApplicationStatus {
    Pending,
    Issued(IssuedCard),
    Declined,
}

/// Issues the Sterna Card. An `Err` means that the outcome is unknown, not that it failed.
#[async_trait]
pub trait CardIssuer: Send + Sync {
    /// Submits the application, or reports its current status when the key is known.
    async fn apply(&self, application: &CardApplication) -> anyhow::Result<ApplicationStatus>;

    /// The short-lived URL of the issuer's page that shows the card's number and security code.
    async fn create_details_page(&self, card_id: &str) -> anyhow::Result<String>;

    /// Closes the card for good. Repeating it changes nothing.
    async fn close_card(&self, card_id: &str) -> anyhow::Result<()>;

    /// The key with which the issuer signs its webhooks.
    fn get_webhook_secret(&self) -> &[u8];
}
