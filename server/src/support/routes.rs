use actix_multipart::Multipart;
use actix_web::{
    HttpResponse, get, post,
    web::{Path, Query},
};
use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::{
    Draft,
    message::{ChatMessage, ChatSender, list_messages, serve_attachment},
    send_user_message,
    thread::{ChatStatus, ChatThread, ReadReceipt, ThreadRow, get_thread_row, load_threads},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, ServiceConfig},
    i18n::Language,
    id::Id,
    state::AppState,
    uploads::{ImageFile, UploadForm},
};

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "it only documents the form that Draft::from_form reads")]
struct ChatMessageForm {
    /// Up to 64 characters, unique per user. A repeat returns the first message.
    client_id: String,
    /// The language of the thread, when the message opens one.
    language: Language,
    text: Option<String>,
    image: Option<ImageFile>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnreadReplies {
    unread_count: i64,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes
        .service(send_chat_message)
        .service(count_unread_replies)
        .service(list_chat_threads)
        .service(list_chat_messages)
        .service(get_chat_attachment)
        .service(mark_chat_thread_read)
        .service(close_chat_thread);
}

/// Does what the WebSocket's `send` does, and can carry an image.
#[utoipa::path(
    request_body(content = ChatMessageForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ChatMessage))
)]
#[post("/support/messages")]
async fn send_chat_message(state: AppState, user: CurrentUser, body: Multipart) -> ApiResult<Json<ChatMessage>> {
    let form = UploadForm::read(body).await?;
    let code = form.get_text("language")?;
    let language =
        code.parse().map_err(|_| ApiError::invalid_request(format!("language {code:?} is not supported")))?;
    let draft = Draft::from_form(&state, user.id, &form).await?;
    Ok(Json(send_user_message(&state, &user, language, draft).await?))
}

/// The agents' messages that the user has not read, over all threads.
#[utoipa::path(responses((status = OK, body = UnreadReplies)))]
#[get("/support/unread")]
async fn count_unread_replies(state: AppState, user: CurrentUser) -> ApiResult<Json<UnreadReplies>> {
    let unread_count = sqlx::query_scalar!(
        "SELECT count(*) FROM chat_threads JOIN chat_messages ON thread_id = chat_threads.id
         WHERE user_id = ? AND chat_messages.id > user_read_id AND sender = 'agent'",
        user.id
    )
    .fetch_one(state.readers())
    .await?;
    Ok(Json(UnreadReplies { unread_count }))
}

/// The user's threads, newest first. Only the first can be open.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<ChatThread>)))]
#[get("/support/threads")]
async fn list_chat_threads(
    state: AppState,
    user: CurrentUser,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<ChatThread>>> {
    let mut connection = state.readers().acquire().await?;
    let thread_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM chat_threads WHERE user_id = ? AND id < ? ORDER BY id DESC LIMIT ?"#,
        user.id,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .fetch_all(&mut *connection)
    .await?;
    let threads = load_threads(&mut connection, &thread_ids, ChatSender::User).await?;
    Ok(Json(page.build_page(threads, |thread| thread.id)))
}

/// A thread's messages, newest first.
#[utoipa::path(params(("id" = String, Path), PageQuery), responses((status = OK, body = Page<ChatMessage>)))]
#[get("/support/threads/{id}/messages")]
async fn list_chat_messages(
    state: AppState,
    user: CurrentUser,
    id: Path<Id>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<ChatMessage>>> {
    let thread = get_user_thread(state.readers(), user.id, *id).await?;
    Ok(Json(list_messages(&state, thread.id, &page).await?))
}

#[utoipa::path(
    params(("id" = String, Path), ("messageId" = String, Path)),
    responses((status = OK, content((ImageFile = "image/jpeg"), (ImageFile = "image/png"))))
)]
#[get("/support/threads/{id}/attachments/{messageId}")]
async fn get_chat_attachment(state: AppState, user: CurrentUser, path: Path<(Id, Id)>) -> ApiResult<HttpResponse> {
    let (thread_id, message_id) = *path;
    let thread = get_user_thread(state.readers(), user.id, thread_id).await?;
    serve_attachment(&state, thread.id, message_id).await
}

#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[post("/support/threads/{id}/read")]
async fn mark_chat_thread_read(
    state: AppState,
    user: CurrentUser,
    id: Path<Id>,
    Json(receipt): Json<ReadReceipt>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let thread = get_user_thread(transaction.connection(), user.id, *id).await?;
    thread.mark_read(&mut transaction, ChatSender::User, receipt.message_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Ends a thread. The user's next message opens another.
#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[post("/support/threads/{id}/close")]
async fn close_chat_thread(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let thread = get_user_thread(transaction.connection(), user.id, *id).await?;
    if thread.status == ChatStatus::Open {
        thread.close(&mut transaction).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn get_user_thread(executor: impl SqliteExecutor<'_>, user_id: Id, thread_id: Id) -> ApiResult<ThreadRow> {
    let thread = get_thread_row(executor, thread_id).await?;
    if thread.user_id == user_id { Ok(thread) } else { Err(ApiError::not_found("thread", thread_id)) }
}
