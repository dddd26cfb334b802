//! One list of everything that happened in an account.

mod event;

pub use event::{ActivityCategory, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus, record};
