use serde::Serialize;

use super::Account;
use crate::{id::Id, money::Amount};

/// What caused an entry. It tells which table the entry's `reference_id` points into.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum EntryKind {
    CardSpend,
    Cash,
    Donation,
    Earn,
    FundContribution,
    Funding,
    Nft,
    Order,
    Transfer,
}

/// The record that a group of entries belongs to.
#[derive(Clone, Copy, Debug)]
pub struct Reference(pub EntryKind, pub Id);

impl Reference {
    pub fn build_entry(self, from: impl Into<Account>, to: impl Into<Account>, symbol: &str, amount: Amount) -> Entry {
        let symbol = symbol.to_owned();
        Entry { reference: self, from: from.into(), to: to.into(), symbol, amount, cost: None }
    }
}

/// A move of `amount` from one account to another. A zero amount is not stored.
#[derive(Clone, Debug)]
pub struct Entry {
    pub reference: Reference,
    pub from: Account,
    pub to: Account,
    pub symbol: String,
    pub amount: Amount,
    pub cost: Option<Amount>,
}

impl Entry {
    /// Marks a purchase for which the recipient paid `usd_cost`, fee included. It feeds the average cost.
    pub fn with_cost(self, usd_cost: Amount) -> Self {
        Self { cost: Some(usd_cost), ..self }
    }

    pub fn get_holding_keys(&self) -> [(Id, String); 2] {
        [self.from, self.to].map(|account| (account.owner_id, self.symbol.clone()))
    }
}

/// What a feature's open records say an account's locked or earning bucket holds. The audit compares the two.
#[derive(Clone, Debug)]
pub struct Hold {
    pub account: Account,
    pub symbol: String,
    pub amount: Amount,
}
