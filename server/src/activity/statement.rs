//! Activity as CSV.

use actix_web::web::Bytes;
use futures_util::{Stream, StreamExt, stream};
use serde::Serialize;

use super::{ActivityFilter, ActivityItem, ActivityKind, ActivityStatus, list_page};
use crate::{
    error::{ApiError, ApiResult},
    http::PageQuery,
    id::Id,
    money::DecimalString,
    state::AppState,
    time::Timestamp,
};

/// The byte order mark makes Excel read the file as UTF-8. The columns are the fields of [`StatementRow`].
const HEADER: &str = "\u{feff}time,kind,status,asset,amount,value_usd,price_usd,fee,fee_asset,counterparty,network,memo,transaction,reference\r\n";
const ROWS_PER_CHUNK: usize = 200;
/// A spreadsheet treats a cell that starts with one of these as a formula.
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

#[derive(Serialize)]
struct StatementRow {
    time: Timestamp,
    kind: ActivityKind,
    status: ActivityStatus,
    asset: String,
    amount: Option<DecimalString>,
    value_usd: Option<DecimalString>,
    price_usd: Option<DecimalString>,
    fee: Option<DecimalString>,
    fee_asset: Option<String>,
    counterparty: Option<String>,
    network: Option<String>,
    memo: Option<String>,
    transaction: Option<String>,
    reference: Id,
}

/// Reads a page per chunk, so that a slow download holds neither memory nor a connection.
pub fn stream_statement(state: AppState, user_id: Id, filter: ActivityFilter) -> impl Stream<Item = ApiResult<Bytes>> {
    let build_query = |cursor| PageQuery { cursor, limit: Some(ROWS_PER_CHUNK) };
    let chunks = stream::try_unfold(Some(build_query(None)), move |query| {
        let (state, filter) = (state.clone(), filter.clone());
        async move {
            let Some(query) = query else { return Ok(None) };
            let page = list_page(state.readers(), user_id, &filter, &query).await?;
            let next_query = page.next_cursor.map(|cursor| build_query(Some(cursor)));
            Ok(Some((write_rows(page.items)?, next_query)))
        }
    });
    stream::iter([Ok(Bytes::from_static(HEADER.as_bytes()))]).chain(chunks)
}

fn write_rows(items: Vec<ActivityItem>) -> ApiResult<Bytes> {
    let mut writer =
        csv::WriterBuilder::new().has_headers(false).terminator(csv::Terminator::CRLF).from_writer(Vec::new());
    for item in items {
        let details = item.details.0;
        let row = StatementRow {
            time: item.created_at,
            kind: item.kind,
            status: item.status,
            asset: item.symbol,
            amount: item.amount,
            value_usd: item.value_usd,
            price_usd: details.price,
            fee: details.fee,
            fee_asset: details.fee_symbol,
            counterparty: details.counterparty.map(escape_formula),
            network: details.network,
            memo: details.memo.map(escape_formula),
            transaction: details.tx_hash.map(escape_formula),
            reference: item.reference_id,
        };
        writer.serialize(row).map_err(ApiError::internal)?;
    }
    Ok(writer.into_inner().map_err(ApiError::internal)?.into())
}

/// Puts an apostrophe before a formula's first character. A spreadsheet in a region that separates cells with
/// semicolons or tabs starts a new cell inside the text, so those positions are covered too.
fn escape_formula(text: String) -> String {
    let mut escaped = String::with_capacity(text.len());
    for cell in text.split_inclusive([';', '\t', '\r', '\n']) {
        if cell.trim_start_matches([' ', '"']).starts_with(FORMULA_PREFIXES) {
            escaped.push('\'');
        }
        escaped.push_str(cell);
    }
    escaped
}
