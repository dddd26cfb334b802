//! Keys for programs: traders' bots and the operator's price feed.
//!
//! A key is refused everywhere except on the routes that take [`ReadAccess`] or [`TradeAccess`], and on
//! `PUT /admin/prices`. A new route therefore needs a session unless its author decides otherwise.

mod access;
mod routes;
mod storage;

pub use access::{
    Caller, Credential, ReadAccess, StoredKey, TradeAccess, authenticate_key, authorize_price_feed, is_api_key,
};
pub use routes::{configure_admin_routes, configure_routes};
pub use storage::{ApiKeyScope, revoke_user_keys};
