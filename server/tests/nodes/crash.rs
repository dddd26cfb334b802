//! The production binary is killed between signing a withdrawal and recording its broadcast.

use std::net::SocketAddr;

use tokio::net::TcpStream;

use crate::{api_harness::Client, harness::*};

test_on_each_node!(server_killed_before_the_node_receives_pays_once, server_killed_after_the_node_accepts_pays_once);

async fn server_killed_before_the_node_receives_pays_once(exchange: Exchange<impl TestNode>) {
    assert_single_payment(exchange, Interruption::BeforeNodeReceives).await;
}

async fn server_killed_after_the_node_accepts_pays_once(exchange: Exchange<impl TestNode>) {
    assert_single_payment(exchange, Interruption::AfterNodeAccepts).await;
}

async fn assert_single_payment<Node: TestNode>(exchange: Exchange<Node>, interruption: Interruption) {
    // Enough for a second payment, so that a lack of funds cannot hide one.
    exchange.fund_hot_wallet(dec!(2)).await;
    exchange.make_deposit(dec!(1)).await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;

    let proxy = StallingProxy::start(exchange.node.get_rpc_address(), Node::BROADCAST_METHOD, interruption);
    let (mut first_server, _) = start_server_process(&exchange, proxy.address).await;
    wait_until("the server broadcasts", async || proxy.has_stalled()).await;
    first_server.kill();
    proxy.stop().await;
    let interrupted = exchange.get_transfer(&id).await;
    assert_eq!(interrupted["status"], "pending");

    let (_second_server, user) = start_server_process(&exchange, exchange.node.get_rpc_address()).await;
    let get_transfer = async || user.get(&format!("/transfers/{id}")).await.expect_success();
    wait_until("the withdrawal is broadcast", async || get_transfer().await["status"] == "broadcast").await;
    exchange.node.mine_blocks(exchange.network.required_confirmations()).await;
    wait_until("the withdrawal is confirmed", async || get_transfer().await["status"] == "confirmed").await;

    assert_eq!(get_transfer().await["txHash"], interrupted["txHash"]);
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.4));
}

/// Starts a server process on the exchange's database, and returns it with the user's client.
async fn start_server_process(exchange: &Exchange<impl TestNode>, rpc_address: SocketAddr) -> (Process, Client) {
    let mut config = exchange.app.state.config.clone();
    config.listen_address = find_free_address();
    config.nodes = exchange.node.build_config(rpc_address);
    let process = Process::spawn(&mut build_server_command(&config));
    wait_until("the server listens", async || TcpStream::connect(config.listen_address).await.is_ok()).await;
    (process, Client::new(config.listen_address).with_token(&exchange.user.account.access_token))
}
