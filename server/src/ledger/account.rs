use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::id::Id;

/// The discriminants are stored in `ledger_entries`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub enum Bucket {
    Available = 0,
    Locked = 1,
    Earning = 2,
}

/// The operator's accounts. The discriminants are their owner ids.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, strum::EnumIter)]
#[serde(rename_all = "snake_case")]
pub enum HouseAccount {
    /// The world outside: chains, cards and banks. It is the only account that goes negative.
    ExternalClearing = -1,
    /// The counterparty of Lite trades.
    Treasury = -2,
    Fees = -3,
    EarnInterest = -4,
    ProtectionFund = -5,
    /// Deposits whose owner is unknown.
    Suspense = -6,
}

impl From<HouseAccount> for Id {
    fn from(account: HouseAccount) -> Self {
        Self(account as i64)
    }
}

/// One bucket of a user or of a house account.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct Account {
    pub owner_id: Id,
    pub bucket: Bucket,
}

impl Account {
    pub fn available(owner: impl Into<Id>) -> Self {
        Self { owner_id: owner.into(), bucket: Bucket::Available }
    }

    pub fn locked(owner: impl Into<Id>) -> Self {
        Self { owner_id: owner.into(), bucket: Bucket::Locked }
    }

    pub fn earning(owner: impl Into<Id>) -> Self {
        Self { owner_id: owner.into(), bucket: Bucket::Earning }
    }
}

impl From<HouseAccount> for Account {
    fn from(account: HouseAccount) -> Self {
        Self::available(account)
    }
}

/// Whether `owner_id` is a user and not a house account.
pub fn is_user(owner_id: Id) -> bool {
    owner_id.0 > 0
}
