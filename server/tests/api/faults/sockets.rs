//! The limits of docs/api.md on WebSocket clients.

use std::{
    num::NonZeroU32,
    time::{Duration, Instant},
};

use futures_util::{SinkExt, StreamExt};
use sterna_server::stream::{ServerMessage, Topic};
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
    time::timeout,
};
use tokio_tungstenite::{WebSocketStream, client_async, tungstenite::Message};

use crate::harness::{Socket, TestApp, Value, json, process::wait_until};

const MAX_MESSAGE_BYTES: usize = 32 * 1024;
/// Short enough that the default idle timeout cannot be what closes a connection.
const CLOSE_TIMEOUT: Duration = Duration::from_secs(30);

/// A client whose TCP stream a test can reach. It answers pings only while its messages are read.
async fn connect_raw_socket(app: &TestApp) -> WebSocketStream<TcpStream> {
    let address = app.anonymous.address;
    client_async(format!("ws://{address}/ws"), TcpStream::connect(address).await.unwrap()).await.unwrap().0
}

/// Discards the bytes that arrive, so no ping is answered.
async fn wait_for_tcp_close(socket: &mut WebSocketStream<TcpStream>, max_wait: Duration) {
    let result = timeout(max_wait, socket.get_mut().read_to_end(&mut Vec::new())).await.map(drop);
    result.expect("the TCP connection is still open");
}

async fn open_raw_subscriber(app: &TestApp) -> WebSocketStream<TcpStream> {
    let mut socket = connect_raw_socket(app).await;
    socket.send(Message::text(json!({ "type": "subscribe", "channel": "prices" }).to_string())).await.unwrap();
    socket.next().await.unwrap().unwrap();
    socket
}

async fn send_message_of_size(size: usize) -> Option<Value> {
    let app = TestApp::start().await;
    let mut socket = app.anonymous.open_socket().await;
    let empty_size = json!({ "type": "auth", "token": "" }).to_string().len();
    socket.send(json!({ "type": "auth", "token": "x".repeat(size - empty_size) })).await;
    socket.receive_message().await
}

async fn subscribe_to_books(app: &TestApp, socket: &mut Socket, count: usize) {
    for asset in app.state.catalog.list_assets().iter().take(count) {
        socket.subscribe(&format!("book:{}", asset.symbol)).await;
    }
}

/// Publishes until the client that does not read is dropped. `reader` must receive every message meanwhile.
async fn publish_until_one_client_remains(app: &TestApp, reader: &mut Socket) {
    for index in 0..20_000 {
        if app.state.metrics.stream_connections.get() == 1 {
            return;
        }
        let channel = format!("{index:>4096}");
        app.state.hub.publish(&Topic::Prices, &ServerMessage::Subscribed { channel: channel.clone() });
        assert_eq!(reader.wait_for_message("subscribed").await["channel"], channel);
    }
    panic!("the client that does not read is still connected");
}

#[actix_web::test]
async fn message_may_have_32_kib() {
    assert_eq!(send_message_of_size(MAX_MESSAGE_BYTES).await.unwrap()["code"], "unauthorized");
    assert_eq!(send_message_of_size(MAX_MESSAGE_BYTES + 1).await, None);
}

#[actix_web::test]
async fn signed_in_client_may_have_50_subscriptions() {
    let app = TestApp::start().await;
    let mut socket = app.create_user(json!({})).await.open_socket().await;
    subscribe_to_books(&app, &mut socket, 50).await;
    socket.send(json!({ "type": "subscribe", "channel": "prices" })).await;
    assert_eq!(socket.receive_message().await.unwrap()["code"], "invalid_request");
}

#[actix_web::test]
async fn client_that_floods_is_dropped() {
    let app = TestApp::start_with(|config, _| config.rate_limits = true).await;
    let mut socket = open_raw_subscriber(&app).await;
    for _ in 0..20_000 {
        if socket.feed(Message::Pong(Default::default())).await.is_err() {
            break;
        }
    }
    // The server may have closed the connection already.
    let _ = socket.flush().await;
    wait_until("the client is dropped", async || app.state.metrics.stream_connections.get() == 0).await;
}

#[actix_web::test]
async fn dropped_client_that_ignores_the_close_frame_loses_its_tcp_connection() {
    let app = TestApp::start().await;
    let mut socket = open_raw_subscriber(&app).await;
    app.state.hub.disconnect(&Topic::Prices);
    wait_for_tcp_close(&mut socket, CLOSE_TIMEOUT).await;
}

#[actix_web::test]
async fn silent_client_is_dropped_after_the_idle_timeout() {
    let app = TestApp::start_with(|config, _| config.stream_idle_timeout_seconds = NonZeroU32::MIN).await;
    let started_at = Instant::now();
    wait_for_tcp_close(&mut connect_raw_socket(&app).await, CLOSE_TIMEOUT).await;
    assert!(started_at.elapsed() >= Duration::from_secs(1), "the client was dropped early");
}

#[actix_web::test]
#[ignore = "waits for the default idle timeout of 60 s, which a shorter one would turn into a race"]
async fn client_that_answers_pings_outlives_a_silent_one() {
    let app = TestApp::start().await;
    let mut responsive_socket = connect_raw_socket(&app).await;
    let mut silent_socket = connect_raw_socket(&app).await;
    let answer_pings = async { while let Some(Ok(Message::Ping(_))) = responsive_socket.next().await {} };
    tokio::select! {
        () = answer_pings => panic!("the client that answers pings was dropped"),
        () = wait_for_tcp_close(&mut silent_socket, Duration::from_secs(70)) => {}
    }
    assert!(matches!(responsive_socket.next().await, Some(Ok(Message::Ping(_)))));
}

#[actix_web::test]
async fn frame_that_announces_a_gigabyte_is_refused_before_it_is_buffered() {
    let app = TestApp::start().await;
    let mut socket = open_raw_subscriber(&app).await;
    // A masked text frame with a 64-bit length, and the start of its payload.
    let frame = [&[0x81, 0xFF][..], &(1_u64 << 30).to_be_bytes(), &[0; 4 + 2 * MAX_MESSAGE_BYTES]].concat();
    // The server may close the connection before it has read all of this.
    let _ = socket.get_mut().write_all(&frame).await;
    let reply = timeout(Duration::from_secs(15), socket.next()).await.expect("the server waits for the payload");
    assert!(!matches!(reply, Some(Ok(Message::Text(_) | Message::Ping(_)))), "{reply:?}");
}

#[cfg(target_os = "linux")]
#[actix_web::test]
async fn client_that_stops_reading_loses_its_socket_while_others_are_served() {
    let app = TestApp::start_with(|config, _| config.send_timeout_seconds = 3).await;
    let stalled_socket = open_raw_subscriber(&app).await;
    let mut reader = app.anonymous.open_socket().await;
    reader.subscribe("prices").await;
    let [server_port, client_port] =
        [app.anonymous.address, stalled_socket.get_ref().local_addr().unwrap()].map(|address| address.port());
    let server_side = format!(":{server_port:04X} 0100007F:{client_port:04X}");
    let is_socket_open = || std::fs::read_to_string("/proc/net/tcp").unwrap().contains(&server_side);
    assert!(is_socket_open());

    publish_until_one_client_remains(&app, &mut reader).await;

    wait_until("the server's socket is freed", async || !is_socket_open()).await;
}
