//! SQLite connections: one for writes and a pool for reads.

use std::{path::Path, sync::Arc};

use anyhow::Context;
use sqlx::{
    Sqlite, SqlitePool, Transaction,
    sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous},
};
use tokio::sync::{Mutex, OwnedMutexGuard};

pub const DATABASE_FILE_NAME: &str = "sterna.db";
const READ_CONNECTION_COUNT: u32 = 8;

pub struct Database {
    pub readers: SqlitePool,
    writer: SqlitePool,
    checkpointer: SqlitePool,
    /// Held until a commit's events are published, so that they go out in commit order.
    write_lock: Arc<Mutex<()>>,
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
            .pragma("wal_autocheckpoint", "10000");
        let writer = SqlitePoolOptions::new()
            .max_connections(1)
            .idle_timeout(None)
            .max_lifetime(None)
            .test_before_acquire(false)
            .connect_with(options.clone())
            .await
            .with_context(|| format!("cannot open the database in {}", data_directory.display()))?;
        sqlx::migrate!().run(&writer).await.context("cannot migrate the database")?;
        let readers = open_read_pool(data_directory).await?;
        let checkpointer = SqlitePoolOptions::new().max_connections(1).connect_lazy_with(options);
        Ok(Self { readers, writer, checkpointer, write_lock: Arc::default() })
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

    /// Waits for the running write, then closes every connection.
    pub async fn close(&self) {
        self.readers.close().await;
        self.checkpointer.close().await;
        self.writer.close().await;
    }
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
