//! Tells devices to fetch `/me` again after a change that many users share.

use crate::{
    error::ApiResult,
    id::{Id, serialize_row_ids},
    state::AppState,
    stream::ServerMessage,
    transaction::WriteTransaction,
};

pub enum UserGroup {
    /// By ISO code.
    Country(String),
    FeeTier(String),
}

/// Tells the connected users of `group`, after the commit and a batch at a time.
pub fn publish_shared_change(transaction: &mut WriteTransaction, group: UserGroup) {
    transaction.after_commit(move |state| {
        let state = state.clone();
        tokio::spawn(async move {
            match list_connected_user_ids(&state, &group).await {
                Ok(user_ids) => {
                    state.hub.publish_in_batches(&user_ids, &ServerMessage::Changed { resource: "user" }).await
                }
                Err(error) => tracing::error!(%error, "cannot list the users of a shared change"),
            }
        });
    });
}

async fn list_connected_user_ids(state: &AppState, group: &UserGroup) -> ApiResult<Vec<Id>> {
    let (country, fee_tier) = match group {
        UserGroup::Country(iso2) => (Some(iso2), None),
        UserGroup::FeeTier(tier) => (None, Some(tier)),
    };
    let query = sqlx::query_scalar!(
        r#"SELECT users.id AS "id!: Id" FROM jsonb_each(?) CROSS JOIN users ON users.id = value
           WHERE country = ? OR fee_tier = ?"#,
        serialize_row_ids(&state.hub.list_user_ids())?,
        country,
        fee_tier
    );
    Ok(query.fetch_all(state.readers()).await?)
}
