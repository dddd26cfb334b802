error-amount_not_positive = Nhập số lớn hơn 0.
error-amount_too_large = Số tiền quá lớn.
error-amount_too_precise =
    { $decimals ->
        [0] Nhập số nguyên.
       *[other] Dùng tối đa { $decimals } chữ số thập phân.
    }
error-forbidden = Bạn không có quyền truy cập.
error-idempotency_key_reused = Yêu cầu này đã được gửi với thông tin khác. Vui lòng bắt đầu lại.
error-insufficient_funds = Bạn không có đủ { $symbol } khả dụng.
error-insufficient_liquidity = Hiện chúng tôi không đáp ứng được lượng { $symbol } này. Hãy thử số nhỏ hơn.
error-internal_error = Hệ thống gặp sự cố. Vui lòng thử lại.
error-invalid_date_range = Ngày bắt đầu phải trước ngày kết thúc.
error-invalid_request = Một số thông tin bị thiếu hoặc không hợp lệ.
error-not_found = Không tìm thấy nội dung này.
error-not_ready = Sterna đang bận. Vui lòng thử lại sau giây lát.
error-price_stale = Hiện chưa có giá mới nhất. Vui lòng thử lại sau giây lát.
error-provider_not_configured = Tính năng này chưa khả dụng.
error-rate_limited = Bạn đã thử quá nhiều lần. Hãy đợi một lát rồi thử lại.
error-request_too_large = Nội dung quá lớn, không thể gửi.
error-text_empty = Điền tất cả các trường bắt buộc.
error-text_invalid = Văn bản có ký tự không được chấp nhận.
error-text_too_long = Văn bản quá dài. Giới hạn là { $maximum } ký tự.
error-trading_halted = Giao dịch { $symbol } đang tạm dừng.
error-unknown_asset = Coin này chưa niêm yết trên Sterna.
