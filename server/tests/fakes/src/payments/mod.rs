//! A payment provider whose outcomes depend on the test card.

mod card_form;

use std::{
    collections::{HashMap, HashSet},
    time::Duration,
};

use anyhow::Context;
use async_trait::async_trait;
pub use card_form::configure_card_form_routes;
use parking_lot::Mutex;
use serde::Deserialize;
use sterna_server::{
    id::Id,
    providers::{CardForm, CardOperation, PaymentProvider, PaymentStatus, SavedCard},
};
use uuid::Uuid;

/// How every charge and payout of a test card ends.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum CardBehavior {
    Succeeds,
    Declines,
    Pending,
}

impl CardBehavior {
    /// The token carries the behaviour, so that a saved card keeps it across restarts.
    pub fn build_card(self) -> SavedCard {
        let (behavior_name, last4) = match self {
            Self::Succeeds => ("succeeds", "4242"),
            Self::Declines => ("declines", "0002"),
            Self::Pending => ("pending", "0259"),
        };
        SavedCard {
            token: format!("{behavior_name}:{}", Uuid::new_v4()),
            brand: "Visa".to_owned(),
            last4: last4.to_owned(),
            exp_month: 12,
            exp_year: 2035,
        }
    }
}

#[derive(Default)]
pub struct FakePaymentProvider(Mutex<Records>);

#[derive(Default)]
struct Records {
    forms: HashMap<String, FormSession>,
    /// Charges and payouts, by idempotency key.
    operations: HashMap<String, (CardOperation, PaymentStatus)>,
    refunded_keys: HashSet<String>,
    payout_keys: HashSet<String>,
    is_losing_responses: bool,
    response_delay: Duration,
}

struct FormSession {
    user_id: Id,
    return_url: String,
    card: Option<SavedCard>,
}

impl FakePaymentProvider {
    /// Saves `card` in a form, as the user would, and returns the form's return URL.
    pub fn submit_card_form(&self, form_id: &str, card: SavedCard) -> Option<String> {
        let mut records = self.0.lock();
        let form = records.forms.get_mut(form_id)?;
        form.card = Some(card);
        Some(form.return_url.clone())
    }

    /// Makes every charge and payout so far report `status` from now on.
    pub fn set_all_statuses(&self, status: PaymentStatus) {
        for (_, stored_status) in self.0.lock().operations.values_mut() {
            *stored_status = status;
        }
    }

    /// Ends every pending charge and payout with `status`.
    pub fn resolve_pending(&self, status: PaymentStatus) {
        let mut records = self.0.lock();
        for (_, stored_status) in records.operations.values_mut().filter(|(_, old)| *old == PaymentStatus::Pending) {
            *stored_status = status;
        }
    }

    /// Charges and payouts take effect at once, and are answered after `delay`.
    pub fn set_response_delay(&self, delay: Duration) {
        self.0.lock().response_delay = delay;
    }

    /// The USD cents of the succeeded charges, less refunds and succeeded payouts.
    pub fn sum_collected_cents(&self) -> i64 {
        let records = self.0.lock();
        (records.operations.iter())
            .filter(|(key, (_, status))| *status == PaymentStatus::Succeeded && !records.refunded_keys.contains(*key))
            .map(|(key, (operation, _))| operation.usd_cents * if records.payout_keys.contains(key) { -1 } else { 1 })
            .sum()
    }

    /// While set, charges and payouts take effect but every call returns an error.
    pub fn set_losing_responses(&self, is_losing_responses: bool) {
        self.0.lock().is_losing_responses = is_losing_responses;
    }

    /// The USD cents of every charge and payout that was started.
    pub fn list_operation_cents(&self) -> Vec<i64> {
        self.0.lock().operations.values().map(|(operation, _)| operation.usd_cents).collect()
    }

    pub fn count_refunds(&self) -> usize {
        self.0.lock().refunded_keys.len()
    }

    async fn respond_to_operation(&self, operation: &CardOperation) -> anyhow::Result<PaymentStatus> {
        let result = self.start_operation(operation);
        let delay = self.0.lock().response_delay;
        if !delay.is_zero() {
            tokio::time::sleep(delay).await;
        }
        result
    }

    fn start_operation(&self, operation: &CardOperation) -> anyhow::Result<PaymentStatus> {
        let first_status = match operation.card_token.split(':').next() {
            Some("succeeds") => PaymentStatus::Succeeded,
            Some("pending") => PaymentStatus::Pending,
            _ => PaymentStatus::Declined,
        };
        let mut records = self.0.lock();
        let key = operation.idempotency_key.clone();
        let status = records.operations.entry(key).or_insert((operation.clone(), first_status)).1;
        records.respond(status)
    }
}

impl Records {
    fn respond<T>(&self, response: T) -> anyhow::Result<T> {
        anyhow::ensure!(!self.is_losing_responses, "the fake payment provider timed out");
        Ok(response)
    }
}

#[async_trait]
impl PaymentProvider for FakePaymentProvider {
    async fn create_card_form(&self, user_id: Id, return_url: &str) -> anyhow::Result<CardForm> {
        let id = Uuid::new_v4().to_string();
        let form = FormSession { user_id, return_url: return_url.to_owned(), card: None };
        self.0.lock().forms.insert(id.clone(), form);
        Ok(CardForm { url: format!("{}/{id}", card_form::PATH), id })
    }

    async fn find_saved_card(&self, user_id: Id, form_id: &str) -> anyhow::Result<Option<SavedCard>> {
        let records = self.0.lock();
        Ok(records.forms.get(form_id).filter(|form| form.user_id == user_id).and_then(|form| form.card.clone()))
    }

    async fn charge(&self, operation: &CardOperation) -> anyhow::Result<PaymentStatus> {
        self.respond_to_operation(operation).await
    }

    async fn find_charge(&self, idempotency_key: &str) -> anyhow::Result<Option<PaymentStatus>> {
        let records = self.0.lock();
        records.respond(records.operations.get(idempotency_key).map(|(_, status)| *status))
    }

    async fn refund(&self, idempotency_key: &str) -> anyhow::Result<()> {
        let mut records = self.0.lock();
        records.operations.get(idempotency_key).with_context(|| format!("charge {idempotency_key} is unknown"))?;
        records.refunded_keys.insert(idempotency_key.to_owned());
        records.respond(())
    }

    async fn pay_out(&self, operation: &CardOperation) -> anyhow::Result<PaymentStatus> {
        self.0.lock().payout_keys.insert(operation.idempotency_key.clone());
        self.respond_to_operation(operation).await
    }
}
