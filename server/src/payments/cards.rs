use actix_web::{HttpResponse, delete, get, post, put, web::Path};
use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::{allowlist::announce_new_card, processing::call_provider};
use crate::{
    auth::{self, CurrentUser, VerifiedUser},
    error::{ApiError, ApiResult},
    http::{Json, Page, RateLimit, ServiceConfig},
    id::Id,
    providers::SavedCard,
    recurring,
    state::AppState,
    stream,
    time::Timestamp,
    transaction::WriteTransaction,
};

const MAX_CARD_COUNT: usize = 10;
const FORM_RETURN_URL: &str = "sterna://payment-methods/saved";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PaymentMethod {
    id: Id,
    brand: String,
    last4: String,
    exp_month: i64,
    exp_year: i64,
    is_default: bool,
    /// Such as `Visa •••• 4242`.
    label: String,
}

/// A saved card, as a charge or a payout needs it.
#[derive(Clone, Debug)]
pub struct Card {
    pub token: String,
    pub label: String,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PaymentForm {
    form_id: String,
    /// The provider's secure page. A relative URL is relative to the API.
    url: String,
    /// The page navigates here once the card is saved.
    return_url: &'static str,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AddCardRequest {
    form_id: String,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_payment_methods).service(create_payment_form).service(add_payment_method);
    routes.service(set_default_payment_method).service(remove_payment_method);
}

/// The user's cards, the default one first.
#[utoipa::path(responses((status = OK, body = Page<PaymentMethod>)))]
#[get("/payment-methods")]
async fn list_payment_methods(state: AppState, user: CurrentUser) -> ApiResult<Json<Page<PaymentMethod>>> {
    Ok(Json(Page::complete(read_payment_methods(state.readers(), user.id).await?)))
}

/// Starts adding a card. The user enters it on the provider's page, and `POST /payment-methods` then saves it.
#[utoipa::path(responses((status = OK, body = PaymentForm)))]
#[post("/payment-methods/forms")]
async fn create_payment_form(state: AppState, user: VerifiedUser) -> ApiResult<Json<PaymentForm>> {
    let provider = state.providers.require_payments()?;
    state.rate_limits.check(RateLimit::CardFormPerUser, user.id)?;
    check_card_count(read_payment_methods(state.readers(), user.id).await?.len() + 1)?;
    // The card can receive the whole balance as soon as it is saved.
    auth::check_recent_authentication(state.readers(), user.session_id, state.now()).await?;
    let form = call_provider(provider.create_card_form(user.id, FORM_RETURN_URL)).await?;
    Ok(Json(PaymentForm { form_id: form.id, url: form.url, return_url: FORM_RETURN_URL }))
}

/// Saves the card that was entered in a form. Repeating it returns the same card.
#[utoipa::path(responses((status = OK, body = PaymentMethod)))]
#[post("/payment-methods")]
async fn add_payment_method(
    state: AppState,
    user: VerifiedUser,
    Json(body): Json<AddCardRequest>,
) -> ApiResult<Json<PaymentMethod>> {
    let provider = state.providers.require_payments()?;
    let card = call_provider(provider.find_saved_card(user.id, &body.form_id)).await?.ok_or_else(|| {
        ApiError::unprocessable("card_not_saved", format!("formId {:?} has no saved card", body.form_id))
    })?;
    let mut transaction = state.begin_write().await?;
    let earlier_methods = read_payment_methods(transaction.connection(), user.id).await?;
    let id = insert_card(&mut transaction, user.id, &card).await?;
    let method = get_payment_method(transaction.connection(), user.id, id).await?;
    if earlier_methods.iter().all(|earlier| earlier.id != id) {
        announce_new_card(&mut transaction, user.id, &method.label).await?;
    }
    transaction.commit().await?;
    Ok(Json(method))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = PaymentMethod)))]
#[put("/payment-methods/{id}/default")]
async fn set_default_payment_method(
    state: AppState,
    user: CurrentUser,
    id: Path<Id>,
) -> ApiResult<Json<PaymentMethod>> {
    let mut transaction = state.begin_write().await?;
    let method = get_payment_method(transaction.connection(), user.id, *id).await?;
    store_default(&mut transaction, user.id, Some(method.id)).await?;
    transaction.commit().await?;
    Ok(Json(PaymentMethod { is_default: true, ..method }))
}

