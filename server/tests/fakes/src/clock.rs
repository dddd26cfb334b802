use chrono::TimeDelta;
use parking_lot::Mutex;
use sterna_server::{
    providers::{Clock, SystemClock},
    time::Timestamp,
};

/// A clock that can be moved. It either follows the system time or stands still between moves.
pub struct FakeClock {
    frozen_at: Option<Timestamp>,
    offset: Mutex<TimeDelta>,
}

impl FakeClock {
    pub fn running(offset: TimeDelta) -> Self {
        Self { frozen_at: None, offset: Mutex::new(offset) }
    }

    pub fn frozen(time: Timestamp) -> Self {
        Self { frozen_at: Some(time), offset: Mutex::default() }
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.offset.lock() += duration;
    }

    /// How far the clock has been moved in total.
    pub fn get_offset(&self) -> TimeDelta {
        *self.offset.lock()
    }
}

impl Clock for FakeClock {
    fn now(&self) -> Timestamp {
        self.frozen_at.unwrap_or_else(|| SystemClock.now()) + self.get_offset()
    }
}
