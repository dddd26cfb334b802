//! Stores a message once, however often its client sends it.

use serde_json::json;

use super::{
    message::{ChatMessage, ChatSender, get_message},
    queue::get_own_thread,
    thread::{ThreadRow, find_open_thread, get_thread_row},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{RateLimit, parse_text},
    i18n::Language,
    id::Id,
    notifications::{self, NewNotification},
    staff_log,
    state::AppState,
    stream::{ServerMessage, Topic},
    transaction::WriteTransaction,
    uploads::{self, PendingUpload, UploadForm},
    users::Role,
};

const MAX_CLIENT_ID_LENGTH: usize = 64;
const MAX_TEXT_LENGTH: usize = 4000;

/// A valid message that is not stored yet.
pub struct Draft {
    client_id: String,
    text: String,
    attachment: Option<Attachment>,
}

struct Attachment {
    upload: PendingUpload,
    width: u32,
    height: u32,
}

impl Draft {
    pub fn from_text(client_id: &str, text: &str) -> ApiResult<Self> {
        Self::parse(client_id, text, None)
    }

    /// Reads the fields `clientId`, `text` and `image`. One of the last two may be absent.
    pub async fn from_form(state: &AppState, author_id: Id, form: &UploadForm) -> ApiResult<Self> {
        let text = if form.has_field("text") { form.get_text("text")? } else { "" };
        if !form.has_field("image") {
            return Self::from_text(form.get_text("clientId")?, text);
        }
        state.rate_limits.check(RateLimit::UploadPerUser, author_id)?;
        let image = form.get_image("image")?;
        let (width, height) = (image.width, image.height);
        let attachment = Attachment { upload: uploads::store_image(state, image).await?, width, height };
        Self::parse(form.get_text("clientId")?, text, Some(attachment))
    }

    fn parse(client_id: &str, text: &str, attachment: Option<Attachment>) -> ApiResult<Self> {
        let text = match (text.trim().is_empty(), &attachment) {
            (false, _) => parse_text("text", text, MAX_TEXT_LENGTH)?,
            (true, Some(_)) => String::new(),
            (true, None) => {
                return Err(ApiError::unprocessable("chat_message_empty", "text is empty and image is absent"));
            }
        };
        Ok(Self { client_id: parse_text("clientId", client_id, MAX_CLIENT_ID_LENGTH)?, text, attachment })
    }
}

/// Adds a message to the user's open thread, or opens a thread in `language`.
pub async fn send_user_message(
    state: &AppState,
    user: &CurrentUser,
    language: Language,
    draft: Draft,
) -> ApiResult<ChatMessage> {
    if user.role != Role::User {
        return Err(ApiError::forbidden("forbidden", "a staff account cannot open a support thread"));
    }
    state.rate_limits.check(RateLimit::ChatMessagePerUser, user.id)?;
    let mut transaction = state.begin_write().await?;
    let message = match find_sent_message(&mut transaction, user.id, &draft).await? {
        Some(message) => message,
        None => {
            let thread = find_or_open_thread(&mut transaction, user.id, language).await?;
            insert_message(&mut transaction, &thread, user.id, ChatSender::User, draft).await?
        }
    };
    // A repeat is published too: the client sent it again because it missed the first acknowledgement.
    transaction.publish(Topic::User(user.id), ServerMessage::Message { message: message.clone() });
    transaction.commit().await?;
    Ok(message)
}

/// Adds the reply of the agent who has claimed the thread.
pub async fn send_agent_message(
    state: &AppState,
    agent: &CurrentUser,
    thread_id: Id,
    draft: Draft,
) -> ApiResult<ChatMessage> {
    let mut transaction = state.begin_write().await?;
    if let Some(message) = find_sent_message(&mut transaction, agent.id, &draft).await? {
        if message.thread_id != thread_id {
            let detail = format!("clientId {:?} was used in another thread", draft.client_id);
            return Err(ApiError::conflict("idempotency_key_reused", detail));
        }
        return Ok(message);
    }
    let thread = get_own_thread(transaction.connection(), agent, thread_id).await?;
    let is_first_unread = !thread.has_unread_reply(transaction.connection()).await?;
    let message = insert_message(&mut transaction, &thread, agent.id, ChatSender::Agent, draft).await?;
    transaction.publish(Topic::User(thread.user_id), ServerMessage::Message { message: message.clone() });
    if is_first_unread {
        let link = "support".to_owned();
        let notification = NewNotification { kind: "support_reply", arguments: Vec::new(), link, is_mailed: true };
        notifications::notify(&mut transaction, thread.user_id, notification).await?;
    }
    let reply = json!({ "messageId": message.id });
    staff_log::record(&mut transaction, agent.id, "chat.reply", &format!("chat:{thread_id}"), &(), &reply).await?;
    transaction.commit().await?;
    Ok(message)
}

async fn find_sent_message(
    transaction: &mut WriteTransaction,
    author_id: Id,
    draft: &Draft,
) -> ApiResult<Option<ChatMessage>> {
    let message_id = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM chat_messages WHERE author_id = ? AND client_id = ?"#,
        author_id,
        draft.client_id
    )
    .fetch_optional(transaction.connection())
    .await?;
    match message_id {
        Some(message_id) => get_message(transaction.connection(), message_id).await.map(Some),
        None => Ok(None),
    }
}

async fn find_or_open_thread(
    transaction: &mut WriteTransaction,
    user_id: Id,
    language: Language,
) -> ApiResult<ThreadRow> {
    if let Some(thread) = find_open_thread(transaction.connection(), user_id).await? {
        return Ok(thread);
    }
    let thread_id = sqlx::query_scalar!(
        r#"INSERT INTO chat_threads (user_id, language, created_at) VALUES (?, ?, ?) RETURNING id AS "id!: Id""#,
        user_id,
        language,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    get_thread_row(transaction.connection(), thread_id).await
}

async fn insert_message(
    transaction: &mut WriteTransaction,
    thread: &ThreadRow,
    author_id: Id,
    sender: ChatSender,
    draft: Draft,
) -> ApiResult<ChatMessage> {
    let (width, height) = draft.attachment.as_ref().map(|attachment| (attachment.width, attachment.height)).unzip();
    let file_name = draft.attachment.map(|attachment| attachment.upload.attach(transaction));
    let message_id = sqlx::query_scalar!(
        r#"INSERT INTO chat_messages
               (thread_id, author_id, client_id, sender, text, attachment, attachment_width, attachment_height, sent_at)
           VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        thread.id,
        author_id,
        draft.client_id,
        sender,
        draft.text,
        file_name,
        width,
        height,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    thread.publish_change(transaction);
    get_message(transaction.connection(), message_id).await
}
