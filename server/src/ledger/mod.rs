//! The double-entry ledger: the only code that writes balances.

mod account;
mod balance;
mod batch;
mod entry;

pub use account::{Account, Bucket, HouseAccount, is_user};
pub use balance::{Balance, Holding, check_available, get_holding, list_balances};
pub use batch::{Batch, check_not_overdrawn};
pub use entry::{Entry, EntryKind, Hold, Reference};

use crate::{error::ApiResult, transaction::WriteTransaction};

/// Posts all of `entries` or none. A refusal leaves the transaction unchanged and usable.
pub async fn post(transaction: &mut WriteTransaction, entries: &[Entry]) -> ApiResult<()> {
    let mut batch = Batch::default();
    batch.load(transaction, entries.iter().flat_map(Entry::get_holding_keys)).await?;
    batch.apply(entries)?;
    batch.write(transaction).await
}
