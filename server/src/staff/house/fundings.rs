//! The money that the operator pays in or takes out.

use actix_web::{get, post, web::Query};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;

use super::OperatorAccount;
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig, parse_text},
    id::Id,
    idempotency::IdempotencyKey,
    ledger::{self, EntryKind, HouseAccount, Reference},
    money::{Amount, DecimalString},
    staff_log,
    state::AppState,
    time::Timestamp,
    transaction::WriteTransaction,
};

const MAX_REFERENCE_LENGTH: usize = 200;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
enum FundingDirection {
    Deposit,
    Withdrawal,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct FundingRequest {
    account: OperatorAccount,
    direction: FundingDirection,
    /// A coin or `USD`.
    symbol: String,
    amount: DecimalString,
    /// The evidence of the real payment, such as a transaction hash or a bank reference.
    reference: String,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HouseFunding {
    id: Id,
    staff_email: String,
    account: OperatorAccount,
    direction: FundingDirection,
    symbol: String,
    amount: DecimalString,
    reference: String,
    created_at: Timestamp,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_house_fundings).service(record_house_funding);
}

/// Recorded payments, newest first. `search` covers the symbol and the reference.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<HouseFunding>)))]
#[get("/house/fundings")]
async fn list_house_fundings(
    state: AppState,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<HouseFunding>>> {
    let fundings = sqlx::query_as!(
        HouseFunding,
        r#"SELECT fundings.id, email AS staff_email, account AS "account: _", direction AS "direction: _", symbol,
                  amount AS "amount: _", reference, fundings.created_at
           FROM house_fundings AS fundings JOIN users ON users.id = staff_id
           WHERE fundings.id < ? AND symbol || ' ' || reference GLOB ?
           ORDER BY fundings.id DESC LIMIT ?"#,
        page.get_before_id()?,
        search.get_case_insensitive_pattern(),
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(fundings, |funding| funding.id)))
}

/// Books a payment that the operator made outside Sterna. It moves nothing on a chain or at a bank.
#[utoipa::path(params(IdempotencyKey), responses((status = OK, body = HouseFunding)))]
#[post("/house/fundings")]
async fn record_house_funding(
    state: AppState,
    admin: CurrentUser,
    key: IdempotencyKey,
    Json(body): Json<FundingRequest>,
) -> ApiResult<Json<HouseFunding>> {
    let request = key.bind(admin.id, &body)?;
    let mut transaction = state.begin_write().await?;
    if let Some(first_result) = request.find_result(&mut transaction).await? {
        return Ok(Json(first_result));
    }
    let funding = insert_funding(&mut transaction, admin.id, body).await?;
    post_funding(&mut transaction, admin.id, &funding).await?;
    request.store_result(&mut transaction, &funding).await?;
    transaction.commit().await?;
    Ok(Json(funding))
}

async fn insert_funding(
    transaction: &mut WriteTransaction,
    staff_id: Id,
    body: FundingRequest,
) -> ApiResult<HouseFunding> {
    let funding = sqlx::query_as!(
        HouseFunding,
        r#"INSERT INTO house_fundings (staff_id, account, direction, symbol, amount, reference, created_at)
           VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7)
           RETURNING id AS "id!: Id", (SELECT email FROM users WHERE users.id = ?1) AS "staff_email!: String",
                     account AS "account: _", direction AS "direction: _", symbol, amount AS "amount: _", reference,
                     created_at"#,
        staff_id,
        body.account,
        body.direction,
        body.symbol.trim().to_ascii_uppercase(),
        body.amount,
        parse_text("reference", &body.reference, MAX_REFERENCE_LENGTH)?,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(funding)
}

async fn post_funding(transaction: &mut WriteTransaction, staff_id: Id, funding: &HouseFunding) -> ApiResult<()> {
    let HouseFunding { symbol, reference, .. } = funding;
    let decimals = transaction.state.catalog.get_decimals(symbol)?;
    let amount = Amount::from_input("amount", funding.amount, decimals)?;
    let account = HouseAccount::from(funding.account);
    let before = ledger::get_holding(transaction.connection(), account, symbol).await?.available;
    let (from, to, after) = match funding.direction {
        FundingDirection::Deposit => (HouseAccount::ExternalClearing, account, before.checked_add(amount)?),
        FundingDirection::Withdrawal => (account, HouseAccount::ExternalClearing, before.checked_sub(amount)?),
    };
    if after < Amount::ZERO {
        let detail = format!("amount {} exceeds the {symbol} balance of account {}", funding.amount, funding.account);
        return Err(ApiError::unprocessable("insufficient_funds", detail).with_argument("symbol", symbol.as_str()));
    }
    ledger::post(transaction, &[Reference(EntryKind::Funding, funding.id).build_entry(from, to, symbol, amount)])
        .await?;

    let before = json!({ "symbol": symbol, "available": before.to_decimal_string(decimals) });
    let after = json!({ "symbol": symbol, "available": after.to_decimal_string(decimals), "reference": reference });
    staff_log::record(transaction, staff_id, "house.fund", &format!("house:{}", funding.account), &before, &after).await
}
