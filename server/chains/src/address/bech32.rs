//! Plain Bech32 addresses: Cardano and Cosmos Hub.

use bech32::{Bech32, Hrp, primitives::decode::UncheckedHrpstring};

use super::{Address, AddressError};

const CARDANO_PREFIX: &str = "addr";
const CARDANO_MAINNET_ID: u8 = 1;
const CARDANO_ENTERPRISE_TYPE: u8 = 6;
const CARDANO_HASH_LENGTH: usize = 28;
const CARDANO_BYRON_PREFIXES: [&str; 2] = ["Ae2", "DdzFF"];
const COSMOS_PREFIX: &str = "cosmos";

/// Returns the lower-case text before the last `1`, which in Bech32 is the human-readable part.
pub fn get_prefix(text: &str) -> String {
    let prefix = text.rsplit_once('1').map_or("", |(prefix, _)| prefix);
    prefix.to_ascii_lowercase()
}

pub fn check_single_case(text: &str) -> Result<(), AddressError> {
    if text == text.to_ascii_lowercase() || text == text.to_ascii_uppercase() {
        Ok(())
    } else {
        Err(AddressError::MixedCase)
    }
}

fn decode_payload(text: &str) -> Result<Vec<u8>, AddressError> {
    check_single_case(text)?;
    let checked = UncheckedHrpstring::new(text)
        .map_err(|_| AddressError::InvalidFormat)?
        .validate_and_remove_checksum::<Bech32>()
        .map_err(|_| AddressError::InvalidChecksum)?;
    Ok(checked.byte_iter().collect())
}

fn encode_payload(prefix: &str, payload: &[u8]) -> String {
    bech32::encode::<Bech32>(Hrp::parse_unchecked(prefix), payload)
        .expect("an address payload is within the Bech32 length limit")
}

/// Accepts the Shelley payment address types of CIP-19.
pub fn decode_cardano_address(text: &str) -> Result<Address, AddressError> {
    if CARDANO_BYRON_PREFIXES.iter().any(|prefix| text.starts_with(prefix)) {
        return Err(AddressError::UnsupportedType);
    }
    match get_prefix(text).as_str() {
        CARDANO_PREFIX => {}
        "addr_test" | "stake_test" => return Err(AddressError::Testnet),
        "stake" => return Err(AddressError::UnsupportedType),
        _ => return Err(AddressError::InvalidFormat),
    }
    let payload = decode_payload(text)?;
    let (header, body) = payload.split_first().ok_or(AddressError::InvalidFormat)?;
    if header & 0x0F != CARDANO_MAINNET_ID {
        return Err(AddressError::Testnet);
    }
    let has_valid_length = match header >> 4 {
        0..=3 => body.len() == 2 * CARDANO_HASH_LENGTH,
        // A pointer is three variable-length integers.
        4 | 5 => body.len() >= CARDANO_HASH_LENGTH + 3,
        6 | 7 => body.len() == CARDANO_HASH_LENGTH,
        _ => false,
    };
    if !has_valid_length {
        return Err(AddressError::InvalidFormat);
    }
    Ok(Address::new(text.to_ascii_lowercase()))
}

pub fn encode_cardano_address(key: &[u8; 32]) -> String {
    let header = (CARDANO_ENTERPRISE_TYPE << 4) | CARDANO_MAINNET_ID;
    let payload = [&[header], &key[..CARDANO_HASH_LENGTH]].concat();
    encode_payload(CARDANO_PREFIX, &payload)
}

pub fn decode_cosmos_address(text: &str) -> Result<Address, AddressError> {
    match get_prefix(text).as_str() {
        COSMOS_PREFIX => {}
        "cosmosvaloper" | "cosmosvalcons" => return Err(AddressError::UnsupportedType),
        _ => return Err(AddressError::InvalidFormat),
    }
    match decode_payload(text)?.len() {
        20 | 32 => Ok(Address::new(text.to_ascii_lowercase())),
        _ => Err(AddressError::InvalidFormat),
    }
}

pub fn encode_cosmos_address(hash: &[u8]) -> String {
    encode_payload(COSMOS_PREFIX, hash)
}
