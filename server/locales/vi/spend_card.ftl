error-card_event_conflict = Khoản thanh toán thẻ này đã được báo với thông tin khác.
error-card_exists = Bạn đã có Thẻ Sterna.
error-card_issuer_unavailable = Không thể kết nối với đơn vị phát hành thẻ. Vui lòng thử lại.
error-card_not_issued = Bạn chưa có Thẻ Sterna đang hoạt động.
error-card_not_offered = Thẻ Sterna chưa có ở quốc gia của bạn.
error-refund_exceeds_spend = Số tiền hoàn lớn hơn số đã trả.
error-signature_expired = Yêu cầu này đã quá cũ.
error-signature_invalid = Yêu cầu này không được ký đúng.

notification-card_issued-title = Thẻ Sterna của bạn đã sẵn sàng
notification-card_issued-body = Thẻ có số cuối { $last4 } đã có thể sử dụng.
notification-card_application_declined-title = Không thể phát hành Thẻ Sterna
notification-card_application_declined-body = Đơn vị phát hành không duyệt đăng ký của bạn. Bạn có thể đăng ký lại.
notification-card_spend_approved-title = Đã trả { $amount } USD tại { $merchant }
notification-card_spend_approved-body = Thẻ Sterna của bạn đã dùng { $coins } { $symbol }.
notification-card_spend_declined-title = Bị từ chối: { $amount } USD tại { $merchant }
notification-card_spend_declined-body =
    { $reason ->
        [card_frozen] Thẻ Sterna đang bị khóa. Hãy mở khóa để thanh toán.
        [account_frozen] Tài khoản đã bị đóng băng. Vui lòng liên hệ hỗ trợ.
        [insufficient_funds] Bạn không có đủ { $symbol } khả dụng.
        [price_stale] Không có giá mới nhất của { $symbol }. Vui lòng thử lại sau giây lát.
        [trading_halted] Giao dịch { $symbol } đang tạm dừng. Hãy chọn coin khác cho thẻ.
        [insufficient_liquidity] Hiện không thể quy đổi lượng { $symbol } này.
        [daily_limit_exceeded] Vượt hạn mức ngày của thẻ.
       *[card_unavailable] Hiện không thể dùng Thẻ Sterna của bạn.
    }
notification-card_refund-title = Hoàn tiền từ { $merchant }
notification-card_refund-body = { $amount } USD đã vào số dư tiền mặt.
notification-card_refund_in_suspense-title = Một khoản hoàn tiền thẻ không có chủ
notification-card_refund_in_suspense-body = Tài khoản đã xóa nhận được khoản hoàn { $amount } USD. Hãy gán khoản này trong mục Transfers của bảng điều khiển.
