error-image_dimensions_too_large = Слишком высокое разрешение. Выберите изображение до { $megapixels } Мп.
error-image_too_large = Изображение слишком большое. Выберите файл до { $megabytes } МБ.
error-image_unreadable = Не удалось прочитать изображение. Выберите другое.
error-image_unsupported = Выберите изображение JPEG или PNG.
