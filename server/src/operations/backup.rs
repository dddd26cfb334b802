use std::{
    fs::{self, File},
    io::ErrorKind,
    path::Path,
};

use anyhow::{Context, ensure};

use super::create_private_directory;
use crate::{
    database::{DATABASE_FILE_NAME, open_read_pool},
    uploads::UPLOADS_DIRECTORY_NAME,
};

/// Copies one commit of the database, and its uploads, into a new data directory. A running server is not held up.
/// `output_directory` appears only once the copy is complete and on disk.
pub async fn create_backup(data_directory: &Path, output_directory: &Path) -> anyhow::Result<()> {
    ensure!(!output_directory.exists(), "{} already exists", output_directory.display());
    let readers = open_read_pool(data_directory).await?;
    let output_directory = std::path::absolute(output_directory)?;
    let partial_directory = output_directory.with_added_extension("partial");
    ensure!(
        !partial_directory.exists(),
        "{} is left from an interrupted backup; delete it",
        partial_directory.display()
    );
    let source_uploads = data_directory.join(UPLOADS_DIRECTORY_NAME);
    let target_uploads = partial_directory.join(UPLOADS_DIRECTORY_NAME);
    create_private_directory(&target_uploads)?;

    // The first pass gets the files that are deleted after the database's snapshot; the second, those added before it.
    copy_missing_files(&source_uploads, &target_uploads)?;
    let database_path = partial_directory.join(DATABASE_FILE_NAME);
    sqlx::query("VACUUM INTO ?")
        .bind(database_path.to_str().context("the output path is not UTF-8")?)
        .execute(&readers)
        .await
        .context("cannot copy the database")?;
    readers.close().await;
    copy_missing_files(&source_uploads, &target_uploads)?;

    for path in [&database_path, &target_uploads, &partial_directory] {
        File::open(path)?.sync_all()?;
    }
    fs::rename(&partial_directory, &output_directory)?;
    Ok(File::open(output_directory.parent().context("the output path has no parent")?)?.sync_all()?)
}

/// An upload's file only grows while it is being written, so one of the same length is the same.
fn copy_missing_files(source_directory: &Path, target_directory: &Path) -> anyhow::Result<()> {
    if !source_directory.exists() {
        return Ok(());
    }
    let get_length = |path: &Path| fs::metadata(path).ok().map(|metadata| metadata.len());
    for entry in fs::read_dir(source_directory)? {
        let entry = entry?;
        let (source, target) = (entry.path(), target_directory.join(entry.file_name()));
        if get_length(&source) == get_length(&target) {
            continue;
        }
        match fs::copy(&source, &target) {
            Ok(_) => File::open(&target)?.sync_all()?,
            Err(error) if error.kind() == ErrorKind::NotFound && !source.exists() => {}
            Err(error) => return Err(error).with_context(|| format!("cannot copy {}", source.display())),
        }
    }
    Ok(())
}
