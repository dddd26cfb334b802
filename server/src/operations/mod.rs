//! What an operator needs to run the server. docs/operations.md describes it.

mod backup;
mod data_directory;
mod metrics;
mod pruning;
mod search_merging;

pub use backup::create_backup;
pub use data_directory::{create_private_directory, lock_data_directory};
pub use metrics::{Metrics, bind_metrics_server};
pub use pruning::prune_expired_rows;
pub use search_merging::merge_search_segments;
