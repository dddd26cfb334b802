//! Mutations of the messages that a WebSocket client sends.

use super::values::corrupt_value;
use crate::{
    faults::{create_seeded_random, read_setting},
    harness::{Socket, TestApp, Value, json},
};

/// No mutation names it, so its confirmation marks the end of the replies to a message.
const SENTINEL_CHANNEL: &str = "trades:USDT";

async fn collect_replies(socket: &mut Socket, message: &Value) -> Vec<Value> {
    socket.send(message.clone()).await;
    socket.send(json!({ "type": "subscribe", "channel": SENTINEL_CHANNEL })).await;
    let mut replies = Vec::new();
    loop {
        match socket.receive_message().await.unwrap_or_else(|| panic!("{message} closed the connection")) {
            reply if reply["channel"] == SENTINEL_CHANNEL => return replies,
            reply => replies.push(reply),
        }
    }
}

#[actix_web::test]
async fn mutated_messages_cause_no_server_fault() {
    let mut random = create_seeded_random();
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let mut socket = user.open_socket().await;
    for index in 0..read_setting("FAULT_CASES", 16) * 2 {
        for mut message in [
            json!({ "type": "auth", "token": user.account.access_token }),
            json!({ "type": "subscribe", "channel": "book:BTC" }),
            json!({ "type": "unsubscribe", "channel": "book:BTC" }),
            json!({ "type": "send", "clientId": format!("message-{index}"), "language": "en", "text": "Hello" }),
        ] {
            corrupt_value(&mut message, &mut random);
            for reply in collect_replies(&mut socket, &message).await {
                assert!(!reply.to_string().contains("internal_error"), "{message} was answered with {reply}");
            }
        }
    }
}