/// Removes a card and pauses its recurring buys. When it was the default, the newest remaining card becomes the default.
#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[delete("/payment-methods/{id}")]
async fn remove_payment_method(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let method = get_payment_method(transaction.connection(), user.id, *id).await?;
    sqlx::query!("UPDATE payment_methods SET removed_at = ? WHERE id = ?", transaction.now, method.id)
        .execute(transaction.connection())
        .await?;
    recurring::pause_card_plans(&mut transaction, user.id, method.id).await?;
    let remaining_methods = read_payment_methods(transaction.connection(), user.id).await?;
    store_default(&mut transaction, user.id, remaining_methods.first().map(|method| method.id)).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Stores a card unless the user has it already. The first card becomes the default.
pub async fn insert_card(transaction: &mut WriteTransaction, user_id: Id, card: &SavedCard) -> ApiResult<Id> {
    let id = sqlx::query_scalar!(
        r#"INSERT INTO payment_methods (user_id, provider_token, brand, last4, exp_month, exp_year, is_default, created_at)
           VALUES (?, ?, ?, ?, ?, ?, FALSE, ?)
           ON CONFLICT DO UPDATE SET exp_month = excluded.exp_month, exp_year = excluded.exp_year
           RETURNING id AS "id!: Id""#,
        user_id,
        card.token,
        card.brand,
        card.last4,
        card.exp_month,
        card.exp_year,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    let methods = read_payment_methods(transaction.connection(), user_id).await?;
    check_card_count(methods.len())?;
    store_default(transaction, user_id, methods.first().map(|method| method.id)).await?;
    Ok(id)
}

/// The user's card. It is refused when removed, or when there is no payment provider to use it with.
pub async fn get_usable_card(transaction: &mut WriteTransaction, user_id: Id, id: Id) -> ApiResult<Card> {
    transaction.state.providers.require_payments()?;
    let row = sqlx::query!(
        "SELECT provider_token, brand, last4, created_at FROM payment_methods
         WHERE id = ? AND user_id = ? AND removed_at IS NULL",
        id,
        user_id
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found("paymentMethodId", id))?;
    Ok(Card {
        token: row.provider_token,
        label: format_label(&row.brand, &row.last4),
        created_at: row.created_at.into(),
    })
}

/// [`get_usable_card`] for an optional parameter.
pub async fn find_usable_card(
    transaction: &mut WriteTransaction,
    user_id: Id,
    id: Option<Id>,
) -> ApiResult<Option<Card>> {
    match id {
        Some(id) => Ok(Some(get_usable_card(transaction, user_id, id).await?)),
        None => Ok(None),
    }
}

/// The default card first, then the newest.
async fn read_payment_methods(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<Vec<PaymentMethod>> {
    let methods = sqlx::query!(
        r#"SELECT id AS "id!: Id", brand, last4, exp_month, exp_year, is_default AS "is_default: bool"
           FROM payment_methods WHERE user_id = ? AND removed_at IS NULL ORDER BY is_default DESC, id DESC"#,
        user_id
    )
    .map(|row| PaymentMethod {
        id: row.id,
        label: format_label(&row.brand, &row.last4),
        brand: row.brand,
        last4: row.last4,
        exp_month: row.exp_month,
        exp_year: row.exp_year,
        is_default: row.is_default,
    })
    .fetch_all(executor)
    .await?;
    Ok(methods)
}

async fn get_payment_method(executor: impl SqliteExecutor<'_>, user_id: Id, id: Id) -> ApiResult<PaymentMethod> {
    let methods = read_payment_methods(executor, user_id).await?;
    methods.into_iter().find(|method| method.id == id).ok_or_else(|| ApiError::not_found("payment method", id))
}

async fn store_default(transaction: &mut WriteTransaction, user_id: Id, default_id: Option<Id>) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payment_methods SET is_default = (id IS ?) WHERE user_id = ? AND removed_at IS NULL",
        default_id,
        user_id
    )
    .execute(transaction.connection())
    .await?;
    stream::publish_change(transaction, user_id, "payment-methods");
    Ok(())
}

fn check_card_count(card_count: usize) -> ApiResult<()> {
    if card_count > MAX_CARD_COUNT {
        let detail = format!("a user can save {MAX_CARD_COUNT} cards");
        return Err(ApiError::unprocessable("too_many_cards", detail).with_argument("maximum", MAX_CARD_COUNT as i64));
    }
    Ok(())
}

fn format_label(brand: &str, last4: &str) -> String {
    format!("{brand} •••• {last4}")
}
