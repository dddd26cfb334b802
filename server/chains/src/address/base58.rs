//! Base58 addresses: Solana, Tron and the XRP Ledger.

use bs58::Alphabet;

use super::{Address, AddressError};

const TRON_VERSION: u8 = 0x41;
const XRP_CLASSIC_VERSION: u8 = 0x00;
const X_ADDRESS_MAINNET_PREFIX: [u8; 2] = [0x05, 0x44];
const X_ADDRESS_TESTNET_PREFIX: [u8; 2] = [0x04, 0x93];
const HASH_LENGTH: usize = 20;
const CHECKSUM_LENGTH: usize = 4;

/// Decodes Base58Check text whose payload, version bytes included, is `payload_length` bytes.
fn decode_checked(text: &str, alphabet: &Alphabet, payload_length: usize) -> Result<Vec<u8>, AddressError> {
    let create_decoder = || bs58::decode(text).with_alphabet(alphabet);
    match create_decoder().into_vec() {
        Ok(bytes) if bytes.len() == payload_length + CHECKSUM_LENGTH => {
            create_decoder().with_check(None).into_vec().map_err(|_| AddressError::InvalidChecksum)
        }
        _ => Err(AddressError::InvalidFormat),
    }
}

/// Returns the version byte of a Base58Check address that holds a 20-byte hash.
pub fn decode_version(text: &str, alphabet: &Alphabet) -> Result<u8, AddressError> {
    Ok(decode_checked(text, alphabet, 1 + HASH_LENGTH)?[0])
}

pub fn encode_hash(version: u8, hash: &[u8], alphabet: &Alphabet) -> String {
    bs58::encode(hash).with_alphabet(alphabet).with_check_version(version).into_string()
}

/// A Solana address is a bare 32-byte key; the format has no checksum.
pub fn decode_solana_address(text: &str) -> Result<Address, AddressError> {
    match bs58::decode(text).into_vec() {
        Ok(key) if key == [0; 32] => Err(AddressError::Unspendable),
        Ok(key) if key.len() == 32 => Ok(Address::new(text)),
        _ => Err(AddressError::InvalidFormat),
    }
}

pub fn encode_solana_address(key: &[u8; 32]) -> String {
    bs58::encode(key).into_string()
}

pub fn decode_tron_address(text: &str) -> Result<Address, AddressError> {
    match decode_version(text, Alphabet::BITCOIN)? {
        TRON_VERSION => Ok(Address::new(text)),
        _ => Err(AddressError::InvalidFormat),
    }
}

pub fn encode_tron_address(hash: &[u8]) -> String {
    encode_hash(TRON_VERSION, hash, Alphabet::BITCOIN)
}

pub fn decode_xrp_address(text: &str) -> Result<Address, AddressError> {
    if !text.starts_with('r') {
        return decode_x_address(text);
    }
    match decode_version(text, Alphabet::RIPPLE)? {
        XRP_CLASSIC_VERSION => Ok(Address::new(text)),
        _ => Err(AddressError::InvalidFormat),
    }
}

pub fn encode_xrp_address(hash: &[u8]) -> String {
    encode_hash(XRP_CLASSIC_VERSION, hash, Alphabet::RIPPLE)
}

/// Splits an X-address into a classic address and a tag. The payload is a 2-byte prefix, the
/// account, a has-tag flag and the tag as a little-endian 64-bit integer.
fn decode_x_address(text: &str) -> Result<Address, AddressError> {
    let payload = decode_checked(text, Alphabet::RIPPLE, 2 + HASH_LENGTH + 1 + 8)?;
    let (prefix, rest) = payload.split_at(2);
    let (account, tag_bytes) = rest.split_at(HASH_LENGTH);
    if prefix == X_ADDRESS_TESTNET_PREFIX {
        return Err(AddressError::Testnet);
    }
    if prefix != X_ADDRESS_MAINNET_PREFIX {
        return Err(AddressError::InvalidFormat);
    }
    let tag = match *tag_bytes {
        [0, 0, 0, 0, 0, 0, 0, 0, 0] => None,
        [1, a, b, c, d, 0, 0, 0, 0] => Some(u32::from_le_bytes([a, b, c, d])),
        _ => return Err(AddressError::UnsupportedType),
    };
    Ok(Address { memo: tag.map(|tag| tag.to_string()), ..Address::new(encode_xrp_address(account)) })
}
