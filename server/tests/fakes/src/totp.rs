//! The authenticator app of staff test accounts.

use sterna_server::time::Timestamp;
use totp_rs::{Builder, Secret};

/// Every staff test account starts with TOTP on and this secret.
pub const STAFF_TOTP_SECRET: &[u8] = b"sterna-staff-secret!";

/// [`STAFF_TOTP_SECRET`] as an authenticator app takes it.
pub fn encode_staff_totp_secret() -> String {
    Secret::from(STAFF_TOTP_SECRET).to_base32()
}

pub fn generate_totp_code(base32_secret: &str, now: Timestamp) -> anyhow::Result<String> {
    let totp = Builder::new().with_secret(Secret::try_from_base32(base32_secret)?).build_noncompliant();
    Ok(totp.generate(now.to_date_time().timestamp().unsigned_abs()).to_string())
}

pub fn generate_staff_totp_code(now: Timestamp) -> String {
    generate_totp_code(&encode_staff_totp_secret(), now).expect("the encoded secret is valid Base32")
}
