//! The Sterna Card. docs/card.md describes its rules and the issuer's webhook.

mod admin_routes;
mod authorization;
mod card;
mod issuing;
mod refund;
mod routes;
mod signature;
mod spend;
mod webhook;

pub use admin_routes::configure_admin_routes;
pub use authorization::{CardAuthorization, authorize_spend};
pub use card::{close_user_card, insert_application};
pub use issuing::sync_spend_cards;
pub use refund::{CardRefund, refund_spend};
pub use signature::{SIGNATURE_HEADER, sign_webhook};
pub use spend::MerchantCategory;
pub use webhook::{CardDecision, CardEvent, process_webhook};

use crate::{
    error::ApiResult,
    http::ServiceConfig,
    i18n::Arguments,
    id::Id,
    notifications::{self, NewNotification},
    stream,
    transaction::WriteTransaction,
};

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes::configure_routes(routes);
    routes.service(webhook::receive_card_event);
}

fn publish_change(transaction: &mut WriteTransaction, user_id: Id) {
    stream::publish_change(transaction, user_id, "card");
}

/// Also mails it, so that a payment by someone else is noticed while the app is closed.
async fn notify_cardholder(
    transaction: &mut WriteTransaction,
    user_id: Id,
    kind: &'static str,
    arguments: Arguments,
) -> ApiResult<()> {
    publish_change(transaction, user_id);
    let notification = NewNotification { kind, arguments, link: "card".to_owned(), is_mailed: true };
    notifications::notify(transaction, user_id, notification).await
}
