use std::{fmt, str::FromStr};

use rust_decimal::Decimal;
use serde::{Deserialize, Deserializer, Serialize, Serializer, de};
use sqlx::{
    Decode, Encode, Sqlite, Type,
    encode::IsNull,
    error::BoxDynError,
    sqlite::{SqliteArgumentsBuffer, SqliteTypeInfo, SqliteValueRef},
};
use utoipa::ToSchema;

/// An exact decimal number, written as a string with a point and without an exponent.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord, ToSchema)]
#[schema(value_type = String, example = "0.00198")]
pub struct DecimalString(pub Decimal);

impl From<Decimal> for DecimalString {
    fn from(value: Decimal) -> Self {
        Self(value)
    }
}

impl FromStr for DecimalString {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        let number = text.trim();
        // rust_decimal skips underscores, which would read "1_0" as 10.
        Decimal::from_str_exact(number)
            .ok()
            .filter(|_| !number.contains('_'))
            .map(Self)
            .ok_or_else(|| format!("expected up to 28 digits with an optional decimal point, got {text:?}"))
    }
}

impl fmt::Display for DecimalString {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.normalize().fmt(formatter)
    }
}

impl Serialize for DecimalString {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}

impl<'de> Deserialize<'de> for DecimalString {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        String::deserialize(deserializer)?.parse().map_err(de::Error::custom)
    }
}

impl Type<Sqlite> for DecimalString {
    fn type_info() -> SqliteTypeInfo {
        <str as Type<Sqlite>>::type_info()
    }
}

impl Encode<'_, Sqlite> for DecimalString {
    fn encode_by_ref(&self, buffer: &mut SqliteArgumentsBuffer) -> Result<IsNull, BoxDynError> {
        Encode::<Sqlite>::encode(self.to_string(), buffer)
    }
}

impl<'r> Decode<'r, Sqlite> for DecimalString {
    fn decode(value: SqliteValueRef<'r>) -> Result<Self, BoxDynError> {
        Ok(<&str as Decode<Sqlite>>::decode(value)?.parse()?)
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn surrounding_spaces_are_ignored() {
        assert_eq!(" 1.5\n".parse(), Ok(DecimalString(dec!(1.5))));
    }

    #[test]
    fn ambiguous_or_inexact_notation_is_refused() {
        for text in ["1e3", "2,500", "1_0", "NaN", "", ".", "0.12345678901234567890123456789012"] {
            assert!(text.parse::<DecimalString>().is_err(), "{text:?} was accepted");
        }
    }

    #[test]
    fn json_number_is_refused() {
        assert!(serde_json::from_str::<DecimalString>("0.1").is_err());
    }

    #[test]
    fn small_value_is_written_without_an_exponent() {
        assert_eq!(DecimalString(dec!(0.0000000057500)).to_string(), "0.00000000575");
    }
}
