//! One list of everything that happened in an account.

mod event;
mod indexes;
mod list;
mod routes;
mod statement;

pub use event::{ActivityCategory, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus, record};
pub use list::{ActivityFilter, ActivityItem, list_page};
pub use routes::configure_routes;
