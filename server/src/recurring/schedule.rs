use chrono::{Datelike, Months, TimeDelta};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Frequency {
    Daily,
    Weekly,
    Biweekly,
    Monthly,
}

impl Frequency {
    /// The first time after `now` that is a whole number of periods after `anchor`.
    /// Counting from the anchor keeps the day of the month after a shorter month, and skips missed periods.
    pub(super) fn get_next_run_time(self, anchor: Timestamp, now: Timestamp) -> Timestamp {
        let now = now.max(anchor);
        let period_days = match self {
            Self::Daily => 1,
            Self::Weekly => 7,
            Self::Biweekly => 14,
            Self::Monthly => return get_next_monthly_time(anchor, now),
        };
        let elapsed_periods = (now - anchor).num_days() / period_days;
        anchor + TimeDelta::days((elapsed_periods + 1) * period_days)
    }
}

fn get_next_monthly_time(anchor: Timestamp, now: Timestamp) -> Timestamp {
    let get_month_index = |time: Timestamp| time.to_date_time().year_ce().1 * 12 + time.to_date_time().month0();
    let add_months = |month_count| Timestamp::from(anchor.to_date_time() + Months::new(month_count));
    let elapsed_months = get_month_index(now) - get_month_index(anchor);
    let time_this_month = add_months(elapsed_months);
    if time_this_month > now { time_this_month } else { add_months(elapsed_months + 1) }
}

#[cfg(test)]
mod tests {
    use chrono::{DateTime, Utc};

    use super::*;

    fn parse_date(date: &str) -> Timestamp {
        format!("{date}T09:00:00Z").parse::<DateTime<Utc>>().unwrap().into()
    }

    fn assert_next_run(frequency: Frequency, anchor: &str, now: &str, expected: &str) {
        assert_eq!(frequency.get_next_run_time(parse_date(anchor), parse_date(now)), parse_date(expected));
    }

    #[test]
    fn monthly_plan_from_the_31st_uses_29_february_in_a_leap_year() {
        assert_next_run(Frequency::Monthly, "2027-12-31", "2028-01-31", "2028-02-29");
    }

    #[test]
    fn monthly_plan_runs_later_in_the_current_month() {
        assert_next_run(Frequency::Monthly, "2027-01-20", "2027-06-03", "2027-06-20");
    }

    #[test]
    fn biweekly_plan_skips_missed_periods() {
        assert_next_run(Frequency::Biweekly, "2027-01-01", "2027-02-13", "2027-02-26");
    }

    #[test]
    fn clock_behind_the_anchor_gives_the_first_period() {
        assert_next_run(Frequency::Monthly, "2027-03-01", "2027-02-28", "2027-04-01");
    }
}
