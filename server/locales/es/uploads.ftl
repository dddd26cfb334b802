error-image_dimensions_too_large = La imagen tiene demasiados píxeles. Elige una de hasta { $megapixels } megapíxeles.
error-image_too_large = La imagen es demasiado grande. Elige una de hasta { $megabytes } MB.
error-image_unreadable = No pudimos leer esa imagen. Prueba con otra.
error-image_unsupported = Elige una imagen JPEG o PNG.
