//! Concurrent users who move money, recorded so that each operation can be checked and repeated after a fault.

mod actions;
mod operation;

use std::{
    cell::RefCell,
    collections::{BTreeMap, BTreeSet},
};

use actions::Actor;
use futures_util::future::join_all;
use operation::{Failure, Operation, OperationKind};
use sqlx::SqlitePool;
use strum::IntoEnumIterator;

use super::server_process::{Installation, ServerProcess};
use crate::harness::Client;

/// Ends a load whose fault never comes.
const MAX_ACTIONS_PER_USER: usize = 2000;

/// The number of effects, by kind and by the id that the response carries.
type EffectCounts = BTreeMap<(OperationKind, i64), usize>;

pub struct Load<'a> {
    installation: &'a Installation,
    /// The operations since the last recovery.
    operations: RefCell<Vec<Operation>>,
    verified_effects: RefCell<EffectCounts>,
}

impl<'a> Load<'a> {
    pub fn new(installation: &'a Installation) -> Self {
        Self { installation, operations: RefCell::default(), verified_effects: RefCell::default() }
    }

    /// Each user continues until a request fails. Returns each failure's status, or `None` for a broken connection.
    pub async fn run_until_failure(&self, anonymous: &Client, database: &SqlitePool) -> Vec<Option<u16>> {
        let run_user = async |user_index| {
            let actor = Actor {
                installation: self.installation,
                operations: &self.operations,
                anonymous,
                database,
                user_index,
            };
            for action_index in user_index..MAX_ACTIONS_PER_USER {
                if let Err(Failure { status }) = actor.take_action(action_index).await {
                    return status;
                }
            }
            panic!("none of {MAX_ACTIONS_PER_USER} actions failed");
        };
        join_all((0..self.installation.users.len()).map(run_user)).await
    }

    /// Whether an operation of every kind was acknowledged since the last recovery.
    pub fn covers_every_kind(&self) -> bool {
        let operations = self.operations.borrow();
        let kinds: BTreeSet<_> = operations.iter().filter_map(Operation::get_effect).map(|(kind, _)| kind).collect();
        kinds.len() == OperationKind::iter().len()
    }

    /// Asserts that nothing acknowledged is lost, repeats every operation, and asserts that each took effect once.
    pub async fn verify_recovery(&self, server: &ServerProcess) {
        let mut operations = self.operations.take();
        server.assert_clean_audit().await;
        let stored_effects = read_effects(&server.database).await;
        for (effect, count) in self.count_expected_effects(&operations) {
            assert!(stored_effects.get(&effect) >= Some(&count), "{effect:?} was acknowledged and is lost");
        }

        for operation in &mut operations {
            operation.send(&server.anonymous).await.expect("the retry failed");
        }
        let expected_effects = self.count_expected_effects(&operations);
        assert_eq!(read_effects(&server.database).await, expected_effects);
        server.assert_clean_audit().await;
        self.verified_effects.replace(expected_effects);
    }

    pub fn count_verified_operations(&self) -> BTreeMap<OperationKind, usize> {
        let mut counts = BTreeMap::new();
        for ((kind, _), count) in self.verified_effects.borrow().iter() {
            *counts.entry(*kind).or_default() += count;
        }
        counts
    }

    fn count_expected_effects(&self, operations: &[Operation]) -> EffectCounts {
        let mut counts = self.verified_effects.borrow().clone();
        for effect in operations.iter().filter_map(Operation::get_effect) {
            *counts.entry(effect).or_default() += 1;
        }
        counts
    }
}

async fn read_effects(database: &SqlitePool) -> EffectCounts {
    let mut counts = EffectCounts::new();
    for kind in OperationKind::iter() {
        for id in sqlx::query_scalar(kind.get_effect_sql()).fetch_all(database).await.unwrap() {
            *counts.entry((kind, id)).or_default() += 1;
        }
    }
    counts
}
