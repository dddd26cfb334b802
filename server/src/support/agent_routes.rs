use actix_multipart::Multipart;
use actix_web::{
    HttpResponse, get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::SqliteConnection;
use utoipa::{IntoParams, ToSchema};

use super::{
    Draft, list_agent_languages,
    message::{ChatMessage, ChatSender, list_messages, serve_attachment},
    queue::{claim_thread, get_own_thread, get_visible_thread, release_thread},
    search::{ChatQueue, list_closed_thread_ids, list_open_thread_ids},
    send_agent_message,
    thread::{ChatStatus, ChatThread, ReadReceipt, load_threads},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    i18n::Language,
    id::Id,
    staff_log,
    state::AppState,
    uploads::{ImageFile, UploadForm},
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct QueueFilter {
    #[param(inline)]
    queue: ChatQueue,
}

/// A thread as staff see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AgentChat {
    thread: ChatThread,
    user_email: String,
    agent_email: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QueueSummary {
    languages: Vec<Language>,
    waiting_count: i64,
    /// The caller's open threads that have an unread message.
    unread_count: i64,
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "it only documents the form that Draft::from_form reads")]
struct ChatReplyForm {
    client_id: String,
    text: Option<String>,
    image: Option<ImageFile>,
}

pub fn configure_agent_routes(routes: &mut ServiceConfig) {
    routes
        .service(get_queue_summary)
        .service(list_agent_chats)
        .service(get_agent_chat)
        .service(list_agent_chat_messages)
        .service(get_agent_chat_attachment)
        .service(claim_chat)
        .service(release_chat)
        .service(reply_to_chat)
        .service(mark_agent_chat_read)
        .service(close_chat);
}

#[utoipa::path(responses((status = OK, body = QueueSummary)))]
#[get("/support/summary")]
async fn get_queue_summary(state: AppState, agent: CurrentUser) -> ApiResult<Json<QueueSummary>> {
    let languages = list_agent_languages(state.readers(), agent.id).await?;
    let counts = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE agent_id IS NULL AND language IN (SELECT value FROM jsonb_each(?)))
                      AS "waiting!: i64",
                  count(*) FILTER (WHERE agent_id = ? AND EXISTS (
                      SELECT 1 FROM chat_messages WHERE thread_id = threads.id AND id > agent_read_id AND sender = 'user'
                  )) AS "unread!: i64"
           FROM chat_threads AS threads WHERE status = 'open'"#,
        serde_json::to_string(&languages)?,
        agent.id
    )
    .fetch_one(state.readers())
    .await?;
    Ok(Json(QueueSummary { languages, waiting_count: counts.waiting, unread_count: counts.unread }))
}

/// One queue, newest first unless it is `waiting`. `search` is part of the user's e-mail address.
#[utoipa::path(params(QueueFilter, SearchQuery, PageQuery), responses((status = OK, body = Page<AgentChat>)))]
#[get("/support/threads")]
async fn list_agent_chats(
    state: AppState,
    agent: CurrentUser,
    filter: Query<QueueFilter>,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<AgentChat>>> {
    let mut connection = state.readers().acquire().await?;
    let thread_ids = match filter.queue {
        ChatQueue::Closed => list_closed_thread_ids(&mut connection, &agent, &search, &page).await?,
        queue => list_open_thread_ids(&mut connection, &agent, queue, &search, &page).await?,
    };
    let chats = load_agent_chats(&mut connection, &thread_ids).await?;
    Ok(Json(page.build_page(chats, |chat| chat.thread.id)))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = AgentChat)))]
#[get("/support/threads/{id}")]
async fn get_agent_chat(state: AppState, agent: CurrentUser, id: Path<Id>) -> ApiResult<Json<AgentChat>> {
    let mut connection = state.readers().acquire().await?;
    let thread = get_visible_thread(&mut connection, &agent, *id).await?;
    let chat = load_agent_chats(&mut connection, &[thread.id]).await?.pop();
    chat.map(Json).ok_or_else(|| ApiError::not_found("thread", thread.id))
}

