use actix_web::{get, web::Query};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::OperatorAccount;
use crate::{
    error::ApiResult,
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    ledger::{self, HouseAccount},
    money::{self, DecimalString},
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AccountFilter {
    #[param(inline)]
    account: OperatorAccount,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HouseBalance {
    symbol: String,
    available: DecimalString,
    /// Reserved for card orders whose charge is pending.
    locked: DecimalString,
    /// Of `available`, at the last price. Null when the coin has none.
    value_usd: Option<DecimalString>,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_house_balances);
}

/// One account's balances, by symbol.
#[utoipa::path(params(AccountFilter, SearchQuery, PageQuery), responses((status = OK, body = Page<HouseBalance>)))]
#[get("/house/balances")]
async fn list_house_balances(
    state: AppState,
    filter: Query<AccountFilter>,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<HouseBalance>>> {
    let term = search.get_term().to_uppercase();
    let after_symbol = page.cursor.as_deref().unwrap_or_default();
    let mut balances =
        ledger::list_balances(state.readers(), &state.catalog, HouseAccount::from(filter.account)).await?;
    balances.retain(|balance| balance.symbol.as_str() > after_symbol && balance.symbol.contains(&term));
    balances.sort_by(|first, second| first.symbol.cmp(&second.symbol));
    let mut items = Vec::new();
    for balance in balances.into_iter().take(page.get_row_limit()? as usize) {
        let price = state.prices.find_last_price(&balance.symbol);
        let value_usd = price.map(|price| money::multiply(price, balance.available.0)).transpose()?.map(DecimalString);
        items.push(HouseBalance {
            symbol: balance.symbol,
            available: balance.available,
            locked: balance.locked,
            value_usd,
        });
    }
    Ok(Json(page.build_page(items, |balance| balance.symbol.clone())))
}
