//! Which staff member may see a thread, and who answers it.

use serde_json::json;
use sqlx::SqliteConnection;

use super::{
    list_agent_languages,
    thread::{ThreadRow, get_thread_row},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    id::Id,
    staff_log,
    transaction::WriteTransaction,
    users::Role,
};

/// An agent sees their own threads, and the unclaimed ones in their languages. An admin sees every thread.
pub async fn get_visible_thread(
    connection: &mut SqliteConnection,
    agent: &CurrentUser,
    thread_id: Id,
) -> ApiResult<ThreadRow> {
    let thread = get_thread_row(&mut *connection, thread_id).await?;
    if agent.role == Role::Admin {
        return Ok(thread);
    }
    match thread.agent_id {
        Some(agent_id) if agent_id == agent.id => Ok(thread),
        Some(_) => Err(build_claimed_error(thread_id)),
        None if list_agent_languages(connection, agent.id).await?.contains(&thread.language) => Ok(thread),
        None => Err(ApiError::not_found("thread", thread_id)),
    }
}

/// An open thread that `agent` has claimed.
pub async fn get_own_thread(
    connection: &mut SqliteConnection,
    agent: &CurrentUser,
    thread_id: Id,
) -> ApiResult<ThreadRow> {
    let thread = get_visible_thread(connection, agent, thread_id).await?;
    thread.check_open()?;
    if thread.agent_id != Some(agent.id) {
        return Err(ApiError::conflict("chat_not_claimed", format!("thread {thread_id} is not claimed by the caller")));
    }
    Ok(thread)
}

/// Writes are serialised, so of two agents who claim at once the second finds the thread taken.
pub async fn claim_thread(transaction: &mut WriteTransaction, agent: &CurrentUser, thread_id: Id) -> ApiResult<()> {
    let thread = get_visible_thread(transaction.connection(), agent, thread_id).await?;
    thread.check_open()?;
    match thread.agent_id {
        None => assign_thread(transaction, agent.id, &thread, Some(agent.id)).await,
        Some(agent_id) if agent_id == agent.id => Ok(()),
        Some(_) => Err(build_claimed_error(thread_id)),
    }
}

/// Returns a thread to the queue. An admin may do so for another agent.
pub async fn release_thread(transaction: &mut WriteTransaction, agent: &CurrentUser, thread_id: Id) -> ApiResult<()> {
    let thread = get_visible_thread(transaction.connection(), agent, thread_id).await?;
    thread.check_open()?;
    if thread.agent_id.is_some() {
        assign_thread(transaction, agent.id, &thread, None).await?;
    }
    Ok(())
}

/// Returns the open threads of an agent who can no longer answer to the queue.
pub async fn release_agent_threads(
    transaction: &mut WriteTransaction,
    admin: &CurrentUser,
    agent_id: Id,
) -> ApiResult<()> {
    let thread_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM chat_threads WHERE status = 'open' AND agent_id = ?"#,
        agent_id
    )
    .fetch_all(transaction.connection())
    .await?;
    for thread_id in thread_ids {
        release_thread(transaction, admin, thread_id).await?;
    }
    Ok(())
}

async fn assign_thread(
    transaction: &mut WriteTransaction,
    staff_id: Id,
    thread: &ThreadRow,
    agent_id: Option<Id>,
) -> ApiResult<()> {
    sqlx::query!("UPDATE chat_threads SET agent_id = ? WHERE id = ?", agent_id, thread.id)
        .execute(transaction.connection())
        .await?;
    thread.publish_change(transaction);
    let action = if agent_id.is_some() { "chat.claim" } else { "chat.release" };
    let [before, after] = [thread.agent_id, agent_id].map(|agent_id| json!({ "agentId": agent_id }));
    staff_log::record(transaction, staff_id, action, &format!("chat:{}", thread.id), &before, &after).await
}

fn build_claimed_error(thread_id: Id) -> ApiError {
    ApiError::conflict("chat_already_claimed", format!("thread {thread_id} is claimed by another agent"))
}
