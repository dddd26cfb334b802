use std::{
    future::pending,
    net::{SocketAddr, TcpListener},
    sync::{
        Arc,
        atomic::{AtomicBool, Ordering},
    },
};

use actix_web::{App, HttpRequest, HttpResponse, HttpServer, dev::ServerHandle, web};
use serde_json::Value;

use super::build_http_client;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Interruption {
    BeforeNodeReceives,
    AfterNodeAccepts,
}

/// Forwards JSON-RPC calls to a node, but never answers one method.
pub struct StallingProxy {
    pub address: SocketAddr,
    target: Arc<Target>,
    server: ServerHandle,
}

struct Target {
    client: reqwest::Client,
    node_address: SocketAddr,
    stalled_method: &'static str,
    interruption: Interruption,
    has_stalled: AtomicBool,
}

impl StallingProxy {
    pub fn start(node_address: SocketAddr, stalled_method: &'static str, interruption: Interruption) -> Self {
        let client = build_http_client();
        let target = Arc::new(Target { client, node_address, stalled_method, interruption, has_stalled: false.into() });
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let address = listener.local_addr().unwrap();
        let data = web::Data::from(target.clone());
        let server = HttpServer::new(move || App::new().app_data(data.clone()).default_service(web::to(forward_call)));
        let server = server.workers(1).disable_signals().listen(listener).unwrap().run();
        let handle = server.handle();
        tokio::spawn(server);
        Self { address, target, server: handle }
    }

    pub fn has_stalled(&self) -> bool {
        self.target.has_stalled.load(Ordering::SeqCst)
    }

    pub async fn stop(self) {
        self.server.stop(false).await;
    }
}

async fn forward_call(target: web::Data<Target>, request: HttpRequest, call: web::Json<Value>) -> HttpResponse {
    let is_stalled = call["method"] == target.stalled_method;
    let mut body = web::Bytes::new();
    if !is_stalled || target.interruption == Interruption::AfterNodeAccepts {
        let mut forwarded =
            target.client.post(format!("http://{}{}", target.node_address, request.path())).json(&*call);
        if let Some(authorization) = request.headers().get("authorization") {
            forwarded = forwarded.header("authorization", authorization.as_bytes());
        }
        body = forwarded.send().await.unwrap().bytes().await.unwrap();
    }
    if is_stalled {
        target.has_stalled.store(true, Ordering::SeqCst);
        pending::<()>().await;
    }
    HttpResponse::Ok().content_type("application/json").body(body)
}
