use actix_web::{get, patch, post, web::Path};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    RESOURCE,
    funding::{Funding, read_funding, read_fundings},
    interest::Apr,
    product::{EarnProduct, EarnType, Product, get_product, read_products},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, ServiceConfig},
    id::Id,
    money::{Amount, DecimalString},
    staff_log,
    state::AppState,
    stream::{ServerMessage, Topic},
    transaction::WriteTransaction,
};

/// 20%. A higher rate is more likely a typing error than an offer.
const MAX_UNCONFIRMED_APR: Apr = Apr(200_000);
const MAX_TERM_DAYS: i64 = 1825;

/// A product with its totals. All amounts are in its asset.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EarnProductReport {
    #[serde(flatten)]
    product: EarnProduct,
    /// The principal of its positions.
    total_amount: DecimalString,
    /// Accrued interest that could not be paid.
    owed_interest: DecimalString,
    /// For all products of the asset: owed interest, locked interest to maturity and 30 days of flexible interest.
    committed_interest: DecimalString,
    /// The interest account's balance. A subscription that would commit more than this is refused.
    funded_interest: DecimalString,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewEarnProduct {
    pub symbol: String,
    #[serde(rename = "type")]
    pub product_type: EarnType,
    /// A fraction: `0.054` is 5.4% a year.
    pub apr: DecimalString,
    /// Required for a locked product, and refused for a flexible one.
    pub term_days: Option<i64>,
    pub min_amount: DecimalString,
    /// Must be true for an `apr` above 0.2.
    pub confirm_high_rate: Option<bool>,
}

/// Absent fields keep their values.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct EarnProductUpdate {
    /// It applies to flexible positions and to new locked ones.
    apr: Option<DecimalString>,
    min_amount: Option<DecimalString>,
    is_open: Option<bool>,
    /// Must be true for a new `apr` above 0.2.
    confirm_high_rate: Option<bool>,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_earn_product_reports).service(create_earn_product).service(update_earn_product);
}

/// Every product, closed ones too.
#[utoipa::path(responses((status = OK, body = Page<EarnProductReport>)))]
#[get("/earn/products")]
async fn list_earn_product_reports(state: AppState) -> ApiResult<Json<Page<EarnProductReport>>> {
    let mut snapshot = state.readers().begin().await?;
    let products = read_products(&mut *snapshot).await?;
    let fundings = read_fundings(&mut snapshot, &products).await?;
    let reports = products.iter().map(|product| build_report(&state, product, &fundings[&product.symbol]));
    Ok(Json(Page::complete(reports.collect::<ApiResult<_>>()?)))
}

#[utoipa::path(responses((status = OK, body = EarnProductReport)))]
#[post("/earn/products")]
async fn create_earn_product(
    state: AppState,
    admin: CurrentUser,
    Json(body): Json<NewEarnProduct>,
) -> ApiResult<Json<EarnProductReport>> {
    let mut transaction = state.begin_write().await?;
    let id = insert_product(&mut transaction, &body).await?;
    commit_change(transaction, admin.id, "earn_product.create", id, None).await.map(Json)
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = EarnProductReport)))]
#[patch("/earn/products/{id}")]
async fn update_earn_product(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<EarnProductUpdate>,
) -> ApiResult<Json<EarnProductReport>> {
    let mut transaction = state.begin_write().await?;
    let product = get_product(transaction.connection(), *id).await?;
    let apr = body.apr.map_or(Ok(product.apr), Apr::from_input)?;
    if apr != product.apr {
        check_rate_confirmed(apr, body.confirm_high_rate)?;
        sqlx::query!(
            "INSERT INTO earn_past_rates (product_id, apr, ended_at) VALUES (?, ?, ?)",
            product.id,
            product.apr,
            transaction.now
        )
        .execute(transaction.connection())
        .await?;
    }
    let decimals = state.catalog.get_decimals(&product.symbol)?;
    let min_amount = body.min_amount.map(|input| Amount::from_input("minAmount", input, decimals)).transpose()?;
    sqlx::query!(
        "UPDATE earn_products SET apr = ?, min_amount = ?, is_open = ? WHERE id = ?",
        apr,
        min_amount.unwrap_or(product.min_amount),
        body.is_open.unwrap_or(product.is_open),
        product.id
    )
    .execute(transaction.connection())
    .await?;
    let before = product.to_response(&state.catalog)?;
    commit_change(transaction, admin.id, "earn_product.update", product.id, Some(before)).await.map(Json)
}

pub async fn insert_product(transaction: &mut WriteTransaction, request: &NewEarnProduct) -> ApiResult<Id> {
    let asset = transaction.state.catalog.get_asset(&request.symbol)?;
    let apr = Apr::from_input(request.apr)?;
    check_term(request.product_type, request.term_days)?;
    let min_amount = Amount::from_input("minAmount", request.min_amount, asset.decimals)?;
    check_rate_confirmed(apr, request.confirm_high_rate)?;
    let id = sqlx::query_scalar!(
        r#"INSERT INTO earn_products (symbol, apr, term_days, min_amount, is_open) VALUES (?, ?, ?, ?, TRUE)
           RETURNING id AS "id!: Id""#,
        asset.symbol,
        apr,
        request.term_days,
        min_amount
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(id)
}

fn check_term(product_type: EarnType, term_days: Option<i64>) -> ApiResult<()> {
    if let (EarnType::Flexible, None) | (EarnType::Locked, Some(1..=MAX_TERM_DAYS)) = (product_type, term_days) {
        return Ok(());
    }
    let detail = format!(
        "termDays must be 1 to {MAX_TERM_DAYS} for type locked and absent for flexible, got {term_days:?} for {product_type}"
    );
    Err(ApiError::unprocessable("term_invalid", detail).with_argument("maximum", MAX_TERM_DAYS))
}

fn check_rate_confirmed(apr: Apr, confirm_high_rate: Option<bool>) -> ApiResult<()> {
    if apr <= MAX_UNCONFIRMED_APR || confirm_high_rate == Some(true) {
        return Ok(());
    }
    let rate = apr.to_decimal_string();
    let detail = format!("apr {rate} is above {}, and needs confirmHighRate", MAX_UNCONFIRMED_APR.to_decimal_string());
    Err(ApiError::unprocessable("apr_needs_confirmation", detail)
        .with_argument("percent", DecimalString(rate.0 * Decimal::ONE_HUNDRED)))
}

async fn commit_change(
    mut transaction: WriteTransaction,
    admin_id: Id,
    action: &str,
    product_id: Id,
    before: Option<EarnProduct>,
) -> ApiResult<EarnProductReport> {
    let state = transaction.state.clone();
    let product = get_product(transaction.connection(), product_id).await?;
    let funding = read_funding(transaction.connection(), &product.symbol).await?;
    let report = build_report(&state, &product, &funding)?;
    let target = format!("earn_product:{product_id}");
    staff_log::record(&mut transaction, admin_id, action, &target, &before, &report.product).await?;
    transaction.publish(Topic::Staff, ServerMessage::Changed { resource: RESOURCE });
    transaction.commit().await?;
    Ok(report)
}

fn build_report(state: &AppState, product: &Product, funding: &Funding) -> ApiResult<EarnProductReport> {
    let decimals = state.catalog.get_decimals(&product.symbol)?;
    Ok(EarnProductReport {
        product: product.to_response(&state.catalog)?,
        total_amount: product.total_amount.to_decimal_string(decimals),
        owed_interest: product.total_owed_interest.to_decimal_string(decimals),
        committed_interest: funding.committed.to_decimal_string(decimals),
        funded_interest: funding.funded.to_decimal_string(decimals),
    })
}
