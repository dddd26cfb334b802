//! Tests through the HTTP API. Each starts its own server and database, and audits the ledger when it ends.

pub mod harness;

mod auth;
mod errors;
mod ledger;
mod stream;
