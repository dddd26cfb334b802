//! What all one-time codes share: their format and their stored form.

use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

use crate::config::Config;

const DIGIT_COUNT: usize = 6;

pub fn generate_numeric_code() -> String {
    format!("{:0DIGIT_COUNT$}", rand::random_range(0..10_u32.pow(DIGIT_COUNT as u32)))
}

/// Removes the spaces and hyphens with which people group a code, and converts it to upper case.
pub fn normalize_code(text: &str) -> String {
    text.replace(|character: char| character.is_whitespace() || character == '-', "").to_ascii_uppercase()
}

pub fn is_numeric_code(code: &str) -> bool {
    code.len() == DIGIT_COUNT && code.bytes().all(|byte| byte.is_ascii_digit())
}

/// A hash keyed for `purpose`, because an unkeyed hash of a short code is reversed by enumeration.
pub fn compute_digest(config: &Config, purpose: &str, text: &str) -> Vec<u8> {
    Hmac::<Sha256>::new_from_slice(&config.derive_key(purpose))
        .expect("HMAC accepts a key of any length")
        .chain_update(text)
        .finalize()
        .into_bytes()
        .to_vec()
}
