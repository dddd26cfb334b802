//! The NFT marketplace. docs/nft.md describes its rules.

mod admin_routes;
mod artwork;
mod collection;
mod item;
mod ownership;
mod routes;
mod sale;
mod search;

pub use admin_routes::configure_admin_routes;
pub use collection::insert_collection;
pub use item::{ListingRequest, NewNftItem, NftItem, insert_item, list_user_nfts};
pub use ownership::{donate_nft, set_listing};
pub use sale::{SELLER_FEE_RATE, buy_item};

use crate::{
    http::ServiceConfig,
    id::Id,
    ledger::is_user,
    stream::{ServerMessage, Topic},
    transaction::WriteTransaction,
};

pub fn configure_routes(routes: &mut ServiceConfig) {
    // `/nft/collections` must come before `/nft/{id}`.
    routes.service(collection::list_nft_collections);
    routes::configure_routes(routes);
    artwork::configure_routes(routes);
}

/// Tells the owner's devices, or the console for a house account, to fetch their NFTs again.
fn publish_change(transaction: &mut WriteTransaction, owner_id: Id) {
    let topic = if is_user(owner_id) { Topic::User(owner_id) } else { Topic::Staff };
    transaction.publish(topic, ServerMessage::Changed { resource: "nft" });
}
