//! Blockchain address formats and node adapters.

pub mod address;
pub mod gateway;
pub mod network;

pub use gateway::{ChainGateway, GatewayError};
pub use network::{ChainKind, MemoKind, Network, NetworkFamily, UnknownNetwork};
