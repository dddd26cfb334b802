use actix_multipart::Multipart;
use actix_web::{
    delete, get, post, put,
    web::{Path, Query},
};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    ListingRequest, NewNftItem, NftItem,
    artwork::create_thumbnail,
    collection::{NftCollection, read_collections},
    insert_collection, insert_item,
    item::get_item,
    ownership::{build_not_owned_error, get_owner_id},
    publish_change,
    search::{NftQuery, Scope, search_items},
    set_listing,
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig, parse_text},
    id::Id,
    ledger::{HouseAccount, is_user},
    money::DecimalString,
    staff_log,
    state::AppState,
    uploads::{self, Image, ImageFile, UploadForm},
};

const MAX_NAME_LENGTH: usize = 60;
const MAX_DESCRIPTION_LENGTH: usize = 1000;

#[derive(Deserialize, ToSchema)]
struct NftCollectionRequest {
    name: String,
    description: Option<String>,
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
struct NftItemForm {
    collection_id: Id,
    title: String,
    #[schema(required = false)]
    description: String,
    list_price: DecimalString,
    price_symbol: String,
    #[schema(value_type = ImageFile)]
    image: Image,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_all_nft_collections).service(create_nft_collection);
    routes.service(list_all_nfts).service(create_nft);
    routes.service(set_house_nft_listing).service(remove_house_nft_listing);
}

#[utoipa::path(responses((status = OK, body = Page<NftCollection>)))]
#[get("/nft/collections")]
async fn list_all_nft_collections(state: AppState) -> ApiResult<Json<Page<NftCollection>>> {
    Ok(Json(Page::complete(read_collections(state.readers()).await?)))
}

#[utoipa::path(responses((status = OK, body = NftCollection)))]
#[post("/nft/collections")]
async fn create_nft_collection(
    state: AppState,
    admin: CurrentUser,
    Json(body): Json<NftCollectionRequest>,
) -> ApiResult<Json<NftCollection>> {
    let name = parse_text("name", &body.name, MAX_NAME_LENGTH)?;
    let description = parse_description(body.description.as_deref().unwrap_or_default())?;
    let mut transaction = state.begin_write().await?;
    let collection = insert_collection(&mut transaction, name, description).await?;
    let target = format!("nft_collection:{}", collection.id);
    staff_log::record(&mut transaction, admin.id, "nft.create_collection", &target, &(), &collection).await?;
    publish_change(&mut transaction, HouseAccount::Treasury.into());
    transaction.commit().await?;
    Ok(Json(collection))
}

/// Every item, for sale or not.
#[utoipa::path(params(NftQuery, SearchQuery, PageQuery), responses((status = OK, body = Page<NftItem>)))]
#[get("/nft")]
async fn list_all_nfts(
    state: AppState,
    admin: CurrentUser,
    query: Query<NftQuery>,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<NftItem>>> {
    search_items(&state, admin.id, Scope::All, &query, &search, &page).await.map(Json)
}

/// Adds an item, which the treasury owns and offers for sale at once.
#[utoipa::path(
    request_body(content = NftItemForm, content_type = "multipart/form-data"),
    responses((status = OK, body = NftItem))
)]
#[post("/nft")]
async fn create_nft(state: AppState, admin: CurrentUser, body: Multipart) -> ApiResult<Json<NftItem>> {
    let form = NftItemForm::parse(&UploadForm::read(body).await?)?;
    let thumbnail = uploads::store_image(&state, create_thumbnail(form.image.clone()).await?).await?;
    let image = uploads::store_image(&state, form.image).await?;

    let mut transaction = state.begin_write().await?;
    let new_item = NewNftItem {
        collection_id: form.collection_id,
        title: form.title,
        description: form.description,
        image: image.attach(&mut transaction),
        thumbnail: thumbnail.attach(&mut transaction),
        listing: ListingRequest { list_price: form.list_price, price_symbol: form.price_symbol },
    };
    let id = insert_item(&mut transaction, new_item).await?;
    let item = get_item(transaction.connection(), admin.id, id).await?;
    staff_log::record(&mut transaction, admin.id, "nft.create", &format!("nft:{id}"), &(), &item).await?;
    publish_change(&mut transaction, HouseAccount::Treasury.into());
    transaction.commit().await?;
    Ok(Json(item))
}

/// Lists an item of the treasury or the protection fund, or changes its price. A sale pays the account that owns it.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = NftItem)))]
#[put("/nft/{id}/listing")]
async fn set_house_nft_listing(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<ListingRequest>,
) -> ApiResult<Json<NftItem>> {
    change_house_listing(&state, admin.id, *id, Some(&body)).await.map(Json)
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = NftItem)))]
#[delete("/nft/{id}/listing")]
async fn remove_house_nft_listing(state: AppState, admin: CurrentUser, id: Path<Id>) -> ApiResult<Json<NftItem>> {
    change_house_listing(&state, admin.id, *id, None).await.map(Json)
}

async fn change_house_listing(
    state: &AppState,
    admin_id: Id,
    nft_id: Id,
    listing: Option<&ListingRequest>,
) -> ApiResult<NftItem> {
    let mut transaction = state.begin_write().await?;
    let owner_id = get_owner_id(&mut transaction, nft_id).await?;
    if is_user(owner_id) {
        return Err(build_not_owned_error(nft_id));
    }
    let before = get_item(transaction.connection(), admin_id, nft_id).await?;
    let after = set_listing(&mut transaction, owner_id, nft_id, listing).await?;
    let action = if listing.is_some() { "nft.list" } else { "nft.delist" };
    staff_log::record(&mut transaction, admin_id, action, &format!("nft:{nft_id}"), &before, &after).await?;
    transaction.commit().await?;
    Ok(after)
}

impl NftItemForm {
    fn parse(form: &UploadForm) -> ApiResult<Self> {
        let collection_id = form.get_text("collectionId")?;
        let description = if form.has_field("description") { form.get_text("description")? } else { "" };
        Ok(Self {
            collection_id: (collection_id.trim().parse().map(Id))
                .map_err(|_| ApiError::invalid_request(format!("collectionId {collection_id:?} is not an id")))?,
            title: parse_text("title", form.get_text("title")?, MAX_NAME_LENGTH)?,
            description: parse_description(description)?,
            list_price: (form.get_text("listPrice")?.parse())
                .map_err(|error| ApiError::invalid_request(format!("listPrice: {error}")))?,
            price_symbol: form.get_text("priceSymbol")?.to_owned(),
            image: form.get_image("image")?,
        })
    }
}

fn parse_description(text: &str) -> ApiResult<String> {
    if text.trim().is_empty() { Ok(String::new()) } else { parse_text("description", text, MAX_DESCRIPTION_LENGTH) }
}
