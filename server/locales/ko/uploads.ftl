error-image_dimensions_too_large = 이미지 해상도가 너무 높습니다. { $megapixels }메가픽셀 이하로 선택해 주세요.
error-image_too_large = 이미지가 너무 큽니다. { $megabytes }MB 이하로 선택해 주세요.
error-image_unreadable = 이미지를 읽지 못했습니다. 다른 이미지를 선택해 주세요.
error-image_unsupported = JPEG 또는 PNG 이미지를 선택해 주세요.
