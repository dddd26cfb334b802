//! The list of every route.

use actix_web::middleware::from_fn;
use utoipa_actix_web::scope;

use crate::{auth, http::ServiceConfig};

pub fn configure_routes(routes: &mut ServiceConfig) {
    crate::activity::configure_routes(routes);
    crate::alerts::configure_routes(routes);
    crate::api_keys::configure_routes(routes);
    crate::auth::configure_routes(routes);
    crate::balances::configure_routes(routes);
    crate::countries::configure_routes(routes);
    crate::deletion::configure_routes(routes);
    crate::earn::configure_routes(routes);
    crate::kyc::configure_routes(routes);
    crate::lite::configure_routes(routes);
    crate::markets::configure_routes(routes);
    crate::nft::configure_routes(routes);
    crate::notifications::configure_routes(routes);
    crate::orders::configure_routes(routes);
    crate::payments::configure_routes(routes);
    crate::portfolio::configure_routes(routes);
    crate::recurring::configure_routes(routes);
    crate::reserves::configure_routes(routes);
    crate::security::configure_routes(routes);
    crate::spend_card::configure_routes(routes);
    crate::stream::configure_routes(routes);
    crate::support::configure_routes(routes);
    crate::system::configure_routes(routes);
    crate::trading::configure_routes(routes);
    crate::transfers::configure_routes(routes);
    crate::users::configure_routes(routes);
    routes.service(scope("/admin").wrap(from_fn(auth::require_admin)).configure(configure_admin_routes));
    routes.service(scope("/agent").wrap(from_fn(auth::require_staff)).configure(configure_agent_routes));
}

/// Paths are relative to `/admin`. Only admins reach them.
fn configure_admin_routes(routes: &mut ServiceConfig) {
    crate::countries::configure_admin_routes(routes);
    crate::earn::configure_admin_routes(routes);
    crate::fees::configure_admin_routes(routes);
    crate::kyc::configure_admin_routes(routes);
    crate::markets::configure_admin_routes(routes);
    crate::staff::configure_admin_routes(routes);
    crate::nft::configure_admin_routes(routes);
    crate::spend_card::configure_admin_routes(routes);
    crate::transfers::configure_admin_routes(routes);
    crate::users::configure_admin_routes(routes);
    crate::api_keys::configure_admin_routes(routes);
}

/// Paths are relative to `/agent`. Agents and admins reach them.
fn configure_agent_routes(routes: &mut ServiceConfig) {
    crate::support::configure_agent_routes(routes);
    crate::users::configure_agent_routes(routes);
}
