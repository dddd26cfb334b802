//! The protection fund: its daily share of the fees, its balance and its history.

use actix_web::{get, web::Query};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::ApiResult,
    http::{Json, Page, PageQuery, ServiceConfig},
    id::Id,
    ledger::{self, Balance, EntryKind, HouseAccount, Reference},
    money::{Amount, DecimalString},
    state::AppState,
    time::Timestamp,
};

const FEE_SHARE_DIVISOR: i64 = 10;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProtectionFund {
    balances: Vec<Balance>,
    /// The fraction of fees that goes to the fund.
    fee_share: DecimalString,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FundEntry {
    id: Id,
    source: FundSource,
    symbol: String,
    amount: DecimalString,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum FundSource {
    Fees,
    Donation,
    Operator,
}

/// Once per UTC day and asset, brings the fund's share up to a tenth of all fees ever collected.
/// Working from the totals carries rounding over and makes a missed day or a repeated run harmless.
pub async fn contribute_to_fund(state: AppState) -> ApiResult<()> {
    // The sums grow with the ledger, so they are not read on the write connection. Only this job adds contributions.
    let rows = sqlx::query!(
        r#"SELECT symbol AS "symbol!", available AS "available!: Amount",
                  coalesce(paid_out, 0) AS "paid_out!: Amount", coalesce(contributed, 0) AS "contributed!: Amount"
           FROM balances LEFT JOIN (
               SELECT symbol, sum(amount) AS paid_out, sum(amount) FILTER (WHERE to_owner = ?2) AS contributed,
                      max(created_at) FILTER (WHERE to_owner = ?2) AS contributed_at
               FROM ledger_entries INDEXED BY ledger_outflows WHERE from_owner = ?1 AND from_owner != to_owner
               GROUP BY symbol
           ) USING (symbol)
           WHERE owner_id = ?1 AND (contributed_at IS NULL OR contributed_at < ?3)"#,
        Id::from(HouseAccount::Fees),
        Id::from(HouseAccount::ProtectionFund),
        state.now().get_utc_day_start()
    )
    .fetch_all(state.readers())
    .await?;

    let reference = Reference(EntryKind::FundContribution, Id(0));
    let mut entries = Vec::new();
    for row in rows {
        let total_share = Amount(row.available.checked_add(row.paid_out)?.0 / FEE_SHARE_DIVISOR);
        let amount = total_share.checked_sub(row.contributed)?.clamp(Amount::ZERO, row.available);
        entries.push(reference.build_entry(HouseAccount::Fees, HouseAccount::ProtectionFund, &row.symbol, amount));
    }
    let mut transaction = state.begin_write().await?;
    ledger::post(&mut transaction, &entries).await?;
    transaction.commit().await
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_protection_fund).service(list_fund_history);
}

#[utoipa::path(security(()), responses((status = OK, body = ProtectionFund)))]
#[get("/protection-fund")]
async fn get_protection_fund(state: AppState) -> ApiResult<Json<ProtectionFund>> {
    let balances = ledger::list_balances(state.readers(), &state.catalog, HouseAccount::ProtectionFund).await?;
    let fee_share = Decimal::ONE / Decimal::from(FEE_SHARE_DIVISOR);
    Ok(Json(ProtectionFund { balances, fee_share: fee_share.into() }))
}

/// What the fund has received, newest first.
#[utoipa::path(security(()), params(PageQuery), responses((status = OK, body = Page<FundEntry>)))]
#[get("/protection-fund/history")]
async fn list_fund_history(state: AppState, page: Query<PageQuery>) -> ApiResult<Json<Page<FundEntry>>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!: Id", kind AS "kind: EntryKind", symbol, amount AS "amount: Amount", created_at
           FROM ledger_entries INDEXED BY ledger_inflows
           WHERE to_owner = ? AND from_owner != to_owner AND id < ? ORDER BY created_at DESC, id DESC LIMIT ?"#,
        Id::from(HouseAccount::ProtectionFund),
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    let mut entries = Vec::new();
    for row in rows {
        let source = match row.kind {
            EntryKind::FundContribution => FundSource::Fees,
            EntryKind::Donation => FundSource::Donation,
            _ => FundSource::Operator,
        };
        let amount = row.amount.to_decimal_string(state.catalog.get_decimals(&row.symbol)?);
        entries.push(FundEntry { id: row.id, source, symbol: row.symbol, amount, created_at: row.created_at.into() });
    }
    Ok(Json(page.build_page(entries, |entry| entry.id)))
}
