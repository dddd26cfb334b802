use actix_web::{put, web::Path};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{CountryConfig, check_not_us, get_country};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, ServiceConfig},
    staff_log,
    state::AppState,
    users::{self, UserGroup},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct CountryUpdate {
    /// Whether residents may sign up. Existing accounts are not affected.
    allowed: bool,
    card_enabled: bool,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(update_country);
}

/// The United States and its territories cannot be changed.
#[utoipa::path(responses((status = OK, body = CountryConfig)))]
#[put("/countries/{iso2}")]
async fn update_country(
    state: AppState,
    admin: CurrentUser,
    iso2: Path<String>,
    Json(CountryUpdate { allowed, card_enabled }): Json<CountryUpdate>,
) -> ApiResult<Json<CountryConfig>> {
    check_not_us("iso2", &iso2)?;
    let mut transaction = state.begin_write().await?;
    let before = get_country(transaction.connection(), &iso2).await?;
    sqlx::query!(
        "UPDATE countries SET allowed = ?, card_enabled = ? WHERE iso2 = ?",
        allowed,
        card_enabled,
        before.iso2
    )
    .execute(transaction.connection())
    .await?;
    users::publish_shared_change(&mut transaction, UserGroup::Country(before.iso2.clone()));
    let after = CountryConfig { iso2: before.iso2.clone(), allowed, card_enabled };
    let target = format!("country:{}", after.iso2);
    staff_log::record(&mut transaction, admin.id, "country.update", &target, &before, &after).await?;
    transaction.commit().await?;
    Ok(Json(after))
}
