use actix_web::HttpResponse;
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    http::{Page, PageQuery},
    id::{Id, serialize_row_ids},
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
    load_messages(connection, &[message_id]).await?.pop().ok_or_else(|| ApiError::not_found("message", message_id))
}

/// One page of a thread, newest first.
pub async fn list_messages(state: &AppState, thread_id: Id, page: &PageQuery) -> ApiResult<Page<ChatMessage>> {
    let mut connection = state.readers().acquire().await?;
    let message_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM chat_messages WHERE thread_id = ? AND id < ? ORDER BY id DESC LIMIT ?"#,
        thread_id,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(page.build_page(load_messages(&mut connection, &message_ids).await?, |message| message.id))
}

/// In the order of `message_ids`.
pub async fn load_messages(connection: &mut SqliteConnection, message_ids: &[Id]) -> ApiResult<Vec<ChatMessage>> {
    let messages = sqlx::query_as!(
        ChatMessage,
        r#"SELECT messages.id, thread_id, client_id, sender AS "sender: _", text,
                  iif(attachment IS NULL, NULL, '/support/threads/' || thread_id || '/attachments/' || messages.id)
                      AS "attachment_url?: String",
                  attachment_width, attachment_height, sent_at
           FROM jsonb_each(?) CROSS JOIN chat_messages AS messages ON messages.id = value ORDER BY key"#,
        serialize_row_ids(message_ids)?
    )
    .fetch_all(connection)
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
