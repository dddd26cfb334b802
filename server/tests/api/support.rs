use reqwest::{
    Method,
    multipart::{Form, Part},
};
use sterna_fakes::draw_selfie;

use crate::harness::{Client, Response, TestApp, TestUser, Value, json};

fn build_form(client_id: &str, text: &str) -> Form {
    Form::new().text("clientId", client_id.to_owned()).text("text", text.to_owned())
}

async fn post_form(client: &Client, path: &str, form: Form) -> Response {
    Response::receive(client.build_request(Method::POST, path).multipart(form)).await
}

async fn send_form(user: &Client, language: &'static str, form: Form) -> Response {
    post_form(user, "/support/messages", form.text("language", language)).await
}

/// Opens a thread and returns its path, without the `/agent` prefix.
pub async fn open_thread(user: &Client, language: &'static str) -> String {
    let message = send_form(user, language, build_form("first", "Hello")).await.expect_success();
    format!("/support/threads/{}", message["threadId"].as_str().unwrap())
}

pub async fn post_action(agent: &Client, thread: &str, action: &str) -> Response {
    agent.post(&format!("/agent{thread}/{action}"), json!({})).await
}

async fn send_reply(agent: &Client, thread: &str, text: &str) -> Response {
    post_form(agent, &format!("/agent{thread}/messages"), build_form(text, text)).await
}

async fn list_texts(user: &Client, thread: &str) -> Vec<Value> {
    user.list(&format!("{thread}/messages")).await.iter().rev().map(|message| message["text"].clone()).collect()
}

async fn create_agent(app: &TestApp) -> TestUser {
    app.create_user(json!({ "role": "agent" })).await
}

async fn create_turkish_agent(app: &TestApp) -> TestUser {
    let agent = create_agent(app).await;
    app.execute_sql("INSERT INTO agent_languages SELECT max(id), 'tr' FROM users").await;
    agent
}

struct ClaimedChat {
    app: TestApp,
    user: TestUser,
    agent: TestUser,
    thread: String,
}

async fn start_claimed_chat() -> ClaimedChat {
    let app = TestApp::start().await;
    let (user, agent) = (app.create_user(json!({})).await, create_agent(&app).await);
    let thread = open_thread(&user, "en").await;
    post_action(&agent, &thread, "claim").await.expect_success();
    ClaimedChat { app, user, agent, thread }
}

fn build_send(client_id: &str, text: &str) -> Value {
    json!({ "type": "send", "clientId": client_id, "language": "tr", "text": text })
}

#[actix_web::test]
async fn first_message_opens_a_thread_in_its_language() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "kycStatus": "none" })).await;
    let mut socket = user.open_socket().await;
    socket.send(build_send("a", "Merhaba")).await;
    socket.wait_for_message("message").await;
    let thread = &user.list("/support/threads").await[0];
    assert_eq!((&thread["language"], &thread["lastMessage"]["text"]), (&json!("tr"), &json!("Merhaba")));
}

#[actix_web::test]
async fn repeated_messages_are_acknowledged_and_stored_once_in_order() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let mut socket = user.open_socket().await;
    for client_id in ["a", "b", "a", "b", "c"] {
        socket.send(build_send(client_id, client_id)).await;
        assert_eq!(socket.wait_for_message("message").await["message"]["clientId"], client_id);
    }
    assert_eq!(list_texts(&user, "/support/threads/1").await, ["a", "b", "c"]);
}

#[actix_web::test]
async fn refused_send_names_its_client_id() {
    let app = TestApp::start().await;
    let mut socket = app.create_user(json!({})).await.open_socket().await;
    socket.send(build_send("a", " \n")).await;
    let refusal = socket.wait_for_message("send_failed").await;
    assert_eq!((&refusal["clientId"], &refusal["error"]["code"]), (&json!("a"), &json!("chat_message_empty")));
}

#[actix_web::test]
async fn send_before_authentication_is_refused() {
    let app = TestApp::start().await;
    let mut socket = app.anonymous.open_socket().await;
    socket.send(build_send("a", "Hello")).await;
    assert_eq!(socket.wait_for_message("send_failed").await["error"]["code"], "unauthorized");
}

#[actix_web::test]
async fn waiting_queue_holds_only_the_agents_languages() {
    let app = TestApp::start().await;
    let agent = create_turkish_agent(&app).await;
    for language in ["ru", "tr"] {
        open_thread(&*app.create_user(json!({})).await, language).await;
    }
    let chats = agent.list("/agent/support/threads?queue=waiting").await;
    assert_eq!(chats.iter().map(|chat| &chat["thread"]["language"]).collect::<Vec<_>>(), ["tr"]);
}

#[actix_web::test]
async fn waiting_queue_pages_oldest_first() {
    let app = TestApp::start().await;
    let agent = create_agent(&app).await;
    for _ in 0..2 {
        open_thread(&*app.create_user(json!({})).await, "en").await;
    }
    let first_page = agent.get("/agent/support/threads?queue=waiting&limit=1").await.expect_success();
    assert_eq!(first_page["nextCursor"], "1");
    assert_eq!(agent.list("/agent/support/threads?queue=waiting&cursor=1").await[0]["thread"]["id"], "2");
}

#[actix_web::test]
async fn agent_cannot_read_a_thread_in_another_language() {
    let app = TestApp::start().await;
    let agent = create_turkish_agent(&app).await;
    let thread = open_thread(&*app.create_user(json!({})).await, "ru").await;
    agent.get(&format!("/agent{thread}/messages")).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn one_of_two_simultaneous_claims_wins() {
    let app = TestApp::start().await;
    let (first_agent, second_agent) = (create_agent(&app).await, create_agent(&app).await);
    let thread = open_thread(&*app.create_user(json!({})).await, "en").await;
    let responses =
        tokio::join!(post_action(&first_agent, &thread, "claim"), post_action(&second_agent, &thread, "claim"));
    let mut statuses = [responses.0.status, responses.1.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 409]);
}

