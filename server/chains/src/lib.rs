//! Blockchain address formats and node adapters.

pub mod address;
pub mod bitcoin_core;
pub mod evm;
pub mod gateway;
pub mod network;
mod node;
pub mod store;

pub use gateway::{ChainGateway, GatewayError};
pub use network::{ChainKind, MemoKind, Network, NetworkFamily, UnknownNetwork};
