//! Everything that moves money without a payment provider, a card issuer or a node.

use std::cell::RefCell;

use reqwest::Method;
use sqlx::SqlitePool;
use sterna_fakes::TestAccount;

use super::operation::{Failure, Operation, OperationKind, send_request};
use crate::{
    faults::{
        fixtures::{build_nft_listing, build_nft_purchase},
        server_process::{Installation, build_feed_update, read_queued_code},
    },
    harness::{Client, Value, json},
    trading::build_limit,
};

const ACTION_COUNT: usize = 8;
/// Below the limit on open Earn positions.
const MAX_POSITION_COUNT: usize = 50;

/// Each action reads the state that it needs, so it can follow one that a fault has cut short.
pub struct Actor<'a> {
    pub installation: &'a Installation,
    pub operations: &'a RefCell<Vec<Operation>>,
    pub anonymous: &'a Client,
    pub database: &'a SqlitePool,
    pub user_index: usize,
}

impl Actor<'_> {
    pub async fn take_action(&self, action_index: usize) -> Result<(), Failure> {
        let side = ["buy", "sell"][(self.user_index + action_index / ACTION_COUNT) % 2];
        match action_index % ACTION_COUNT {
            0 => self.trade_in_lite(side).await,
            1 => self.send_to_recipient().await,
            2 => self.subscribe_and_redeem().await,
            3 => self.trade_nft().await,
            4 => self.place_and_cancel_order().await,
            5 => self.fund_treasury().await,
            _ => self.place_pro_order(side, "2000").await.map(drop),
        }
    }

    async fn trade_in_lite(&self, side: &str) -> Result<(), Failure> {
        self.send(&self.installation.admin, Method::PUT, "/admin/prices", build_feed_update()).await?;
        let request = json!({ "side": side, "symbol": "ETH", "fiatAmount": "10" });
        if let Some(quote) = self.send(self.get_user(), Method::POST, "/quotes", request).await? {
            self.record(OperationKind::LiteOrder, self.get_user(), "/orders", json!({ "quoteId": quote["id"] }))
                .await?;
        }
        Ok(())
    }

    async fn send_to_recipient(&self) -> Result<(), Failure> {
        let (user, address) = (self.get_user(), &self.installation.recipient_address);
        let send = json!({ "symbol": "BTC", "network": "bitcoin", "address": address, "amount": "0.001" });
        let id = self.record(OperationKind::Send, user, "/transfers", send).await?.unwrap();
        let body = json!({ "code": read_queued_code(self.database, &user.email).await });
        self.record(OperationKind::SendConfirmation, user, &format!("/transfers/{id}/confirm"), body).await.map(drop)
    }

    async fn subscribe_and_redeem(&self) -> Result<(), Failure> {
        let user = self.get_user();
        if self.list_positions().await?.len() < MAX_POSITION_COUNT {
            let subscription = json!({ "productId": self.installation.earn_product_id, "amount": "1" });
            self.record(OperationKind::EarnSubscription, user, "/earn/subscribe", subscription).await?;
        }
        let path = format!("/earn/positions/{}/redeem", self.list_positions().await?[0]["id"].as_str().unwrap());
        self.record(OperationKind::EarnRedemption, user, &path, json!({ "amount": "0.0001" })).await.map(drop)
    }

    /// The user's NFT passes between the user and the recipient.
    async fn trade_nft(&self) -> Result<(), Failure> {
        let (user, recipient) = (self.get_user(), &self.installation.recipient);
        let path = format!("/nft/{}", self.installation.nft_ids[self.user_index]);
        let is_owner = self.get(&path).await?["ownerId"] == json!(user.user_id);
        let (seller, buyer) = if is_owner { (user, recipient) } else { (recipient, user) };
        self.send(seller, Method::PUT, &format!("{path}/listing"), build_nft_listing()).await?;
        self.record(OperationKind::NftPurchase, buyer, &format!("{path}/buy"), build_nft_purchase()).await.map(drop)
    }

    async fn place_and_cancel_order(&self) -> Result<(), Failure> {
        let path = format!("/orders/{}", self.place_pro_order("buy", "1990").await?);
        self.record(OperationKind::Cancellation, self.get_user(), &path, json!({})).await.map(drop)
    }

    async fn fund_treasury(&self) -> Result<(), Failure> {
        let body =
            json!({ "account": "treasury", "direction": "deposit", "symbol": "USD", "amount": "5", "reference": "A1" });
        self.record(OperationKind::HouseFunding, &self.installation.admin, "/admin/house/fundings", body)
            .await
            .map(drop)
    }

    async fn place_pro_order(&self, side: &str, price: &str) -> Result<i64, Failure> {
        let order = build_limit(side, "0.01", price);
        Ok(self.record(OperationKind::ProOrder, self.get_user(), "/orders", order).await?.unwrap())
    }

    async fn list_positions(&self) -> Result<Vec<Value>, Failure> {
        let page = self.get(&format!("/earn/positions?limit={MAX_POSITION_COUNT}")).await?;
        Ok(page["items"].as_array().unwrap().clone())
    }

    /// Sends an operation and keeps it, whatever its outcome. Returns the id in its response.
    async fn record(
        &self,
        kind: OperationKind,
        account: &TestAccount,
        path: &str,
        body: Value,
    ) -> Result<Option<i64>, Failure> {
        let mut operation = Operation::new(kind, account, path, body);
        let result = operation.send(self.anonymous).await.map(|()| operation.id);
        self.operations.borrow_mut().push(operation);
        result
    }

    /// Sends a request that moves no money.
    async fn send(
        &self,
        account: &TestAccount,
        method: Method,
        path: &str,
        body: Value,
    ) -> Result<Option<Value>, Failure> {
        send_request(self.anonymous.with_token(&account.access_token).build_request(method, path).json(&body)).await
    }

    async fn get(&self, path: &str) -> Result<Value, Failure> {
        let client = self.anonymous.with_token(&self.get_user().access_token);
        Ok(send_request(client.build_request(Method::GET, path)).await?.unwrap())
    }

    fn get_user(&self) -> &TestAccount {
        &self.installation.users[self.user_index]
    }
}
