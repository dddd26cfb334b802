error-chat_already_claimed = 该会话已由其他客服接入。
error-chat_closed = 该会话已结束。
error-chat_not_claimed = 请先接入该会话再操作。
error-chat_message_empty = 请输入消息或添加图片。

notification-support_reply-title = 客服已回复
notification-support_reply-body = 请在 Sterna 中打开客服会话查看回复。
