use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    error::ErrorBody,
    i18n::Language,
    id::Id,
    ledger::Balance,
    money::DecimalString,
    notifications::Notification,
    orders::Order,
    support::ChatMessage,
    time::Timestamp,
    trading::{BookLevels, Trade},
    users::User,
};

#[derive(Debug, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ClientMessage {
    /// Starts the user's own events. `token` is an access token or, for balances and orders only, an API key.
    Auth {
        token: String,
    },
    /// A support chat message, answered by `message` or `send_failed`. A repeated `clientId` is stored once.
    #[serde(rename_all = "camelCase")]
    Send {
        client_id: String,
        /// The language of the thread, when the message opens one.
        language: Language,
        text: String,
    },
    /// `channel` is `prices`, `book:SYMBOL` or `trades:SYMBOL`.
    Subscribe {
        channel: String,
    },
    Unsubscribe {
        channel: String,
    },
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerMessage {
    /// The user's balances that changed.
    Balances {
        items: Vec<Balance>,
    },
    Authenticated,
    /// The levels of a book that changed. A quantity of 0 removes its level.
    Book(BookLevels),
    /// The list or object `resource`, such as `activity`, changed on the server.
    Changed {
        resource: &'static str,
    },
    Error(ErrorBody),
    /// A support chat message of either side.
    Message {
        message: ChatMessage,
    },
    Notification {
        notification: Notification,
    },
    Order {
        order: Box<Order>,
    },
    /// Each item is `[symbol, price, change24h]`.
    Prices {
        ts: Timestamp,
        items: Vec<(String, DecimalString, DecimalString)>,
    },
    #[serde(rename_all = "camelCase")]
    SendFailed {
        client_id: String,
        error: ErrorBody,
    },
    /// From here on the connection gets every message of `channel`, so a snapshot fetched now leaves no gap.
    Subscribed {
        channel: String,
    },
    #[serde(rename_all = "camelCase")]
    ThreadClosed {
        thread_id: Id,
    },
    /// New trades, oldest first.
    Trades {
        symbol: String,
        items: Vec<Trade>,
    },
    User {
        user: Box<User>,
    },
}
