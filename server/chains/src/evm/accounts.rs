//! The balances of deposit addresses as of the last final block.

use std::collections::{BTreeMap, HashMap, hash_map::Entry};

use alloy::primitives::{Address, U256};
use serde::{Deserialize, Serialize};

use super::blocks::{Payment, SentTransaction};
use crate::{
    GatewayError,
    store::{Change, ScopedStore},
};

pub const ACCOUNT_PREFIX: &str = "account/";

#[derive(Serialize, Deserialize)]
pub struct Account {
    pub address: Address,
    pub native_balance: U256,
    pub token_balances: BTreeMap<Address, U256>,
}

impl Account {
    pub async fn load(store: &ScopedStore, address: Address) -> Result<Self, GatewayError> {
        let account = store.get(&format_account_key(address)).await?;
        Ok(account.unwrap_or(Self { address, native_balance: U256::ZERO, token_balances: BTreeMap::new() }))
    }

    pub fn get_balance(&self, token: Option<Address>) -> U256 {
        match token {
            Some(token) => self.token_balances.get(&token).copied().unwrap_or_default(),
            None => self.native_balance,
        }
    }

    pub fn add_payment(&mut self, payment: &Payment) {
        let balance = match payment.token {
            Some(token) => self.token_balances.entry(token).or_default(),
            None => &mut self.native_balance,
        };
        *balance = balance.saturating_add(payment.amount);
    }

    pub fn subtract_transaction(&mut self, transaction: &SentTransaction) {
        let value = if transaction.has_succeeded { transaction.call.value } else { U256::ZERO };
        self.native_balance = self.native_balance.saturating_sub(value + transaction.fee);
        for (token, amount) in &transaction.sent_tokens {
            if let Some(balance) = self.token_balances.get_mut(token) {
                *balance = balance.saturating_sub(*amount);
            }
        }
        self.token_balances.retain(|_, balance| !balance.is_zero());
    }
}

/// Accounts changed by one scan, to be written together with its position.
#[derive(Default)]
pub struct AccountUpdates(HashMap<Address, Account>);

impl AccountUpdates {
    pub async fn load(&mut self, store: &ScopedStore, address: Address) -> Result<&mut Account, GatewayError> {
        Ok(match self.0.entry(address) {
            Entry::Occupied(entry) => entry.into_mut(),
            Entry::Vacant(entry) => entry.insert(Account::load(store, address).await?),
        })
    }

    pub fn into_changes(self) -> impl Iterator<Item = Change> {
        self.0.into_values().map(|account| {
            let key = format_account_key(account.address);
            if account.native_balance.is_zero() && account.token_balances.is_empty() {
                Change::delete(key)
            } else {
                Change::put(key, &account)
            }
        })
    }
}

fn format_account_key(address: Address) -> String {
    format!("{ACCOUNT_PREFIX}{address}")
}
