//! The Fluent files, and the language of errors, notifications and mail.

mod messages;
mod selection;
mod source_ids;
mod translations;
