//! Support chat between users and agents. docs/console.md describes who sees what.

mod agent_routes;
mod languages;
mod message;
mod queue;
mod routes;
mod search;
mod sending;
mod thread;

pub use agent_routes::configure_agent_routes;
pub use languages::{list_agent_languages, resolve_agent_languages, set_agent_languages};
pub use message::ChatMessage;
pub use queue::release_agent_threads;
pub use routes::configure_routes;
pub use sending::{Draft, send_agent_message, send_user_message};
pub use thread::close_user_thread;
