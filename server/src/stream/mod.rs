//! Live updates on the WebSocket at `/ws`.

mod connection;
mod hub;
mod messages;

pub use connection::configure_routes;
pub use hub::{Hub, Topic};
pub use messages::{ClientMessage, ServerMessage};

use crate::{id::Id, transaction::WriteTransaction};

/// Tells the user's devices, after the commit, to fetch `resource` again.
pub fn publish_change(transaction: &mut WriteTransaction, user_id: Id, resource: &'static str) {
    transaction.publish(Topic::User(user_id), ServerMessage::Changed { resource });
}
