//! The mail outbox. A mail commits with the write that causes it, and a job sends it.

use chrono::TimeDelta;

use crate::{
    error::ApiResult,
    i18n::{Arguments, translate},
    id::Id,
    providers::Mail,
    state::AppState,
    transaction::WriteTransaction,
    users::{self, UserStatus},
};

const BATCH_SIZE: i64 = 100;
/// With the delay doubling from one second, the last attempt is about 36 hours after the first.
const MAX_ATTEMPT_COUNT: i64 = 18;

/// Queues the Fluent messages `mail-<template>-subject` and `mail-<template>-body` in the user's language.
pub async fn enqueue_template(
    transaction: &mut WriteTransaction,
    user_id: Id,
    template: &str,
    arguments: &Arguments,
) -> ApiResult<()> {
    let user = users::get_user(transaction.connection(), user_id).await?;
    if user.status == UserStatus::Deleted {
        return Ok(());
    }
    let mail = Mail {
        recipient: user.email,
        subject: translate(user.language, &format!("mail-{template}-subject"), arguments),
        text: translate(user.language, &format!("mail-{template}-body"), arguments),
    };
    enqueue(transaction, &mail).await
}

pub async fn enqueue(transaction: &mut WriteTransaction, mail: &Mail) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO mail_outbox (recipient, subject, text, next_attempt_at) VALUES (?, ?, ?, ?)",
        mail.recipient,
        mail.subject,
        mail.text,
        transaction.now
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn send_due_mail(state: AppState) -> ApiResult<()> {
    let Some(mailer) = &state.providers.mailer else { return Ok(()) };
    let rows = sqlx::query!(
        "SELECT id, recipient, subject, text, attempt_count FROM mail_outbox
         WHERE next_attempt_at <= ? ORDER BY next_attempt_at, id LIMIT ?",
        state.now(),
        BATCH_SIZE
    )
    .fetch_all(state.readers())
    .await?;
    if rows.is_empty() {
        return Ok(());
    }

    // The attempts are recorded first. Otherwise a full disk would send the same mail on every run.
    let mut transaction = state.begin_write().await?;
    for row in &rows {
        sqlx::query!(
            "UPDATE mail_outbox SET attempt_count = ?, next_attempt_at = ? WHERE id = ?",
            row.attempt_count + 1,
            transaction.now + TimeDelta::seconds(1 << row.attempt_count.min(MAX_ATTEMPT_COUNT)),
            row.id
        )
        .execute(transaction.connection())
        .await?;
    }
    transaction.commit().await?;

    for row in rows {
        let mail = Mail { recipient: row.recipient, subject: row.subject, text: row.text };
        let result = mailer.send(&mail).await;
        let attempt_count = row.attempt_count + 1;
        if let Err(error) = &result {
            tracing::warn!(mail_id = row.id, attempt_count, %error, "mail was not sent");
        }
        if result.is_ok() || attempt_count >= MAX_ATTEMPT_COUNT {
            let mut transaction = state.begin_write().await?;
            sqlx::query!("DELETE FROM mail_outbox WHERE id = ?", row.id).execute(transaction.connection()).await?;
            transaction.commit().await?;
        }
    }
    Ok(())
}
