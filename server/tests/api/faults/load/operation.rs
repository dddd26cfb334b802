//! A request that moves money, and the rows that prove its effect.

use reqwest::{Method, RequestBuilder};
use sterna_fakes::TestAccount;
use uuid::Uuid;

use crate::harness::{Client, Response, Value};

/// The server runs on the system clock, so a slow machine can outlast a quote or a price.
const EXPIRY_CODES: [&str; 2] = ["price_stale", "quote_expired"];

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, strum::EnumIter)]
pub enum OperationKind {
    ProOrder,
    Cancellation,
    LiteOrder,
    Send,
    SendConfirmation,
    EarnSubscription,
    EarnRedemption,
    NftPurchase,
    HouseFunding,
}

impl OperationKind {
    /// Selects one row per effect, with the id that the operation's response carries.
    pub fn get_effect_sql(self) -> &'static str {
        match self {
            Self::ProOrder => "SELECT id FROM orders WHERE source = 'pro'",
            Self::Cancellation => "SELECT id FROM orders WHERE cancel_reason = 'requested'",
            Self::LiteOrder => {
                "SELECT reference_id FROM ledger_entries JOIN orders ON orders.id = reference_id
                 WHERE kind = 'order' AND source = 'lite' AND ledger_entries.symbol = orders.symbol"
            }
            Self::Send => "SELECT reference_id FROM ledger_entries WHERE kind = 'transfer' AND from_owner = to_owner",
            Self::SendConfirmation => "SELECT id FROM transfers WHERE kind = 'withdrawal' AND status = 'confirmed'",
            Self::EarnSubscription => "SELECT reference_id FROM ledger_entries WHERE kind = 'earn'",
            Self::EarnRedemption => "SELECT position_id FROM earn_redemptions",
            Self::NftPurchase => {
                "SELECT nft_id FROM ledger_entries JOIN nft_sales ON nft_sales.id = reference_id
                 WHERE kind = 'nft' AND to_owner = seller_id AND seller_id IN (SELECT id FROM users)"
            }
            Self::HouseFunding => {
                "SELECT reference_id FROM ledger_entries JOIN house_fundings ON house_fundings.id = reference_id
                 WHERE kind = 'funding'"
            }
        }
    }
}

#[derive(Debug)]
pub struct Failure {
    /// A 5xx, or `None` for a broken connection.
    pub status: Option<u16>,
}

pub struct Operation {
    kind: OperationKind,
    access_token: String,
    path: String,
    body: Value,
    idempotency_key: String,
    /// Set once the server has acknowledged the operation.
    pub id: Option<i64>,
}

impl Operation {
    pub fn new(kind: OperationKind, account: &TestAccount, path: &str, body: Value) -> Self {
        let (access_token, idempotency_key) = (account.access_token.clone(), Uuid::now_v7().to_string());
        Self { kind, access_token, path: path.to_owned(), body, idempotency_key, id: None }
    }

    /// Every call sends the same idempotency key.
    pub async fn send(&mut self, anonymous: &Client) -> Result<(), Failure> {
        let method = if self.kind == OperationKind::Cancellation { Method::DELETE } else { Method::POST };
        let request = anonymous.with_token(&self.access_token).build_request(method, &self.path);
        let body = send_request(request.header("Idempotency-Key", &self.idempotency_key).json(&self.body)).await?;
        let id = body.map(|body| body["id"].as_str().unwrap().parse().unwrap());
        assert!(self.id.is_none() || self.id == id, "a retry of {} gave {id:?}, expected {:?}", self.path, self.id);
        self.id = id;
        Ok(())
    }

    pub fn get_effect(&self) -> Option<(OperationKind, i64)> {
        Some((self.kind, self.id?))
    }
}

/// The response's body, or `None` when a quote or a price has expired. Any other refusal fails the test.
pub async fn send_request(request: RequestBuilder) -> Result<Option<Value>, Failure> {
    match Response::try_receive(request).await {
        Err(_) => Err(Failure { status: None }),
        Ok(response) if response.status >= 500 => Err(Failure { status: Some(response.status) }),
        Ok(response) if EXPIRY_CODES.iter().any(|code| response.body["code"] == *code) => Ok(None),
        Ok(response) => Ok(Some(response.expect_success())),
    }
}
