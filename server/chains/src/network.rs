//! The blockchain networks that assets can be deposited and withdrawn on.

use std::{fmt, str::FromStr};

use serde::{Deserialize, Deserializer, Serialize, Serializer, de};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord)]
pub enum Network {
    Bitcoin,
    Litecoin,
    Dogecoin,
    Ethereum,
    Arbitrum,
    Base,
    Optimism,
    AvalancheC,
    Bsc,
    Polygon,
    Solana,
    Tron,
    Ton,
    Xrp,
    Cardano,
    Stellar,
    Cosmos,
}

/// Networks of one family share an address format and a node interface.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum NetworkFamily {
    Bitcoin,
    Evm,
    Solana,
    Tron,
    Ton,
    Xrp,
    Cardano,
    Stellar,
    Cosmos,
}

/// How a payment names its owner when many owners share one address.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum MemoKind {
    /// An unsigned 32-bit integer.
    DestinationTag,
    /// UTF-8 text of at most `max_bytes` bytes.
    Text { max_bytes: usize },
}

/// The chain that a node follows. It selects the address prefixes of Bitcoin-family networks.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub enum ChainKind {
    #[default]
    Mainnet,
    Regtest,
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("unknown network {0:?}")]
pub struct UnknownNetwork(pub String);

impl Network {
    pub const ALL: [Self; 17] = [
        Self::Bitcoin,
        Self::Litecoin,
        Self::Dogecoin,
        Self::Ethereum,
        Self::Arbitrum,
        Self::Base,
        Self::Optimism,
        Self::AvalancheC,
        Self::Bsc,
        Self::Polygon,
        Self::Solana,
        Self::Tron,
        Self::Ton,
        Self::Xrp,
        Self::Cardano,
        Self::Stellar,
        Self::Cosmos,
    ];

    /// The identifier used in the API, the database and the configuration.
    pub const fn id(self) -> &'static str {
        match self {
            Self::Bitcoin => "bitcoin",
            Self::Litecoin => "litecoin",
            Self::Dogecoin => "dogecoin",
            Self::Ethereum => "ethereum",
            Self::Arbitrum => "arbitrum",
            Self::Base => "base",
            Self::Optimism => "optimism",
            Self::AvalancheC => "avalanche-c",
            Self::Bsc => "bsc",
            Self::Polygon => "polygon",
            Self::Solana => "solana",
            Self::Tron => "tron",
            Self::Ton => "ton",
            Self::Xrp => "xrp",
            Self::Cardano => "cardano",
            Self::Stellar => "stellar",
            Self::Cosmos => "cosmos",
        }
    }

    pub const fn display_name(self) -> &'static str {
        match self {
            Self::Bitcoin => "Bitcoin",
            Self::Litecoin => "Litecoin",
            Self::Dogecoin => "Dogecoin",
            Self::Ethereum => "Ethereum",
            Self::Arbitrum => "Arbitrum One",
            Self::Base => "Base",
            Self::Optimism => "Optimism",
            Self::AvalancheC => "Avalanche C-Chain",
            Self::Bsc => "BNB Smart Chain",
            Self::Polygon => "Polygon",
            Self::Solana => "Solana",
            Self::Tron => "Tron",
            Self::Ton => "TON",
            Self::Xrp => "XRP Ledger",
            Self::Cardano => "Cardano",
            Self::Stellar => "Stellar",
            Self::Cosmos => "Cosmos Hub",
        }
    }

    pub const fn family(self) -> NetworkFamily {
        match self {
            Self::Bitcoin | Self::Litecoin | Self::Dogecoin => NetworkFamily::Bitcoin,
            Self::Ethereum
            | Self::Arbitrum
            | Self::Base
            | Self::Optimism
            | Self::AvalancheC
            | Self::Bsc
            | Self::Polygon => NetworkFamily::Evm,
            Self::Solana => NetworkFamily::Solana,
            Self::Tron => NetworkFamily::Tron,
            Self::Ton => NetworkFamily::Ton,
            Self::Xrp => NetworkFamily::Xrp,
            Self::Cardano => NetworkFamily::Cardano,
            Self::Stellar => NetworkFamily::Stellar,
            Self::Cosmos => NetworkFamily::Cosmos,
        }
    }

    /// The EIP-155 chain id, or `None` outside the EVM family.
    pub const fn evm_chain_id(self) -> Option<u64> {
        match self {
            Self::Ethereum => Some(1),
            Self::Optimism => Some(10),
            Self::Bsc => Some(56),
            Self::Polygon => Some(137),
            Self::Base => Some(8453),
            Self::Arbitrum => Some(42161),
            Self::AvalancheC => Some(43114),
            _ => None,
        }
    }

    pub fn from_evm_chain_id(chain_id: u64) -> Option<Self> {
        Self::ALL.into_iter().find(|network| network.evm_chain_id() == Some(chain_id))
    }

    /// The symbol of the coin that pays the network's transaction fees.
    pub const fn native_symbol(self) -> &'static str {
        match self {
            Self::Bitcoin => "BTC",
            Self::Litecoin => "LTC",
            Self::Dogecoin => "DOGE",
            Self::Ethereum | Self::Arbitrum | Self::Base | Self::Optimism => "ETH",
            Self::AvalancheC => "AVAX",
            Self::Bsc => "BNB",
            Self::Polygon => "POL",
            Self::Solana => "SOL",
            Self::Tron => "TRX",
            Self::Ton => "GRAM",
            Self::Xrp => "XRP",
            Self::Cardano => "ADA",
            Self::Stellar => "XLM",
            Self::Cosmos => "ATOM",
        }
    }

    /// The number of blocks, its own included, after which a transaction is treated as final.
    pub const fn required_confirmations(self) -> u32 {
        match self {
            Self::Bitcoin => 3,
            Self::Litecoin => 6,
            Self::Dogecoin => 20,
            Self::Ethereum | Self::AvalancheC => 12,
            Self::Arbitrum => 120,
            Self::Base | Self::Optimism => 30,
            Self::Bsc | Self::Cardano => 15,
            Self::Polygon => 64,
            Self::Solana => 32,
            Self::Tron => 19,
            Self::Ton | Self::Xrp | Self::Stellar | Self::Cosmos => 1,
        }
    }

    /// `None` when the network's payments carry no memo.
    pub const fn memo_kind(self) -> Option<MemoKind> {
        match self {
            Self::Xrp => Some(MemoKind::DestinationTag),
            Self::Stellar => Some(MemoKind::Text { max_bytes: 28 }),
            Self::Ton => Some(MemoKind::Text { max_bytes: 120 }),
            Self::Cosmos => Some(MemoKind::Text { max_bytes: 256 }),
            _ => None,
        }
    }
}

impl fmt::Display for Network {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.id())
    }
}

impl FromStr for Network {
    type Err = UnknownNetwork;

    fn from_str(id: &str) -> Result<Self, Self::Err> {
        Self::ALL.into_iter().find(|network| network.id() == id).ok_or_else(|| UnknownNetwork(id.to_owned()))
    }
}

impl Serialize for Network {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(self.id())
    }
}

impl<'de> Deserialize<'de> for Network {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        String::deserialize(deserializer)?.parse().map_err(de::Error::custom)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_id_parses_to_its_network() {
        for network in Network::ALL {
            assert_eq!(network.id().parse(), Ok(network));
        }
    }

    #[test]
    fn exactly_the_evm_networks_have_a_chain_id() {
        for network in Network::ALL {
            let is_evm = network.family() == NetworkFamily::Evm;
            assert_eq!(network.evm_chain_id().is_some(), is_evm, "{network}");
        }
    }
}
