//! Row identifiers.

use std::fmt;

use serde::{Deserialize, Deserializer, Serialize, Serializer, de};
use utoipa::ToSchema;

/// An opaque identifier. It is a row id in SQLite and a string in JSON.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, sqlx::Type, ToSchema)]
#[sqlx(transparent)]
#[schema(value_type = String, example = "42")]
pub struct Id(pub i64);

/// A JSON array of numbers, for `jsonb_each`. An [`Id`] by itself is serialised as a string.
pub fn serialize_row_ids(ids: &[Id]) -> serde_json::Result<String> {
    serde_json::to_string(&ids.iter().map(|id| id.0).collect::<Vec<_>>())
}

impl From<i64> for Id {
    fn from(row_id: i64) -> Self {
        Self(row_id)
    }
}

impl fmt::Display for Id {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl Serialize for Id {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}

impl<'de> Deserialize<'de> for Id {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let text = String::deserialize(deserializer)?;
        text.parse().map(Self).map_err(|_| de::Error::invalid_value(de::Unexpected::Str(&text), &"an id"))
    }
}
