//! Searching, filtering and sorting the items.

use std::cmp::Reverse;

use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::{NftItem, item::load_items};
use crate::{
    error::ApiResult,
    http::{Page, PageQuery, SearchQuery},
    id::Id,
    money::Amount,
    state::AppState,
};

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NftSort {
    #[default]
    Newest,
    LowestPrice,
    HighestPrice,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct NftQuery {
    #[param(value_type = Option<String>)]
    collection_id: Option<Id>,
    /// Prices in different coins are compared by their USD value.
    #[param(inline)]
    sort: Option<NftSort>,
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Scope {
    ForSale,
    All,
}

struct Match {
    id: Id,
    list_price: Option<Amount>,
    price_symbol: String,
    decimals: u32,
}

/// Finds the items whose title and collection contain every word of `search`. The order by price depends on live coin
/// prices, so the matches are sorted here and the cursor is an offset.
pub async fn search_items(
    state: &AppState,
    viewer_id: Id,
    scope: Scope,
    query: &NftQuery,
    search: &SearchQuery,
    page: &PageQuery,
) -> ApiResult<Page<NftItem>> {
    let offset: usize = page.cursor.as_deref().map_or(Ok(0), str::parse).map_err(|_| page.build_cursor_error())?;
    let term = search.get_term();
    let mut connection = state.readers().acquire().await?;
    let mut matches = sqlx::query_as!(
        Match,
        r#"SELECT item.id AS "id!: Id", list_price AS "list_price: Amount", price_symbol, decimals AS "decimals: u32"
           FROM nft_items AS item
           JOIN assets ON assets.symbol = price_symbol
           LEFT JOIN users ON users.id = owner_id
           WHERE (?1 OR list_price IS NOT NULL AND users.status IS NOT 'frozen')
             AND (?2 IS NULL OR collection_id = ?2)
             AND NOT EXISTS (SELECT 1 FROM jsonb_each(?3) WHERE instr(search_text, value) = 0)
           ORDER BY coalesce(item.listed_at, item.created_at) DESC, item.id DESC"#,
        scope == Scope::All,
        query.collection_id,
        serde_json::to_string(&term.split_whitespace().collect::<Vec<_>>())?
    )
    .fetch_all(&mut *connection)
    .await?;
    // An item without a USD value comes last in both orders.
    match query.sort.unwrap_or_default() {
        NftSort::Newest => {}
        NftSort::LowestPrice => matches.sort_by_cached_key(|item| item.find_usd_value(state).unwrap_or(Decimal::MAX)),
        NftSort::HighestPrice => matches.sort_by_cached_key(|item| Reverse(item.find_usd_value(state))),
    }

    let rows = matches.iter().enumerate().skip(offset).take(page.get_row_limit()? as usize).collect();
    let Page { items: rows, next_cursor } = page.build_page(rows, |(index, _)| index + 1);
    let ids: Vec<_> = rows.iter().map(|(_, item)| item.id).collect();
    Ok(Page { items: load_items(&mut connection, viewer_id, &ids).await?, next_cursor })
}

impl Match {
    fn find_usd_value(&self, state: &AppState) -> Option<Decimal> {
        let coin_price = state.prices.find_last_price(&self.price_symbol)?;
        Some(self.list_price?.to_decimal(self.decimals).saturating_mul(coin_price))
    }
}
