mod lifecycle;
mod refunds;
mod spends;

use chrono::TimeDelta;
use reqwest::Method;
use sterna_fakes::{CARD_REVIEW_TIME, IssuerBehavior};
use sterna_server::spend_card::{self, SIGNATURE_HEADER};

use crate::harness::*;

/// A user with 1 ETH, at 2,000 USD, and an active card that it funds.
struct Cardholder {
    app: TestApp,
    user: TestUser,
    issuer_card_id: String,
}

impl Cardholder {
    async fn start() -> Self {
        Self::start_in(TestApp::start().await).await
    }

    async fn start_in(app: TestApp) -> Self {
        let user = create_applicant(&app).await;
        app.advance_time(CARD_REVIEW_TIME).await;
        let query = sqlx::query_scalar("SELECT issuer_card_id FROM spend_cards");
        Self { issuer_card_id: query.fetch_one(app.state.readers()).await.unwrap(), app, user }
    }

    fn build_authorization(&self, id: &str, usd: &str) -> String {
        let card_id = &self.issuer_card_id;
        json!({ "type": "authorization", "id": id, "cardId": card_id, "merchant": "Corner Coffee", "fiatAmount": usd })
            .to_string()
    }

    async fn send_webhook(&self, body: String, signature: &str) -> Response {
        let request = self.app.anonymous.build_request(Method::POST, "/webhooks/card-issuer");
        Response::receive(request.header(SIGNATURE_HEADER, signature).body(body)).await
    }

    async fn send_signed_webhook(&self, body: String) -> Response {
        let signature = self.app.fakes.card_issuer.sign(body.as_bytes());
        self.send_webhook(body, &signature).await
    }

    async fn authorize_spend(&self, id: &str, usd: &str) -> Value {
        self.send_signed_webhook(self.build_authorization(id, usd)).await.expect_success()
    }

    async fn get_available(&self, symbol: &str) -> String {
        self.user.get_balance(symbol).await[0].clone()
    }
}

pub async fn apply_for_card(user: &Client) -> Response {
    user.post("/card", json!({ "fundingSymbol": "eth" })).await
}

async fn create_applicant(app: &TestApp) -> TestUser {
    let user = app.create_user(json!({ "balances": { "ETH": "1" } })).await;
    apply_for_card(&user).await.expect_success();
    user
}

async fn get_card(user: &Client) -> Value {
    user.get("/card").await.expect_success()["card"].clone()
}

async fn close_card(app: &TestApp, user: &TestUser) {
    let mut transaction = app.state.begin_write().await.unwrap();
    spend_card::close_user_card(&mut transaction, user.account.user_id).await.unwrap();
    transaction.commit().await.unwrap();
}
