//! Coin logos: shipped in the binary, or uploaded by staff into the database.

use std::{collections::HashMap, io::Cursor, sync::LazyLock};

use actix_web::{HttpResponse, get, http::header, web::Path};
use image::{ImageFormat, ImageResult, imageops::FilterType};
use sha2::{Digest, Sha256};

use crate::{
    error::{ApiError, ApiResult},
    http::ServiceConfig,
    state::AppState,
    transaction::WriteTransaction,
    uploads::{Image, ImageFile},
};

const LOGO_SIZE_PIXELS: u32 = 128;
/// A logo's URL carries its version, so a new logo never waits for a cache to expire.
const LOGO_CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

/// Symbol and PNG of each file in `catalog/logos`, listed by build.rs.
static SHIPPED_LOGOS: &[(&str, &[u8])] = include!(concat!(env!("OUT_DIR"), "/logos.rs"));

static SHIPPED_LOGO_URLS: LazyLock<HashMap<String, String>> = LazyLock::new(|| {
    SHIPPED_LOGOS.iter().map(|(symbol, png)| (symbol.to_string(), build_url(symbol, &compute_version(png)))).collect()
});

/// A square PNG of the logos' size.
pub struct Logo(Vec<u8>);

impl Logo {
    /// Crops and scales an uploaded image. Call it before the transaction begins.
    pub async fn from_image(image: Image) -> ApiResult<Self> {
        let png = tokio::task::spawn_blocking(move || convert_to_logo(&image)).await?;
        png.map(Self).map_err(|error| ApiError::unprocessable("image_unreadable", format!("logo is corrupt: {error}")))
    }
}

/// Sets the logo of a coin that is in the `assets` table.
pub async fn store_logo(transaction: &mut WriteTransaction, symbol: &str, Logo(png): Logo) -> ApiResult<()> {
    sqlx::query!(
        "REPLACE INTO asset_logos (symbol, version, png) VALUES (?, ?, ?)",
        symbol,
        compute_version(&png),
        png
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// The URL of every logo, by symbol.
pub async fn load_logo_urls(state: &AppState) -> ApiResult<HashMap<String, String>> {
    let mut urls = SHIPPED_LOGO_URLS.clone();
    for row in sqlx::query!("SELECT symbol, version FROM asset_logos").fetch_all(state.readers()).await? {
        let url = build_url(&row.symbol, &row.version);
        urls.insert(row.symbol, url);
    }
    Ok(urls)
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_logo);
}

/// A coin's logo. Request it by the asset's `logoUrl`, which changes with the logo.
#[utoipa::path(responses((status = OK, body = ImageFile, content_type = "image/png")), security(()))]
#[get("/assets/{symbol}/logo")]
async fn get_logo(state: AppState, symbol: Path<String>) -> ApiResult<HttpResponse> {
    let symbol = symbol.to_ascii_uppercase();
    let uploaded_png = sqlx::query_scalar!("SELECT png FROM asset_logos WHERE symbol = ?", symbol)
        .fetch_optional(state.readers())
        .await?;
    let png = uploaded_png
        .or_else(|| SHIPPED_LOGOS.iter().find(|(name, _)| *name == symbol).map(|(_, png)| png.to_vec()))
        .ok_or_else(|| ApiError::not_found("logo", &symbol))?;
    Ok(HttpResponse::Ok()
        .content_type("image/png")
        .insert_header((header::CACHE_CONTROL, LOGO_CACHE_CONTROL))
        .body(png))
}

fn convert_to_logo(image: &Image) -> ImageResult<Vec<u8>> {
    let decoded = image::load_from_memory_with_format(&image.bytes, image.format)?;
    let side = decoded.width().min(decoded.height());
    let square = decoded.crop_imm((decoded.width() - side) / 2, (decoded.height() - side) / 2, side, side);
    let mut png = Cursor::new(Vec::new());
    square
        .resize_exact(LOGO_SIZE_PIXELS, LOGO_SIZE_PIXELS, FilterType::CatmullRom)
        .write_to(&mut png, ImageFormat::Png)?;
    Ok(png.into_inner())
}

fn compute_version(png: &[u8]) -> String {
    hex::encode(&Sha256::digest(png)[..4])
}

fn build_url(symbol: &str, version: &str) -> String {
    format!("/assets/{symbol}/logo?v={version}")
}
