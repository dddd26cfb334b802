//! Sign-up, sign-in, sessions, and who is calling.

mod current_user;
mod password;
mod routes;
mod sessions;
mod tokens;

pub use current_user::{CurrentUser, VerifiedUser, authenticate_token, get_bearer_token, require_admin, require_staff};
pub use password::{hash_new_password, verify_password};
pub use routes::configure_routes;
pub use sessions::{SessionTokens, end_session, start_session};
pub use tokens::TokenKeys;
