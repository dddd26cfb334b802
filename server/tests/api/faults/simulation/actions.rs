//! What a user does. An action ends early, with `None`, when one of its requests is refused.

use futures_util::future::join;
use rand::{RngExt, rngs::StdRng, seq::IndexedRandom};
use reqwest::Method;
use rust_decimal::Decimal;
use sterna_fakes::FakeOutput;

use super::world::{COINS, Coin, World};
use crate::{
    faults::fixtures::{CARD_WEBHOOK_PATH, build_card_authorization, build_card_refund, build_card_webhook},
    harness::{Response, TestUser, Value, json},
    transfers::{build_output, create_external_address},
};

pub struct Actor<'a> {
    pub world: &'a World,
    pub user: &'a TestUser,
    pub random: StdRng,
}

impl Actor<'_> {
    pub async fn take_random_action(mut self) -> Option<Value> {
        let coin = self.choose(COINS);
        match self.random.random_range(0..22) {
            0..3 => self.trade_in_lite(coin).await,
            3..5 => self.move_cash().await,
            5..9 => self.place_pro_order(coin).await,
            9 => self.delete_item("/orders", "?status=open&source=pro").await,
            10..12 => self.deposit_coins(coin).await,
            12..15 => self.send_coins(coin).await,
            15 => self.change_recurring_plans(coin).await,
            16 => self.subscribe_to_earn().await,
            17 => self.redeem_from_earn().await,
            18 => self.buy_nft().await,
            19 => self.list_nft().await,
            _ => self.use_spend_card().await,
        }
    }

    async fn trade_in_lite(&mut self, coin: Coin) -> Option<Value> {
        let card_id = self.choose([self.user.account.payment_method_id, None]);
        let (side, usd) = (self.choose(["buy", "sell"]), self.generate_usd());
        let request = json!({ "side": side, "symbol": coin.symbol, "fiatAmount": usd, "paymentMethodId": card_id });
        let quote = self.send(Method::POST, "/quotes", request).await?;
        self.post_with_key("/orders", json!({ "quoteId": quote["id"] })).await
    }

    async fn move_cash(&mut self) -> Option<Value> {
        let path = self.choose(["/cash/deposits", "/cash/withdrawals"]);
        let body = json!({ "amount": self.generate_usd(), "paymentMethodId": self.user.account.payment_method_id });
        self.post_with_key(path, body).await
    }

    async fn place_pro_order(&mut self, coin: Coin) -> Option<Value> {
        let (side, order_type) =
            (self.choose(["buy", "sell"]), self.choose(["limit", "limit", "market", "stop_limit"]));
        let quantity = self.generate_quantity(coin).to_string();
        let mut order = json!({ "symbol": coin.symbol, "side": side, "type": order_type, "qty": quantity });
        if order_type != "market" {
            order["limitPrice"] = generate_price(&mut self.random, coin).into();
            order["timeInForce"] = self.choose(["gtc", "gtc", "gtc", "ioc", "fok", "post_only"]).into();
        }
        if order_type == "stop_limit" {
            order["stopPrice"] = generate_price(&mut self.random, coin).into();
        }
        self.post_with_key("/orders", order).await
    }

    async fn deposit_coins(&mut self, coin: Coin) -> Option<Value> {
        let address = self.get_deposit_address(self.user, coin).await?;
        let output = FakeOutput {
            tx_hash: format!("{:064x}", self.world.generate_serial_number()),
            confirmations: self.choose([0, 1, coin.network.required_confirmations()]),
            ..build_output(&address, coin.symbol, &self.generate_quantity(coin).to_string())
        };
        self.world.app.fakes.chains.report_output(coin.network, output.clone());
        self.world.deposits.lock().push((coin.network, output));
        Some(address)
    }

    async fn send_coins(&mut self, coin: Coin) -> Option<Value> {
        let address = if self.random.random_bool(0.3) {
            let recipient = self.world.users.choose(&mut self.random)?;
            self.get_deposit_address(recipient, coin).await?["address"].clone()
        } else {
            create_external_address(coin.network).into()
        };
        // The serial number in the last digits identifies the send on the chain.
        let amount = self.generate_quantity(coin).round_dp(3) + Decimal::new(self.world.generate_serial_number(), 8);
        let body =
            json!({ "symbol": coin.symbol, "network": coin.network, "address": address, "amount": amount.to_string() });
        let path = format!("/transfers/{}", self.post_with_key("/transfers", body).await?["id"].as_str()?);
        if self.random.random_bool(0.9) {
            self.world.app.list_mail(&self.user.account.email).await;
            let code = self.world.app.fakes.mailer.find_code(&self.user.account.email)?;
            self.post_with_key(&format!("{path}/confirm"), json!({ "code": code })).await?;
        }
        self.random.random_bool(0.2).then_some(())?;
        self.send(Method::POST, &format!("{path}/cancel"), json!({})).await
    }

    async fn change_recurring_plans(&mut self, coin: Coin) -> Option<Value> {
        if self.random.random_bool(0.4) {
            return self.delete_item("/recurring", "").await;
        }
        let plan = json!({
            "symbol": coin.symbol,
            "fiatAmount": self.generate_usd(),
            "frequency": self.choose(["daily", "weekly", "biweekly", "monthly"]),
            "paymentMethodId": self.user.account.payment_method_id,
            "buyNow": self.random.random_bool(0.5),
        });
        self.post_with_key("/recurring", plan).await
    }

    async fn subscribe_to_earn(&mut self) -> Option<Value> {
        let product = self.choose_item("/earn/products").await?;
        let coin = COINS.into_iter().find(|coin| product["symbol"] == coin.symbol)?;
        let body = json!({ "productId": product["id"], "amount": self.generate_quantity(coin).to_string() });
        self.post_with_key("/earn/subscribe", body).await
    }

    async fn redeem_from_earn(&mut self) -> Option<Value> {
        let position = self.choose_item("/earn/positions?open=true").await?;
        let body = json!({ "amount": self.choose([None, Some("0.001")]) });
        self.post_with_key(&format!("/earn/positions/{}/redeem", position["id"].as_str()?), body).await
    }

    async fn buy_nft(&mut self) -> Option<Value> {
        let item = self.choose_item("/nft").await?;
        let body = json!({ "expectedPrice": item["listPrice"].as_str()?, "expectedPriceSymbol": item["priceSymbol"] });
        self.post_with_key(&format!("/nft/{}/buy", item["id"].as_str()?), body).await
    }

    async fn list_nft(&mut self) -> Option<Value> {
        let item = self.choose_item("/nft/owned").await?;
        let body = json!({ "listPrice": self.generate_quantity(COINS[1]).to_string(), "priceSymbol": "ETH" });
        self.send(Method::PUT, &format!("/nft/{}/listing", item["id"].as_str()?), body).await
    }

    /// The issuer reports a spend or a refund, and delivers the webhook twice.
    async fn use_spend_card(&mut self) -> Option<Value> {
        let world = self.world;
        let usd = self.generate_usd();
        let refunded_id = world.authorization_ids.lock().choose(&mut self.random).cloned();
        let event = match refunded_id.filter(|_| self.random.random_bool(0.3)) {
            Some(authorization_id) => build_card_refund(&authorization_id, &usd),
            None => {
                let event = build_card_authorization(&world.app, self.user.account.user_id, &usd).await;
                world.authorization_ids.lock().push(event["id"].clone());
                event
            }
        };
        self.send_twice(CARD_WEBHOOK_PATH, build_card_webhook(&world.app, &event)).await
    }

    async fn get_deposit_address(&self, owner: &TestUser, coin: Coin) -> Option<Value> {
        let response =
            owner.post("/deposit-addresses", json!({ "symbol": coin.symbol, "network": coin.network })).await;
        self.accept_response("/deposit-addresses", response)
    }

    async fn delete_item(&mut self, list_path: &str, query: &str) -> Option<Value> {
        let item = self.choose_item(&format!("{list_path}{query}")).await?;
        self.send(Method::DELETE, &format!("{list_path}/{}", item["id"].as_str()?), json!({})).await
    }

    async fn choose_item(&mut self, list_path: &str) -> Option<Value> {
        let page = self.accept_response(list_path, self.user.get(list_path).await)?;
        page["items"].as_array()?.choose(&mut self.random).cloned()
    }

    async fn send(&self, method: Method, path: &str, body: Value) -> Option<Value> {
        self.accept_response(path, Response::receive(self.user.build_request(method, path).json(&body)).await)
    }

    /// Half of the time the request is sent twice at once, as by a client that retries too early.
    async fn post_with_key(&mut self, path: &str, body: Value) -> Option<Value> {
        let key = self.world.generate_serial_number();
        let request = self.user.build_request(Method::POST, path).header("Idempotency-Key", key).json(&body);
        if self.random.random_bool(0.5) {
            return self.send_twice(path, request).await;
        }
        self.accept_response(path, Response::receive(request).await)
    }

    async fn send_twice(&self, path: &str, request: reqwest::RequestBuilder) -> Option<Value> {
        let (first, second) = join(Response::receive(request.try_clone().unwrap()), Response::receive(request)).await;
        let [first, second] = [first, second].map(|response| self.accept_response(path, response));
        if let (Some(first), Some(second)) = (&first, &second) {
            assert_eq!(first["id"], second["id"], "a repeated request to {path} took effect twice");
        }
        first.or(second)
    }

    fn accept_response(&self, path: &str, response: Response) -> Option<Value> {
        self.world.check_response(path, &response);
        (response.status < 300).then_some(response.body)
    }

    fn choose<T: Copy, const N: usize>(&mut self, options: [T; N]) -> T {
        options[self.random.random_range(0..N)]
    }

    fn generate_usd(&mut self) -> String {
        Decimal::new(self.random.random_range(500..60_000), 2).to_string()
    }

    fn generate_quantity(&mut self, coin: Coin) -> Decimal {
        (Decimal::from(self.random.random_range(30..600)) / coin.price).round_dp(4)
    }
}

pub fn generate_price(random: &mut StdRng, coin: Coin) -> String {
    (coin.price * Decimal::new(random.random_range(980..1020), 3)).to_string()
}
