//! Where Sterna and its card are offered.

mod admin_routes;

use actix_web::get;
pub use admin_routes::configure_admin_routes;
use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use crate::{
    database::convert_csv_to_json,
    error::{ApiError, ApiResult},
    http::{Json, Page, ServiceConfig},
    state::AppState,
    transaction::WriteTransaction,
};

/// The United States and its territories. No staff setting opens them.
const US_COUNTRY_CODES: [&str; 7] = ["US", "AS", "GU", "MP", "PR", "UM", "VI"];

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CountryConfig {
    pub iso2: String,
    pub allowed: bool,
    pub card_enabled: bool,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_countries);
}

#[utoipa::path(security(()), responses((status = OK, body = Page<CountryConfig>)))]
#[get("/countries")]
async fn list_countries(state: AppState) -> ApiResult<Json<Page<CountryConfig>>> {
    let countries = sqlx::query_as!(
        CountryConfig,
        r#"SELECT iso2, allowed AS "allowed: bool", card_enabled AS "card_enabled: bool" FROM countries"#
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(Page::complete(countries)))
}

/// Finds a country by a code as a user types it.
pub async fn get_country(executor: impl SqliteExecutor<'_>, code: &str) -> ApiResult<CountryConfig> {
    sqlx::query_as!(
        CountryConfig,
        r#"SELECT iso2, allowed AS "allowed: bool", card_enabled AS "card_enabled: bool"
           FROM countries WHERE iso2 = upper(?)"#,
        code.trim()
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::unprocessable("unknown_country", format!("country {code:?} is not an ISO 3166-1 code")))
}

/// Refuses the parameter `name` when `code` is the United States or one of its territories.
pub fn check_not_us(name: &str, code: &str) -> ApiResult<()> {
    if US_COUNTRY_CODES.iter().any(|us_code| us_code.eq_ignore_ascii_case(code.trim())) {
        return Err(ApiError::forbidden("us_not_allowed", format!("{name} {code:?} is in the United States")));
    }
    Ok(())
}

/// Adds the shipped countries that the database lacks, leaving staff's edits alone.
pub async fn install_countries(transaction: &mut WriteTransaction) -> ApiResult<()> {
    sqlx::query!(
        "INSERT OR IGNORE INTO countries (iso2, allowed, card_enabled)
         SELECT value ->> 0, value ->> 1 = 'true', value ->> 2 = 'true' FROM jsonb_each(?)",
        convert_csv_to_json(include_str!("../../catalog/countries.csv"))?
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
