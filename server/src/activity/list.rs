use serde::{Deserialize, Serialize};
use sqlx::{FromRow, QueryBuilder, Sqlite, SqlitePool, types::Json};
use utoipa::{IntoParams, ToSchema};

use super::{ActivityCategory, ActivityDetails, ActivityKind, ActivityStatus, indexes::choose_index};
use crate::{
    error::{ApiError, ApiResult},
    http::{Page, PageQuery},
    id::Id,
    money::DecimalString,
    time::Timestamp,
};

#[derive(Debug, Serialize, FromRow, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityItem {
    pub id: Id,
    pub kind: ActivityKind,
    pub category: ActivityCategory,
    /// The id of the order, transfer or other record behind the event.
    pub reference_id: Id,
    pub status: ActivityStatus,
    pub symbol: String,
    /// In `symbol`: positive when it comes to the available balance, negative when it leaves.
    pub amount: Option<DecimalString>,
    /// The unsigned USD value at the time.
    pub value_usd: Option<DecimalString>,
    #[sqlx(rename = "details_json")]
    #[schema(value_type = ActivityDetails)]
    pub details: Json<ActivityDetails>,
    pub created_at: Timestamp,
}

#[derive(Clone, Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ActivityFilter {
    #[param(inline)]
    pub category: Option<ActivityCategory>,
    pub symbol: Option<String>,
    /// The earliest time to include.
    #[param(inline)]
    pub from: Option<Timestamp>,
    /// The first time to leave out.
    #[param(inline)]
    pub to: Option<Timestamp>,
}

impl ActivityFilter {
    pub(super) fn check_range(&self) -> ApiResult<()> {
        match (self.from, self.to) {
            (Some(from), Some(to)) if from > to => {
                Err(ApiError::unprocessable("invalid_date_range", format!("from {from} is after to {to}")))
            }
            _ => Ok(()),
        }
    }
}

/// A page of the user's events, newest first. Each filter has an index, so the cost does not grow with the history.
pub async fn list_page(
    readers: &SqlitePool,
    user_id: Id,
    filter: &ActivityFilter,
    page: &PageQuery,
) -> ApiResult<Page<ActivityItem>> {
    filter.check_range()?;
    let range_end = (filter.to.unwrap_or(Timestamp(i64::MAX)), Id(0));
    let (before_time, before_id) = parse_cursor(page)?.map_or(range_end, |cursor| cursor.min(range_end));

    // Built at run time, because SQLite cannot choose an index for a condition that a parameter switches off.
    let mut query = QueryBuilder::<Sqlite>::new("SELECT * FROM activity INDEXED BY ");
    query.push(choose_index(filter)).push(" WHERE user_id = ").push_bind(user_id);
    if let Some(category) = filter.category {
        query.push(" AND category = ").push_bind(category);
    }
    if let Some(symbol) = &filter.symbol {
        query.push(" AND symbol = ").push_bind(symbol.trim().to_ascii_uppercase());
    }
    query.push(" AND created_at >= ").push_bind(filter.from.unwrap_or(Timestamp(i64::MIN)));
    query.push(" AND (created_at, id) < (").push_bind(before_time).push(", ").push_bind(before_id);
    query.push(") ORDER BY created_at DESC, id DESC LIMIT ").push_bind(page.get_row_limit()?);

    let items = query.build_query_as().fetch_all(readers).await?;
    Ok(page.build_page(items, |item: &ActivityItem| format!("{}_{}", item.created_at.0, item.id)))
}

pub(super) async fn get_item(readers: &SqlitePool, user_id: Id, id: Id) -> ApiResult<ActivityItem> {
    sqlx::query_as!(
        ActivityItem,
        r#"SELECT id, kind AS "kind: _", category AS "category: _", reference_id, status AS "status: _", symbol,
                  amount AS "amount: _", value_usd AS "value_usd: _", details_json AS "details: _", created_at
           FROM activity WHERE id = ? AND user_id = ?"#,
        id,
        user_id
    )
    .fetch_optional(readers)
    .await?
    .ok_or_else(|| ApiError::not_found("activity item", id))
}

fn parse_cursor(page: &PageQuery) -> ApiResult<Option<(Timestamp, Id)>> {
    let Some(cursor) = &page.cursor else { return Ok(None) };
    match cursor.split_once('_').map(|(time, id)| (time.parse(), id.parse())) {
        Some((Ok(time), Ok(id))) => Ok(Some((Timestamp(time), Id(id)))),
        _ => Err(page.build_cursor_error()),
    }
}
