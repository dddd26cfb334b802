//! An in-memory price-time order book.
//!
//! Prices are whole ticks and quantities are whole lots. The book knows nothing about funds,
//! fees, clocks or storage, so the same commands always give the same fills.
//!
//! ```
//! use sterna_order_book::{Order, OrderBook, Outcome, Side, TimeInForce};
//!
//! let mut book = OrderBook::default();
//! let time_in_force = TimeInForce::GoodTillCancelled;
//! let sell = Order { id: 1, owner: 7, side: Side::Sell, price: 100, quantity: 5, time_in_force };
//! let buy = Order { id: 2, owner: 8, side: Side::Buy, price: 101, quantity: 2, time_in_force };
//!
//! book.submit(sell)?;
//! let execution = book.submit(buy)?;
//!
//! assert_eq!(execution.outcome, Outcome::Filled);
//! assert_eq!(execution.fills[0].price, 100);
//! # Ok::<(), sterna_order_book::InvalidOrder>(())
//! ```

mod book;
mod ladder;
mod types;

pub use book::OrderBook;
pub use types::*;
