//! Refunds that arrived after their account was deleted. They stay in suspense until an admin assigns them.

use actix_web::{
    HttpResponse, get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;

use super::refund::{RefundCredit, credit_refund};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, ServiceConfig},
    id::Id,
    ledger::HouseAccount,
    money::{Amount, DecimalString},
    staff_log,
    state::AppState,
    time::Timestamp,
    users::{self, UserStatus},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SuspenseRefund {
    id: Id,
    /// The deleted account that held the card.
    cardholder_id: Id,
    merchant: String,
    /// USD.
    fiat_amount: DecimalString,
    created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct AssignRefundRequest {
    user_id: Id,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_suspense_refunds).service(assign_suspense_refund);
}

/// The card refunds in suspense, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<SuspenseRefund>)))]
#[get("/suspense-refunds")]
async fn list_suspense_refunds(state: AppState, page: Query<PageQuery>) -> ApiResult<Json<Page<SuspenseRefund>>> {
    let refunds = sqlx::query!(
        r#"SELECT refund.id AS "id!: Id", user_id, merchant, fiat_amount, refund.created_at
           FROM card_spends AS refund JOIN spend_cards AS card ON card.id = card_id
           WHERE is_in_suspense AND refund.id < ? ORDER BY refund.id DESC LIMIT ?"#,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .map(|row| SuspenseRefund {
        id: row.id,
        cardholder_id: row.user_id.into(),
        merchant: row.merchant,
        fiat_amount: Amount(row.fiat_amount).to_usd_string(),
        created_at: row.created_at.into(),
    })
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(refunds, |refund| refund.id)))
}

/// Credits a card refund in suspense to a user's cash balance.
#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[post("/suspense-refunds/{id}/assign")]
async fn assign_suspense_refund(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<AssignRefundRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    if users::get_user(transaction.connection(), body.user_id).await?.status == UserStatus::Deleted {
        return Err(ApiError::not_found("user", body.user_id));
    }
    let refund = sqlx::query_as!(
        RefundCredit,
        r#"UPDATE card_spends SET is_in_suspense = FALSE WHERE id = ? AND is_in_suspense
           RETURNING id AS "id!: Id", merchant, fiat_amount"#,
        *id
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found("refund in suspense", *id))?;
    credit_refund(&mut transaction, HouseAccount::Suspense, body.user_id, refund).await?;
    let (target, after) = (format!("card_refund:{id}"), json!({ "userId": body.user_id }));
    staff_log::record(&mut transaction, admin.id, "card_refund.assign", &target, &(), &after).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
