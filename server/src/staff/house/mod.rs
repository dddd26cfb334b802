//! The operator's own accounts.

mod balances;
mod fundings;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{http::ServiceConfig, ledger::HouseAccount};

/// The house accounts that hold the operator's money. Suspense holds users' money, and clearing holds none.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type, strum::Display)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
enum OperatorAccount {
    Treasury,
    EarnInterest,
    ProtectionFund,
    Fees,
}

impl From<OperatorAccount> for HouseAccount {
    fn from(account: OperatorAccount) -> Self {
        match account {
            OperatorAccount::Treasury => Self::Treasury,
            OperatorAccount::EarnInterest => Self::EarnInterest,
            OperatorAccount::ProtectionFund => Self::ProtectionFund,
            OperatorAccount::Fees => Self::Fees,
        }
    }
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    balances::configure_admin_routes(routes);
    fundings::configure_admin_routes(routes);
}
