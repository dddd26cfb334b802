//! The marketplace: the artworks in `data/nft`, and past sales among three collectors and the login with holdings.

use std::{fs, path::Path};

use chrono::TimeDelta;
use futures_util::future::try_join_all;
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use serde_json::json;
use sterna_fakes::create_test_account;
use sterna_server::{
    id::Id,
    nft::{self, ListingRequest, NewNftItem},
    state::AppState,
    transaction::WriteTransaction,
    uploads::{self, Image, PendingUpload},
};

const ARTWORK_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/data/nft");
const COLLECTOR_COUNT: usize = 3;
const HOLDER_TITLES: [&str; 4] = ["First Light", "Undertow", "Halo", "Marigold"];
const RESALE_MARKUP: Decimal = dec!(1.2);

/// `collections.json`, which `node dev/artwork/draw.mjs` writes.
#[derive(Deserialize)]
struct Collection {
    name: String,
    description: String,
    items: Vec<Artwork>,
}

#[derive(Deserialize)]
struct Artwork {
    title: String,
    file: String,
    #[serde(flatten)]
    listing: ListingRequest,
}

struct Offer {
    nft_id: Id,
    title: String,
    listing: ListingRequest,
}

pub async fn seed_marketplace(state: &AppState, holder_id: Id) -> anyhow::Result<()> {
    let mut collector_ids = Vec::new();
    for number in 1..=COLLECTOR_COUNT {
        let email = format!("collector{number}@sterna.test");
        let options = json!({ "email": email, "balances": { "ETH": "10", "SOL": "100", "USDT": "5000" } });
        collector_ids.push(create_test_account(state, serde_json::from_value(options)?).await?.user_id);
    }
    let (mut holder_offers, mut offers): (Vec<_>, Vec<_>) =
        add_artworks(state).await?.into_iter().partition(|offer| HOLDER_TITLES.contains(&offer.title.as_str()));

    let mut transaction = state.begin_write().await?;
    // The holder buys four items, lists two of them, and sells one of those.
    for (index, offer) in (0..).zip(&mut holder_offers) {
        transaction.now = state.now() - TimeDelta::days(18 - 3 * index);
        buy_offer(&mut transaction, holder_id, offer).await?;
        if index < 2 {
            relist_offer(&mut transaction, holder_id, offer).await?;
        }
        if index == 0 {
            transaction.now = transaction.now + TimeDelta::days(2);
            buy_offer(&mut transaction, collector_ids[0], offer).await?;
        }
    }
    // Every fifth remaining item is bought and listed again, one to three times.
    for (index, offer) in offers.iter_mut().step_by(5).enumerate() {
        for (round, collector_id) in collector_ids.iter().take(index % COLLECTOR_COUNT + 1).enumerate().rev() {
            transaction.now = state.now() - TimeDelta::hours((round * 170 + index * 5 + 1).try_into()?);
            buy_offer(&mut transaction, *collector_id, offer).await?;
            relist_offer(&mut transaction, *collector_id, offer).await?;
        }
    }
    Ok(transaction.commit().await?)
}

/// Adds the items in turns, one from each collection, so that the newest listings are a mix.
async fn add_artworks(state: &AppState) -> anyhow::Result<Vec<Offer>> {
    let collections: Vec<Collection> =
        serde_json::from_slice(&fs::read(Path::new(ARTWORK_DIRECTORY).join("collections.json"))?)?;
    let mut artworks = Vec::new();
    let mut transaction = state.begin_write().await?;
    for Collection { name, description, items } in collections {
        let collection_id = nft::insert_collection(&mut transaction, name, description).await?.id;
        artworks.extend(items.into_iter().enumerate().map(|(index, artwork)| (index, collection_id, artwork)));
    }
    artworks.sort_by_key(|(index, ..)| *index);
    let uploads = try_join_all(artworks.iter().map(|(.., artwork)| store_artwork(state, artwork))).await?;

    transaction.now = state.now() - TimeDelta::days(30);
    let mut offers = Vec::new();
    for ((_, collection_id, Artwork { title, listing, .. }), upload) in artworks.into_iter().zip(uploads) {
        // The files are small enough to be their own thumbnails, which keeps the start fast.
        let image = upload.attach(&mut transaction);
        let item = NewNftItem {
            collection_id,
            title: title.clone(),
            description: String::new(),
            thumbnail: image.clone(),
            image,
            listing: listing.clone(),
        };
        offers.push(Offer { nft_id: nft::insert_item(&mut transaction, item).await?, title, listing });
    }
    transaction.commit().await?;
    Ok(offers)
}

async fn store_artwork(state: &AppState, artwork: &Artwork) -> anyhow::Result<PendingUpload> {
    let bytes = fs::read(Path::new(ARTWORK_DIRECTORY).join(&artwork.file))?;
    Ok(uploads::store_image(state, Image::parse(&artwork.file, bytes.into())?).await?)
}

async fn buy_offer(transaction: &mut WriteTransaction, buyer_id: Id, offer: &Offer) -> anyhow::Result<()> {
    let ListingRequest { list_price, price_symbol } = &offer.listing;
    nft::buy_item(transaction, buyer_id, offer.nft_id, *list_price, price_symbol).await?;
    Ok(())
}

async fn relist_offer(transaction: &mut WriteTransaction, owner_id: Id, offer: &mut Offer) -> anyhow::Result<()> {
    offer.listing.list_price.0 = (offer.listing.list_price.0 * RESALE_MARKUP).round_dp(2);
    nft::set_listing(transaction, owner_id, offer.nft_id, Some(&offer.listing)).await?;
    Ok(())
}
