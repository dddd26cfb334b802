//! Stellar account addresses (SEP-23).

use stellar_strkey::{Strkey, ed25519::PublicKey};

use super::{Address, AddressError};

const ACCOUNT_ADDRESS_LENGTH: usize = 56;
const MULTIPLEXED_ADDRESS_LENGTH: usize = 69;

pub fn decode_address(text: &str) -> Result<Address, AddressError> {
    match Strkey::from_string(text) {
        Ok(Strkey::PublicKeyEd25519(_)) => Ok(Address::new(text)),
        Ok(Strkey::MuxedAccountEd25519(multiplexed)) => {
            Ok(Address { account: encode_address(&multiplexed.ed25519), ..Address::new(text) })
        }
        Ok(_) => Err(AddressError::UnsupportedType),
        Err(_) if has_account_shape(text) => Err(AddressError::InvalidChecksum),
        Err(_) => Err(AddressError::InvalidFormat),
    }
}

pub fn encode_address(key: &[u8; 32]) -> String {
    PublicKey(*key).to_string().as_str().to_owned()
}

fn has_account_shape(text: &str) -> bool {
    (text.starts_with('G') && text.len() == ACCOUNT_ADDRESS_LENGTH)
        || (text.starts_with('M') && text.len() == MULTIPLEXED_ADDRESS_LENGTH)
}
