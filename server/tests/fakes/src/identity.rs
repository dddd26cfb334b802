//! Identity submissions with drawn photos.

use std::io::Cursor;

use chrono::NaiveDate;
use image::{ImageFormat, Rgb, RgbImage};
use sterna_server::{
    error::ApiResult,
    id::Id,
    kyc::{self, Identity},
    state::AppState,
    uploads::Image,
    users::KycStatus,
};

const REJECTION_REASON: &str = "The photo of your ID is too blurry to read.";

/// Gives a user without a submission the one that `status` implies: pending in the review queue, or rejected.
pub(crate) async fn create_submission(state: &AppState, user_id: Id, status: KycStatus) -> ApiResult<()> {
    let identity = Identity {
        legal_name: "Alex Moreira".to_owned(),
        date_of_birth: NaiveDate::from_ymd_opt(1990, 4, 12).expect("the date exists"),
        id_photo: Image::parse("idPhoto", draw_id_photo().into())?,
        selfie: Image::parse("selfie", draw_selfie().into())?,
    };
    let submission_id = kyc::submit_identity(state, user_id, identity).await?;
    if status != KycStatus::Rejected {
        return Ok(());
    }
    let mut transaction = state.begin_write().await?;
    sqlx::query("UPDATE kyc_submissions SET status = 'rejected', rejection_reason = ?, reviewed_at = ? WHERE id = ?")
        .bind(REJECTION_REASON)
        .bind(transaction.now)
        .bind(submission_id)
        .execute(transaction.connection())
        .await?;
    sqlx::query("UPDATE users SET kyc_status = 'rejected' WHERE id = ?")
        .bind(user_id)
        .execute(transaction.connection())
        .await?;
    transaction.commit().await
}

/// A PNG of an ID card: a header band, a portrait and lines of text.
pub fn draw_id_photo() -> Vec<u8> {
    encode_png(RgbImage::from_fn(400, 250, |x, y| match (x, y) {
        (_, ..44) => Rgb([38, 84, 140]),
        (24..144, 68..218) => get_portrait_pixel((x - 24) * 2, (y - 68) * 2),
        (168..376, 76..210) if (y - 76) % 30 < 10 && x < 376 - (y - 76) / 30 % 3 * 45 => Rgb([128, 138, 152]),
        _ => Rgb([236, 240, 244]),
    }))
}

/// A PNG of a head and shoulders.
pub fn draw_selfie() -> Vec<u8> {
    encode_png(RgbImage::from_fn(240, 300, get_portrait_pixel))
}

/// The colour at a point of a 240 x 300 portrait.
fn get_portrait_pixel(x: u32, y: u32) -> Rgb<u8> {
    let is_in_circle =
        |center_y: u32, radius: u32| x.abs_diff(120).pow(2) + y.abs_diff(center_y).pow(2) < radius.pow(2);
    if is_in_circle(120, 58) {
        Rgb([214, 168, 138])
    } else if is_in_circle(300, 112) {
        Rgb([52, 78, 104])
    } else {
        Rgb([198, 210, 220])
    }
}

fn encode_png(image: RgbImage) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    image.write_to(&mut png, ImageFormat::Png).expect("writing to memory cannot fail");
    png.into_inner()
}
