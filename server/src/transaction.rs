//! Write transactions, and the effects that follow their commit.

use sqlx::{Sqlite, SqliteConnection, Transaction};
use tokio::sync::OwnedMutexGuard;

use crate::{
    error::ApiResult,
    state::AppState,
    stream::{ServerMessage, Topic},
    time::Timestamp,
};

type Effect = Box<dyn FnOnce(&AppState) + Send>;

/// Exclusive use of the write connection. Dropping it rolls back and discards its effects.
pub struct WriteTransaction {
    pub state: AppState,
    /// The time at which the transaction began.
    pub now: Timestamp,
    inner: Transaction<'static, Sqlite>,
    effects: Vec<Effect>,
    write_guard: OwnedMutexGuard<()>,
}

impl WriteTransaction {
    pub(crate) async fn begin(state: &AppState) -> ApiResult<Self> {
        let (inner, write_guard) = state.database.begin_immediate().await?;
        Ok(Self { state: state.clone(), now: state.now(), inner, effects: Vec::new(), write_guard })
    }

    pub fn connection(&mut self) -> &mut SqliteConnection {
        &mut self.inner
    }

    /// Runs `effect` after the commit and before the next write begins. It must not block.
    pub fn after_commit(&mut self, effect: impl FnOnce(&AppState) + Send + 'static) {
        self.effects.push(Box::new(effect));
    }

    /// Sends `message` to the subscribers of `topic` after the commit.
    pub fn publish(&mut self, topic: Topic, message: ServerMessage) {
        self.after_commit(move |state| state.hub.publish(&topic, &message));
    }

    /// Commits in a task of its own, so that a disconnecting client cannot separate the commit from its effects.
    pub async fn commit(self) -> ApiResult<()> {
        let Self { state, inner, effects, write_guard, .. } = self;
        let task = tokio::spawn(async move {
            let result = inner.commit().await;
            state.database.update_access_version();
            result?;
            for effect in effects {
                effect(&state);
            }
            drop(write_guard);
            Ok(())
        });
        task.await?
    }
}