/// A thread's messages, newest first.
#[utoipa::path(params(("id" = String, Path), PageQuery), responses((status = OK, body = Page<ChatMessage>)))]
#[get("/support/threads/{id}/messages")]
async fn list_agent_chat_messages(
    state: AppState,
    agent: CurrentUser,
    id: Path<Id>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<ChatMessage>>> {
    let thread = get_visible_thread(&mut *state.readers().acquire().await?, &agent, *id).await?;
    Ok(Json(list_messages(&state, thread.id, &page).await?))
}

#[utoipa::path(
    params(("id" = String, Path), ("messageId" = String, Path)),
    responses((status = OK, content((ImageFile = "image/jpeg"), (ImageFile = "image/png"))))
)]
#[get("/support/threads/{id}/attachments/{messageId}")]
async fn get_agent_chat_attachment(
    state: AppState,
    agent: CurrentUser,
    path: Path<(Id, Id)>,
) -> ApiResult<HttpResponse> {
    let (thread_id, message_id) = *path;
    let thread = get_visible_thread(&mut *state.readers().acquire().await?, &agent, thread_id).await?;
    serve_attachment(&state, thread.id, message_id).await
}

/// Takes a waiting thread. When another agent was first, the answer is 409 `chat_already_claimed`.
#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[post("/support/threads/{id}/claim")]
async fn claim_chat(state: AppState, agent: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    claim_thread(&mut transaction, &agent, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns a thread to the waiting queue.
#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[post("/support/threads/{id}/release")]
async fn release_chat(state: AppState, agent: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    release_thread(&mut transaction, &agent, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    params(("id" = String, Path)),
    request_body(content = ChatReplyForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ChatMessage))
)]
#[post("/support/threads/{id}/messages")]
async fn reply_to_chat(
    state: AppState,
    agent: CurrentUser,
    id: Path<Id>,
    body: Multipart,
) -> ApiResult<Json<ChatMessage>> {
    let draft = Draft::from_form(&state, agent.id, &UploadForm::read(body).await?).await?;
    Ok(Json(send_agent_message(&state, &agent, *id, draft).await?))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[post("/support/threads/{id}/read")]
async fn mark_agent_chat_read(
    state: AppState,
    agent: CurrentUser,
    id: Path<Id>,
    Json(receipt): Json<ReadReceipt>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let thread = get_own_thread(transaction.connection(), &agent, *id).await?;
    thread.mark_read(&mut transaction, ChatSender::Agent, receipt.message_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[post("/support/threads/{id}/close")]
async fn close_chat(state: AppState, agent: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let thread = get_own_thread(transaction.connection(), &agent, *id).await?;
    thread.close(&mut transaction).await?;
    let [before, after] = [ChatStatus::Open, ChatStatus::Closed].map(|status| json!({ "status": status }));
    staff_log::record(&mut transaction, agent.id, "chat.close", &format!("chat:{id}"), &before, &after).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn load_agent_chats(connection: &mut SqliteConnection, thread_ids: &[Id]) -> ApiResult<Vec<AgentChat>> {
    let threads = load_threads(connection, thread_ids, ChatSender::Agent).await?;
    let parties: Vec<_> = threads.iter().map(|thread| (thread.user_id.0, thread.agent_id.map(|id| id.0))).collect();
    let emails = sqlx::query!(
        r#"SELECT (SELECT email FROM users WHERE users.id = value ->> 0) AS "user!: String",
                  (SELECT email FROM users WHERE users.id = value ->> 1) AS "agent?: String"
           FROM jsonb_each(?) ORDER BY key"#,
        serde_json::to_string(&parties)?
    )
    .fetch_all(connection)
    .await?;
    let chats = threads.into_iter().zip(emails).map(|(thread, emails)| AgentChat {
        thread,
        user_email: emails.user,
        agent_email: emails.agent,
    });
    Ok(chats.collect())
}
