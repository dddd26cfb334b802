mod app;
mod client;
pub mod process;
mod socket;

pub use app::{TestApp, TestUser};
pub use client::{Client, Response};
pub use serde_json::{Value, json};
pub use socket::Socket;
