use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::time::Timestamp;

/// The length of a candle. Periods are aligned to UTC.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
pub enum CandleInterval {
    #[serde(rename = "1m")]
    #[sqlx(rename = "1m")]
    OneMinute,
    #[serde(rename = "15m")]
    #[sqlx(rename = "15m")]
    FifteenMinutes,
    #[serde(rename = "1h")]
    #[sqlx(rename = "1h")]
    OneHour,
    #[serde(rename = "4h")]
    #[sqlx(rename = "4h")]
    FourHours,
    #[serde(rename = "1d")]
    #[sqlx(rename = "1d")]
    OneDay,
}

impl CandleInterval {
    pub const ALL: [Self; 5] = [Self::OneMinute, Self::FifteenMinutes, Self::OneHour, Self::FourHours, Self::OneDay];

    pub const fn get_duration(self) -> TimeDelta {
        match self {
            Self::OneMinute => TimeDelta::minutes(1),
            Self::FifteenMinutes => TimeDelta::minutes(15),
            Self::OneHour => TimeDelta::hours(1),
            Self::FourHours => TimeDelta::hours(4),
            Self::OneDay => TimeDelta::days(1),
        }
    }

    /// The start of the period that contains `time`.
    pub fn get_open_time(self, time: Timestamp) -> Timestamp {
        Timestamp(time.0 - time.0.rem_euclid(self.get_duration().num_milliseconds()))
    }

    /// How long candles are stored. `None` is for ever.
    pub(super) fn get_retention(self) -> Option<TimeDelta> {
        match self {
            Self::OneMinute => Some(TimeDelta::days(1)),
            Self::FifteenMinutes => Some(TimeDelta::days(14)),
            Self::OneHour => Some(TimeDelta::days(90)),
            Self::FourHours => Some(TimeDelta::days(365)),
            Self::OneDay => None,
        }
    }
}

/// The span of a line chart, ending now.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema)]
pub enum ChartRange {
    #[default]
    #[serde(rename = "1D")]
    Day,
    #[serde(rename = "1W")]
    Week,
    #[serde(rename = "1M")]
    Month,
    #[serde(rename = "1Y")]
    Year,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RangeQuery {
    /// `1D` by default.
    #[serde(default)]
    #[param(inline)]
    pub range: ChartRange,
}

impl ChartRange {
    pub const ALL: [Self; 4] = [Self::Day, Self::Week, Self::Month, Self::Year];

    /// The distance between two points.
    pub fn get_interval(self) -> CandleInterval {
        match self {
            Self::Day => CandleInterval::FifteenMinutes,
            Self::Week => CandleInterval::OneHour,
            Self::Month => CandleInterval::FourHours,
            Self::Year => CandleInterval::OneDay,
        }
    }

    /// The time of the first point.
    pub fn get_start(self, now: Timestamp) -> Timestamp {
        let day_count = match self {
            Self::Day => 1,
            Self::Week => 7,
            Self::Month => 30,
            Self::Year => 365,
        };
        self.get_interval().get_open_time(now - TimeDelta::days(day_count))
    }

    /// The open time of every period in the range, the current period included.
    pub fn list_open_times(self, now: Timestamp) -> Vec<Timestamp> {
        let step_ms = self.get_interval().get_duration().num_milliseconds();
        (self.get_start(now).0..=now.0).step_by(step_ms as usize).map(Timestamp).collect()
    }
}
