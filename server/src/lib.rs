//! The Sterna API. docs/server.md describes how its modules fit together.

// Infrastructure
pub mod audit;
pub mod config;
pub mod database;
pub mod error;
pub mod http;
pub mod i18n;
pub mod id;
pub mod idempotency;
pub mod jobs;
pub mod ledger;
pub mod mail;
pub mod money;
pub mod openapi;
pub mod operations;
pub mod providers;
pub mod routes;
pub mod startup;
pub mod state;
pub mod stream;
pub mod time;
pub mod transaction;
pub mod uploads;

// Features
pub mod activity;
pub mod alerts;
pub mod api_keys;
pub mod auth;
pub mod balances;
pub mod countries;
pub mod deletion;
pub mod earn;
pub mod fees;
pub mod kyc;
pub mod lite;
pub mod markets;
pub mod nft;
pub mod notifications;
pub mod orders;
pub mod payments;
pub mod portfolio;
pub mod recurring;
pub mod reserves;
pub mod security;
pub mod spend_card;
pub mod staff;
pub mod staff_log;
pub mod support;
pub mod system;
pub mod trading;
pub mod transfers;
pub mod users;
