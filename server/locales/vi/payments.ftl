error-blocked_by_allowlist = Khi danh sách trắng đang bật, bạn không thể giao dịch NFT với người khác hoặc xem số thẻ. Bạn có thể tắt trong mục Bảo mật; việc này mất 24 giờ.
error-card_saved_recently = Danh sách trắng đang bật và đây là thẻ mới. Bạn có thể rút về thẻ sau { $hours } giờ.
error-above_maximum_usd = Mỗi lần bạn có thể nạp tối đa { $maximum } USD.
error-amount_buys_nothing = Số tiền quá nhỏ để mua coin này.
error-below_minimum_usd = Tối thiểu là { $minimum } USD.
error-card_not_saved = Thẻ chưa được lưu. Vui lòng nhập lại.
error-daily_limit_exceeded = Vượt hạn mức ngày. Hôm nay bạn còn có thể giao dịch { $remainder } USD.
error-payment_provider_unavailable = Không thể kết nối với đối tác thanh toán. Vui lòng thử lại.
error-quote_expired = Giá đã hết hạn. Hãy làm mới để lấy giá mới.
error-quote_used = Bạn đã xác nhận lệnh này rồi.
error-too_many_cards = Bạn có thể lưu tối đa { $maximum } thẻ. Hãy xóa bớt một thẻ.

notification-charge_failed-title = Thanh toán không thành công
notification-charge_failed-body = Thanh toán { $amount } USD bằng { $card } không thành công. Nếu thẻ đã bị trừ tiền, chúng tôi sẽ hoàn lại.
notification-charge_refunded-title = Đã hoàn tiền
notification-charge_refunded-body = Chúng tôi đã hoàn { $amount } USD vào { $card }.
notification-charge_succeeded-title = Thanh toán hoàn tất
notification-charge_succeeded-body = Thanh toán { $amount } USD bằng { $card } đã thành công.
notification-payout_failed-title = Rút tiền không thành công
notification-payout_failed-body = Không thể chuyển { $amount } USD vào { $card }. Tiền đã về lại số dư tiền mặt.
notification-payout_succeeded-title = Rút tiền hoàn tất
notification-payout_succeeded-body = Chúng tôi đã chuyển { $amount } USD vào { $card }.

mail-allowlist_card_added-subject = Một thẻ đã được thêm vào tài khoản của bạn
mail-allowlist_card_added-body =
    Thẻ { $card } đã được thêm vào tài khoản Sterna của bạn.

    Sau 24 giờ, thẻ này có thể nhận tiền từ tài khoản của bạn. Nếu không phải bạn thêm, hãy xóa thẻ, đổi mật khẩu và liên hệ hỗ trợ.
mail-card_added-subject = Một thẻ đã được thêm vào tài khoản của bạn
mail-card_added-body =
    Thẻ { $card } đã được thêm vào tài khoản Sterna của bạn.

    Nếu không phải bạn thêm, hãy đổi mật khẩu ngay để tạm dừng rút tiền. Sau đó xóa thẻ và liên hệ hỗ trợ.
