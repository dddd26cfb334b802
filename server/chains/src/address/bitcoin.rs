//! Bitcoin, Litecoin and Dogecoin addresses: Base58Check and segwit (BIP-173, BIP-350).

use bech32::{Hrp, primitives::decode::SegwitHrpstringError, segwit};
use bs58::Alphabet;

use super::{
    Address, AddressError, base58,
    bech32::{check_single_case, get_prefix},
};
use crate::{ChainKind, Network};

const TEST_SEGWIT_PREFIXES: [&str; 4] = ["tb", "bcrt", "tltc", "rltc"];
const TEST_BASE58_VERSIONS: [u8; 4] = [58, 111, 113, 196];

struct AddressPrefixes {
    segwit: Option<&'static str>,
    /// The P2PKH version byte, then the P2SH version byte.
    base58_versions: [u8; 2],
}

/// Litecoin's deprecated P2SH version 5 is left out: such an address cannot be told from a
/// Bitcoin address.
fn get_prefixes(network: Network, chain_kind: ChainKind) -> AddressPrefixes {
    let (segwit, base58_versions) = match (network, chain_kind) {
        (Network::Litecoin, ChainKind::Mainnet) => (Some("ltc"), [48, 50]),
        (Network::Litecoin, ChainKind::Regtest) => (Some("rltc"), [111, 58]),
        (Network::Dogecoin, ChainKind::Mainnet) => (None, [30, 22]),
        (Network::Dogecoin, ChainKind::Regtest) => (None, [111, 196]),
        (_, ChainKind::Mainnet) => (Some("bc"), [0, 5]),
        (_, ChainKind::Regtest) => (Some("bcrt"), [111, 196]),
    };
    AddressPrefixes { segwit, base58_versions }
}

pub fn decode_address(network: Network, chain_kind: ChainKind, text: &str) -> Result<Address, AddressError> {
    let prefixes = get_prefixes(network, chain_kind);
    let segwit_prefix = get_prefix(text);
    if prefixes.segwit == Some(segwit_prefix.as_str()) {
        return decode_segwit_address(text);
    }
    if TEST_SEGWIT_PREFIXES.contains(&segwit_prefix.as_str()) {
        return Err(AddressError::Testnet);
    }
    match base58::decode_version(text, Alphabet::BITCOIN)? {
        version if prefixes.base58_versions.contains(&version) => Ok(Address::new(text)),
        version if TEST_BASE58_VERSIONS.contains(&version) => Err(AddressError::Testnet),
        _ => Err(AddressError::InvalidFormat),
    }
}

fn decode_segwit_address(text: &str) -> Result<Address, AddressError> {
    check_single_case(text)?;
    let (_, version, program) = segwit::decode(text).map_err(|error| match error.0 {
        SegwitHrpstringError::Checksum(_) => AddressError::InvalidChecksum,
        _ => AddressError::InvalidFormat,
    })?;
    // Anyone can spend an output whose witness version or program length is not yet assigned.
    match (version.to_u8(), program.len()) {
        (0, _) | (1, 32) => Ok(Address::new(text.to_ascii_lowercase())),
        _ => Err(AddressError::UnsupportedType),
    }
}

pub fn encode_address(network: Network, hash: &[u8]) -> String {
    let prefixes = get_prefixes(network, ChainKind::Mainnet);
    match prefixes.segwit {
        Some(prefix) => {
            segwit::encode_v0(Hrp::parse_unchecked(prefix), hash).expect("a 20-byte hash is a valid witness program")
        }
        None => base58::encode_hash(prefixes.base58_versions[0], hash, Alphabet::BITCOIN),
    }
}
