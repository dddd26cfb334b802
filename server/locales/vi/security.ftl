error-address_allowlisted_recently = Danh sách trắng đang bật và đây là địa chỉ mới. Bạn có thể gửi sau { $hours } giờ.
error-address_not_allowlisted = Danh sách trắng đang bật. Hãy lưu địa chỉ này vào sổ địa chỉ, sau 24 giờ bạn có thể gửi.
error-code_recently_sent = Chúng tôi vừa gửi mã. Bạn có thể yêu cầu mã khác sau một phút.
error-email_code_invalid = Mã không đúng hoặc đã hết hạn. Hãy dùng mã trong email mới nhất.
error-email_code_malformed = Nhập 6 chữ số trong email của chúng tôi.
error-email_not_confirmed = Hãy xác nhận email trước khi gửi.
error-password_unchanged = Chọn mật khẩu khác với mật khẩu hiện tại.
error-reauthentication_required = Hãy xác nhận mật khẩu để tiếp tục.
error-too_many_codes = Nhập sai mã quá nhiều lần. Hãy thử lại sau { $minutes } phút.
error-totp_invalid = Mã không đúng. Hãy kiểm tra và thử lại.
error-totp_required = Nhập mã từ ứng dụng xác thực.
error-totp_used = Mã này đã được dùng. Hãy chờ mã tiếp theo trong ứng dụng xác thực.
error-two_factor_already_enabled = Xác thực 2 lớp đã được bật.
error-two_factor_not_set_up = Chưa thiết lập xác thực 2 lớp.
error-withdrawals_paused = Sau thay đổi bảo mật, việc gửi, rút tiền, mua bán NFT, quyên tặng và xem số thẻ còn tạm dừng thêm { $hours } giờ.
error-wrong_password = Mật khẩu không đúng.

unknown-device = Thiết bị không xác định

mail-allowlist_address_added-subject = Một địa chỉ đã được thêm vào danh sách trắng
mail-allowlist_address_added-body =
    Địa chỉ { $network } này đã được thêm vào sổ địa chỉ của bạn:
    { $address }

    Sau 24 giờ, địa chỉ này có thể nhận tài sản từ tài khoản của bạn. Nếu không phải bạn thêm, hãy xóa địa chỉ, đổi mật khẩu và liên hệ hỗ trợ.
mail-allowlist_disabled-subject = Danh sách trắng sẽ tắt sau 24 giờ
mail-allowlist_disabled-body =
    Sau 24 giờ, tài khoản Sterna của bạn có thể gửi đến mọi địa chỉ.

    Nếu không phải bạn yêu cầu, hãy bật lại danh sách trắng trong mục Bảo mật, đổi mật khẩu và liên hệ hỗ trợ.
mail-confirm_email-subject = Xác nhận địa chỉ email
mail-confirm_email-body =
    Mã của bạn là { $code }

    Nhập mã vào ứng dụng Sterna để xác nhận email. Mã hết hạn sau 15 phút.

    Nếu không có tài khoản Sterna, bạn có thể bỏ qua email này.
mail-new_device-subject = Có lượt đăng nhập mới vào tài khoản Sterna
mail-new_device-body =
    Tài khoản của bạn vừa được đăng nhập trên thiết bị mới.

    Thiết bị: { $device }
    Địa chỉ IP: { $ipAddress }
    Thời gian: { $time }

    Nếu không phải bạn, hãy đổi mật khẩu ngay. Thiết bị đó sẽ bị đăng xuất và việc rút tiền sẽ tạm dừng.
mail-password_changed-subject = Mật khẩu Sterna của bạn đã được đổi
mail-password_changed-body =
    Mật khẩu của bạn đã được đổi. Các thiết bị khác đã bị đăng xuất, khóa API đã bị thu hồi và các lệnh gửi chưa đi đã bị hủy. Việc gửi, rút tiền, mua bán NFT, quyên tặng và xem số thẻ tạm dừng trong 24 giờ.

    Nếu không phải bạn, hãy đặt lại mật khẩu từ màn hình đăng nhập và liên hệ hỗ trợ.
mail-recovery_code_used-subject = Một mã khôi phục đã được dùng
mail-recovery_code_used-body =
    Một mã khôi phục Sterna của bạn đã được dùng và không còn hiệu lực.

    Nếu không phải bạn, hãy đổi mật khẩu, tạo mã khôi phục mới và liên hệ hỗ trợ.
mail-reset_password-subject = Đặt lại mật khẩu Sterna
mail-reset_password-body =
    Mã của bạn là { $code }

    Nhập mã vào ứng dụng Sterna để chọn mật khẩu mới. Mã hết hạn sau 15 phút. Sterna không bao giờ hỏi bạn mã này.

    Nếu không phải bạn yêu cầu, hãy bỏ qua email này. Mật khẩu của bạn không đổi.
mail-set_up_two_factor-subject = Thiết lập xác thực 2 lớp
mail-set_up_two_factor-body =
    Mã của bạn là { $code }

    Nhập mã vào ứng dụng Sterna để liên kết ứng dụng xác thực. Mã hết hạn sau 15 phút. Sterna không bao giờ hỏi bạn mã này.

    Nếu không phải bạn yêu cầu, có thể người khác đang đăng nhập tài khoản của bạn. Hãy đổi mật khẩu ngay.
mail-two_factor_disabled-subject = Đã tắt xác thực 2 lớp
mail-two_factor_disabled-body =
    Xác thực 2 lớp của tài khoản Sterna đã bị tắt. Các lệnh gửi chưa đi đã bị hủy. Việc gửi, rút tiền, mua bán NFT, quyên tặng và xem số thẻ tạm dừng trong 24 giờ.

    Nếu không phải bạn, hãy đổi mật khẩu và liên hệ hỗ trợ.
mail-two_factor_enabled-subject = Đã bật xác thực 2 lớp
mail-two_factor_enabled-body =
    Từ giờ, việc đăng nhập và gửi cần mã từ ứng dụng xác thực. Các thiết bị khác đã bị đăng xuất.

    Nếu không phải bạn, hãy liên hệ hỗ trợ ngay.
mail-two_factor_reset-subject = Bộ phận hỗ trợ đã đặt lại xác thực 2 lớp của bạn
mail-two_factor_reset-body =
    Bộ phận hỗ trợ Sterna đã tắt xác thực 2 lớp cho tài khoản của bạn. Các thiết bị đã bị đăng xuất, khóa API đã bị thu hồi và các lệnh gửi chưa đi đã bị hủy. Việc gửi, rút tiền, mua bán NFT, quyên tặng và xem số thẻ tạm dừng trong 24 giờ.

    Hãy đăng nhập bằng mật khẩu, rồi thiết lập lại xác thực 2 lớp trong mục Bảo mật.

    Nếu bạn không yêu cầu việc này, hãy đặt lại mật khẩu ngay từ màn hình đăng nhập và liên hệ hỗ trợ.
