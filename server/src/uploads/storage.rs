use std::{
    fs::{self, DirBuilder, File},
    io::{self, Write},
    os::unix::fs::{DirBuilderExt, OpenOptionsExt},
    path::PathBuf,
};

use actix_web::{HttpResponse, http::header};
use image::ImageFormat;
use uuid::Uuid;

use super::Image;
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
    transaction::WriteTransaction,
};

/// A subdirectory of the data directory. A file in it never changes.
pub const UPLOADS_DIRECTORY_NAME: &str = "uploads";

/// A stored file that no committed row refers to yet. Dropping it deletes the file.
pub struct PendingUpload {
    directory: PathBuf,
    file_name: String,
    is_committed: bool,
}

impl PendingUpload {
    /// Keeps the file if `transaction` commits, and returns the file name to store in a row.
    pub fn attach(mut self, transaction: &mut WriteTransaction) -> String {
        let file_name = self.file_name.clone();
        transaction.after_commit(move |_| self.mark_committed());
        file_name
    }

    fn mark_committed(&mut self) {
        self.is_committed = true;
    }

    fn write_file(&self, content: &[u8]) -> io::Result<()> {
        DirBuilder::new().recursive(true).mode(0o700).create(&self.directory)?;
        let path = self.directory.join(&self.file_name);
        let mut file = File::options().write(true).create_new(true).mode(0o600).open(path)?;
        file.write_all(content)?;
        file.sync_all()?;
        File::open(&self.directory)?.sync_all()
    }
}

impl Drop for PendingUpload {
    fn drop(&mut self) {
        if !self.is_committed
            && let Err(error) = fs::remove_file(self.directory.join(&self.file_name))
        {
            tracing::warn!(file_name = self.file_name, %error, "cannot delete an unused upload");
        }
    }
}

/// Writes `image` durably under a random name. Call it before the transaction begins.
pub async fn store_image(state: &AppState, image: Image) -> ApiResult<PendingUpload> {
    let upload = PendingUpload {
        directory: get_uploads_directory(state),
        file_name: format!("{}.{}", Uuid::new_v4(), image.format.extensions_str()[0]),
        is_committed: false,
    };
    let task = tokio::task::spawn_blocking(move || upload.write_file(&image.bytes).map(|()| upload));
    Ok(task.await??)
}

/// Answers with a stored image that no cache may keep. `file_name` comes from a row, never from a request,
/// and the caller has checked who may see it.
pub async fn serve_image(state: &AppState, file_name: &str) -> ApiResult<HttpResponse> {
    let format = ImageFormat::from_path(file_name).map_err(ApiError::internal)?;
    let content = tokio::fs::read(get_uploads_directory(state).join(file_name)).await?;
    Ok(HttpResponse::Ok()
        .content_type(format.to_mime_type())
        .insert_header((header::CACHE_CONTROL, "no-store"))
        .insert_header((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .body(content))
}

fn get_uploads_directory(state: &AppState) -> PathBuf {
    state.config.data_directory.join(UPLOADS_DIRECTORY_NAME)
}
