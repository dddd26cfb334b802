use std::{
    fs::{DirBuilder, File, TryLockError},
    os::unix::fs::DirBuilderExt,
    path::Path,
};

use anyhow::{Context, bail};

const LOCK_FILE_NAME: &str = "server.lock";

/// Creates a directory that only its owner can read, unless it exists.
pub fn create_private_directory(path: &Path) -> anyhow::Result<()> {
    DirBuilder::new()
        .recursive(true)
        .mode(0o700)
        .create(path)
        .with_context(|| format!("cannot create {}", path.display()))
}

/// Keeps a second server out while the returned file is open, because each would match against its own order books.
/// The operating system releases the lock when the process ends, however it ends.
pub fn lock_data_directory(data_directory: &Path) -> anyhow::Result<File> {
    create_private_directory(data_directory)?;
    let path = data_directory.join(LOCK_FILE_NAME);
    let file = File::create(&path).with_context(|| format!("cannot create {}", path.display()))?;
    match file.try_lock() {
        Ok(()) => Ok(file),
        Err(TryLockError::WouldBlock) => bail!("another server is using {}", data_directory.display()),
        Err(TryLockError::Error(error)) => Err(error).with_context(|| format!("cannot lock {}", path.display())),
    }
}
