//! The mail outbox. A mail commits with the write that causes it, and a job sends it.

use chrono::TimeDelta;
use futures_util::future::join_all;

use crate::{
    error::ApiResult,
    i18n::{Arguments, translate},
    id::Id,
    providers::{Mail, Mailer},
    state::AppState,
    transaction::WriteTransaction,
    users::{self, UserStatus},
};

/// A batch is sent concurrently. A new one-time code waits for at most one batch.
const BATCH_SIZE: i64 = 10;
/// Bounds a run, so that a backlog does not delay a shutdown.
const MAX_BATCHES_PER_RUN: usize = 100;
/// With the delay doubling from one second, the last attempt is about 36 hours after the first.
const MAX_ATTEMPT_COUNT: i64 = 18;

/// In a backlog, higher values are sent first.
#[derive(Clone, Copy, sqlx::Type)]
#[repr(i32)]
enum Priority {
    Normal = 0,
    OneTimeCode = 1,
}

struct QueuedMail {
    id: i64,
    recipient: String,
    subject: String,
    text: String,
    attempt_count: i64,
}

/// Queues the Fluent messages `mail-<template>-subject` and `mail-<template>-body` in the user's language.
pub async fn enqueue_template(
    transaction: &mut WriteTransaction,
    user_id: Id,
    template: &str,
    arguments: &Arguments,
) -> ApiResult<()> {
    insert_template(transaction, user_id, template, arguments, Priority::Normal).await
}

/// Like [`enqueue_template`], ahead of any backlog, because the user is waiting and the code expires.
pub async fn enqueue_code(
    transaction: &mut WriteTransaction,
    user_id: Id,
    template: &str,
    arguments: &Arguments,
) -> ApiResult<()> {
    insert_template(transaction, user_id, template, arguments, Priority::OneTimeCode).await
}

pub async fn enqueue(transaction: &mut WriteTransaction, mail: &Mail) -> ApiResult<()> {
    insert_mail(transaction, mail, Priority::Normal).await
}

async fn insert_template(
    transaction: &mut WriteTransaction,
    user_id: Id,
    template: &str,
    arguments: &Arguments,
    priority: Priority,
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
    insert_mail(transaction, &mail, priority).await
}

async fn insert_mail(transaction: &mut WriteTransaction, mail: &Mail, priority: Priority) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO mail_outbox (recipient, subject, text, priority, next_attempt_at) VALUES (?, ?, ?, ?, ?)",
        mail.recipient,
        mail.subject,
        mail.text,
        priority,
        transaction.now
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn send_due_mail(state: AppState) -> ApiResult<()> {
    let Some(mailer) = state.providers.mailer.as_deref() else { return Ok(()) };
    for _ in 0..MAX_BATCHES_PER_RUN {
        let mut batch = sqlx::query_as!(
            QueuedMail,
            "SELECT id, recipient, subject, text, attempt_count FROM mail_outbox
             WHERE next_attempt_at <= ? ORDER BY priority DESC, next_attempt_at, id LIMIT ?",
            state.now(),
            BATCH_SIZE
        )
        .fetch_all(state.readers())
        .await?;
        if batch.is_empty() {
            break;
        }

        // The priority only selects the batch, so that mail keeps its order unless there is a backlog.
        batch.sort_by_key(|queued| queued.id);
        record_attempts(&state, &batch).await?;
        let outcomes = join_all(batch.iter().map(|queued| attempt_delivery(mailer, queued))).await;
        delete_finished_mail(&state, &batch, &outcomes).await?;
        // The SMTP server is probably down, and each further batch would wait for its timeout.
        if !outcomes.contains(&true) {
            break;
        }
    }
    Ok(())
}

/// Returns whether the mail was sent.
async fn attempt_delivery(mailer: &dyn Mailer, queued: &QueuedMail) -> bool {
    let mail = Mail { recipient: queued.recipient.clone(), subject: queued.subject.clone(), text: queued.text.clone() };
    let result = mailer.send(&mail).await;
    if let Err(error) = &result {
        tracing::warn!(mail_id = queued.id, attempt_count = queued.attempt_count + 1, %error, "mail was not sent");
    }
    result.is_ok()
}

/// Runs before the mail is sent. Otherwise a full disk would send the same mail on every run.
async fn record_attempts(state: &AppState, batch: &[QueuedMail]) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    for queued in batch {
        sqlx::query!(
            "UPDATE mail_outbox SET attempt_count = ?, next_attempt_at = ? WHERE id = ?",
            queued.attempt_count + 1,
            transaction.now + TimeDelta::seconds(1 << queued.attempt_count.min(MAX_ATTEMPT_COUNT)),
            queued.id
        )
        .execute(transaction.connection())
        .await?;
    }
    transaction.commit().await
}

/// Deletes the mail that was sent or has had its last attempt.
async fn delete_finished_mail(state: &AppState, batch: &[QueuedMail], outcomes: &[bool]) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    for (queued, &is_sent) in batch.iter().zip(outcomes) {
        if is_sent || queued.attempt_count + 1 >= MAX_ATTEMPT_COUNT {
            sqlx::query!("DELETE FROM mail_outbox WHERE id = ?", queued.id).execute(transaction.connection()).await?;
        }
    }
    transaction.commit().await
}
