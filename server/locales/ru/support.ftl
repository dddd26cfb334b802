error-chat_already_claimed = Этот чат уже взял другой оператор.
error-chat_closed = Этот чат закрыт.
error-chat_not_claimed = Сначала возьмите этот чат.
error-chat_message_empty = Напишите сообщение или прикрепите изображение.

notification-support_reply-title = Поддержка ответила
notification-support_reply-body = Откройте чат поддержки в Sterna, чтобы прочитать ответ.
