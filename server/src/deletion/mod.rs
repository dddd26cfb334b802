//! Account deletion. docs/security.md lists what is erased and what is retained.

mod blockers;
mod donation;
mod erasure;
mod liquidity;
mod routes;

pub use routes::configure_routes;
