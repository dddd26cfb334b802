//! Orders of every source, and the routes that Lite and Pro share.

mod order;

pub use order::{
    FailureReason, Order, OrderRow, OrderSource, OrderStatus, OrderType, Side, TimeInForce, get_order_row,
    list_order_rows,
};
