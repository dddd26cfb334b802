//! The threads of each of the staff's queues.

use serde::Deserialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::list_agent_languages;
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{PageQuery, SearchQuery},
    id::Id,
    users::{self, Role},
};

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ChatQueue {
    /// Open and unclaimed, in the caller's languages, oldest first.
    Waiting,
    /// Open and claimed by the caller.
    Mine,
    /// Open and claimed by someone else. It is empty for an agent.
    Others,
    Closed,
}

pub async fn list_open_thread_ids(
    connection: &mut SqliteConnection,
    agent: &CurrentUser,
    queue: ChatQueue,
    search: &SearchQuery,
    page: &PageQuery,
) -> ApiResult<Vec<Id>> {
    let languages = list_agent_languages(&mut *connection, agent.id).await?;
    let cursor = page.cursor.is_some().then(|| page.get_before_id()).transpose()?;
    let thread_ids = sqlx::query_scalar!(
        r#"SELECT threads.id AS "id!: Id" FROM chat_threads AS threads JOIN users ON users.id = user_id
           WHERE threads.status = 'open' AND instr(email, ?1)
               AND CASE ?2
                   WHEN 'waiting' THEN agent_id IS NULL AND threads.language IN (SELECT value FROM jsonb_each(?3))
                   WHEN 'mine' THEN agent_id = ?4
                   WHEN 'others' THEN agent_id != ?4 AND ?5
               END
               AND (?6 IS NULL OR iif(?2 = 'waiting', threads.id > ?6, threads.id < ?6))
           ORDER BY iif(?2 = 'waiting', threads.id, -threads.id) LIMIT ?7"#,
        search.get_term(),
        queue,
        serde_json::to_string(&languages)?,
        agent.id,
        agent.role == Role::Admin,
        cursor,
        page.get_row_limit()?
    )
    .fetch_all(connection)
    .await?;
    Ok(thread_ids)
}

/// An agent's own closed threads, or every closed thread for an admin.
pub async fn list_closed_thread_ids(
    connection: &mut SqliteConnection,
    agent: &CurrentUser,
    search: &SearchQuery,
    page: &PageQuery,
) -> ApiResult<Vec<Id>> {
    if let Some(user_id) = users::find_searched_user_id(&mut *connection, &search.get_term()).await? {
        let query = sqlx::query_scalar!(
            r#"SELECT id AS "id!: Id" FROM chat_threads INDEXED BY chat_threads_by_user
               WHERE user_id = ? AND status = 'closed' AND (? OR agent_id = ?) AND id < ? ORDER BY id DESC LIMIT ?"#,
            user_id,
            agent.role == Role::Admin,
            agent.id,
            page.get_before_id()?,
            page.get_row_limit()?
        );
        return Ok(query.fetch_all(connection).await?);
    }
    let agent_pattern = if agent.role == Role::Admin { "*".to_owned() } else { format!("({})", agent.id) };
    let thread_ids = sqlx::query_scalar!(
        r#"SELECT rowid AS "id!: Id" FROM closed_chat_search WHERE agent GLOB ? AND email GLOB ? AND rowid < ?
           ORDER BY rowid DESC LIMIT ?"#,
        agent_pattern,
        search.get_pattern(),
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .fetch_all(connection)
    .await?;
    Ok(thread_ids)
}
