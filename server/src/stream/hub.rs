use std::time::Duration;

use bytestring::ByteString;
use parking_lot::RwLock;
use rustc_hash::FxHashMap;
use tokio::{sync::mpsc, time::sleep};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::ServerMessage;
use crate::id::Id;

/// A client that falls this many messages behind is disconnected.
const MAX_QUEUED_MESSAGES: usize = 1024;
/// With [`BATCH_INTERVAL`], 500 users a second.
const USERS_PER_BATCH: usize = 50;
const BATCH_INTERVAL: Duration = Duration::from_millis(100);

#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub enum Topic {
    Prices,
    Book(String),
    Trades(String),
    User(Id),
    /// A user's balances and orders: the part of their events that an API key may read.
    Trading(Id),
    /// The connections that one API key authenticated.
    ApiKey(Id),
    /// The connections that one session authenticated.
    Session(Id),
    /// Every connected agent and admin.
    Staff,
}

impl Topic {
    /// Whether a client subscribes to it by name. The other topics come with authentication.
    pub(super) fn is_channel(&self) -> bool {
        matches!(self, Self::Prices | Self::Book(_) | Self::Trades(_))
    }
}

/// The sending side of one WebSocket connection.
#[derive(Clone)]
pub(super) struct Subscriber {
    id: Uuid,
    queue: mpsc::Sender<ByteString>,
    pub disconnect: CancellationToken,
}

impl Subscriber {
    pub fn send(&self, message: &ServerMessage) {
        self.send_text(serialize_message(message));
    }

    fn send_text(&self, text: ByteString) {
        if self.queue.try_send(text).is_err() {
            self.disconnect.cancel();
        }
    }
}

/// Routes messages to connections. Publishing never waits for a client.
#[derive(Default)]
pub struct Hub {
    subscribers: RwLock<FxHashMap<Topic, FxHashMap<Uuid, Subscriber>>>,
    shutdown: CancellationToken,
}

impl Hub {
    /// Serialises `message` once, and only when `topic` has a subscriber.
    pub fn publish(&self, topic: &Topic, message: &ServerMessage) {
        if let Some(subscribers) = self.subscribers.read().get(topic) {
            let text = serialize_message(message);
            for subscriber in subscribers.values() {
                subscriber.send_text(text.clone());
            }
        }
    }

    /// Spreads a `message` that makes devices send a request over time, so that the requests do not arrive together.
    pub async fn publish_in_batches(&self, user_ids: &[Id], message: &ServerMessage) {
        for batch in user_ids.chunks(USERS_PER_BATCH) {
            for user_id in batch {
                self.publish(&Topic::User(*user_id), message);
            }
            sleep(BATCH_INTERVAL).await;
        }
    }

    /// The users who have a connection that a session authenticated.
    pub fn list_user_ids(&self) -> Vec<Id> {
        let topics = self.subscribers.read();
        topics.keys().filter_map(|topic| if let Topic::User(id) = topic { Some(*id) } else { None }).collect()
    }

    pub fn has_subscribers(&self, topic: &Topic) -> bool {
        self.subscribers.read().contains_key(topic)
    }

    /// Closes the connections that subscribe to `topic`.
    pub fn disconnect(&self, topic: &Topic) {
        if let Some(subscribers) = self.subscribers.read().get(topic) {
            for subscriber in subscribers.values() {
                subscriber.disconnect.cancel();
            }
        }
    }

    pub fn disconnect_all(&self) {
        self.shutdown.cancel();
    }

    pub(super) fn create_subscriber(&self) -> (Subscriber, mpsc::Receiver<ByteString>) {
        let (queue, receiver) = mpsc::channel(MAX_QUEUED_MESSAGES);
        (Subscriber { id: Uuid::new_v4(), queue, disconnect: self.shutdown.child_token() }, receiver)
    }

    pub(super) fn subscribe(&self, topic: Topic, subscriber: &Subscriber) {
        self.subscribers.write().entry(topic).or_default().insert(subscriber.id, subscriber.clone());
    }

    pub(super) fn unsubscribe(&self, topic: &Topic, subscriber: &Subscriber) {
        let mut topics = self.subscribers.write();
        let Some(subscribers) = topics.get_mut(topic) else { return };
        subscribers.remove(&subscriber.id);
        if subscribers.is_empty() {
            topics.remove(topic);
        }
    }
}

fn serialize_message(message: &ServerMessage) -> ByteString {
    serde_json::to_string(message).expect("a server message has only string keys").into()
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    const MESSAGE: ServerMessage = ServerMessage::Changed { resource: "user" };

    /// Connects one user more than a batch holds. They share one queue.
    fn connect_users(hub: &Hub) -> mpsc::Receiver<ByteString> {
        let (subscriber, queue) = hub.create_subscriber();
        for user_id in 0..=USERS_PER_BATCH as i64 {
            hub.subscribe(Topic::User(Id(user_id)), &subscriber);
        }
        queue
    }

    #[tokio::test]
    async fn only_one_batch_is_published_at_once() {
        let hub = Hub::default();
        let queue = connect_users(&hub);
        hub.publish_in_batches(&hub.list_user_ids(), &MESSAGE).now_or_never();
        assert_eq!(queue.len(), USERS_PER_BATCH);
    }

    #[tokio::test]
    async fn batches_reach_every_user() {
        let hub = Hub::default();
        let queue = connect_users(&hub);
        hub.publish_in_batches(&hub.list_user_ids(), &MESSAGE).await;
        assert_eq!(queue.len(), USERS_PER_BATCH + 1);
    }
}
