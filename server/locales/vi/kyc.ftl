error-date_of_birth_invalid = Ngày sinh không hợp lệ. Hãy kiểm tra lại.
error-kyc_already_approved = Danh tính của bạn đã được xác minh.
error-kyc_already_pending = Chúng tôi đang kiểm tra danh tính của bạn.
error-kyc_already_reviewed = Hồ sơ xác minh này đã được duyệt xong.
error-kyc_own_submission = Hồ sơ của bạn phải do quản trị viên khác duyệt.
error-legal_name_invalid = Nhập họ tên đầy đủ như trên giấy tờ.
error-too_young = Bạn phải đủ { $age } tuổi để dùng Sterna.

notification-kyc_approved-title = Bạn đã được xác minh
notification-kyc_approved-body = Danh tính đã được xác nhận. Giờ bạn có thể mua, bán và gửi crypto.
notification-kyc_rejected-title = Không thể xác minh danh tính của bạn
notification-kyc_rejected-body = Bạn có thể thử lại trong ứng dụng. Lý do: { $reason }
