//! A card issuer that approves an application after a short review and signs its webhooks.

mod details_page;

use std::{
    collections::HashMap,
    hash::{DefaultHasher, Hash, Hasher},
    sync::Arc,
};

use anyhow::ensure;
use async_trait::async_trait;
use chrono::{Datelike, TimeDelta};
pub use details_page::configure_card_details_routes;
use parking_lot::Mutex;
use sterna_server::{
    providers::{ApplicationStatus, CardApplication, CardIssuer, Clock, IssuedCard},
    spend_card::sign_webhook,
    time::Timestamp,
};
use uuid::Uuid;

use crate::FakeClock;

pub const CARD_REVIEW_TIME: TimeDelta = TimeDelta::seconds(20);
const DETAILS_PAGE_LIFETIME: TimeDelta = TimeDelta::minutes(1);
const WEBHOOK_SECRET: &[u8] = b"fake-card-issuer-webhook-secret";

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub enum IssuerBehavior {
    #[default]
    Approves,
    Declines,
    Unreachable,
}

pub struct FakeCardIssuer {
    clock: Arc<FakeClock>,
    records: Mutex<Records>,
}

#[derive(Default)]
struct Records {
    behavior: IssuerBehavior,
    closed_card_ids: Vec<String>,
    /// The card's id and the page's expiry, by the page's token.
    details_pages: HashMap<String, (String, Timestamp)>,
}

/// Derived from the card's id, so that a card survives a restart of the dev server.
struct CardSecrets {
    last4: String,
    security_code: String,
    /// `MM/YY`.
    expiry: String,
}

impl FakeCardIssuer {
    pub fn new(clock: Arc<FakeClock>) -> Self {
        Self { clock, records: Mutex::default() }
    }

    pub fn set_behavior(&self, behavior: IssuerBehavior) {
        self.records.lock().behavior = behavior;
    }

    pub fn list_closed_card_ids(&self) -> Vec<String> {
        self.records.lock().closed_card_ids.clone()
    }

    /// The signature header of a webhook that is sent now.
    pub fn sign(&self, body: &[u8]) -> String {
        sign_webhook(WEBHOOK_SECRET, self.clock.now(), body)
    }

    /// A page can be read once.
    fn take_details_page(&self, token: &str) -> Option<CardSecrets> {
        let (card_id, expires_at) = self.records.lock().details_pages.remove(token)?;
        (self.clock.now() < expires_at).then(|| CardSecrets::derive(&card_id))
    }

    fn get_behavior(&self) -> anyhow::Result<IssuerBehavior> {
        let behavior = self.records.lock().behavior;
        ensure!(behavior != IssuerBehavior::Unreachable, "the fake card issuer is unreachable");
        Ok(behavior)
    }
}

impl CardSecrets {
    fn derive(card_id: &str) -> Self {
        let mut hasher = DefaultHasher::new();
        card_id.hash(&mut hasher);
        let hash = hasher.finish();
        Self {
            last4: format!("{:04}", hash % 10_000),
            security_code: format!("{:03}", hash / 10_000 % 1000),
            expiry: card_id.rsplit_once(':').map_or("", |(_, expiry)| expiry).to_owned(),
        }
    }
}

#[async_trait]
impl CardIssuer for FakeCardIssuer {
    async fn apply(&self, application: &CardApplication) -> anyhow::Result<ApplicationStatus> {
        let behavior = self.get_behavior()?;
        if self.clock.now() < application.applied_at + CARD_REVIEW_TIME {
            return Ok(ApplicationStatus::Pending);
        }
        if behavior == IssuerBehavior::Declines {
            return Ok(ApplicationStatus::Declined);
        }
        let applied_at = application.applied_at.to_date_time();
        let (exp_month, exp_year) = (applied_at.month(), applied_at.year_ce().1 + 3);
        let id = format!("{}:{exp_month:02}/{:02}", application.idempotency_key, exp_year % 100);
        let last4 = CardSecrets::derive(&id).last4;
        Ok(ApplicationStatus::Issued(IssuedCard { id, last4, exp_month, exp_year }))
    }

    async fn create_details_page(&self, card_id: &str) -> anyhow::Result<String> {
        self.get_behavior()?;
        let token = Uuid::new_v4().to_string();
        let page = (card_id.to_owned(), self.clock.now() + DETAILS_PAGE_LIFETIME);
        self.records.lock().details_pages.insert(token.clone(), page);
        Ok(format!("{}/{token}", details_page::PATH))
    }

    async fn close_card(&self, card_id: &str) -> anyhow::Result<()> {
        self.get_behavior()?;
        self.records.lock().closed_card_ids.push(card_id.to_owned());
        Ok(())
    }

    fn get_webhook_secret(&self) -> &[u8] {
        WEBHOOK_SECRET
    }
}
