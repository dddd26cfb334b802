//! Accounts and their settings.

mod email;
mod routes;
mod shared_change;
mod staff_routes;
mod two_factor_reset;
mod user;

pub use email::Email;
pub use routes::{DISPLAY_FIATS, configure_routes};
pub use shared_change::{UserGroup, publish_shared_change};
pub use staff_routes::{configure_admin_routes, configure_agent_routes};
pub use user::{
    KycStatus, NewUser, Role, UiMode, User, UserStatus, check_can_move_money, find_searched_user_id, get_user,
    insert_user, publish_user,
};
