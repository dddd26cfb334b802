//! Staff routes that list, edit and halt coins.

use actix_multipart::Multipart;
use actix_web::{
    HttpResponse, get, post, put,
    web::{Path, Query},
};
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;

use super::{Logo, asset_settings::AssetSettings, load_logo_urls, reload_catalog, store_logo};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    id::Id,
    money::DecimalString,
    staff_log,
    state::AppState,
    stream::{ServerMessage, Topic},
    time::Timestamp,
    trading,
    transaction::WriteTransaction,
    transfers::parse_network,
    uploads::{ImageFile, UploadForm},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AssetListing {
    settings: AssetSettings,
    rank: i64,
    logo_url: Option<String>,
    tradable: bool,
    listed_at: Timestamp,
    /// The feed's last price.
    price: Option<DecimalString>,
    /// Whether that price is recent enough for a quote.
    is_price_fresh: bool,
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "it only documents the form that read_form reads")]
struct AssetForm {
    /// As JSON text.
    settings: AssetSettings,
    /// Cropped to a square. When absent, the coin keeps its logo.
    logo: Option<ImageFile>,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes
        .service(list_asset_listings)
        .service(create_asset)
        .service(update_asset)
        .service(halt_asset)
        .service(resume_asset);
}

/// Coins by rank. `search` covers the symbol and the name.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<AssetListing>)))]
#[get("/assets")]
async fn list_asset_listings(
    state: AppState,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<AssetListing>>> {
    let after_rank = if page.cursor.is_some() { page.get_before_id()?.0 } else { 0 };
    let term = search.get_term();
    let mut logo_urls = load_logo_urls(&state).await?;
    let assets = state.catalog.list_assets();
    let listings = (assets.iter())
        .filter(|asset| {
            asset.rank > after_rank && format!("{} {}", asset.symbol, asset.name).to_lowercase().contains(&term)
        })
        .take(page.get_row_limit()? as usize)
        .map(|asset| AssetListing {
            settings: AssetSettings::from(&**asset),
            rank: asset.rank,
            logo_url: logo_urls.remove(&asset.symbol),
            tradable: asset.tradable,
            listed_at: asset.listed_at,
            price: state.prices.find_last_price(&asset.symbol).map(DecimalString),
            is_price_fresh: state.prices.get_fresh_price(&asset.symbol, state.now()).is_ok(),
        });
    Ok(Json(page.build_page(listings.collect(), |listing| listing.rank)))
}

/// Lists a coin. It can be bought once the feed prices it and the treasury holds it.
#[utoipa::path(
    request_body(content = AssetForm, content_type = "multipart/form-data"),
    responses((status = OK, body = AssetSettings))
)]
#[post("/assets")]
async fn create_asset(state: AppState, admin: CurrentUser, body: Multipart) -> ApiResult<Json<AssetSettings>> {
    let (settings, logo) = read_form(body).await?;
    let mut transaction = state.begin_write().await?;
    let settings = settings.parse(&state.catalog)?;
    if state.catalog.get_asset(&settings.symbol).is_ok() {
        let detail = format!("symbol {} is already listed", settings.symbol);
        return Err(ApiError::conflict("asset_exists", detail).with_argument("symbol", settings.symbol));
    }
    save_asset(&mut transaction, admin.id, None, &settings, logo).await?;
    commit_catalog(transaction).await?;
    Ok(Json(settings))
}

/// Edits a coin. A new tick or lot size cancels the market's open orders.
#[utoipa::path(
    request_body(content = AssetForm, content_type = "multipart/form-data"),
    responses((status = OK, body = AssetSettings))
)]
#[put("/assets/{symbol}")]
async fn update_asset(
    state: AppState,
    admin: CurrentUser,
    symbol: Path<String>,
    body: Multipart,
) -> ApiResult<Json<AssetSettings>> {
    let (settings, logo) = read_form(body).await?;
    let mut transaction = state.begin_write().await?;
    let before = AssetSettings::from(&*state.catalog.get_asset(&symbol)?);
    let after = settings.parse(&state.catalog)?;
    if after.symbol != before.symbol {
        return Err(ApiError::invalid_request(format!(
            "settings.symbol must be {}, got {}",
            before.symbol, after.symbol
        )));
    }
    if after.decimals != before.decimals {
        let detail = format!("decimals must stay {}, got {}", before.decimals, after.decimals);
        return Err(ApiError::unprocessable("asset_decimals_fixed", detail));
    }
    check_used_networks_kept(&mut transaction, &before, &after).await?;
    if (before.tick_size, before.lot_size) != (after.tick_size, after.lot_size) {
        trading::cancel_market_orders(&mut transaction, &after.symbol).await?;
    }
    save_asset(&mut transaction, admin.id, Some(&before), &after, logo).await?;
    commit_catalog(transaction).await?;
    Ok(Json(after))
}

