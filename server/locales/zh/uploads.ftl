error-image_dimensions_too_large = 图片像素过高，请选择不超过 { $megapixels } 百万像素的图片。
error-image_too_large = 图片过大，请选择不超过 { $megabytes } MB 的图片。
error-image_unreadable = 无法读取该图片，请换一张。
error-image_unsupported = 请选择 JPEG 或 PNG 图片。
