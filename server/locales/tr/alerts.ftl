error-alert_already_above = { $symbol } zaten bu fiyatta veya üzerinde. Daha yüksek bir fiyat seçin.
error-alert_already_below = { $symbol } zaten bu fiyatta veya altında. Daha düşük bir fiyat seçin.
error-too_many_active_alerts = Aynı anda { $maximum } alarm açık olabilir. Önce birini kapatın.
error-too_many_saved_alerts = En fazla { $maximum } alarm saklayabilirsiniz. Gerekmeyenleri silin.

notification-alert_above-title = { $name }, { $target } USD üzerine çıktı
notification-alert_above-body = { $symbol }, { $price } USD seviyesine ulaştı.
notification-alert_below-title = { $name }, { $target } USD altına indi
notification-alert_below-body = { $symbol }, { $price } USD seviyesine ulaştı.
