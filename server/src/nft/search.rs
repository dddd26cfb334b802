//! Searching, filtering and sorting the items.

use std::cmp::Reverse;

use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::{FromRow, QueryBuilder, Sqlite, SqliteConnection};
use utoipa::{IntoParams, ToSchema};

use super::{NftItem, item::load_items};
use crate::{
    error::ApiResult,
    http::{Page, PageQuery, SearchQuery, build_search_pattern},
    id::Id,
    money::Amount,
    state::AppState,
    time::Timestamp,
};

/// A search with more matches than this reads the list in order, where it soon finds a page of them.
const MAX_CANDIDATE_COUNT: usize = 500;
/// Further words still filter the items, without the search table's help.
const MAX_INDEXED_WORD_COUNT: usize = 8;
const SELECT_MATCHES: &str = "SELECT id, list_price, price_symbol, coalesce(listed_at, created_at) AS time FROM ";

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

/// Its queries are built at run time, because SQLite cannot choose an index for a condition that a parameter switches off.
struct Filter<'a> {
    scope: Scope,
    collection_id: Option<Id>,
    words: Vec<&'a str>,
}

#[derive(FromRow)]
struct Match {
    id: Id,
    list_price: Option<Amount>,
    price_symbol: String,
    time: Timestamp,
}

/// Finds the items whose title and collection contain every word of `search`. The order by price depends on live coin
/// prices, so the cursor is an offset.
pub async fn search_items(
    state: &AppState,
    viewer_id: Id,
    scope: Scope,
    query: &NftQuery,
    search: &SearchQuery,
    page: &PageQuery,
) -> ApiResult<Page<NftItem>> {
    let offset: u32 = page.cursor.as_deref().map_or(Ok(0), str::parse).map_err(|_| page.build_cursor_error())?;
    let (term, sort, row_limit) = (search.get_term(), query.sort.unwrap_or_default(), page.get_row_limit()?);
    let filter = Filter { scope, collection_id: query.collection_id, words: term.split_whitespace().collect() };
    let mut connection = state.readers().acquire().await?;

    let match_count = i64::from(offset) + row_limit;
    let mut sql = match (find_candidate_ids(&mut connection, &filter.words).await?, sort) {
        (Some(ids), _) => filter.build_candidate_query(&ids)?,
        (None, NftSort::Newest) => filter.build_newest_query(match_count)?,
        (None, NftSort::LowestPrice) => filter.build_price_query("list_price NULLS LAST, id", match_count)?,
        (None, NftSort::HighestPrice) => filter.build_price_query("list_price DESC, id DESC", match_count)?,
    };
    let mut matches: Vec<Match> = sql.build_query_as().fetch_all(&mut *connection).await?;
    sort_matches(state, &mut matches, sort);

    let rows = matches.iter().enumerate().skip(offset as usize).take(row_limit as usize).collect();
    let Page { items: rows, next_cursor } = page.build_page(rows, |(index, _)| index + 1);
    let ids: Vec<_> = rows.iter().map(|(_, item)| item.id).collect();
    Ok(Page { items: load_items(&mut connection, viewer_id, &ids).await?, next_cursor })
}

/// The items that can contain `words`. `None` when there are no words, or too many such items.
async fn find_candidate_ids(connection: &mut SqliteConnection, words: &[&str]) -> ApiResult<Option<Vec<i64>>> {
    if words.is_empty() {
        return Ok(None);
    }
    let mut sql = QueryBuilder::new("SELECT json_group_array(rowid) FROM (SELECT rowid FROM nft_search WHERE TRUE");
    for word in words.iter().take(MAX_INDEXED_WORD_COUNT) {
        sql.push(" AND text GLOB ").push_bind(build_search_pattern(word));
    }
    sql.push(format_args!(" LIMIT {})", MAX_CANDIDATE_COUNT + 1));
    let ids: Vec<i64> = serde_json::from_str(&sql.build_query_scalar::<String>().fetch_one(connection).await?)?;
    Ok((ids.len() <= MAX_CANDIDATE_COUNT).then_some(ids))
}

impl Filter<'_> {
    fn build_candidate_query(&self, ids: &[i64]) -> ApiResult<QueryBuilder<Sqlite>> {
        let mut sql = QueryBuilder::new(SELECT_MATCHES);
        sql.push("nft_items NOT INDEXED WHERE id IN (SELECT value FROM jsonb_each(");
        sql.push_bind(serde_json::to_string(ids)?).push("))");
        self.push_conditions(&mut sql)?;
        Ok(sql)
    }

    fn build_newest_query(&self, match_count: i64) -> ApiResult<QueryBuilder<Sqlite>> {
        let mut sql = QueryBuilder::new(SELECT_MATCHES);
        self.push_conditions(sql.push("nft_items WHERE TRUE"))?;
        let time = if self.scope == Scope::ForSale { "listed_at" } else { "time" };
        sql.push(format_args!(" ORDER BY {time} DESC, id DESC LIMIT ")).push_bind(match_count);
        Ok(sql)
    }

    /// Selects the first `match_count` items of each coin, because only prices in one coin have a fixed order.
    fn build_price_query(&self, order: &str, match_count: i64) -> ApiResult<QueryBuilder<Sqlite>> {
        let mut sql = QueryBuilder::new(SELECT_MATCHES);
        sql.push("(SELECT symbol FROM assets) CROSS JOIN nft_items");
        sql.push(" WHERE id IN (SELECT id FROM nft_items WHERE price_symbol = symbol");
        self.push_conditions(&mut sql)?;
        sql.push(format_args!(" ORDER BY {order} LIMIT ")).push_bind(match_count).push(")");
        Ok(sql)
    }

    fn push_conditions(&self, sql: &mut QueryBuilder<Sqlite>) -> ApiResult<()> {
        if let Some(collection_id) = self.collection_id {
            sql.push(" AND collection_id = ").push_bind(collection_id);
        }
        if !self.words.is_empty() {
            sql.push(" AND NOT EXISTS (SELECT 1 FROM jsonb_each(").push_bind(serde_json::to_string(&self.words)?);
            sql.push(") WHERE instr(search_text, value) = 0)");
        }
        if self.scope == Scope::ForSale {
            sql.push(" AND list_price IS NOT NULL");
            sql.push(" AND NOT EXISTS (SELECT 1 FROM users WHERE users.id = owner_id AND status = 'frozen')");
        }
        Ok(())
    }
}

/// Within one coin, each order agrees with its query's. Items without a USD value come last, the unlisted ones at the end.
fn sort_matches(state: &AppState, matches: &mut [Match], sort: NftSort) {
    let get_price_key = |item: &Match| (item.find_usd_value(state), item.list_price, item.id);
    match sort {
        NftSort::Newest => matches.sort_by_key(|item| Reverse((item.time, item.id))),
        NftSort::HighestPrice => matches.sort_by_cached_key(|item| Reverse(get_price_key(item))),
        NftSort::LowestPrice => matches.sort_by_cached_key(|item| {
            let (usd_value, list_price, id) = get_price_key(item);
            (list_price.is_none(), usd_value.unwrap_or(Decimal::MAX), list_price, id)
        }),
    }
}

impl Match {
    fn find_usd_value(&self, state: &AppState) -> Option<Decimal> {
        let coin_price = state.prices.find_last_price(&self.price_symbol)?;
        let decimals = state.catalog.get_decimals(&self.price_symbol).ok()?;
        Some(self.list_price?.to_decimal(decimals).saturating_mul(coin_price))
    }
}
