//! Extractors, responses and middleware that every feature uses.

mod client_address;
mod json;
pub mod middleware;
mod page;
mod rate_limit;
mod search;
mod text;

pub use client_address::get_client_address;
pub use json::{Json, MAX_JSON_BYTES};
pub use page::{Page, PageQuery};
pub use rate_limit::{RateLimit, RateLimits, prune_rate_limits};
pub use search::{SearchQuery, build_search_pattern};
pub use text::parse_text;
pub use utoipa_actix_web::service_config::ServiceConfig;
