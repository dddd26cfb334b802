error-image_dimensions_too_large = A imagem tem pixels demais. Escolha uma de até { $megapixels } megapixels.
error-image_too_large = A imagem é grande demais. Escolha uma de até { $megabytes } MB.
error-image_unreadable = Não foi possível ler a imagem. Tente outra.
error-image_unsupported = Escolha uma imagem JPEG ou PNG.
