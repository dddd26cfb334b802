use std::net::SocketAddr;

use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::Value;

use super::Socket;

#[derive(Clone)]
pub struct Client {
    pub address: SocketAddr,
    http: reqwest::Client,
    token: Option<String>,
}

#[derive(Debug)]
pub struct Response {
    pub status: u16,
    pub headers: HeaderMap,
    /// The JSON body, or a JSON string holding any other body.
    pub body: Value,
}

impl Client {
    pub fn new(address: SocketAddr) -> Self {
        // No root certificates: loading them is slow, and tests use plain HTTP.
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]).pool_max_idle_per_host(0);
        Self { address, http: builder.build().unwrap(), token: None }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self { token: Some(token.to_owned()), ..self.clone() }
    }

    /// For a request with special headers or body. Send it with [`Response::receive`].
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Response {
        Response::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_with_key(&self, path: &str, idempotency_key: &str, body: Value) -> Response {
        let request = self.build_request(Method::POST, path).header("Idempotency-Key", idempotency_key);
        Response::receive(request.json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> Response {
        Response::receive(self.build_request(Method::DELETE, path)).await
    }

    /// The `items` of the list at `path`.
    pub async fn list(&self, path: &str) -> Vec<Value> {
        self.get(path).await.expect_success()["items"].as_array().unwrap().clone()
    }

    /// The balance in `symbol` as `[available, locked, earning]`.
    pub async fn get_balance(&self, symbol: &str) -> [String; 3] {
        let balances = self.list("/balances").await;
        let balance = balances.iter().find(|balance| balance["symbol"] == symbol);
        ["available", "locked", "earning"]
            .map(|bucket| balance.map_or("0", |balance| balance[bucket].as_str().unwrap()).to_owned())
    }

    /// Opens the WebSocket, authenticated when this client is.
    pub async fn open_socket(&self) -> Socket {
        Socket::connect(self.address, self.token.as_deref()).await
    }
}

impl Response {
    pub async fn receive(request: RequestBuilder) -> Self {
        Self::try_receive(request).await.unwrap()
    }

    /// Fails when the connection breaks, as it does when the server dies or a handler panics.
    pub async fn try_receive(request: RequestBuilder) -> reqwest::Result<Self> {
        let response = request.send().await?;
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let text = response.text().await?;
        Ok(Self { status, headers, body: serde_json::from_str(&text).unwrap_or(Value::String(text)) })
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "expected success, got {} {}", self.status, self.body);
        self.body
    }

    /// The `id` of a successful response.
    #[track_caller]
    pub fn expect_id(self) -> String {
        self.expect_success()["id"].as_str().unwrap().to_owned()
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!((self.status, self.body["code"].as_str()), (status, Some(code)), "body: {}", self.body);
        let message = self.body["message"].as_str().unwrap();
        let is_fallback_message = code != "internal_error" && message.starts_with("Something went wrong");
        assert!(!is_fallback_message, "the Fluent message error-{code} is missing or lacks an argument");
    }
}
