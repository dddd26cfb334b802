use actix_web::HttpResponse;
use serde::Serialize;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    http::{Page, PageQuery},
    id::Id,
    state::AppState,
    time::Timestamp,
    uploads,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ChatSender {
    User,
    Agent,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatMessage {
    /// Increases with time.
    pub id: Id,
    pub thread_id: Id,
    /// The id that the author's client chose.
    pub client_id: String,
    pub sender: ChatSender,
    /// Plain text. Empty when the message is only an image.
    pub text: String,
    /// Relative to the API, and served only with the thread owner's token. Staff prefix it with `/agent`.
    pub attachment_url: Option<String>,
    pub attachment_width: Option<i64>,
    pub attachment_height: Option<i64>,
    pub sent_at: Timestamp,
}

pub async fn get_message(connection: &mut SqliteConnection, message_id: Id) -> ApiResult<ChatMessage> {
    let thread_id = sqlx::query_scalar!("SELECT thread_id FROM chat_messages WHERE id = ?", message_id)
        .fetch_one(&mut *connection)
        .await?;
    let message = list_messages_before(connection, Id(thread_id), Id(message_id.0 + 1), 1).await?.pop();
    message.ok_or_else(|| ApiError::not_found("message", message_id))
}

/// A thread opens with its first message, so it always has a last one.
pub async fn get_last_message(executor: impl SqliteExecutor<'_>, thread_id: Id) -> ApiResult<ChatMessage> {
    let message = list_messages_before(executor, thread_id, Id(i64::MAX), 1).await?.pop();
    message.ok_or_else(|| ApiError::internal(format!("thread {thread_id} has no message")))
}

/// One page of a thread, newest first.
pub async fn list_messages(state: &AppState, thread_id: Id, page: &PageQuery) -> ApiResult<Page<ChatMessage>> {
    let messages =
        list_messages_before(state.readers(), thread_id, page.get_before_id()?, page.get_row_limit()?).await?;
    Ok(page.build_page(messages, |message| message.id))
}

async fn list_messages_before(
    executor: impl SqliteExecutor<'_>,
    thread_id: Id,
    before_id: Id,
    row_limit: i64,
) -> ApiResult<Vec<ChatMessage>> {
    let messages = sqlx::query_as!(
        ChatMessage,
        r#"SELECT id, thread_id, client_id, sender AS "sender: _", text,
                  iif(attachment IS NULL, NULL, '/support/threads/' || thread_id || '/attachments/' || id)
                      AS "attachment_url?: String",
                  attachment_width, attachment_height, sent_at
           FROM chat_messages WHERE thread_id = ? AND id < ? ORDER BY id DESC LIMIT ?"#,
        thread_id,
        before_id,
        row_limit
    )
    .fetch_all(executor)
    .await?;
    Ok(messages)
}

/// Answers with a message's image. The caller has checked who may see the thread.
pub async fn serve_attachment(state: &AppState, thread_id: Id, message_id: Id) -> ApiResult<HttpResponse> {
    let file_name = sqlx::query_scalar!(
        "SELECT attachment FROM chat_messages WHERE id = ? AND thread_id = ?",
        message_id,
        thread_id
    )
    .fetch_optional(state.readers())
    .await?
    .flatten()
    .ok_or_else(|| ApiError::not_found("attachment", message_id))?;
    uploads::serve_image(state, &file_name).await
}
