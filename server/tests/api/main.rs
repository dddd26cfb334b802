//! Tests through the HTTP API. Each starts its own server and database, and audits the ledger when it ends.

pub mod harness;

mod assets;
mod auth;
mod charts;
mod errors;
mod kyc;
mod ledger;
mod portfolio;
mod prices;
mod stream;
mod transfers;
