//! Restrictions on withdrawals: the 24-hour pause and the allowlist.

mod indirect_withdrawals;
mod routes;
mod status;

pub use indirect_withdrawals::check_indirect_withdrawal;
pub use routes::configure_routes;
pub use status::{
    SECURITY_DELAY, SecurityStatus, check_withdrawals_not_paused, count_hours_until, get_status, has_paused_since,
    pause_withdrawals, publish_status,
};
