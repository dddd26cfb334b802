use std::{net::SocketAddr, time::Duration};

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Socket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Socket {
    pub async fn connect(address: SocketAddr, token: Option<&str>) -> Self {
        let mut socket = Self(connect_async(format!("ws://{address}/ws")).await.unwrap().0);
        if let Some(token) = token {
            socket.send(json!({ "type": "auth", "token": token })).await;
            socket.wait_for_message("authenticated").await;
        }
        socket
    }

    pub async fn send(&mut self, message: Value) {
        self.0.send(Message::text(message.to_string())).await.unwrap();
    }

    /// Returns once the server has registered the subscription.
    pub async fn subscribe(&mut self, channel: &str) {
        self.send(json!({ "type": "subscribe", "channel": channel })).await;
        self.wait_for_message("subscribed").await;
    }

    /// Skips messages until one has `message_type`.
    pub async fn wait_for_message(&mut self, message_type: &str) -> Value {
        loop {
            let message =
                self.receive_message().await.unwrap_or_else(|| panic!("closed before a {message_type} message"));
            if message["type"] == message_type {
                return message;
            }
        }
    }

    /// The next message, or `None` when the server has closed the connection.
    pub async fn receive_message(&mut self) -> Option<Value> {
        let receive = async {
            loop {
                match self.0.next().await?.ok()? {
                    Message::Text(text) => return Some(serde_json::from_str(&text).unwrap()),
                    Message::Close(_) => return None,
                    _ => {}
                }
            }
        };
        timeout(RECEIVE_TIMEOUT, receive).await.expect("no WebSocket message arrived")
    }
}
