error-image_dimensions_too_large = Ảnh có quá nhiều điểm ảnh. Hãy chọn ảnh tối đa { $megapixels } megapixel.
error-image_too_large = Ảnh quá lớn. Hãy chọn ảnh tối đa { $megabytes } MB.
error-image_unreadable = Không thể đọc ảnh này. Hãy thử ảnh khác.
error-image_unsupported = Chọn ảnh JPEG hoặc PNG.
