use std::{collections::HashMap, num::NonZeroU32};

use actix_web::http::StatusCode;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use strum::IntoEnumIterator;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, strum::EnumIter)]
pub enum RateLimit {
    ChatMessagePerUser,
    SignUpPerAddress,
    SignInPerAddress,
    StatementPerUser,
    SignInPerAccount,
    RefreshPerAddress,
    RequestPerAddress,
    StreamMessagePerAddress,
    PasswordPerUser,
    PasswordResetPerAddress,
    CodeMailPerAccount,
    SendPerUser,
    AllowlistChangePerUser,
    QuotePerUser,
    UploadPerUser,
    CardFormPerUser,
    CardIssuerPerUser,
    OrderPerUser,
    CancelAllPerUser,
    ApiKeyPerUser,
}

impl RateLimit {
    fn get_quota(self) -> Quota {
        let count = |count| NonZeroU32::new(count).expect("a quota is positive");
        match self {
            Self::ChatMessagePerUser => Quota::per_minute(count(60)),
            Self::SignUpPerAddress => Quota::per_hour(count(20)),
            Self::SignInPerAddress => Quota::per_minute(count(30)),
            Self::StatementPerUser => Quota::per_minute(count(6)),
            Self::SignInPerAccount | Self::PasswordPerUser => Quota::per_hour(count(60)).allow_burst(count(10)),
            Self::PasswordResetPerAddress => Quota::per_hour(count(60)),
            Self::CodeMailPerAccount => Quota::per_hour(count(10)),
            Self::SendPerUser => Quota::per_hour(count(60)),
            Self::AllowlistChangePerUser => Quota::per_hour(count(30)),
            Self::RequestPerAddress | Self::StreamMessagePerAddress => {
                Quota::per_second(count(200)).allow_burst(count(1000))
            }
            Self::RefreshPerAddress => Quota::per_minute(count(120)),
            Self::UploadPerUser => Quota::per_hour(count(60)),
            Self::CardIssuerPerUser => Quota::per_hour(count(30)),
            Self::CardFormPerUser => Quota::per_hour(count(20)),
            Self::OrderPerUser => Quota::per_second(count(100)).allow_burst(count(500)),
            Self::CancelAllPerUser => Quota::per_second(count(5)).allow_burst(count(20)),
            Self::ApiKeyPerUser => Quota::per_hour(count(30)),
            Self::QuotePerUser => Quota::per_minute(count(60)),
        }
    }
}

pub struct RateLimits(HashMap<RateLimit, DefaultKeyedRateLimiter<String>>);

impl RateLimits {
    pub fn new(is_enabled: bool) -> Self {
        let limits = RateLimit::iter().filter(|_| is_enabled);
        Self(limits.map(|limit| (limit, RateLimiter::keyed(limit.get_quota()))).collect())
    }

    /// Counts one request of `key`, and refuses it with 429 when the quota is used up.
    pub fn check(&self, limit: RateLimit, key: impl ToString) -> ApiResult<()> {
        let Some(limiter) = self.0.get(&limit) else { return Ok(()) };
        limiter.check_key(&key.to_string()).map_err(|refusal| {
            let seconds = refusal.wait_time_from(limiter.clock().now()).as_secs() + 1;
            let detail = format!("rate limit {limit:?} is exceeded; retry after {seconds} s");
            ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", detail).with_retry_after(seconds)
        })
    }
}

/// Frees the counters of keys that are back at their full quota.
pub async fn prune_rate_limits(state: AppState) -> ApiResult<()> {
    for limiter in state.rate_limits.0.values() {
        limiter.retain_recent();
        limiter.shrink_to_fit();
    }
    Ok(())
}
