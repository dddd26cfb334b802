//! Messages to the user: stored, pushed on the WebSocket and, for some, mailed.

use actix_web::{get, web::Query};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, Page, PageQuery, ServiceConfig},
    i18n::{Arguments, translate},
    id::Id,
    mail,
    providers::Mail,
    state::AppState,
    stream::{ServerMessage, Topic},
    time::Timestamp,
    transaction::WriteTransaction,
    users::{self, UserStatus},
};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    /// Increases with time.
    pub id: Id,
    pub kind: String,
    pub title: String,
    pub body: String,
    /// The screen that a tap opens, as the path of a `sterna://` link.
    pub link: String,
    pub created_at: Timestamp,
}

pub struct NewNotification {
    /// Selects the Fluent messages `notification-<kind>-title` and `notification-<kind>-body`.
    pub kind: &'static str,
    pub arguments: Arguments,
    pub link: String,
    /// Also mails it, unless the user has switched that off. Nothing else reaches a closed app.
    pub is_mailed: bool,
}

pub async fn notify(transaction: &mut WriteTransaction, user_id: Id, content: NewNotification) -> ApiResult<()> {
    let NewNotification { kind, arguments, link, is_mailed } = content;
    let user = users::get_user(transaction.connection(), user_id).await?;
    if user.status == UserStatus::Deleted {
        return Ok(());
    }
    let title = translate(user.language, &format!("notification-{kind}-title"), &arguments);
    let body = translate(user.language, &format!("notification-{kind}-body"), &arguments);
    if is_mailed && user.email_notifications {
        mail::enqueue(transaction, &Mail { recipient: user.email, subject: title.clone(), text: body.clone() }).await?;
    }
    let notification = sqlx::query_as!(
        Notification,
        r#"INSERT INTO notifications (user_id, kind, title, body, link, created_at) VALUES (?, ?, ?, ?, ?, ?)
         RETURNING id AS "id!", kind, title, body, link, created_at"#,
        user_id,
        kind,
        title,
        body,
        link,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    transaction.publish(Topic::User(user_id), ServerMessage::Notification { notification });
    Ok(())
}

/// Notifies and mails every active admin of something that needs their action.
pub async fn notify_admins(
    transaction: &mut WriteTransaction,
    kind: &'static str,
    arguments: Arguments,
) -> ApiResult<()> {
    let admin_ids =
        sqlx::query_scalar!(r#"SELECT id AS "id!: Id" FROM users WHERE role = 'admin' AND status = 'active'"#)
            .fetch_all(transaction.connection())
            .await?;
    for admin_id in admin_ids {
        let content = NewNotification { kind, arguments: arguments.clone(), link: String::new(), is_mailed: true };
        notify(transaction, admin_id, content).await?;
    }
    Ok(())
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_notifications);
}

/// The user's notifications, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<Notification>)))]
#[get("/notifications")]
async fn list_notifications(
    state: AppState,
    user: CurrentUser,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Notification>>> {
    let notifications = sqlx::query_as!(
        Notification,
        "SELECT id, kind, title, body, link, created_at FROM notifications
         WHERE user_id = ? AND id < ? ORDER BY id DESC LIMIT ?",
        user.id,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(notifications, |notification| notification.id)))
}
