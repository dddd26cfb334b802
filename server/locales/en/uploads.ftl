error-image_dimensions_too_large = That image has too many pixels. Choose one of up to { $megapixels } megapixels.
error-image_too_large = That image is too large. Choose one of up to { $megabytes } MB.
error-image_unreadable = We couldn’t read that image. Try another one.
error-image_unsupported = Choose a JPEG or PNG image.
