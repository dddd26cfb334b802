error-image_dimensions_too_large = Görselin çözünürlüğü çok yüksek. En fazla { $megapixels } megapiksel olan bir görsel seçin.
error-image_too_large = Görsel çok büyük. En fazla { $megabytes } MB olan bir görsel seçin.
error-image_unreadable = Görsel okunamadı. Başka bir tane deneyin.
error-image_unsupported = JPEG veya PNG görsel seçin.
