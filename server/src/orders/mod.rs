//! Orders of every source, and the routes that Lite and Pro share.

mod order;
mod routes;

pub use order::{
    CancelReason, FailureReason, Order, OrderRow, OrderSource, OrderStatus, OrderType, Side, TimeInForce,
    get_order_row, list_order_rows,
};
pub use routes::configure_routes;
