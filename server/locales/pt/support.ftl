error-chat_already_claimed = Outro atendente já assumiu este chat.
error-chat_closed = Este chat foi encerrado.
error-chat_not_claimed = Assuma este chat antes de agir.
error-chat_message_empty = Escreva uma mensagem ou anexe uma imagem.

notification-support_reply-title = O suporte respondeu
notification-support_reply-body = Abra o chat de suporte na Sterna para ler a resposta.
