use std::{collections::HashSet, net::IpAddr, pin::pin, time::Duration};

use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_ws::{AggregatedMessage, AggregatedMessageStream, Session};
use bytestring::ByteString;
use tokio::{
    sync::mpsc,
    time::{Instant, interval_at, sleep, timeout},
};

use super::{ClientMessage, ServerMessage, Topic, hub::Subscriber};
use crate::{
    api_keys::{self, ApiKeyScope, Caller, Credential},
    auth::{self, CurrentUser},
    error::{ApiError, ApiResult, ErrorBody},
    http::{RateLimit, ServiceConfig, get_client_address},
    i18n::Language,
    state::AppState,
    support::{self, Draft},
    users::Role,
};

const MAX_MESSAGE_BYTES: usize = 32 * 1024;
const MAX_SUBSCRIPTION_COUNT: usize = 50;
const PINGS_PER_IDLE_TIMEOUT: u32 = 3;
const CLOSE_TIMEOUT: Duration = Duration::from_secs(1);

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(open_stream);
}

/// Opens the WebSocket. Its messages are the schemas `ClientMessage` and `ServerMessage`.
#[utoipa::path(security(()), responses((status = 101, description = "Switching protocols")))]
#[get("/ws")]
async fn open_stream(state: AppState, request: HttpRequest, payload: web::Payload) -> actix_web::Result<HttpResponse> {
    let (response, session, frames) = actix_ws::handle(&request, payload)?;
    let messages =
        frames.max_frame_size(MAX_MESSAGE_BYTES).aggregate_continuations().max_continuation_size(MAX_MESSAGE_BYTES);
    let (subscriber, queue) = state.hub.create_subscriber();
    let language = Language::from_request(&request);
    let connection = Connection {
        state,
        subscriber,
        topics: HashSet::new(),
        credential: None,
        user: None,
        language,
        client_address: get_client_address(&request),
    };
    actix_web::rt::spawn(connection.run(session, messages, queue));
    Ok(response)
}

struct Connection {
    state: AppState,
    subscriber: Subscriber,
    topics: HashSet<Topic>,
    credential: Option<Credential>,
    /// `None` for an API key.
    user: Option<CurrentUser>,
    language: Language,
    client_address: IpAddr,
}

impl Connection {
    async fn run(mut self, mut session: Session, messages: AggregatedMessageStream, queue: mpsc::Receiver<ByteString>) {
        let disconnect = self.subscriber.disconnect.clone();
        self.state.metrics.stream_connections.inc();
        disconnect.run_until_cancelled(self.exchange_messages(&mut session, messages, queue)).await;
        self.state.metrics.stream_connections.dec();
        for topic in &self.topics {
            self.state.hub.unsubscribe(topic, &self.subscriber);
        }
        // A client that has stopped reading cannot take the close frame.
        let _ = timeout(CLOSE_TIMEOUT, session.close(None)).await;
    }

    async fn exchange_messages(
        &mut self,
        session: &mut Session,
        mut messages: AggregatedMessageStream,
        mut queue: mpsc::Receiver<ByteString>,
    ) -> Result<(), actix_ws::Closed> {
        let idle_timeout = Duration::from_secs(self.state.config.stream_idle_timeout_seconds.get().into());
        let ping_interval = idle_timeout / PINGS_PER_IDLE_TIMEOUT;
        // A random phase spreads the pings of clients that connected together, as they do after a restart.
        let first_ping_delay = rand::random_range(ping_interval / 2..=ping_interval);
        let mut ping_timer = interval_at(Instant::now() + first_ping_delay, ping_interval);
        let mut idle_timer = pin!(sleep(idle_timeout));
        loop {
            tokio::select! {
                Some(text) = queue.recv() => session.text(text).await?,
                message = messages.recv() => {
                    idle_timer.as_mut().reset(Instant::now() + idle_timeout);
                    if self.state.rate_limits.check(RateLimit::StreamMessagePerAddress, self.client_address).is_err() {
                        return Ok(());
                    }
                    match message {
                        Some(Ok(AggregatedMessage::Text(text))) => self.receive_text(&text).await,
                        Some(Ok(AggregatedMessage::Ping(bytes))) => session.pong(&bytes).await?,
                        Some(Ok(AggregatedMessage::Pong(_))) => {}
                        _ => return Ok(()),
                    }
                }
                _ = ping_timer.tick() => session.ping(b"").await?,
                () = &mut idle_timer => return Ok(()),
            }
        }
    }

