use crate::error::{ApiError, ApiResult};

/// Trims the free-text parameter `name`, and refuses it when empty, too long or holding a control character.
pub fn parse_text(name: &str, text: &str, max_length: usize) -> ApiResult<String> {
    let text = text.trim();
    let length = text.chars().count();
    if length == 0 {
        return Err(ApiError::unprocessable("text_empty", format!("{name} is empty")));
    }
    if length > max_length {
        let detail = format!("{name} allows {max_length} characters, got {length}");
        return Err(ApiError::unprocessable("text_too_long", detail).with_argument("maximum", max_length as i64));
    }
    let is_refused = |character: &char| character.is_control() && !character.is_ascii_whitespace();
    if let Some(character) = text.chars().find(is_refused) {
        let detail = format!("{name} holds the control character {character:?}");
        return Err(ApiError::unprocessable("text_invalid", detail));
    }
    Ok(text.to_owned())
}
