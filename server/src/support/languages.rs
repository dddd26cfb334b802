use sqlx::SqliteExecutor;
use strum::IntoEnumIterator;

use crate::{error::ApiResult, i18n::Language, id::Id, transaction::WriteTransaction};

/// The languages whose chats a staff member answers: all of them, unless an admin chose some.
pub async fn list_agent_languages(executor: impl SqliteExecutor<'_>, agent_id: Id) -> ApiResult<Vec<Language>> {
    let chosen_languages = sqlx::query_scalar!(
        r#"SELECT language AS "language: Language" FROM agent_languages WHERE agent_id = ?"#,
        agent_id
    )
    .fetch_all(executor)
    .await?;
    Ok(resolve_agent_languages(&chosen_languages))
}

/// `chosen_languages` are a staff member's rows of `agent_languages`.
pub fn resolve_agent_languages(chosen_languages: &[Language]) -> Vec<Language> {
    Language::iter().filter(|language| chosen_languages.is_empty() || chosen_languages.contains(language)).collect()
}

pub async fn set_agent_languages(
    transaction: &mut WriteTransaction,
    agent_id: Id,
    languages: &[Language],
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM agent_languages WHERE agent_id = ?", agent_id).execute(transaction.connection()).await?;
    sqlx::query!(
        "INSERT OR IGNORE INTO agent_languages (agent_id, language) SELECT ?, value FROM jsonb_each(?)",
        agent_id,
        serde_json::to_string(languages)?
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
