error-chat_already_claimed = 다른 상담원이 이미 맡은 상담입니다.
error-chat_closed = 종료된 상담입니다.
error-chat_not_claimed = 먼저 이 상담을 맡아 주세요.
error-chat_message_empty = 메시지를 입력하거나 이미지를 첨부해 주세요.

notification-support_reply-title = 고객센터 답변이 도착했습니다
notification-support_reply-body = Sterna의 상담 채팅에서 답변을 확인하세요.