/// Stops trading in a coin and cancels its open orders. Deposits and withdrawals go on.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/assets/{symbol}/halt")]
async fn halt_asset(state: AppState, admin: CurrentUser, symbol: Path<String>) -> ApiResult<HttpResponse> {
    set_tradable(&state, admin.id, &symbol, false).await
}

#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/assets/{symbol}/resume")]
async fn resume_asset(state: AppState, admin: CurrentUser, symbol: Path<String>) -> ApiResult<HttpResponse> {
    set_tradable(&state, admin.id, &symbol, true).await
}

async fn set_tradable(state: &AppState, staff_id: Id, symbol: &str, tradable: bool) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let asset = state.catalog.get_asset(symbol)?;
    if !tradable {
        trading::cancel_market_orders(&mut transaction, &asset.symbol).await?;
    }
    sqlx::query!("UPDATE assets SET tradable = ? WHERE symbol = ?", tradable, asset.symbol)
        .execute(transaction.connection())
        .await?;
    let action = if tradable { "asset.resume" } else { "asset.halt" };
    let [before, after] = [asset.tradable, tradable].map(|tradable| json!({ "tradable": tradable }));
    staff_log::record(&mut transaction, staff_id, action, &format!("asset:{}", asset.symbol), &before, &after).await?;
    commit_catalog(transaction).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn read_form(body: Multipart) -> ApiResult<(AssetSettings, Option<Logo>)> {
    let form = UploadForm::read(body).await?;
    let settings = serde_json::from_str(form.get_text("settings")?)
        .map_err(|error| ApiError::invalid_request(format!("invalid settings: {error}")))?;
    let logo = if form.has_field("logo") { Some(Logo::from_image(form.get_image("logo")?).await?) } else { None };
    Ok((settings, logo))
}

/// Once a coin has moved on a network, its contract and on-chain decimals there give meaning to held funds.
async fn check_used_networks_kept(
    transaction: &mut WriteTransaction,
    before: &AssetSettings,
    after: &AssetSettings,
) -> ApiResult<()> {
    let used_networks = sqlx::query_scalar!("SELECT DISTINCT network FROM transfers WHERE symbol = ?", before.symbol)
        .fetch_all(transaction.connection())
        .await?;
    for network in used_networks {
        let [previous_token, token] = [before, after].map(|settings| {
            let entry = settings.networks.iter().find(|entry| entry.network == network);
            entry.map(|entry| (&entry.contract, entry.chain_decimals))
        });
        if token != previous_token {
            let detail = format!("network {network} has transfers of symbol {}", before.symbol);
            return Err(ApiError::conflict("network_in_use", detail)
                .with_argument("network", parse_network(&network)?.display_name()));
        }
    }
    Ok(())
}

async fn save_asset(
    transaction: &mut WriteTransaction,
    staff_id: Id,
    before: Option<&AssetSettings>,
    settings: &AssetSettings,
    logo: Option<Logo>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO assets (symbol, name, decimals, tick_size, lot_size, color, rank, tradable, listed_at, is_edited)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, (SELECT max(rank) + 1 FROM assets), TRUE, ?7, TRUE)
         ON CONFLICT DO UPDATE SET name = ?2, tick_size = ?4, lot_size = ?5, color = ?6, is_edited = TRUE",
        settings.symbol,
        settings.name,
        settings.decimals,
        settings.tick_size,
        settings.lot_size,
        settings.color,
        transaction.now
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!("DELETE FROM asset_networks WHERE symbol = ?", settings.symbol)
        .execute(transaction.connection())
        .await?;
    sqlx::query!(
        "INSERT INTO asset_networks (symbol, network, contract, chain_decimals, min_withdraw, withdraw_fee)
         SELECT ?, value ->> 'network', value ->> 'contract', value ->> 'chainDecimals', value ->> 'minWithdraw',
                value ->> 'withdrawFee'
         FROM jsonb_each(?)",
        settings.symbol,
        serde_json::to_string(&settings.networks)?
    )
    .execute(transaction.connection())
    .await?;

    let mut after = serde_json::to_value(settings)?;
    if let Some(logo) = logo {
        store_logo(transaction, &settings.symbol, logo).await?;
        after["isLogoReplaced"] = true.into();
    }
    let action = if before.is_some() { "asset.update" } else { "asset.list" };
    staff_log::record(transaction, staff_id, action, &format!("asset:{}", settings.symbol), &before, &after).await
}

/// Every open app follows prices, so that topic also tells it to fetch the catalogue again.
async fn commit_catalog(mut transaction: WriteTransaction) -> ApiResult<()> {
    reload_catalog(&mut transaction).await?;
    transaction.publish(Topic::Prices, ServerMessage::Changed { resource: "assets" });
    transaction.commit().await
}
