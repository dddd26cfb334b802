error-chat_already_claimed = Otro agente ya tomó este chat.
error-chat_closed = Este chat está cerrado.
error-chat_not_claimed = Toma este chat antes de actuar.
error-chat_message_empty = Escribe un mensaje o adjunta una imagen.

notification-support_reply-title = Soporte respondió
notification-support_reply-body = Abre el chat de soporte en Sterna para leer la respuesta.
