use async_trait::async_trait;

use crate::id::Id;

/// The provider's own page for entering a card. Card numbers never reach Sterna.
#[derive(Clone, Debug)]
pub struct CardForm {
    pub id: String,
    pub url: String,
}

#[derive(Clone, Debug)]
pub struct SavedCard {
    pub token: String,
    pub brand: String,
    pub last4: String,
    pub exp_month: u32,
    pub exp_year: u32,
}

/// A charge to a card or a payout to it.
#[derive(Clone, Debug)]
pub struct CardOperation {
    /// The provider performs an operation at most once per key.
    pub idempotency_key: String,
    pub card_token: String,
    pub usd_cents: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PaymentStatus {
    Pending,
    Succeeded,
    Declined,
}

/// Stores cards and moves USD to and from them. An `Err` means that the outcome is unknown, not that it failed.
#[async_trait]
pub trait PaymentProvider: Send + Sync {
    /// The form navigates to `return_url` once the user has saved a card.
    async fn create_card_form(&self, user_id: Id, return_url: &str) -> anyhow::Result<CardForm>;

    /// The card that this user saved in the form, if any.
    async fn find_saved_card(&self, user_id: Id, form_id: &str) -> anyhow::Result<Option<SavedCard>>;

    /// Starts the charge, or reports its current status when the key is known.
    async fn charge(&self, operation: &CardOperation) -> anyhow::Result<PaymentStatus>;

    /// The status of a charge, without starting one. `None` when the provider never received the key.
    async fn find_charge(&self, idempotency_key: &str) -> anyhow::Result<Option<PaymentStatus>>;

    /// Refunds a succeeded charge in full. Repeating it refunds nothing more.
    async fn refund(&self, idempotency_key: &str) -> anyhow::Result<()>;

    /// Starts the payout, or reports its current status when the key is known.
    async fn pay_out(&self, operation: &CardOperation) -> anyhow::Result<PaymentStatus>;
}
