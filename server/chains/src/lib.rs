//! Blockchain address formats and node adapters.

pub mod network;

pub use network::{ChainKind, MemoKind, Network, NetworkFamily, UnknownNetwork};
