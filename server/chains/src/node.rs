//! What the node adapters share.

use std::time::{Duration, SystemTime, UNIX_EPOCH};

use crate::GatewayError;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

/// Builds a client that talks to the configured node only, through no proxy or redirect.
pub fn build_http_client() -> reqwest::Result<reqwest::Client> {
    reqwest::Client::builder().timeout(REQUEST_TIMEOUT).no_proxy().redirect(reqwest::redirect::Policy::none()).build()
}

/// A node that has lost its peers reports no sync in progress; only its newest block's age shows it.
pub fn check_tip_age(tip_timestamp: u64, max_age: Duration) -> Result<(), GatewayError> {
    let now = SystemTime::now().duration_since(UNIX_EPOCH).unwrap_or_default();
    let age = now.saturating_sub(Duration::from_secs(tip_timestamp));
    if age > max_age {
        return Err(GatewayError::Behind(format!("newest block is more than {} minutes old", max_age.as_secs() / 60)));
    }
    Ok(())
}

pub fn build_deep_reorganisation_error(block_hash: impl std::fmt::Display) -> GatewayError {
    GatewayError::Unavailable(format!("block {block_hash} had the required confirmations but was reorganised away"))
}

/// Such a payment would debit the user and credit nobody.
pub fn build_own_address_error(address: &str) -> GatewayError {
    GatewayError::Rejected(format!("address {address} belongs to the hot wallet"))
}

pub fn build_unsigned_withdrawal_error(withdrawal_id: &str) -> GatewayError {
    GatewayError::Unavailable(format!("withdrawal {withdrawal_id} has no signed transaction"))
}

pub fn format_withdrawal_key(withdrawal_id: &str) -> String {
    format!("withdrawal/{withdrawal_id}")
}
