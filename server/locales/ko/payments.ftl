error-blocked_by_allowlist = 화이트리스트가 켜져 있는 동안에는 다른 사람과 NFT를 거래하거나 카드 번호를 볼 수 없습니다. 보안 메뉴에서 끌 수 있으며 24시간이 걸립니다.
error-card_saved_recently = 화이트리스트가 켜져 있고 새로 등록한 카드입니다. { $hours }시간 후에 출금할 수 있습니다.
error-above_maximum_usd = 한 번에 최대 { $maximum } USD까지 입금할 수 있습니다.
error-amount_buys_nothing = 금액이 너무 적어 이 코인을 매수할 수 없습니다.
error-below_minimum_usd = 최소 금액은 { $minimum } USD입니다.
error-card_not_saved = 카드가 저장되지 않았습니다. 다시 입력해 주세요.
error-daily_limit_exceeded = 일일 한도를 초과했습니다. 오늘은 { $remainder } USD까지 더 거래할 수 있습니다.
error-payment_provider_unavailable = 결제 대행사에 연결하지 못했습니다. 다시 시도해 주세요.
error-quote_expired = 가격이 만료되었습니다. 새로고침해 주세요.
error-quote_used = 이미 확정한 주문입니다.
error-too_many_cards = 카드는 최대 { $maximum }장까지 등록할 수 있습니다. 먼저 하나를 삭제해 주세요.

notification-charge_failed-title = 결제 실패
notification-charge_failed-body = { $card } 카드로 { $amount } USD를 결제하지 못했습니다. 청구된 금액이 있다면 환불해 드립니다.
notification-charge_refunded-title = 환불 완료
notification-charge_refunded-body = { $card } 카드로 { $amount } USD를 환불했습니다.
notification-charge_succeeded-title = 결제 완료
notification-charge_succeeded-body = { $card } 카드로 { $amount } USD를 결제했습니다.
notification-payout_failed-title = 출금 실패
notification-payout_failed-body = { $card } 카드로 { $amount } USD를 보내지 못했습니다. 현금 잔고로 반환되었습니다.
notification-payout_succeeded-title = 출금 완료
notification-payout_succeeded-body = { $card } 카드로 { $amount } USD를 보냈습니다.

mail-allowlist_card_added-subject = 계정에 카드가 추가되었습니다
mail-allowlist_card_added-body =
    Sterna 계정에 { $card } 카드가 추가되었습니다.

    24시간 후부터 이 카드로 출금할 수 있습니다. 직접 추가하지 않았다면 카드를 삭제하고 비밀번호를 변경한 뒤 고객센터에 문의해 주세요.
mail-card_added-subject = 계정에 카드가 추가되었습니다
mail-card_added-body =
    Sterna 계정에 { $card } 카드가 추가되었습니다.

    직접 추가하지 않았다면 지금 비밀번호를 변경해 출금을 중지하세요. 그런 다음 카드를 삭제하고 고객센터에 문의해 주세요.
