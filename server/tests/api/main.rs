//! Tests through the HTTP API. Each starts its own server and database, and audits the ledger when it ends.

pub mod harness;

mod activity;
mod alerts;
mod api_keys;
mod assets;
mod auth;
mod charts;
mod config;
mod deletion;
mod earn;
mod errors;
mod faults;
mod kyc;
mod languages;
mod ledger;
mod lite;
mod mail;
mod nft;
mod openapi;
mod operations;
mod payments;
mod portfolio;
mod prices;
mod query_plans;
mod recurring;
mod reserves;
mod security;
mod spend_card;
mod staff;
mod stream;
mod support;
mod trading;
mod transfers;
