//! Orders and sends from concurrent users, recorded so that they can be checked and repeated after a fault.

use std::cell::Cell;

use futures_util::future::join_all;
use reqwest::Method;
use rust_decimal::{Decimal, dec};
use sqlx::SqlitePool;
use sterna_fakes::TestAccount;
use uuid::Uuid;

use super::server_process::{Installation, ServerProcess, read_queued_code};
use crate::{
    harness::{Client, Response, Value, json},
    trading::build_limit,
};

const SEND_AMOUNT: Decimal = dec!(0.001);
/// Ends a load whose fault never comes.
const MAX_OPERATIONS_PER_USER: usize = 2000;

/// An order, or a send with its confirmation.
pub struct Operation {
    account: TestAccount,
    path: &'static str,
    idempotency_key: String,
    body: Value,
    /// Set once the server has acknowledged the creation.
    id: Option<String>,
    is_complete: bool,
    /// The status that ended the load, or `None` for a broken connection.
    pub failure_status: Option<u16>,
}

pub struct Load<'a> {
    installation: &'a Installation,
    pub completed_count: Cell<usize>,
    order_count: Cell<i64>,
    send_count: Cell<i64>,
}

impl Operation {
    /// Sends the requests that remain. A retry sends the first one again, with the same key.
    async fn execute(&mut self, anonymous: &Client, database: &SqlitePool) -> Result<(), Option<u16>> {
        let client = anonymous.with_token(&self.account.access_token);
        let id = post_with_key(&client, self.path, &self.idempotency_key, &self.body).await?;
        assert_eq!(self.id.get_or_insert(id.clone()), &id, "a repeated key gave another id at {}", self.path);
        if self.path == "/transfers" {
            let body = json!({ "code": read_queued_code(database, &self.account.email).await });
            // The code of a send that is already confirmed is not checked, so no key is needed to repeat this.
            post_with_key(&client, &format!("/transfers/{id}/confirm"), &Uuid::now_v7().to_string(), &body).await?;
        }
        self.is_complete = true;
        Ok(())
    }

    async fn assert_stored(&self, server: &ServerProcess) {
        let Some(id) = &self.id else { return };
        let stored = server.connect(&self.account).get(&format!("{}/{id}", self.path)).await.expect_success();
        assert_eq!(stored["limitPrice"], self.body["limitPrice"]);
        if self.path == "/transfers" && self.is_complete {
            assert_eq!(stored["status"], "confirmed");
        }
    }
}

async fn post_with_key(client: &Client, path: &str, key: &str, body: &Value) -> Result<String, Option<u16>> {
    let request = client.build_request(Method::POST, path).header("Idempotency-Key", key).json(body);
    match Response::try_receive(request).await {
        Err(_) => Err(None),
        Ok(response) if response.status >= 500 => Err(Some(response.status)),
        Ok(response) => Ok(response.expect_id()),
    }
}

impl<'a> Load<'a> {
    pub fn new(installation: &'a Installation) -> Self {
        Self { installation, completed_count: Cell::new(0), order_count: Cell::new(0), send_count: Cell::new(0) }
    }

    /// Each user continues until a request of theirs fails.
    pub async fn run_until_failure(&self, anonymous: &Client, database: &SqlitePool) -> Vec<Operation> {
        let run_user = async |account| {
            let mut operations = Vec::new();
            for index in 0..MAX_OPERATIONS_PER_USER {
                let mut operation = self.build_operation(account, index);
                let result = operation.execute(anonymous, database).await;
                operation.failure_status = result.err().flatten();
                operations.push(operation);
                if result.is_err() {
                    return operations;
                }
                self.completed_count.update(|count| count + 1);
            }
            panic!("none of {MAX_OPERATIONS_PER_USER} operations failed");
        };
        join_all(self.installation.users.iter().map(run_user)).await.into_iter().flatten().collect()
    }

    /// Asserts that nothing acknowledged is lost, repeats every operation, and asserts that each took effect once.
    pub async fn verify_recovery(&self, server: &ServerProcess, mut operations: Vec<Operation>) {
        server.assert_clean_audit().await;
        for operation in &operations {
            operation.assert_stored(server).await;
        }
        for operation in &mut operations {
            operation.execute(&server.anonymous, &server.database).await.expect("the retry failed");
        }

        let query = sqlx::query_scalar("SELECT count(*) FROM orders");
        let stored_order_count: i64 = query.fetch_one(&server.database).await.unwrap();
        assert_eq!(stored_order_count, self.order_count.get());
        let [received, ..] = server.connect(&self.installation.recipient).get_balance("BTC").await;
        assert_eq!(received.parse::<Decimal>().unwrap(), SEND_AMOUNT * Decimal::from(self.send_count.get()));
        for account in &self.installation.users {
            assert_eq!(server.connect(account).get_balance("BTC").await[1], "0", "a send is still locked");
        }
        server.assert_clean_audit().await;
    }

    fn build_operation(&self, account: &TestAccount, index: usize) -> Operation {
        let (path, body) = if (account.user_id.0 as usize + index).is_multiple_of(3) {
            self.send_count.update(|count| count + 1);
            let address = &self.installation.recipient_address;
            let amount = SEND_AMOUNT.to_string();
            ("/transfers", json!({ "symbol": "BTC", "network": "bitcoin", "address": address, "amount": amount }))
        } else {
            // Most orders trade. The few that rest give the book some depth.
            let (side, price) = match self.order_count.replace(self.order_count.get() + 1) {
                number if number % 50 == 0 => ("buy", "1990"),
                number if number % 50 == 1 => ("sell", "2010"),
                number if number % 2 == 0 => ("buy", "2000"),
                _ => ("sell", "2000"),
            };
            ("/orders", build_limit(side, "0.01", price))
        };
        Operation {
            account: account.clone(),
            path,
            idempotency_key: Uuid::now_v7().to_string(),
            body,
            id: None,
            is_complete: false,
            failure_status: None,
        }
    }
}
