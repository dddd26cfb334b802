error-account_not_empty = Tài khoản vẫn còn tài sản, NFT hoặc giao dịch đang xử lý.
error-balance_not_small = Số dư { $symbol } của bạn đủ lớn để bán hoặc gửi.

mail-account_deleted-subject = Tài khoản Sterna của bạn đã được xóa
mail-account_deleted-body =
    Chúng tôi đã xóa tài khoản Sterna của bạn. Hãy ngừng dùng các địa chỉ nạp: coin gửi đến đó sẽ không đến tay bạn nữa.

    Chúng tôi giữ hồ sơ xác minh, lịch sử giao dịch và trò chuyện hỗ trợ theo quy định lưu trữ tài chính. Bạn có thể tạo tài khoản mới bằng email này bất cứ lúc nào.
