//! TON addresses in the user-friendly form: flags, workchain, account id and CRC-16, in Base64.

use base64::{Engine, engine::general_purpose::URL_SAFE};
use crc::{CRC_16_XMODEM, Crc};

use super::{Address, AddressError};

const CRC: Crc<u16> = Crc::<u16>::new(&CRC_16_XMODEM);
const BODY_LENGTH: usize = 34;
const BOUNCEABLE_TAG: u8 = 0x11;
const NON_BOUNCEABLE_TAG: u8 = 0x51;
const TESTNET_FLAG: u8 = 0x80;
const BASECHAIN: i8 = 0;
const MASTERCHAIN: i8 = -1;

/// The raw form `workchain:hex` is refused, because it has no checksum.
pub fn decode_address(text: &str) -> Result<Address, AddressError> {
    if text.starts_with("0:") || text.starts_with("-1:") {
        return Err(AddressError::UnsupportedType);
    }
    let url_safe_text = text.replace('+', "-").replace('/', "_");
    let bytes = URL_SAFE
        .decode(&url_safe_text)
        .ok()
        .filter(|bytes| bytes.len() == BODY_LENGTH + 2)
        .ok_or(AddressError::InvalidFormat)?;
    let (body, checksum) = bytes.split_at(BODY_LENGTH);
    if checksum != CRC.checksum(body).to_be_bytes() {
        return Err(AddressError::InvalidChecksum);
    }
    let (tag, workchain) = (body[0], body[1].cast_signed());
    if !matches!(tag & !TESTNET_FLAG, BOUNCEABLE_TAG | NON_BOUNCEABLE_TAG)
        || !matches!(workchain, BASECHAIN | MASTERCHAIN)
    {
        return Err(AddressError::InvalidFormat);
    }
    if tag & TESTNET_FLAG != 0 {
        return Err(AddressError::Testnet);
    }
    Ok(Address { account: encode_non_bounceable(workchain, &body[2..]), ..Address::new(url_safe_text) })
}

pub fn encode_address(account_id: &[u8; 32]) -> String {
    encode_non_bounceable(BASECHAIN, account_id)
}

fn encode_non_bounceable(workchain: i8, account_id: &[u8]) -> String {
    let mut bytes = [&[NON_BOUNCEABLE_TAG, workchain.cast_unsigned()], account_id].concat();
    bytes.extend(CRC.checksum(&bytes).to_be_bytes());
    URL_SAFE.encode(bytes)
}
