//! Saved cards, and the charges and payouts that move USD through them.

mod allowlist;
mod cards;
mod cash;
mod payment;
mod processing;

pub use allowlist::check_payout;
pub use cards::{Card, find_usable_card, get_usable_card, insert_card};
pub use payment::{NewPayment, list_holds, start_payment};
pub use processing::{process_payment, reconcile_card_payments};

use crate::http::ServiceConfig;

pub fn configure_routes(routes: &mut ServiceConfig) {
    cards::configure_routes(routes);
    cash::configure_routes(routes);
}
