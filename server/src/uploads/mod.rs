//! Images that users and staff upload: read from a form, checked by content, and stored privately.

mod form;
mod image;
mod storage;

pub use form::UploadForm;
pub use storage::{PendingUpload, UPLOADS_DIRECTORY_NAME, serve_image, store_image};

pub use self::image::{Image, ImageFile, MAX_IMAGE_BYTES};
