//! The webhook's signature: `t=<Unix seconds>,v1=<hex HMAC-SHA256 of "<t>.<body>">`.

use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

use crate::{
    error::{ApiError, ApiResult},
    time::Timestamp,
};

pub const SIGNATURE_HEADER: &str = "Issuer-Signature";
const TOLERANCE_SECONDS: u64 = 300;

/// The value of [`SIGNATURE_HEADER`] for `body`.
pub fn sign_webhook(secret: &[u8], signed_at: Timestamp, body: &[u8]) -> String {
    let unix_seconds = signed_at.to_date_time().timestamp();
    format!("t={unix_seconds},v1={}", hex::encode(compute_mac(secret, unix_seconds, body).finalize().into_bytes()))
}

pub fn verify_signature(secret: &[u8], header: &str, body: &[u8], now: Timestamp) -> ApiResult<()> {
    let signed_at_seconds = parse_header(header)
        .filter(|(unix_seconds, digest)| compute_mac(secret, *unix_seconds, body).verify_slice(digest).is_ok())
        .map(|(unix_seconds, _)| unix_seconds)
        .ok_or_else(|| {
            ApiError::unauthorized("signature_invalid", format!("{SIGNATURE_HEADER} is missing or does not match"))
        })?;
    let age_seconds = now.to_date_time().timestamp().abs_diff(signed_at_seconds);
    if age_seconds > TOLERANCE_SECONDS {
        let detail = format!("t must be within {TOLERANCE_SECONDS} s of the server's time, but is {age_seconds} s off");
        return Err(ApiError::unauthorized("signature_expired", detail));
    }
    Ok(())
}

fn parse_header(header: &str) -> Option<(i64, Vec<u8>)> {
    let (unix_seconds, digest) = header.strip_prefix("t=")?.split_once(",v1=")?;
    Some((unix_seconds.parse().ok()?, hex::decode(digest).ok()?))
}

fn compute_mac(secret: &[u8], unix_seconds: i64, body: &[u8]) -> Hmac<Sha256> {
    let mac = Hmac::<Sha256>::new_from_slice(secret).expect("HMAC takes a key of any length");
    mac.chain_update(format!("{unix_seconds}.")).chain_update(body)
}
