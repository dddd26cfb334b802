use actix_web::post;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    daily_limit::check_daily_limit,
    terms::{Terms, parse_cents},
};
use crate::{
    auth::VerifiedUser,
    error::{ApiError, ApiResult},
    http::{Json, RateLimit, ServiceConfig},
    id::Id,
    ledger::{self, HouseAccount},
    money::{Amount, DecimalString, USD},
    orders::Side,
    payments,
    state::AppState,
    time::Timestamp,
    transaction::WriteTransaction,
    users,
};

const QUOTE_LIFETIME: TimeDelta = TimeDelta::seconds(10);

/// Give exactly one of `fiatAmount` and `coinAmount`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QuoteRequest {
    side: Side,
    symbol: String,
    /// USD, in whole cents. The fee comes out of it.
    fiat_amount: Option<DecimalString>,
    coin_amount: Option<DecimalString>,
    /// The card that pays for a buy or receives a sale. Absent: the USD balance.
    payment_method_id: Option<Id>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Quote {
    id: Id,
    user_id: Id,
    side: Side,
    symbol: String,
    fiat_amount: DecimalString,
    coin_amount: DecimalString,
    price: DecimalString,
    fee: DecimalString,
    fee_rate: DecimalString,
    /// The USD that a buyer is charged or a seller receives.
    total: DecimalString,
    payment_method_id: Option<Id>,
    card_label: Option<String>,
    expires_at: Timestamp,
    /// The time until `expiresAt`, for a countdown that does not rely on the client's clock.
    valid_for_ms: i64,
}

/// A quote that has just been used up.
pub(super) struct RedeemedQuote {
    pub symbol: String,
    pub terms: Terms,
    pub payment_method_id: Option<Id>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(create_quote);
}

/// Prices a Lite trade. `POST /orders` confirms it within 10 seconds.
#[utoipa::path(responses((status = OK, body = Quote)))]
#[post("/quotes")]
async fn create_quote(state: AppState, user: VerifiedUser, Json(body): Json<QuoteRequest>) -> ApiResult<Json<Quote>> {
    state.rate_limits.check(RateLimit::QuotePerUser, user.id)?;
    let asset = state.catalog.get_tradable_asset(&body.symbol)?;
    let mut transaction = state.begin_write().await?;
    let card = payments::find_usable_card(&mut transaction, user.id, body.payment_method_id).await?;
    if let (Side::Sell, Some(card)) = (body.side, &card) {
        payments::check_payout(&mut transaction, user.id, card).await?;
    }
    let fees = users::get_user(transaction.connection(), user.id).await?.fee_schedule;
    let is_card_buy = body.side == Side::Buy && card.is_some();
    let fee_rate = if is_card_buy { fees.card_rate } else { fees.taker_rate };
    let price = state.prices.get_fresh_price(&asset.symbol, transaction.now)?;

    let terms = apply_requested_amount(Terms::new(body.side, price, fee_rate.0, asset.decimals), &body)?;
    terms.check_minimums()?;
    check_daily_limit(&mut transaction, user.id, terms.fiat_amount).await?;
    check_funds(&mut transaction, user.id, &asset.symbol, &terms, is_card_buy).await?;

    let expires_at = transaction.now + QUOTE_LIFETIME;
    let id = sqlx::query_scalar!(
        r#"INSERT INTO quotes
               (user_id, side, symbol, fiat_amount, coin_amount, price, fee, fee_rate, payment_method_id, expires_at)
           VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        user.id,
        terms.side,
        asset.symbol,
        terms.fiat_amount,
        terms.coin_amount,
        DecimalString(price),
        terms.fee,
        fee_rate,
        body.payment_method_id,
        expires_at
    )
    .fetch_one(transaction.connection())
    .await?;
    let total = if terms.side == Side::Buy { terms.fiat_amount } else { terms.get_net_amount()? };
    let quote = Quote {
        id,
        user_id: user.id,
        side: terms.side,
        symbol: asset.symbol.clone(),
        fiat_amount: terms.fiat_amount.to_usd_string(),
        coin_amount: terms.coin_amount.to_decimal_string(asset.decimals),
        price: price.into(),
        fee: terms.fee.to_usd_string(),
        fee_rate,
        total: total.to_usd_string(),
        payment_method_id: body.payment_method_id,
        card_label: card.map(|card| card.label),
        expires_at,
        valid_for_ms: QUOTE_LIFETIME.num_milliseconds(),
    };
    transaction.commit().await?;
    Ok(Json(quote))
}

fn apply_requested_amount(terms: Terms, request: &QuoteRequest) -> ApiResult<Terms> {
    match (request.fiat_amount, request.coin_amount) {
        (Some(usd), None) => terms.with_fiat_amount(parse_cents("fiatAmount", usd)?),
        (None, Some(coins)) => terms.with_coin_amount(Amount::from_input("coinAmount", coins, terms.coin_decimals)?),
        _ => Err(ApiError::invalid_request("exactly one of fiatAmount and coinAmount is required")),
    }
}

/// Refuses early what the ledger would refuse at confirmation.
async fn check_funds(
    transaction: &mut WriteTransaction,
    user_id: Id,
    symbol: &str,
    terms: &Terms,
    is_card_buy: bool,
) -> ApiResult<()> {
    let (coins, usd) = ((symbol, terms.coin_amount), (USD, terms.fiat_amount));
    let (user_payment, treasury_payment) = if terms.side == Side::Buy { (usd, coins) } else { (coins, usd) };
    if !is_card_buy {
        ledger::check_available(transaction.connection(), user_id, user_payment.0, user_payment.1).await?;
    }
    ledger::check_available(transaction.connection(), HouseAccount::Treasury, treasury_payment.0, treasury_payment.1)
        .await
}

/// Marks the user's quote as used, and refuses one that is used or expired.
pub(super) async fn redeem_quote(
    transaction: &mut WriteTransaction,
    user_id: Id,
    quote_id: Id,
) -> ApiResult<RedeemedQuote> {
    let row = sqlx::query!(
        r#"SELECT side AS "side: Side", symbol, fiat_amount, coin_amount, price AS "price: DecimalString", fee,
                  fee_rate AS "fee_rate: DecimalString", payment_method_id AS "payment_method_id: Id",
                  is_used AS "is_used: bool", expires_at AS "expires_at: Timestamp"
           FROM quotes WHERE id = ? AND user_id = ?"#,
        quote_id,
        user_id
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found("quote", quote_id))?;
    if row.is_used {
        return Err(ApiError::conflict("quote_used", format!("quoteId {quote_id} already has an order")));
    }
    if transaction.now > row.expires_at {
        return Err(ApiError::conflict("quote_expired", format!("quoteId {quote_id} expired at {}", row.expires_at)));
    }
    sqlx::query!("UPDATE quotes SET is_used = TRUE WHERE id = ?", quote_id).execute(transaction.connection()).await?;

    let terms = Terms {
        side: row.side,
        price: row.price.0,
        fee_rate: row.fee_rate.0,
        coin_decimals: transaction.state.catalog.get_decimals(&row.symbol)?,
        fiat_amount: row.fiat_amount.into(),
        coin_amount: row.coin_amount.into(),
        fee: row.fee.into(),
    };
    Ok(RedeemedQuote { symbol: row.symbol, terms, payment_method_id: row.payment_method_id })
}
