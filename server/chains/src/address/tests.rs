use ::bech32::{Bech32, Fe32, Hrp, segwit};
use base64::{Engine, engine::general_purpose::URL_SAFE};
use bs58::Alphabet;
use rust_decimal::dec;

use super::*;

const KEY: [u8; 32] = *b"sterna address test key number 1";
const BITCOIN_ADDRESS: &str = "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4";

fn create_address(network: Network) -> String {
    encode_address(network, &KEY)
}

fn parse_mainnet_address(network: Network, text: &str) -> Result<Address, AddressError> {
    parse_address(network, ChainKind::Mainnet, text)
}

fn parse_request(network: Network, text: &str) -> Result<PaymentRequest, PaymentRequestError> {
    parse_payment_request(network, ChainKind::Mainnet, text)
}

fn create_segwit_address(prefix: &str, version: Fe32) -> String {
    segwit::encode(Hrp::parse(prefix).unwrap(), version, &KEY).unwrap()
}

fn create_x_address(prefix: [u8; 2], tag: u32) -> String {
    let payload = [&prefix[..], &KEY[..20], &[1], &u64::from(tag).to_le_bytes()].concat();
    let encoder = bs58::encode(payload).with_alphabet(Alphabet::RIPPLE);
    encoder.with_check().into_string()
}

fn create_ton_address(tag: u8) -> String {
    let body = [&[tag, 0][..], &KEY].concat();
    let checksum = crc::Crc::<u16>::new(&crc::CRC_16_XMODEM).checksum(&body);
    URL_SAFE.encode([&body[..], &checksum.to_be_bytes()].concat())
}

#[test]
fn encoded_address_is_canonical_on_every_network() {
    for network in Network::ALL {
        let text = create_address(network);
        assert_eq!(parse_mainnet_address(network, &text), Ok(Address::new(&text)), "{network}");
    }
}

#[test]
fn transposed_characters_fail_the_checksum() {
    for network in Network::ALL.into_iter().filter(|&network| network != Network::Solana) {
        let mut bytes = create_address(network).into_bytes();
        let index = (12..).find(|&index| bytes[index] != bytes[index + 1]).unwrap();
        bytes.swap(index, index + 1);
        let result = parse_mainnet_address(network, &String::from_utf8(bytes).unwrap());
        assert_eq!(result, Err(AddressError::InvalidChecksum), "{network}");
    }
}

#[test]
fn truncated_address_is_refused_on_every_network() {
    for network in Network::ALL {
        let text = create_address(network);
        assert!(parse_mainnet_address(network, &text[..text.len() - 3]).is_err(), "{network}");
    }
}

#[test]
fn surrounding_whitespace_and_zero_width_characters_are_ignored() {
    let address = parse_mainnet_address(Network::Bitcoin, &format!(" \u{200B}{BITCOIN_ADDRESS}\n"));
    assert_eq!(address.unwrap().text, BITCOIN_ADDRESS);
}

#[test]
fn address_of_another_network_names_that_network() {
    for (selected, actual) in [
        (Network::Bitcoin, Network::Litecoin),
        (Network::Litecoin, Network::Dogecoin),
        (Network::Ethereum, Network::Tron),
        (Network::Solana, Network::Ethereum),
    ] {
        let result = parse_mainnet_address(selected, &create_address(actual));
        assert_eq!(result, Err(AddressError::WrongNetwork(actual)));
    }
}

#[test]
fn testnet_addresses_are_named_as_such() {
    let cardano_prefix = Hrp::parse("addr_test").unwrap();
    for (network, text) in [
        (Network::Bitcoin, create_segwit_address("tb", Fe32::Q)),
        (Network::Litecoin, create_segwit_address("rltc", Fe32::Q)),
        (Network::Dogecoin, base58::encode_hash(113, &KEY[..20], Alphabet::BITCOIN)),
        (Network::Xrp, create_x_address([0x04, 0x93], 1)),
        (Network::Ton, create_ton_address(0x91)),
        (Network::Cardano, ::bech32::encode::<Bech32>(cardano_prefix, &KEY).unwrap()),
    ] {
        assert_eq!(parse_mainnet_address(network, &text), Err(AddressError::Testnet), "{text}");
    }
}

#[test]
fn regtest_chain_accepts_only_regtest_addresses() {
    let parse_regtest = |text: &str| parse_address(Network::Litecoin, ChainKind::Regtest, text);
    assert!(parse_regtest(&create_segwit_address("rltc", Fe32::Q)).is_ok());
    assert!(parse_regtest(&create_address(Network::Litecoin)).is_err());
}

#[test]
fn taproot_address_is_accepted() {
    assert!(parse_mainnet_address(Network::Bitcoin, &create_segwit_address("bc", Fe32::P)).is_ok());
}

#[test]
fn unassigned_witness_version_is_refused() {
    let result = parse_mainnet_address(Network::Bitcoin, &create_segwit_address("bc", Fe32::Z));
    assert_eq!(result, Err(AddressError::UnsupportedType));
}

