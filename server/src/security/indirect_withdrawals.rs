use sqlx::SqliteConnection;

use super::{check_withdrawals_not_paused, get_status};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    time::Timestamp,
};

/// Guards an action that can move value to anyone without being a send, such as an NFT trade between users.
/// It has no destination that the allowlist could hold, so the allowlist refuses it, as the pause does.
pub async fn check_indirect_withdrawal(
    connection: &mut SqliteConnection,
    user_id: Id,
    now: Timestamp,
) -> ApiResult<()> {
    check_withdrawals_not_paused(&mut *connection, user_id, now).await?;
    if get_status(connection, user_id, now).await?.is_allowlist_enforced() {
        return Err(ApiError::forbidden(
            "blocked_by_allowlist",
            format!("the allowlist of user {user_id} is enforced"),
        ));
    }
    Ok(())
}
