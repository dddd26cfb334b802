//! Sign-up, sign-in, sessions, passwords, the second factor, and who is calling.

mod access_cache;
mod attempts;
mod codes;
mod credentials;
mod current_user;
mod devices;
mod email_codes;
mod email_routes;
mod password;
mod password_routes;
mod reauthentication;
mod recovery_codes;
mod routes;
mod sessions;
mod tokens;
mod totp;
mod two_factor;
mod two_factor_routes;

pub use access_cache::AccessCache;
pub use codes::{compute_digest, generate_numeric_code, is_numeric_code, normalize_code};
pub use credentials::VerifiedPassword;
pub use current_user::{CurrentUser, VerifiedUser, authenticate_token, get_bearer_token, require_admin, require_staff};
pub use password::{hash_new_password, verify_password};
pub use reauthentication::check_recent_authentication;
pub use routes::configure_routes;
pub use sessions::{SessionTokens, end_session, end_user_sessions, prune_expired_credentials, start_session};
pub use tokens::TokenKeys;
pub use two_factor::{consume_second_factor, disable_totp, enable_totp, redeem_totp_code};
