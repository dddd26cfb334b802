//! Tests through the HTTP API. Each starts its own server and database, and audits the ledger when it ends.

pub mod harness;

mod activity;
mod api_keys;
mod assets;
mod auth;
mod charts;
mod errors;
mod kyc;
mod ledger;
mod lite;
mod payments;
mod portfolio;
mod prices;
mod security;
mod reserves;
mod stream;
mod support;
mod trading;
mod transfers;
