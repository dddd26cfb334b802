//! Settings, read from the environment. docs/operations.md lists them.

use std::{
    net::{IpAddr, SocketAddr},
    num::{NonZeroU32, NonZeroUsize},
    path::{Path, PathBuf},
};

use clap::{ArgAction, Parser};
use hmac::{Hmac, KeyInit, Mac};
use secrecy::{ExposeSecret, SecretString};
use sha2::Sha256;
use url::Url;

use crate::{money::DecimalString, providers::nodes::NodeConfig, users::Email};

const MIN_SECRET_KEY_LENGTH: usize = 32;

#[derive(Clone, Debug, Parser)]
pub struct Config {
    /// Directory of the database and the uploads.
    #[arg(long, env = "STERNA_DATA_DIRECTORY")]
    pub data_directory: PathBuf,

    /// At least 32 random characters. Every signing and encryption key derives from it.
    #[arg(long, env = "STERNA_SECRET_KEY", hide_env_values = true, value_parser = parse_secret_key)]
    pub secret_key: SecretString,

    /// Address and port to listen on.
    #[arg(long, env = "STERNA_LISTEN_ADDRESS", default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,

    /// Address and port of the Prometheus metrics. Keep it private. Without it no metrics are served.
    #[arg(long, env = "STERNA_METRICS_ADDRESS")]
    pub metrics_address: Option<SocketAddr>,

    /// Directory of the console's build, which is served at /console. Without it there is no console.
    #[arg(long, env = "STERNA_CONSOLE_DIRECTORY")]
    pub console_directory: Option<PathBuf>,

    /// HTTP worker threads. The default is one per core.
    #[arg(long, env = "STERNA_WORKER_COUNT")]
    pub worker_count: Option<NonZeroUsize>,

    /// Addresses of the reverse proxies whose X-Forwarded-For header is trusted.
    #[arg(long, env = "STERNA_TRUSTED_PROXIES", value_delimiter = ',')]
    pub trusted_proxies: Vec<IpAddr>,

    /// Whether request rates are limited.
    #[arg(long, env = "STERNA_RATE_LIMITS", default_value_t = true, action = ArgAction::Set)]
    pub rate_limits: bool,

    /// Seconds after which a connection is closed when its client accepts no more data. It applies on Linux.
    #[arg(long, env = "STERNA_SEND_TIMEOUT_SECONDS", default_value_t = 60)]
    pub send_timeout_seconds: u64,

    /// Seconds after which a WebSocket is closed when its client sends nothing, not even a pong.
    #[arg(long, env = "STERNA_STREAM_IDLE_TIMEOUT_SECONDS", default_value = "60")]
    pub stream_idle_timeout_seconds: NonZeroU32,

    /// USD that one user may trade with the treasury in 24 hours.
    #[arg(long, env = "STERNA_LITE_DAILY_LIMIT_USD", default_value = "100000")]
    pub lite_daily_limit_usd: DecimalString,

    /// USD value of a user's withdrawals in 24 hours, above which they wait for an admin's approval.
    #[arg(long, env = "STERNA_WITHDRAWAL_APPROVAL_THRESHOLD_USD", default_value = "50000")]
    pub withdrawal_approval_threshold_usd: DecimalString,

    /// The most orders and cancels that share one commit.
    #[arg(long, env = "STERNA_ORDER_BATCH_SIZE", default_value = "512")]
    pub order_batch_size: NonZeroUsize,

    /// Orders and cancels that may wait for a commit. Further ones are refused with 503.
    #[arg(long, env = "STERNA_ORDER_QUEUE_CAPACITY", default_value = "4096")]
    pub order_queue_capacity: NonZeroUsize,

    /// SMTP server, such as smtps://user:password@mail.example.com. Without it mail stays in the outbox.
    #[arg(long, env = "STERNA_SMTP_URL", hide_env_values = true, requires = "mail_sender")]
    pub smtp_url: Option<SecretString>,

    /// The From header of mail, such as "Sterna <no-reply@example.com>".
    #[arg(long, env = "STERNA_MAIL_SENDER")]
    pub mail_sender: Option<String>,

    /// The e-mail address that the app gives to a user who cannot sign in.
    #[arg(long, env = "STERNA_SUPPORT_EMAIL", value_parser = parse_email)]
    pub support_email: Option<Email>,

    /// The https URL of the terms of service, which the app links to.
    #[arg(long, env = "STERNA_TERMS_URL", value_parser = parse_https_url)]
    pub terms_url: Option<Url>,

    /// The https URL of the privacy policy, which the app links to.
    #[arg(long, env = "STERNA_PRIVACY_URL", value_parser = parse_https_url)]
    pub privacy_url: Option<Url>,

    #[command(flatten)]
    pub nodes: NodeConfig,
}

impl Config {
    /// A configuration with the two required settings, for programs that embed the server.
    pub fn new(data_directory: &Path, secret_key: &str) -> Result<Self, clap::Error> {
        Self::try_parse_from([
            "sterna-server".as_ref(),
            "--data-directory".as_ref(),
            data_directory.as_os_str(),
            "--secret-key".as_ref(),
            secret_key.as_ref(),
        ])
    }

    /// An independent 256-bit key for each `purpose`.
    pub fn derive_key(&self, purpose: &str) -> [u8; 32] {
        Hmac::<Sha256>::new_from_slice(self.secret_key.expose_secret().as_bytes())
            .expect("HMAC accepts a key of any length")
            .chain_update(purpose)
            .finalize()
            .into_bytes()
            .into()
    }
}

fn parse_secret_key(text: &str) -> Result<SecretString, String> {
    if text.len() < MIN_SECRET_KEY_LENGTH {
        return Err(format!("expected at least {MIN_SECRET_KEY_LENGTH} characters"));
    }
    Ok(text.into())
}

fn parse_email(text: &str) -> Result<Email, &'static str> {
    Email::parse(text).map_err(|_| "expected an e-mail address without a display name")
}

/// `GET /config` publishes the URL, so it must hold no credentials.
fn parse_https_url(text: &str) -> Result<Url, &'static str> {
    Url::parse(text)
        .ok()
        .filter(|url| url.scheme() == "https" && url.username().is_empty() && url.password().is_none())
        .ok_or("expected an https URL without credentials")
}
