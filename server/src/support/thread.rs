use serde::{Deserialize, Serialize};
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use super::message::{ChatMessage, ChatSender, load_messages};
use crate::{
    error::{ApiError, ApiResult},
    i18n::Language,
    id::{Id, serialize_row_ids},
    stream::{self, ServerMessage, Topic},
    time::Timestamp,
    transaction::WriteTransaction,
};

/// The `resource` of the `changed` messages that follow a change of a thread.
const STREAM_RESOURCE: &str = "support";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ChatStatus {
    Open,
    Closed,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatThread {
    pub id: Id,
    pub user_id: Id,
    pub language: Language,
    /// Null until an agent takes the thread.
    pub agent_id: Option<Id>,
    pub status: ChatStatus,
    /// The other side's messages that the caller's side has not read.
    pub unread_count: i64,
    pub last_message: ChatMessage,
    pub created_at: Timestamp,
    pub closed_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct ReadReceipt {
    /// The newest message that was displayed.
    pub message_id: Id,
}

/// The columns of `chat_threads` that the rules depend on.
#[derive(Clone, Copy, Debug)]
pub struct ThreadRow {
    pub id: Id,
    pub user_id: Id,
    pub language: Language,
    pub agent_id: Option<Id>,
    pub status: ChatStatus,
    user_read_id: Id,
}

pub async fn get_thread_row(executor: impl SqliteExecutor<'_>, thread_id: Id) -> ApiResult<ThreadRow> {
    sqlx::query_as!(
        ThreadRow,
        r#"SELECT id, user_id, language AS "language: _", agent_id AS "agent_id: _", status AS "status: _", user_read_id
           FROM chat_threads WHERE id = ?"#,
        thread_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("thread", thread_id))
}

pub async fn find_open_thread(connection: &mut SqliteConnection, user_id: Id) -> ApiResult<Option<ThreadRow>> {
    let query = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM chat_threads WHERE user_id = ? AND status = 'open'"#,
        user_id
    );
    let Some(thread_id) = query.fetch_optional(&mut *connection).await? else { return Ok(None) };
    get_thread_row(connection, thread_id).await.map(Some)
}

/// Closes the user's open thread, if there is one.
pub async fn close_user_thread(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    let Some(thread) = find_open_thread(transaction.connection(), user_id).await? else { return Ok(()) };
    thread.close(transaction).await
}

/// The threads as `reader`'s side sees them, in the order of `thread_ids`.
pub async fn load_threads(
    connection: &mut SqliteConnection,
    thread_ids: &[Id],
    reader: ChatSender,
) -> ApiResult<Vec<ChatThread>> {
    // A thread opens with its first message, so it always has a last one.
    let rows = sqlx::query!(
        r#"SELECT threads.id AS "id!: Id", user_id AS "user_id: Id", language AS "language: Language",
                  agent_id AS "agent_id: Id", status AS "status: ChatStatus", created_at AS "created_at: Timestamp",
                  closed_at AS "closed_at: Timestamp",
                  (SELECT max(id) FROM chat_messages WHERE thread_id = threads.id) AS "last_message_id!: Id",
                  (SELECT count(*) FROM chat_messages
                   WHERE thread_id = threads.id AND id > iif(?1 = 'user', user_read_id, agent_read_id) AND sender != ?1
                  ) AS "unread_count!: i64"
           FROM jsonb_each(?2) CROSS JOIN chat_threads AS threads ON threads.id = value ORDER BY key"#,
        reader,
        serialize_row_ids(thread_ids)?
    )
    .fetch_all(&mut *connection)
    .await?;
    let last_message_ids: Vec<Id> = rows.iter().map(|row| row.last_message_id).collect();
    let last_messages = load_messages(connection, &last_message_ids).await?;
    let threads = rows.into_iter().zip(last_messages).map(|(row, last_message)| ChatThread {
        id: row.id,
        user_id: row.user_id,
        language: row.language,
        agent_id: row.agent_id,
        status: row.status,
        unread_count: row.unread_count,
        last_message,
        created_at: row.created_at,
        closed_at: row.closed_at,
    });
    Ok(threads.collect())
}

impl ThreadRow {
    /// Whether the user has yet to read a message of an agent.
    pub async fn has_unread_reply(&self, executor: impl SqliteExecutor<'_>) -> ApiResult<bool> {
        let query = sqlx::query_scalar!(
            r#"SELECT EXISTS (SELECT 1 FROM chat_messages WHERE thread_id = ? AND id > ? AND sender = 'agent')
                   AS "has_unread_reply!: bool""#,
            self.id,
            self.user_read_id
        );
        Ok(query.fetch_one(executor).await?)
    }

    /// Moves `reader`'s read position forward to `message_id`. An id of another thread changes nothing.
    pub async fn mark_read(
        &self,
        transaction: &mut WriteTransaction,
        reader: ChatSender,
        message_id: Id,
    ) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE chat_threads
             SET user_read_id = max(user_read_id, iif(?1 = 'user', ?2, 0)),
                 agent_read_id = max(agent_read_id, iif(?1 = 'agent', ?2, 0))
             WHERE id = ?3 AND id = (SELECT thread_id FROM chat_messages WHERE id = ?2)",
            reader,
            message_id,
            self.id
        )
        .execute(transaction.connection())
        .await?;
        self.publish_change(transaction);
        Ok(())
    }

    pub async fn close(&self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        sqlx::query!("UPDATE chat_threads SET status = 'closed', closed_at = ? WHERE id = ?", transaction.now, self.id)
            .execute(transaction.connection())
            .await?;
        transaction.publish(Topic::User(self.user_id), ServerMessage::ThreadClosed { thread_id: self.id });
        self.publish_change(transaction);
        Ok(())
    }

    pub fn check_open(&self) -> ApiResult<()> {
        match self.status {
            ChatStatus::Open => Ok(()),
            ChatStatus::Closed => Err(ApiError::conflict("chat_closed", format!("thread {} is closed", self.id))),
        }
    }

    /// Staff get no content here: each console fetches the threads that its agent may see.
    pub fn publish_change(&self, transaction: &mut WriteTransaction) {
        stream::publish_change(transaction, self.user_id, STREAM_RESOURCE);
        transaction.publish(Topic::Staff, ServerMessage::Changed { resource: STREAM_RESOURCE });
    }
}
