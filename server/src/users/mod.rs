//! Accounts and their settings.

mod email;
mod routes;
mod user;

pub use email::Email;
pub use routes::{DISPLAY_FIATS, configure_routes};
pub use user::{
    KycStatus, NewUser, Role, UiMode, User, UserStatus, check_can_move_money, get_user, insert_user, publish_user,
};
