error-alert_already_above = { $symbol } đã bằng hoặc cao hơn giá đó. Hãy chọn giá cao hơn.
error-alert_already_below = { $symbol } đã bằng hoặc thấp hơn giá đó. Hãy chọn giá thấp hơn.
error-too_many_active_alerts = Bạn có thể bật cùng lúc { $maximum } cảnh báo. Hãy tắt bớt một cảnh báo.
error-too_many_saved_alerts = Bạn có thể lưu { $maximum } cảnh báo. Hãy xóa những cảnh báo không cần nữa.

notification-alert_above-title = { $name } tăng trên { $target } USD
notification-alert_above-body = { $symbol } đã chạm { $price } USD.
notification-alert_below-title = { $name } giảm dưới { $target } USD
notification-alert_below-body = { $symbol } đã chạm { $price } USD.