    async fn receive_text(&mut self, text: &str) {
        let result = match serde_json::from_str(text) {
            Ok(message) => self.handle_message(message).await,
            Err(error) => Err(ApiError::invalid_request(format!("invalid message: {error}"))),
        };
        if let Err(error) = result {
            self.subscriber.send(&ServerMessage::Error(self.render_error(&error)));
        }
    }

    fn render_error(&self, error: &ApiError) -> ErrorBody {
        if error.status.is_server_error() {
            tracing::error!(%error, "WebSocket message failed");
        }
        error.to_body(self.language)
    }

    async fn handle_message(&mut self, message: ClientMessage) -> ApiResult<()> {
        match message {
            ClientMessage::Auth { token } => self.authenticate(&token).await,
            ClientMessage::Send { client_id, language, text } => {
                if let Err(error) = self.send_chat_message(&client_id, language, &text).await {
                    self.subscriber.send(&ServerMessage::SendFailed { client_id, error: self.render_error(&error) });
                }
                Ok(())
            }
            ClientMessage::Subscribe { channel } => self.subscribe_to_channel(&channel),
            ClientMessage::Unsubscribe { channel } => {
                let topic = self.parse_channel(&channel)?;
                self.state.hub.unsubscribe(&topic, &self.subscriber);
                self.topics.remove(&topic);
                Ok(())
            }
        }
    }

    async fn authenticate(&mut self, token: &str) -> ApiResult<()> {
        self.bind_token(token).await?;
        // A revocation between the first check and its subscriptions found no connection to close.
        self.bind_token(token).await.inspect_err(|_| self.subscriber.disconnect.cancel())?;
        self.subscriber.send(&ServerMessage::Authenticated);
        Ok(())
    }

    async fn bind_token(&mut self, token: &str) -> ApiResult<()> {
        if api_keys::is_api_key(token) {
            self.bind_caller(api_keys::authenticate_key(&self.state, token, ApiKeyScope::Read).await?)?;
        } else {
            let user = auth::authenticate_token(&self.state, token).await?;
            self.bind_caller(Caller { user_id: user.id, credential: Credential::Session(user.session_id) })?;
            self.add_topic(Topic::User(user.id));
            if user.role != Role::User {
                self.add_topic(Topic::Staff);
            }
            self.user = Some(user);
        }
        Ok(())
    }

    fn bind_caller(&mut self, Caller { user_id, credential }: Caller) -> ApiResult<()> {
        if *self.credential.get_or_insert(credential) != credential {
            return Err(ApiError::invalid_request("the connection is authenticated by another session or API key"));
        }
        self.add_topic(match credential {
            Credential::Session(id) => Topic::Session(id),
            Credential::ApiKey(id) => Topic::ApiKey(id),
        });
        self.add_topic(Topic::Trading(user_id));
        Ok(())
    }

    async fn send_chat_message(&self, client_id: &str, language: Language, text: &str) -> ApiResult<()> {
        let user = self
            .user
            .as_ref()
            .ok_or_else(|| ApiError::unauthorized("unauthorized", "send needs an auth message first"))?;
        support::send_user_message(&self.state, user, language, Draft::from_text(client_id, text)?).await?;
        Ok(())
    }

    fn subscribe_to_channel(&mut self, channel: &str) -> ApiResult<()> {
        let topic = self.parse_channel(channel)?;
        let subscription_count = self.topics.iter().filter(|topic| topic.is_channel()).count();
        if subscription_count >= MAX_SUBSCRIPTION_COUNT && !self.topics.contains(&topic) {
            let detail = format!("a connection allows {MAX_SUBSCRIPTION_COUNT} subscriptions");
            return Err(ApiError::invalid_request(detail));
        }
        self.add_topic(topic);
        self.subscriber.send(&ServerMessage::Subscribed { channel: channel.to_owned() });
        Ok(())
    }

    fn add_topic(&mut self, topic: Topic) {
        self.state.hub.subscribe(topic.clone(), &self.subscriber);
        self.topics.insert(topic);
    }

    fn parse_channel(&self, channel: &str) -> ApiResult<Topic> {
        let get_symbol = |text| self.state.catalog.get_asset(text).map(|asset| asset.symbol.clone());
        match channel.split_once(':') {
            None if channel == "prices" => Ok(Topic::Prices),
            Some(("book", symbol)) => get_symbol(symbol).map(Topic::Book),
            Some(("trades", symbol)) => get_symbol(symbol).map(Topic::Trades),
            _ => Err(ApiError::invalid_request(format!("channel {channel:?} is unknown"))),
        }
    }
}
