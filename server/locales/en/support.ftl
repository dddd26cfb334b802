error-chat_already_claimed = Another agent has already taken this chat.
error-chat_closed = This chat is closed.
error-chat_not_claimed = Take this chat before you act on it.
error-chat_message_empty = Write a message or attach an image.

notification-support_reply-title = Support replied
notification-support_reply-body = Open the support chat in Sterna to read the reply.
