//! SQLite connections: one for writes and a pool for reads.

use std::{
    path::Path,
    sync::{
        Arc,
        atomic::{AtomicBool, AtomicU64, Ordering},
    },
};

use anyhow::Context;
use sqlx::{
    AssertSqlSafe, Sqlite, SqliteConnection, SqlitePool, Transaction,
    sqlite::{SqliteConnectOptions, SqliteJournalMode, SqliteOperation, SqlitePoolOptions, SqliteSynchronous},
};
use tokio::sync::{Mutex, OwnedMutexGuard};

pub const DATABASE_FILE_NAME: &str = "sterna.db";
/// The FTS5 tables.
pub const SEARCH_TABLES: [&str; 5] =
    ["user_search", "kyc_search", "closed_chat_search", "staff_log_search", "nft_search"];
const READ_CONNECTION_COUNT: u32 = 8;

pub struct Database {
    pub readers: SqlitePool,
    writer: SqlitePool,
    checkpointer: SqlitePool,
    /// Held until a commit's events are published, so that they go out in commit order.
    write_lock: Arc<Mutex<()>>,
    has_access_change: Arc<AtomicBool>,
    access_version: AtomicU64,
}

impl Database {
    /// Opens the database in `data_directory`, creating and migrating it as needed.
    pub async fn open(data_directory: &Path) -> anyhow::Result<Self> {
        let options = SqliteConnectOptions::new()
            .filename(data_directory.join(DATABASE_FILE_NAME))
            .create_if_missing(true)
            .journal_mode(SqliteJournalMode::Wal)
            .synchronous(SqliteSynchronous::Full)
            .statement_cache_capacity(500)
            .pragma("cache_size", "-65536")
            .pragma("temp_store", "MEMORY")
            // Overwrites erased personal data. FAST would leave it in the pages that become free.
            .pragma("secure_delete", "ON")
            // Writes wait for a checkpoint, so more pages would raise the p99 latency of orders.
            .pragma("wal_autocheckpoint", "4000");
        let has_access_change = Arc::new(AtomicBool::new(false));
        let hook_flag = has_access_change.clone();
        let writer = SqlitePoolOptions::new()
            .after_connect(move |connection, _| Box::pin(watch_access_changes(connection, hook_flag.clone())))
            .max_connections(1)
            .idle_timeout(None)
            .max_lifetime(None)
            .test_before_acquire(false)
            .connect_with(options.clone())
            .await
            .with_context(|| format!("cannot open the database in {}", data_directory.display()))?;
        sqlx::migrate!().run(&writer).await.context("cannot migrate the database")?;
        enable_secure_search_deletes(&writer).await?;
        let readers = open_read_pool(data_directory).await?;
        let checkpointer = SqlitePoolOptions::new().max_connections(1).connect_lazy_with(options);
        let access_version = AtomicU64::new(0);
        Ok(Self { readers, writer, checkpointer, write_lock: Arc::default(), has_access_change, access_version })
    }

    pub(crate) async fn begin_immediate(&self) -> sqlx::Result<(Transaction<'static, Sqlite>, OwnedMutexGuard<()>)> {
        let guard = self.write_lock.clone().lock_owned().await;
        Ok((self.writer.begin_with("BEGIN IMMEDIATE").await?, guard))
    }

    /// Copies the WAL into the database without holding up writes. A job that writes a lot calls it between its
    /// transactions, because otherwise the commit that fills the WAL does this work on the write connection.
    pub async fn checkpoint(&self) -> sqlx::Result<()> {
        sqlx::query("PRAGMA wal_checkpoint(PASSIVE)").execute(&self.checkpointer).await?;
        Ok(())
    }

    /// Grows with each commit that changes a user, or ends a session or an API key.
    pub fn get_access_version(&self) -> u64 {
        self.access_version.load(Ordering::SeqCst)
    }

    /// Must follow every commit, before the write lock is released.
    pub(crate) fn update_access_version(&self) {
        if self.has_access_change.swap(false, Ordering::SeqCst) {
            self.access_version.fetch_add(1, Ordering::SeqCst);
        }
    }

    /// Waits for the running write, then closes every connection.
    pub async fn close(&self) {
        self.readers.close().await;
        self.checkpointer.close().await;
        self.writer.close().await;
    }
}

/// Makes the search tables erase a deleted account's e-mail address at once, instead of at a later merge.
/// It is not in the migration, so that `sqlite3` before 3.42 can still create the schema.
async fn enable_secure_search_deletes(writer: &SqlitePool) -> sqlx::Result<()> {
    let mut transaction = writer.begin_with("BEGIN IMMEDIATE").await?;
    for table in SEARCH_TABLES {
        let sql = format!("INSERT INTO {table} ({table}, rank) VALUES ('secure-delete', 1)");
        sqlx::raw_sql(AssertSqlSafe(sql)).execute(&mut *transaction).await?;
    }
    transaction.commit().await
}

/// Sets `has_access_change` on every write that can change what a token or an API key may do.
async fn watch_access_changes(
    connection: &mut SqliteConnection,
    has_access_change: Arc<AtomicBool>,
) -> sqlx::Result<()> {
    connection.lock_handle().await?.set_update_hook(move |change| {
        let is_access_change = match change.operation {
            SqliteOperation::Insert => false,
            // Every token refresh updates its session, and changes no right.
            SqliteOperation::Update => matches!(change.table, "users" | "api_keys"),
            _ => matches!(change.table, "users" | "api_keys" | "sessions"),
        };
        if is_access_change {
            has_access_change.store(true, Ordering::SeqCst);
        }
    });
    Ok(())
}

/// Opens read-only connections to an existing database, which a server may be using.
pub async fn open_read_pool(data_directory: &Path) -> anyhow::Result<SqlitePool> {
    let options = SqliteConnectOptions::new()
        .filename(data_directory.join(DATABASE_FILE_NAME))
        .statement_cache_capacity(500)
        .read_only(true);
    SqlitePoolOptions::new()
        .max_connections(READ_CONNECTION_COUNT)
        .test_before_acquire(false)
        .connect_with(options)
        .await
        .with_context(|| format!("cannot read the database in {}", data_directory.display()))
}

/// Turns the rows of a CSV file with a header into a JSON array of string arrays, for `jsonb_each`.
pub fn convert_csv_to_json(text: &str) -> anyhow::Result<String> {
    let rows: Vec<Vec<String>> = csv::Reader::from_reader(text.as_bytes()).deserialize().collect::<Result<_, _>>()?;
    Ok(serde_json::to_string(&rows)?)
}
