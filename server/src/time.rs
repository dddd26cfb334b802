//! Points in time. The current one comes from [`crate::providers::Clock`].

use std::{fmt, ops};

use chrono::{DateTime, SecondsFormat, TimeDelta, Utc};
use serde::{Deserialize, Deserializer, Serialize, Serializer};
use utoipa::ToSchema;

/// A point in time. It is Unix milliseconds in SQLite and RFC 3339 text in JSON.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, sqlx::Type, ToSchema)]
#[sqlx(transparent)]
#[schema(value_type = String, format = DateTime)]
pub struct Timestamp(pub i64);

impl Timestamp {
    pub fn get_utc_day_start(self) -> Self {
        Self(self.0 - self.0.rem_euclid(TimeDelta::days(1).num_milliseconds()))
    }

    pub fn to_date_time(self) -> DateTime<Utc> {
        DateTime::from_timestamp_millis(self.0).unwrap_or(DateTime::<Utc>::MAX_UTC)
    }
}

impl From<i64> for Timestamp {
    fn from(unix_ms: i64) -> Self {
        Self(unix_ms)
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(date_time: DateTime<Utc>) -> Self {
        Self(date_time.timestamp_millis())
    }
}

impl ops::Add<TimeDelta> for Timestamp {
    type Output = Self;

    fn add(self, duration: TimeDelta) -> Self {
        Self(self.0.saturating_add(duration.num_milliseconds()))
    }
}

impl ops::Sub<TimeDelta> for Timestamp {
    type Output = Self;

    fn sub(self, duration: TimeDelta) -> Self {
        Self(self.0.saturating_sub(duration.num_milliseconds()))
    }
}

impl ops::Sub for Timestamp {
    type Output = TimeDelta;

    fn sub(self, earlier: Self) -> TimeDelta {
        self.to_date_time() - earlier.to_date_time()
    }
}

impl fmt::Display for Timestamp {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.to_date_time().to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

impl Serialize for Timestamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}

impl<'de> Deserialize<'de> for Timestamp {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        DateTime::<Utc>::deserialize(deserializer).map(Self::from)
    }
}
