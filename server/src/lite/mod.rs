//! Lite trades: quotes, and orders that the treasury fills at the reference price.

mod daily_limit;
mod orders;
mod quotes;
mod terms;

pub use orders::{PlacedOrder, confirm_quote, fail_card_order, fill_card_order, list_holds, place_order};
pub use quotes::configure_routes;
pub use terms::{MIN_PURCHASE_USD, MIN_SALE_USD, Terms, check_minimum, compute_fee, parse_cents};
