use std::sync::Arc;

use sterna_chains::{
    ChainGateway, GatewayError, Network,
    gateway::{Holdings, SignedWithdrawal, WithdrawalRequest},
};
use sterna_server::{
    jobs,
    providers::{SystemClock, nodes::NodeConfig},
    transfers,
};

use super::{Decimal, TestNode, Value, json};
use crate::api_harness::{TestApp, TestUser};

/// A server whose only gateway is a real node's, and one user with a deposit address there.
pub struct Exchange<Node> {
    pub app: TestApp,
    pub node: Node,
    pub network: Network,
    /// The network's native coin.
    pub symbol: &'static str,
    pub user: TestUser,
    pub deposit_address: String,
}

/// Uses the system's clock, because a server process may take over the database.
pub async fn start_app(nodes: NodeConfig) -> TestApp {
    let app = TestApp::start_with(|config, providers| {
        config.nodes = nodes;
        providers.chains.clear();
        providers.clock = Arc::new(SystemClock);
    })
    .await;
    // Low enough that no withdrawal waits for staff approval.
    for symbol in ["AVAX", "BNB", "ETH", "LTC", "POL"] {
        app.set_price(symbol, "10").await;
    }
    app
}

impl<Node: TestNode> Exchange<Node> {
    pub async fn start() -> Self {
        Self::start_on(Node::start().await).await
    }

    pub async fn start_on(node: Node) -> Self {
        let network = node.get_network();
        let symbol = network.native_symbol();
        let app = start_app(node.build_config(node.get_rpc_address())).await;
        let user = app.create_user(json!({})).await;
        let issued = user.post("/deposit-addresses", json!({ "symbol": symbol, "network": network })).await;
        let deposit_address = issued.expect_success()["address"].as_str().unwrap().to_owned();
        Self { app, node, network, symbol, user, deposit_address }
    }

    /// Runs the network's job once.
    pub async fn run_chain_job(&self) {
        transfers::process_network(&self.app.state, self.network).await.unwrap();
    }

    pub async fn mine_blocks(&self, block_count: u32) {
        self.node.mine_blocks(block_count).await;
        self.run_chain_job().await;
    }

    /// Gives every sent transaction the required confirmations.
    pub async fn confirm_transactions(&self) {
        self.mine_blocks(self.network.required_confirmations()).await;
    }

    /// Credits native coins to the user, and lets their sweep finish.
    pub async fn make_deposit(&self, amount: Decimal) {
        self.node.send_payment(&self.deposit_address, amount).await;
        self.confirm_transactions().await;
        self.confirm_transactions().await;
    }

    /// Adds the operator's own coins.
    pub async fn fund_hot_wallet(&self, amount: Decimal) {
        self.node.send_payment(&self.get_holdings().await.hot_wallet_address, amount).await;
        self.node.mine_blocks(self.network.required_confirmations()).await;
    }

    /// Creates a send and confirms its code, without running the network's job. Returns its id.
    pub async fn request_withdrawal(&self, symbol: &str, address: &str, amount: Decimal) -> String {
        let body = json!({ "symbol": symbol, "network": self.network, "address": address, "amount": amount });
        let id = self.user.post("/transfers", body).await.expect_id();
        jobs::run_job(&self.app.state, "send_due_mail").await.unwrap();
        let code = self.app.fakes.mailer.find_code(&self.user.account.email).unwrap();
        self.user.post(&format!("/transfers/{id}/confirm"), json!({ "code": code })).await.expect_success();
        id
    }

    /// Requests a withdrawal of the user's native coins to a new address. Returns its id and that address.
    pub async fn request_native_withdrawal(&self, amount: Decimal) -> (String, String) {
        let recipient = self.node.create_address().await;
        (self.request_withdrawal(self.symbol, &recipient, amount).await, recipient)
    }

    pub fn get_gateway(&self) -> &dyn ChainGateway {
        self.app.state.providers.chains[&self.network].as_ref()
    }

    /// Has the gateway sign a payment of native coins, without the network's job.
    pub async fn sign_withdrawal(
        &self,
        id: &str,
        address: &str,
        amount: Decimal,
    ) -> Result<SignedWithdrawal, GatewayError> {
        let assets = transfers::list_chain_assets(&self.app.state.catalog, self.network);
        let asset = assets.into_iter().find(|asset| asset.symbol == self.symbol).unwrap();
        let request = WithdrawalRequest { id: id.to_owned(), asset, address: address.to_owned(), memo: None, amount };
        self.get_gateway().sign_withdrawal(&request).await
    }

    pub async fn get_transfer(&self, id: &str) -> Value {
        self.user.get(&format!("/transfers/{id}")).await.expect_success()
    }

    /// The user's deposits, newest first.
    pub async fn list_deposits(&self) -> Vec<Value> {
        self.user.list("/transfers?kind=deposit").await
    }

    pub async fn get_available_balance(&self, symbol: &str) -> Decimal {
        self.user.get_balance(symbol).await[0].parse().unwrap()
    }

    pub async fn get_holdings(&self) -> Holdings {
        let assets = transfers::list_chain_assets(&self.app.state.catalog, self.network);
        self.get_gateway().get_holdings(&assets).await.unwrap()
    }

    pub async fn get_holding(&self, symbol: &str) -> Decimal {
        self.get_holdings().await.assets.iter().find(|holding| holding.symbol == symbol).unwrap().amount
    }

    /// The network's row of the staff console.
    pub async fn get_network_report(&self) -> Value {
        let reports = self.app.create_admin().await.list("/admin/networks").await;
        reports.into_iter().find(|report| report["network"] == self.network.id()).unwrap()
    }
}
