//! Price alerts. docs/alerts.md describes the design.

mod alert;
mod delivery;
mod routes;
mod trigger;

pub use alert::{AlertDirection, delete_user_alerts, format_sortable_price};
pub use delivery::deliver_fired_alerts;
pub use routes::{NewAlert, configure_routes, insert_alert};
pub use trigger::{AlertThresholds, fire_crossed_alerts, restore_thresholds};
