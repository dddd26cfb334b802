use email_address::{EmailAddress, Options};

use crate::error::{ApiError, ApiResult};

/// A valid e-mail address, trimmed and in lower case.
#[derive(Clone, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(transparent)]
pub struct Email(String);

impl Email {
    pub fn parse(text: &str) -> ApiResult<Self> {
        let address = text.trim().to_lowercase();
        let options = Options::default().with_required_tld().without_display_text().without_domain_literal();
        match EmailAddress::parse_with_options(&address, options) {
            Ok(_) => Ok(Self(address)),
            Err(cause) => Err(ApiError::unprocessable("invalid_email", format!("email {text:?} is invalid: {cause}"))),
        }
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}
