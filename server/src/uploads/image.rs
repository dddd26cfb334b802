use std::io::Cursor;

use actix_web::{http::StatusCode, web::Bytes};
use image::{ImageFormat, ImageReader};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

const MAX_IMAGE_MEGABYTES: usize = 15;
pub const MAX_IMAGE_BYTES: usize = MAX_IMAGE_MEGABYTES * 1024 * 1024;
const MAX_MEGAPIXELS: u32 = 64;

/// A JPEG or PNG file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct ImageFile(pub Vec<u8>);

/// A JPEG or PNG within the size and dimension limits.
#[derive(Clone)]
pub struct Image {
    pub bytes: Bytes,
    pub format: ImageFormat,
    pub width: u32,
    pub height: u32,
}

impl Image {
    /// Checks the parameter `name` by its content; its file name and declared type are ignored.
    /// Only the header is decoded, so a small file cannot claim a large amount of memory.
    pub fn parse(name: &str, bytes: Bytes) -> ApiResult<Self> {
        if bytes.len() > MAX_IMAGE_BYTES {
            let detail = format!("{name} allows {MAX_IMAGE_BYTES} bytes, got {}", bytes.len());
            return Err(ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "image_too_large", detail)
                .with_argument("megabytes", MAX_IMAGE_MEGABYTES as i64));
        }
        let Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png)) = image::guess_format(&bytes) else {
            return Err(ApiError::unprocessable("image_unsupported", format!("{name} is neither a JPEG nor a PNG")));
        };
        let (width, height) = ImageReader::with_format(Cursor::new(&bytes), format)
            .into_dimensions()
            .map_err(|error| ApiError::unprocessable("image_unreadable", format!("{name} is corrupt: {error}")))?;
        if u64::from(width) * u64::from(height) > u64::from(MAX_MEGAPIXELS) * 1_000_000 {
            let detail = format!("{name} allows {MAX_MEGAPIXELS} megapixels, got {width} x {height}");
            return Err(ApiError::unprocessable("image_dimensions_too_large", detail)
                .with_argument("megapixels", i64::from(MAX_MEGAPIXELS)));
        }
        Ok(Self { bytes, format, width, height })
    }
}

#[cfg(test)]
mod tests {
    use image::RgbImage;

    use super::*;

    fn encode_image(format: ImageFormat) -> Vec<u8> {
        let mut output = Cursor::new(Vec::new());
        RgbImage::new(3, 2).write_to(&mut output, format).unwrap();
        output.into_inner()
    }

    fn get_error_code(bytes: Vec<u8>) -> Option<&'static str> {
        Image::parse("photo", bytes.into()).err().map(|error| error.code)
    }

    #[test]
    fn jpeg_and_png_are_recognised_by_content() {
        for format in [ImageFormat::Jpeg, ImageFormat::Png] {
            let image = Image::parse("photo", encode_image(format).into()).unwrap();
            assert_eq!((image.format, image.width, image.height), (format, 3, 2));
        }
    }

    #[test]
    fn other_image_format_is_refused() {
        assert_eq!(get_error_code(b"GIF89a\x01\0\x01\0".to_vec()), Some("image_unsupported"));
    }

    #[test]
    fn signature_without_a_header_is_refused() {
        let signature = encode_image(ImageFormat::Png)[..8].to_vec();
        assert_eq!(get_error_code(signature), Some("image_unreadable"));
    }

    #[test]
    fn small_file_with_oversized_dimensions_is_refused() {
        let mut bytes = encode_image(ImageFormat::Jpeg);
        // The start-of-frame marker is followed by a length, the precision, the height and the width.
        let marker_index = bytes.windows(2).position(|pair| pair == [0xFF, 0xC0]).unwrap();
        bytes[marker_index + 5..marker_index + 9].copy_from_slice(&[9000_u16.to_be_bytes(); 2].concat());
        assert_eq!(get_error_code(bytes), Some("image_dimensions_too_large"));
    }
}
