//! Fee tiers.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::money::DecimalString;

/// Rates are fractions: `"0.01"` is 1%.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeeSchedule {
    pub tier: String,
    pub maker_rate: DecimalString,
    pub taker_rate: DecimalString,
    pub card_rate: DecimalString,
}
