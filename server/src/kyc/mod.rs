//! Identity verification: the user's submission and its review by an admin.

mod admin_routes;
mod identity;
mod review;
mod routes;
mod submission;

pub use admin_routes::configure_admin_routes;
pub use identity::Identity;
pub use review::{Decision, review_submission};
pub use routes::configure_routes;
pub use submission::{KycState, get_kyc_state, submit_identity};
