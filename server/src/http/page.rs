use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{
    error::{ApiError, ApiResult},
    id::Id,
};

const DEFAULT_PAGE_SIZE: usize = 50;
const MAX_PAGE_SIZE: usize = 200;

/// The shape of every list.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// The `cursor` of the next page, or null on the last page.
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// A list that always fits one page.
    pub fn complete(items: Vec<T>) -> Self {
        Self { items, next_cursor: None }
    }
}

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The previous page's `nextCursor`.
    pub cursor: Option<String>,
    /// Items per page: 50 by default and 200 at most.
    pub limit: Option<usize>,
}

impl PageQuery {
    /// The value for SQL's `LIMIT`: the page size and one row that shows whether another page follows.
    pub fn get_row_limit(&self) -> ApiResult<i64> {
        match self.get_page_size() {
            size @ 1..=MAX_PAGE_SIZE => Ok(size as i64 + 1),
            size => Err(ApiError::invalid_request(format!("limit must be from 1 to {MAX_PAGE_SIZE}, got {size}"))),
        }
    }

    /// The bound for `WHERE id < ? ORDER BY id DESC`.
    pub fn get_before_id(&self) -> ApiResult<Id> {
        let Some(cursor) = &self.cursor else { return Ok(Id(i64::MAX)) };
        cursor.parse().map(Id).map_err(|_| self.build_cursor_error())
    }

    pub fn build_cursor_error(&self) -> ApiError {
        let cursor = self.cursor.as_deref().unwrap_or_default();
        ApiError::invalid_request(format!("cursor {cursor:?} is not from this list"))
    }

    /// Builds the page from rows fetched with [`Self::get_row_limit`].
    pub fn build_page<T, C: ToString>(&self, mut items: Vec<T>, get_cursor: impl Fn(&T) -> C) -> Page<T> {
        let has_next_page = items.len() > self.get_page_size();
        items.truncate(self.get_page_size());
        let last_item = items.last().filter(|_| has_next_page);
        Page { next_cursor: last_item.map(|item| get_cursor(item).to_string()), items }
    }

    fn get_page_size(&self) -> usize {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }
}
