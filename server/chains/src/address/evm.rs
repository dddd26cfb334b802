//! EVM addresses with the EIP-55 checksum.

use alloy::primitives::{Address as EvmAddress, address};

use super::{Address, AddressError};

const BURN_ADDRESSES: [EvmAddress; 2] = [EvmAddress::ZERO, address!("0x000000000000000000000000000000000000dEaD")];

/// An address in lower case carries no checksum. Any other spelling must match EIP-55.
pub fn decode_address(text: &str) -> Result<Address, AddressError> {
    if !text.starts_with("0x") {
        return Err(AddressError::InvalidFormat);
    }
    let address: EvmAddress = text.parse().map_err(|_| AddressError::InvalidFormat)?;
    let checksummed = address.to_checksum(None);
    if text != checksummed && text != checksummed.to_ascii_lowercase() {
        return Err(AddressError::InvalidChecksum);
    }
    if BURN_ADDRESSES.contains(&address) {
        return Err(AddressError::Unspendable);
    }
    Ok(Address::new(checksummed))
}

pub fn encode_address(hash: &[u8]) -> String {
    EvmAddress::from_slice(hash).to_checksum(None)
}
