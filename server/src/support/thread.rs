use serde::{Deserialize, Serialize};
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use super::message::{ChatMessage, ChatSender, get_last_message};
use crate::{
    error::{ApiError, ApiResult},
    i18n::Language,
    id::Id,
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

/// A row of `chat_threads`.
#[derive(Clone, Copy, Debug)]
pub struct ThreadRow {
    pub id: Id,
    pub user_id: Id,
    pub language: Language,
    pub agent_id: Option<Id>,
    pub status: ChatStatus,
    user_read_id: Id,
    agent_read_id: Id,
    created_at: Timestamp,
    closed_at: Option<Timestamp>,
}

pub async fn get_thread_row(executor: impl SqliteExecutor<'_>, thread_id: Id) -> ApiResult<ThreadRow> {
    list_thread_rows(executor, &[thread_id]).await?.pop().ok_or_else(|| ApiError::not_found("thread", thread_id))
}

/// In the order of `thread_ids`.
pub async fn list_thread_rows(executor: impl SqliteExecutor<'_>, thread_ids: &[Id]) -> ApiResult<Vec<ThreadRow>> {
    let query = sqlx::query_as!(
        ThreadRow,
        r#"SELECT threads.id, user_id, language AS "language: _", agent_id AS "agent_id: _", status AS "status: _",
                  user_read_id, agent_read_id, created_at, closed_at AS "closed_at: _"
           FROM jsonb_each(?) CROSS JOIN chat_threads AS threads ON threads.id = value ORDER BY key"#,
        serde_json::to_string(&thread_ids.iter().map(|id| id.0).collect::<Vec<_>>())?
    );
    Ok(query.fetch_all(executor).await?)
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

impl ThreadRow {
    /// The thread as `reader`'s side sees it.
    pub async fn load_thread(self, connection: &mut SqliteConnection, reader: ChatSender) -> ApiResult<ChatThread> {
        Ok(ChatThread {
            id: self.id,
            user_id: self.user_id,
            language: self.language,
            agent_id: self.agent_id,
            status: self.status,
            unread_count: self.count_unread(&mut *connection, reader).await?,
            last_message: get_last_message(connection, self.id).await?,
            created_at: self.created_at,
            closed_at: self.closed_at,
        })
    }

    pub async fn count_unread(&self, executor: impl SqliteExecutor<'_>, reader: ChatSender) -> ApiResult<i64> {
        let read_id = match reader {
            ChatSender::User => self.user_read_id,
            ChatSender::Agent => self.agent_read_id,
        };
        let query = sqlx::query_scalar!(
            "SELECT count(*) FROM chat_messages WHERE thread_id = ? AND id > ? AND sender != ?",
            self.id,
            read_id,
            reader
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