#[actix_web::test]
async fn reply_needs_a_claim() {
    let ClaimedChat { app: _app, agent, thread, .. } = start_claimed_chat().await;
    post_action(&agent, &thread, "release").await.expect_success();
    send_reply(&agent, &thread, "Hi").await.assert_error(409, "chat_not_claimed");
}

#[actix_web::test]
async fn reply_reaches_the_users_socket() {
    let ClaimedChat { app: _app, user, agent, thread } = start_claimed_chat().await;
    let mut socket = user.open_socket().await;
    send_reply(&agent, &thread, "Hi").await.expect_success();
    assert_eq!(socket.wait_for_message("message").await["message"]["sender"], "agent");
}

#[actix_web::test]
async fn consecutive_replies_notify_once() {
    let ClaimedChat { app, user, agent, thread } = start_claimed_chat().await;
    for text in ["Hi", "How can I help?"] {
        send_reply(&agent, &thread, text).await.expect_success();
    }
    assert_eq!(user.list("/notifications").await.len(), 1);
    assert_eq!(app.list_mail(&user.account.email).await[0].subject, "Support replied");
}

#[actix_web::test]
async fn read_receipt_leaves_later_replies_unread() {
    let ClaimedChat { app: _app, user, agent, thread } = start_claimed_chat().await;
    let message_id = send_reply(&agent, &thread, "Hi").await.expect_id();
    send_reply(&agent, &thread, "How can I help?").await.expect_success();
    user.post(&format!("{thread}/read"), json!({ "messageId": message_id })).await.expect_success();
    assert_eq!(user.get("/support/unread").await.expect_success()["unreadCount"], 1);
}

#[actix_web::test]
async fn closing_a_thread_tells_the_user() {
    let ClaimedChat { app: _app, user, agent, thread } = start_claimed_chat().await;
    let mut socket = user.open_socket().await;
    post_action(&agent, &thread, "close").await.expect_success();
    assert_eq!(socket.wait_for_message("thread_closed").await["threadId"], "1");
}

#[actix_web::test]
async fn message_after_closing_opens_a_new_thread() {
    let ClaimedChat { app: _app, user, agent, thread } = start_claimed_chat().await;
    post_action(&agent, &thread, "close").await.expect_success();
    send_form(&user, "es", build_form("second", "Hola")).await.expect_success();
    let threads = user.list("/support/threads").await;
    assert_eq!(threads.iter().map(|thread| &thread["status"]).collect::<Vec<_>>(), ["open", "closed"]);
}

/// The text of the last message and the unread count of each thread at `path`. `pointer` locates an item's thread.
async fn list_previews(client: &Client, path: &str, pointer: &str) -> Value {
    let items = client.list(path).await;
    let threads = items.iter().map(|item| item.pointer(pointer).unwrap());
    threads.map(|thread| json!([thread["lastMessage"]["text"], thread["unreadCount"]])).collect()
}

#[actix_web::test]
async fn each_thread_of_a_user_has_its_own_last_message_and_unread_count() {
    let ClaimedChat { app: _app, user, agent, thread } = start_claimed_chat().await;
    for text in ["Hi", "Goodbye"] {
        send_reply(&agent, &thread, text).await.expect_success();
    }
    post_action(&agent, &thread, "close").await.expect_success();
    send_form(&user, "es", build_form("second", "Hola")).await.expect_success();

    assert_eq!(list_previews(&user, "/support/threads", "").await, json!([["Hola", 0], ["Goodbye", 2]]));
}

#[actix_web::test]
async fn each_thread_of_a_queue_has_its_own_last_message_and_unread_count() {
    let app = TestApp::start().await;
    let (first_user, second_user) = (app.create_user(json!({})).await, app.create_user(json!({})).await);
    open_thread(&first_user, "en").await;
    open_thread(&second_user, "en").await;
    send_form(&first_user, "en", build_form("second", "Anyone?")).await.expect_success();

    let agent = create_agent(&app).await;
    let previews = list_previews(&agent, "/agent/support/threads?queue=waiting", "/thread").await;

    assert_eq!(previews, json!([["Anyone?", 2], ["Hello", 1]]));
}

#[actix_web::test]
async fn another_user_cannot_read_a_thread() {
    let ClaimedChat { app, thread, .. } = start_claimed_chat().await;
    let other_user = app.create_user(json!({})).await;
    other_user.get(&format!("{thread}/messages")).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn attachment_is_served_only_to_its_owner_and_their_agent() {
    let ClaimedChat { app, user, agent, .. } = start_claimed_chat().await;
    let form = Form::new().text("clientId", "photo").part("image", Part::bytes(draw_selfie()));
    let message = send_form(&user, "en", form).await.expect_success();
    let user_path = message["attachmentUrl"].as_str().unwrap();
    let agent_path = format!("/agent{user_path}");

    assert_eq!(user.get(user_path).await.status, 200);
    assert_eq!(agent.get(&agent_path).await.status, 200);
    assert_eq!(app.create_user(json!({})).await.get(user_path).await.status, 404);
    assert_eq!(create_agent(&app).await.get(&agent_path).await.status, 409);
}

#[actix_web::test]
async fn attachment_that_is_not_an_image_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let form = build_form("page", "").part("image", Part::text("<html></html>").file_name("page.png"));
    send_form(&user, "en", form).await.assert_error(422, "image_unsupported");
}
