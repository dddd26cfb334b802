error-chat_already_claimed = Nhân viên khác đã nhận cuộc trò chuyện này.
error-chat_closed = Cuộc trò chuyện này đã đóng.
error-chat_not_claimed = Hãy nhận cuộc trò chuyện trước khi thao tác.
error-chat_message_empty = Viết tin nhắn hoặc đính kèm ảnh.

notification-support_reply-title = Bộ phận hỗ trợ đã trả lời
notification-support_reply-body = Mở trò chuyện hỗ trợ trong Sterna để đọc câu trả lời.
