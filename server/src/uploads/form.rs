use std::collections::HashMap;

use actix_multipart::{Multipart, MultipartError};
use actix_web::{http::StatusCode, web::Bytes};
use futures_util::TryStreamExt;

use super::{Image, MAX_IMAGE_BYTES};
use crate::error::{ApiError, ApiResult};

const MAX_FIELD_COUNT: usize = 16;
/// Two images of the largest size, and text fields.
const MAX_FORM_BYTES: usize = 2 * MAX_IMAGE_BYTES + 64 * 1024;

/// The fields of a `multipart/form-data` body.
pub struct UploadForm(HashMap<String, Bytes>);

impl UploadForm {
    /// Buffers the body. Call it in the handler, so that nothing is buffered before the caller is authenticated.
    pub async fn read(mut body: Multipart) -> ApiResult<Self> {
        let mut fields = HashMap::new();
        let mut remaining_bytes = MAX_FORM_BYTES;
        while let Some(mut field) = body.try_next().await.map_err(build_syntax_error)? {
            let name = field.name().unwrap_or_default().to_owned();
            if fields.contains_key(&name) {
                return Err(ApiError::invalid_request(format!("field {name:?} is repeated")));
            }
            if fields.len() == MAX_FIELD_COUNT {
                return Err(ApiError::invalid_request(format!("a form allows {MAX_FIELD_COUNT} fields")));
            }
            let Ok(content) = field.bytes(remaining_bytes).await else {
                let detail = format!("field {name:?} takes the form past {MAX_FORM_BYTES} bytes");
                return Err(ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "request_too_large", detail));
            };
            let content = content.map_err(build_syntax_error)?;
            remaining_bytes -= content.len();
            fields.insert(name, content);
        }
        Ok(Self(fields))
    }

    pub fn has_field(&self, name: &str) -> bool {
        self.0.contains_key(name)
    }

    pub fn get_text(&self, name: &str) -> ApiResult<&str> {
        str::from_utf8(self.get_field(name)?)
            .map_err(|_| ApiError::invalid_request(format!("{name} is not UTF-8 text")))
    }

    pub fn get_image(&self, name: &str) -> ApiResult<Image> {
        Image::parse(name, self.get_field(name)?.clone())
    }

    fn get_field(&self, name: &str) -> ApiResult<&Bytes> {
        self.0.get(name).ok_or_else(|| ApiError::invalid_request(format!("missing field `{name}`")))
    }
}

fn build_syntax_error(error: MultipartError) -> ApiError {
    ApiError::invalid_request(format!("invalid multipart body: {error}"))
}
