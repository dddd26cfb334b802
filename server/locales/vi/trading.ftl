error-order_not_cancellable = Không thể hủy lệnh này nữa.
error-order_too_small = Giá trị lệnh tối thiểu là { $minimum } USD.
error-price_off_tick = Nhập giá theo bước { $step }.
error-price_out_of_range = Nhập giá từ { $minimum } đến { $maximum } USD.
error-quantity_off_lot = Nhập số lượng theo bước { $step }.
error-stop_price_too_high = Giá dừng của lệnh bán phải thấp hơn giá hiện tại { $price } USD.
error-stop_price_too_low = Giá dừng của lệnh mua phải cao hơn giá hiện tại { $price } USD.
error-too_many_api_keys = Bạn đã đạt giới hạn { $maximum } khóa API. Hãy thu hồi bớt một khóa.
error-too_many_open_orders = Bạn đã đạt giới hạn { $maximum } lệnh mở trên thị trường này. Hãy hủy bớt một lệnh.
error-trading_busy = Hệ thống giao dịch đang rất bận. Vui lòng thử lại sau giây lát.

mail-api_key_created-subject = Khóa API mới trên tài khoản Sterna
mail-api_key_created-body =
    Khóa API “{ $name }” đã được tạo trên tài khoản Sterna của bạn. Khóa này không thể rút tài sản.

    Nếu không phải bạn, hãy thu hồi khóa trong ứng dụng và đổi mật khẩu.
