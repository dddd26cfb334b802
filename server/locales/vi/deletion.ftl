error-account_not_empty = Tài khoản vẫn còn tài sản, NFT hoặc giao dịch đang xử lý.
error-balance_not_donatable = Số dư { $symbol } của bạn đã thay đổi, hoặc có thể bán hay gửi. Hãy kiểm tra lại.

mail-account_deleted-subject = Tài khoản Sterna của bạn đã được xóa
mail-account_deleted-body =
    Chúng tôi đã xóa tài khoản Sterna của bạn. Hãy ngừng dùng các địa chỉ nạp: coin gửi đến đó sẽ không đến tay bạn nữa.

    Chúng tôi giữ hồ sơ xác minh, lịch sử giao dịch và trò chuyện hỗ trợ theo quy định lưu trữ tài chính. Bạn có thể tạo tài khoản mới bằng email này bất cứ lúc nào.
mail-donation_made-subject = Bạn đã tặng cho quỹ bảo vệ
mail-donation_made-body =
    Tài sản hoặc NFT trong tài khoản Sterna của bạn đã được tặng cho quỹ bảo vệ. Xem chi tiết trong Hoạt động.

    Nếu không phải bạn, hãy đổi mật khẩu và liên hệ hỗ trợ.
