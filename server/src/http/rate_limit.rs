use std::{
    collections::HashMap,
    net::{IpAddr, Ipv6Addr},
    num::NonZeroU32,
};

use actix_web::http::StatusCode;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use strum::IntoEnumIterator;

use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    state::AppState,
};

const IPV6_PREFIX_MASK: u128 = u128::MAX << 64;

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

/// Whose requests a limit counts together.
pub trait RateLimitKey {
    fn to_key(&self) -> String;
}

impl RateLimitKey for Id {
    fn to_key(&self) -> String {
        self.to_string()
    }
}

impl RateLimitKey for &str {
    fn to_key(&self) -> String {
        (*self).to_owned()
    }
}

/// An IPv6 client can use any address of its /64 network, so the network has one quota.
impl RateLimitKey for IpAddr {
    fn to_key(&self) -> String {
        match self.to_canonical() {
            Self::V4(address) => address.to_string(),
            Self::V6(address) => Ipv6Addr::from_bits(address.to_bits() & IPV6_PREFIX_MASK).to_string(),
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
    pub fn check(&self, limit: RateLimit, key: impl RateLimitKey) -> ApiResult<()> {
        let Some(limiter) = self.0.get(&limit) else { return Ok(()) };
        limiter.check_key(&key.to_key()).map_err(|refusal| {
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

#[cfg(test)]
mod tests {
    use super::*;

    fn have_same_key(first: &str, second: &str) -> bool {
        first.parse::<IpAddr>().unwrap().to_key() == second.parse::<IpAddr>().unwrap().to_key()
    }

    #[test]
    fn addresses_of_one_ipv6_network_share_a_quota() {
        assert!(have_same_key("2001:db8:0:1::1", "2001:db8:0:1:ffff::2"));
    }

    #[test]
    fn ipv6_networks_have_separate_quotas() {
        assert!(!have_same_key("2001:db8:0:1::1", "2001:db8:0:2::1"));
    }

    #[test]
    fn ipv4_addresses_in_ipv6_notation_have_separate_quotas() {
        assert!(!have_same_key("::ffff:192.0.2.1", "::ffff:192.0.2.2"));
    }
}
