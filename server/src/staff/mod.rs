//! Staff accounts, and the console's pages that belong to no single feature. See docs/console.md.

mod audit_log;
mod console_files;
mod house;
mod member_routes;
mod members;
mod overview;
mod waiting_work;

pub use console_files::configure_console_files;
pub use members::create_admin;

use crate::http::ServiceConfig;

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    audit_log::configure_admin_routes(routes);
    house::configure_admin_routes(routes);
    member_routes::configure_admin_routes(routes);
    overview::configure_admin_routes(routes);
    waiting_work::configure_admin_routes(routes);
}
