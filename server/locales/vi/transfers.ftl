error-address_book_full = Sổ địa chỉ đã đầy. Giới hạn là { $maximum } địa chỉ.
error-address_already_saved = Địa chỉ này đã có trong sổ địa chỉ.
error-address_checksum_invalid = Địa chỉ này bị gõ sai. Hãy sao chép lại từ người nhận.
error-address_empty = Nhập địa chỉ.
error-address_invalid = Đây không phải địa chỉ { $network } hợp lệ.
error-address_is_contract = Đây là địa chỉ hợp đồng token { $symbol }, không phải ví. Coin gửi đến đó sẽ bị mất.
error-address_is_own = Đây là địa chỉ Sterna của chính bạn.
error-address_mixed_case = Địa chỉ này lẫn chữ hoa và chữ thường. Hãy sao chép lại từ người nhận.
error-address_testnet = Đây là địa chỉ testnet. Coin thật gửi đến đó sẽ bị mất.
error-address_type_unsupported = Sterna không thể gửi an toàn đến loại địa chỉ { $network } này. Hãy xin người nhận địa chỉ ví tiêu chuẩn.
error-address_unspendable = Địa chỉ này không có chủ. Coin gửi đến đó sẽ bị mất.
error-address_wrong_network = Địa chỉ này thuộc { $addressNetwork } nhưng bạn đã chọn { $network }.
error-amount_below_minimum_withdrawal = Số lượng gửi tối thiểu là { $minimum } { $symbol }.
error-approval_of_own_withdrawal = Lệnh rút của bạn phải do quản trị viên khác duyệt.
error-asset_not_on_network = { $symbol } không khả dụng trên { $network }.
error-deposit_not_in_suspense = Khoản nạp này không chờ gán chủ sở hữu.
error-memo_conflict = Địa chỉ này đã có tag { $memo }. Hãy xóa tag bạn vừa nhập.
error-memo_invalid = Memo có ký tự không được chấp nhận.
error-memo_not_supported = { $network } không dùng memo. Hãy xóa memo.
error-memo_tag_invalid = Tag đích là số nguyên từ 0 đến 4294967295.
error-memo_too_long = Memo quá dài đối với { $network }. Giới hạn là { $maximum } byte.
error-memo_unknown = Đây là địa chỉ Sterna và cần memo của người nhận. Hãy kiểm tra memo với họ.
error-network_paused = Chuyển qua { $network } đang tạm dừng. Vui lòng thử lại sau.
error-payment_request_amount_invalid = Số tiền trong yêu cầu thanh toán không hợp lệ.
error-payment_request_invalid = Mã QR hoặc liên kết này không phải yêu cầu thanh toán hợp lệ.
error-payment_request_unsupported = Yêu cầu thanh toán này dùng tính năng Sterna không hỗ trợ.
error-recipient_closed = Địa chỉ này thuộc một tài khoản Sterna đã đóng.
error-transfer_closed = Lệnh chuyển này đã bị hủy hoặc thất bại. Hãy tạo lệnh mới.
error-transfer_code_attempts_exceeded = Nhập sai mã quá nhiều lần nên lệnh chuyển đã bị hủy. Tài sản đã về lại số dư.
error-transfer_code_expired = Mã đã hết hạn nên lệnh chuyển đã bị hủy. Tài sản đã về lại số dư.
error-transfer_code_invalid = Mã không đúng. Bạn còn { $attemptsLeft } lần thử.
error-transfer_code_malformed = Nhập 6 chữ số của mã.
error-transfer_code_resend_limit = Không thể gửi thêm mã cho lệnh chuyển này. Hãy hủy và làm lại.
error-transfer_codes_locked = Nhập sai mã quá nhiều lần. Để an toàn, việc gửi tạm dừng tối đa 24 giờ.
error-transfer_not_awaiting_code = Lệnh chuyển này không cần mã nữa.
error-transfer_not_cancellable = Không thể hủy lệnh chuyển này nữa.
error-unknown_network = Sterna không hỗ trợ mạng này.
error-unknown_token = Yêu cầu thanh toán này dùng token mà Sterna không hỗ trợ trên { $network }.
error-withdrawal_not_awaiting_approval = Lệnh rút này không chờ phê duyệt.

mail-transfer_code-subject = Xác nhận gửi { $amount } { $symbol }
mail-transfer_code-body =
    Mã của bạn là { $code }

    Bạn đang gửi { $amount } { $symbol } qua { $network } đến địa chỉ:
    { $address }

    Hãy kiểm tra số lượng và toàn bộ địa chỉ trước. Lệnh chuyển không thể hoàn tác.

    Mã chỉ dùng cho lệnh chuyển này và hết hạn sau 10 phút. Sterna không bao giờ hỏi bạn mã này. Nếu không phải bạn tạo lệnh, hãy đổi mật khẩu và liên hệ hỗ trợ.
mail-transfer_code_with_memo-subject = { mail-transfer_code-subject }
mail-transfer_code_with_memo-body =
    Mã của bạn là { $code }

    Bạn đang gửi { $amount } { $symbol } qua { $network } đến địa chỉ:
    { $address }
    Memo: { $memo }

    Hãy kiểm tra số lượng, memo và toàn bộ địa chỉ trước. Lệnh chuyển không thể hoàn tác.

    Mã chỉ dùng cho lệnh chuyển này và hết hạn sau 10 phút. Sterna không bao giờ hỏi bạn mã này. Nếu không phải bạn tạo lệnh, hãy đổi mật khẩu và liên hệ hỗ trợ.

notification-deposit_credited-title = Bạn đã nhận { $amount } { $symbol }
notification-deposit_credited-body = Tài sản đã vào ví và sẵn sàng sử dụng.
notification-hot_wallet_low-title = Ví nóng { $network } cần thêm { $symbol }
notification-hot_wallet_low-body = Các lệnh rút và gom cần { $symbol } trên { $network } sẽ chờ đến khi ví nóng được nạp thêm.
notification-withdrawal_awaiting_approval-title = Một lệnh rút cần phê duyệt
notification-withdrawal_awaiting_approval-body = { $amount } { $symbol } trên { $network } đang chờ duyệt trong bảng quản trị.
notification-withdrawal_confirmed-title = Bạn đã gửi { $amount } { $symbol }
notification-withdrawal_confirmed-body = Tài sản đã đến { $address }.
notification-withdrawal_failed-title = Chưa gửi được { $symbol }
notification-withdrawal_failed-body = Không thể gửi { $amount } { $symbol } đến { $address }. Tài sản đã về lại số dư.
