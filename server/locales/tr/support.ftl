error-chat_already_claimed = Bu sohbeti başka bir temsilci aldı.
error-chat_closed = Bu sohbet kapatıldı.
error-chat_not_claimed = İşlem yapmadan önce sohbeti üstlenin.
error-chat_message_empty = Bir mesaj yazın veya görsel ekleyin.

notification-support_reply-title = Destek yanıt verdi
notification-support_reply-body = Yanıtı okumak için Sterna’da destek sohbetini açın.
