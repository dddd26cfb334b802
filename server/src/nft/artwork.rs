//! An item's image and thumbnail. They are public and never change.

use std::io::Cursor;

use actix_web::{
    HttpResponse, get,
    http::header::{CACHE_CONTROL, HeaderValue},
    web::Path,
};
use image::{DynamicImage, ImageDecoder, ImageReader, ImageResult};

use crate::{
    error::{ApiError, ApiResult},
    http::ServiceConfig,
    id::Id,
    state::AppState,
    uploads::{self, Image, ImageFile},
};

/// Half the width of a phone's screen, at three pixels a point.
const THUMBNAIL_SIZE_PIXELS: u32 = 540;

struct FileNames {
    image: String,
    thumbnail: String,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_nft_image).service(get_nft_thumbnail);
}

#[utoipa::path(
    security(()),
    params(("id" = String, Path)),
    responses((status = OK, body = ImageFile, content_type = "image/*"))
)]
#[get("/nft/{id}/image")]
async fn get_nft_image(state: AppState, id: Path<Id>) -> ApiResult<HttpResponse> {
    serve_cacheable_image(&state, &get_file_names(&state, *id).await?.image).await
}

/// The centre square of the image.
#[utoipa::path(
    security(()),
    params(("id" = String, Path)),
    responses((status = OK, body = ImageFile, content_type = "image/*"))
)]
#[get("/nft/{id}/thumbnail")]
async fn get_nft_thumbnail(state: AppState, id: Path<Id>) -> ApiResult<HttpResponse> {
    serve_cacheable_image(&state, &get_file_names(&state, *id).await?.thumbnail).await
}

pub async fn create_thumbnail(image: Image) -> ApiResult<Image> {
    let bytes = tokio::task::spawn_blocking(move || encode_thumbnail(&image))
        .await?
        .map_err(|error| ApiError::unprocessable("image_unreadable", format!("image is corrupt: {error}")))?;
    Image::parse("thumbnail", bytes.into())
}

/// Keeps the image's format, so that a PNG stays transparent.
fn encode_thumbnail(image: &Image) -> ImageResult<Vec<u8>> {
    let mut decoder = ImageReader::with_format(Cursor::new(&image.bytes), image.format).into_decoder()?;
    let orientation = decoder.orientation()?;
    let decoded = DynamicImage::from_decoder(decoder)?;
    let side = decoded.width().min(decoded.height());
    let square = decoded.crop_imm((decoded.width() - side) / 2, (decoded.height() - side) / 2, side, side);
    let thumbnail_side = side.min(THUMBNAIL_SIZE_PIXELS);
    let mut thumbnail = square.thumbnail_exact(thumbnail_side, thumbnail_side);
    thumbnail.apply_orientation(orientation);
    let mut output = Cursor::new(Vec::new());
    thumbnail.write_to(&mut output, image.format)?;
    Ok(output.into_inner())
}

async fn get_file_names(state: &AppState, id: Id) -> ApiResult<FileNames> {
    sqlx::query_as!(FileNames, "SELECT image, thumbnail FROM nft_items WHERE id = ?", id)
        .fetch_optional(state.readers())
        .await?
        .ok_or_else(|| ApiError::not_found("NFT", id))
}

async fn serve_cacheable_image(state: &AppState, file_name: &str) -> ApiResult<HttpResponse> {
    let mut response = uploads::serve_image(state, file_name).await?;
    response.headers_mut().insert(CACHE_CONTROL, HeaderValue::from_static("public, max-age=31536000, immutable"));
    Ok(response)
}