#[test]
fn lower_case_evm_address_gets_its_checksum() {
    let text = create_address(Network::Base);
    assert_eq!(parse_mainnet_address(Network::Base, &text.to_lowercase()).unwrap().text, text);
}

#[test]
fn evm_zero_address_is_refused() {
    let result = parse_mainnet_address(Network::Ethereum, &format!("0x{}", "0".repeat(40)));
    assert_eq!(result, Err(AddressError::Unspendable));
}

#[test]
fn x_address_yields_classic_address_and_tag() {
    let address = parse_mainnet_address(Network::Xrp, &create_x_address([0x05, 0x44], 9001)).unwrap();
    assert_eq!(address.text, create_address(Network::Xrp));
    assert_eq!(address.memo.as_deref(), Some("9001"));
}

#[test]
fn bounceable_ton_address_keeps_its_flag_and_shares_the_account() {
    let text = create_ton_address(0x11);
    let address = parse_mainnet_address(Network::Ton, &text).unwrap();
    assert_eq!((address.text, address.account), (text, create_address(Network::Ton)));
}

#[test]
fn upper_case_bip21_uri_is_accepted() {
    let text = format!("bitcoin:{BITCOIN_ADDRESS}?amount=0.25").to_uppercase();
    let request = parse_request(Network::Bitcoin, &text).unwrap();
    assert_eq!(request.address.text, BITCOIN_ADDRESS);
    assert_eq!(request.amount, Some(RequestedAmount::Coins(dec!(0.25))));
}

#[test]
fn mixed_case_bech32_address_is_refused() {
    let result = parse_mainnet_address(Network::Bitcoin, &BITCOIN_ADDRESS.replace('w', "W"));
    assert_eq!(result, Err(AddressError::MixedCase));
}

#[test]
fn malformed_bip21_amounts_are_refused() {
    for amount in ["2,5", "-3", "1e3", "1.2.3", "1_0", ".", ""] {
        let text = format!("bitcoin:{BITCOIN_ADDRESS}?amount={amount}");
        let expected = PaymentRequestError::InvalidAmount(amount.to_owned());
        assert_eq!(parse_request(Network::Bitcoin, &text), Err(expected));
    }
}

#[test]
fn repeated_amount_is_refused() {
    let text = format!("bitcoin:{BITCOIN_ADDRESS}?amount=1&amount=2");
    let expected = PaymentRequestError::InvalidParameter("amount");
    assert_eq!(parse_request(Network::Bitcoin, &text), Err(expected));
}

#[test]
fn unknown_required_parameter_is_refused() {
    let text = format!("bitcoin:{BITCOIN_ADDRESS}?req-expiry=5");
    let expected = PaymentRequestError::UnsupportedFeature("req-expiry".to_owned());
    assert_eq!(parse_request(Network::Bitcoin, &text), Err(expected));
}

#[test]
fn eip681_value_in_scientific_notation_is_exact() {
    let text = format!("ethereum:{}?value=1.05e17", create_address(Network::Base));
    let amount = parse_request(Network::Base, &text).unwrap().amount.unwrap();
    assert_eq!(amount.to_coins(18), Some(dec!(0.105)));
}

#[test]
fn eip681_fraction_of_a_base_unit_is_refused() {
    let text = format!("ethereum:{}?value=1.5", create_address(Network::Base));
    let expected = PaymentRequestError::InvalidAmount("1.5".to_owned());
    assert_eq!(parse_request(Network::Base, &text), Err(expected));
}

#[test]
fn eip681_chain_id_must_match_the_selected_network() {
    let text = format!("ethereum:{}@137", create_address(Network::Base));
    let expected = AddressError::WrongNetwork(Network::Polygon);
    assert_eq!(parse_request(Network::Base, &text), Err(expected.into()));
}

#[test]
fn eip681_function_other_than_transfer_is_refused() {
    let address = create_address(Network::Base);
    let text = format!("ethereum:{address}/approve?address={address}&uint256=1");
    let expected = PaymentRequestError::UnsupportedFeature("approve".to_owned());
    assert_eq!(parse_request(Network::Base, &text), Err(expected));
}

#[test]
fn destination_tag_is_trimmed() {
    assert_eq!(parse_memo(Network::Xrp, "77 "), Ok(Some("77".to_owned())));
}

#[test]
fn destination_tag_must_be_a_32_bit_integer() {
    for text in ["abc", "-1", "+1", "1.0", "4294967296"] {
        assert_eq!(parse_memo(Network::Xrp, text), Err(MemoError::InvalidTag));
    }
}

#[test]
fn text_memo_limit_counts_bytes() {
    let result = parse_memo(Network::Stellar, &"я".repeat(15));
    assert_eq!(result, Err(MemoError::TooLong { max_bytes: 28 }));
}

#[test]
fn memo_is_refused_on_a_network_without_memos() {
    assert_eq!(parse_memo(Network::Bitcoin, "7"), Err(MemoError::NotSupported));
}
