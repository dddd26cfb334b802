//! What a send would cost, and what to warn about, before it is created.

use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::send_plan::{SendTarget, plan_send};
use crate::{
    error::ApiResult,
    id::Id,
    money::{Amount, DecimalString},
    state::AppState,
};

/// The number of characters that wallets show at each end of a shortened address.
const COMPARED_CHARACTER_COUNT: usize = 4;

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct SendPreviewRequest {
    symbol: String,
    network: String,
    address: String,
    memo: Option<String>,
    /// When present, it is checked as `POST /transfers` checks it.
    amount: Option<DecimalString>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendPreview {
    /// In canonical form, like `memo`.
    address: String,
    memo: Option<String>,
    fee: DecimalString,
    min_amount: DecimalString,
    /// The available balance less the fee, or zero.
    max_amount: DecimalString,
    available: DecimalString,
    /// The amount plus the fee. Null without an amount.
    total: Option<DecimalString>,
    is_internal: bool,
    requires_approval: bool,
    /// The user has not sent to this address before.
    is_new_address: bool,
    /// A used or saved address that starts and ends like this new one: a sign of address poisoning.
    similar_address: Option<String>,
}

struct KnownAddress {
    address: String,
    was_paid: bool,
}

pub async fn preview_send(state: &AppState, user_id: Id, request: SendPreviewRequest) -> ApiResult<SendPreview> {
    let SendPreviewRequest { symbol, network, address, memo, amount } = request;
    let mut connection = state.readers().acquire().await?;
    let plan = plan_send(state, &mut connection, user_id, &SendTarget { symbol, network, address, memo }).await?;
    let amount = amount.map(|amount| plan.parse_amount(amount)).transpose()?;
    let total = amount.map(|amount| amount.checked_add(plan.fee)).transpose()?;

    let address = &plan.destination.address;
    let known_addresses = list_known_addresses(&mut connection, user_id).await?;
    let is_new_address = !known_addresses.iter().any(|known| known.was_paid && known.address == *address);
    let similar_address = (known_addresses.into_iter().map(|known| known.address))
        .find(|known_address| is_new_address && is_lookalike(known_address, address));

    let format_amount = |amount: Amount| amount.to_decimal_string(plan.asset.decimals);
    Ok(SendPreview {
        address: address.clone(),
        memo: plan.destination.memo.clone(),
        fee: format_amount(plan.fee),
        min_amount: format_amount(plan.min_amount),
        max_amount: format_amount(plan.get_max_amount()?),
        available: format_amount(plan.available),
        total: total.map(format_amount),
        is_internal: plan.recipient_id.is_some(),
        requires_approval: amount.is_some_and(|amount| plan.requires_approval(state, amount)),
        is_new_address,
        similar_address,
    })
}

async fn list_known_addresses(connection: &mut SqliteConnection, user_id: Id) -> ApiResult<Vec<KnownAddress>> {
    Ok(sqlx::query_as!(
        KnownAddress,
        r#"SELECT address AS "address!", TRUE AS "was_paid!: bool" FROM transfers
           WHERE user_id = ?1 AND kind = 'withdrawal' AND status NOT IN ('awaiting_code', 'failed')
           UNION SELECT address, FALSE FROM address_book WHERE user_id = ?1"#,
        user_id
    )
    .fetch_all(connection)
    .await?)
}

/// Case is ignored, because a reader overlooks it.
fn is_lookalike(known_address: &str, address: &str) -> bool {
    let get_ends = |text: &str| {
        let characters = text.chars().map(|character| character.to_ascii_lowercase());
        let suffix = characters.clone().rev().take(COMPARED_CHARACTER_COUNT);
        characters.take(COMPARED_CHARACTER_COUNT).chain(suffix).collect::<String>()
    };
    known_address != address && get_ends(known_address) == get_ends(address)
}
