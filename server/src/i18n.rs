//! Text for users, from the Fluent files under `locales/`.

use std::{borrow::Cow, collections::HashMap};

use actix_web::http::header::{AcceptLanguage, Header};
use fluent_templates::{LanguageIdentifier, Loader, fluent_bundle::FluentValue, langid};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::money::DecimalString;

fluent_templates::static_loader! {
    static LOCALES = {
        locales: "./locales",
        fallback_language: "en",
        // Isolation marks are invisible, and would be copied along with a code or an address.
        customise: |bundle| bundle.set_use_isolating(false),
    };
}

#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    strum::EnumString,
    strum::EnumIter,
    strum::Display,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase", ascii_case_insensitive)]
pub enum Language {
    #[default]
    En,
    Zh,
    Ru,
    Es,
    Pt,
    Tr,
    Ko,
    Vi,
}

impl Language {
    /// The best supported language in the request's `Accept-Language`, or English.
    pub fn from_request(request: &actix_web::HttpRequest) -> Self {
        let preferences = AcceptLanguage::parse(request).map(|header| header.ranked());
        preferences
            .unwrap_or_default()
            .iter()
            .find_map(|preference| preference.item()?.primary_language().parse().ok())
            .unwrap_or_default()
    }

    fn get_identifier(self) -> LanguageIdentifier {
        match self {
            Self::En => langid!("en"),
            Self::Zh => langid!("zh"),
            Self::Ru => langid!("ru"),
            Self::Es => langid!("es"),
            Self::Pt => langid!("pt"),
            Self::Tr => langid!("tr"),
            Self::Ko => langid!("ko"),
            Self::Vi => langid!("vi"),
        }
    }

    fn get_decimal_separator(self) -> &'static str {
        match self {
            Self::En | Self::Zh | Self::Ko => ".",
            Self::Ru | Self::Es | Self::Pt | Self::Tr | Self::Vi => ",",
        }
    }
}

/// A value for a Fluent placeholder.
#[derive(Clone, Debug)]
pub enum Argument {
    Text(String),
    /// Selects a plural form.
    Count(i64),
    /// Written with the language's decimal separator.
    Decimal(DecimalString),
}

impl From<&str> for Argument {
    fn from(text: &str) -> Self {
        Self::Text(text.to_owned())
    }
}

impl From<String> for Argument {
    fn from(text: String) -> Self {
        Self::Text(text)
    }
}

impl From<i64> for Argument {
    fn from(count: i64) -> Self {
        Self::Count(count)
    }
}

impl From<DecimalString> for Argument {
    fn from(value: DecimalString) -> Self {
        Self::Decimal(value)
    }
}

/// Named values for the placeholders of a message.
pub type Arguments = Vec<(&'static str, Argument)>;

/// Formats the Fluent message `id`, in English when `language` lacks it.
pub fn translate(language: Language, id: &str, arguments: &Arguments) -> String {
    let values: HashMap<Cow<str>, FluentValue> = arguments
        .iter()
        .map(|(name, argument)| {
            let value = match argument {
                Argument::Text(text) => text.as_str().into(),
                Argument::Count(count) => count.into(),
                Argument::Decimal(number) => number.to_string().replace('.', language.get_decimal_separator()).into(),
            };
            (Cow::Borrowed(*name), value)
        })
        .collect();
    LOCALES.try_lookup_with_args(&language.get_identifier(), id, &values).unwrap_or_else(|| {
        tracing::error!(id, %language, "Fluent message is missing or lacks an argument");
        LOCALES.lookup(&language.get_identifier(), "error-internal_error")
    })
}
