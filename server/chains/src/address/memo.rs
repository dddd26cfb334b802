use super::trim_input;
use crate::{MemoKind, Network};

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum MemoError {
    #[error("the network's payments carry no memo")]
    NotSupported,
    #[error("a destination tag must be an integer from 0 to 4294967295")]
    InvalidTag,
    #[error("the memo exceeds {max_bytes} bytes")]
    TooLong { max_bytes: usize },
    #[error("the memo contains a control character")]
    ControlCharacter,
}

/// Returns the canonical form of a memo on `network`, or `None` for blank text.
pub fn parse_memo(network: Network, text: &str) -> Result<Option<String>, MemoError> {
    let text = trim_input(text);
    if text.is_empty() {
        return Ok(None);
    }
    match network.memo_kind() {
        None => Err(MemoError::NotSupported),
        Some(MemoKind::DestinationTag) => match text.parse::<u32>() {
            Ok(tag) if !text.starts_with('+') => Ok(Some(tag.to_string())),
            _ => Err(MemoError::InvalidTag),
        },
        Some(MemoKind::Text { max_bytes }) if text.len() > max_bytes => Err(MemoError::TooLong { max_bytes }),
        Some(MemoKind::Text { .. }) if text.chars().any(char::is_control) => Err(MemoError::ControlCharacter),
        Some(MemoKind::Text { .. }) => Ok(Some(text.to_owned())),
    }
}
