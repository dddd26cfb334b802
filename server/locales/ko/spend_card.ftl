error-card_event_conflict = 이미 다른 내용으로 통보된 카드 결제입니다.
error-card_exists = 이미 Sterna 카드가 있습니다.
error-card_issuer_unavailable = 카드 발급사에 연결하지 못했습니다. 다시 시도해 주세요.
error-card_not_issued = 아직 사용 가능한 Sterna 카드가 없습니다.
error-card_not_offered = 거주 국가에서는 Sterna 카드를 이용할 수 없습니다.
error-refund_exceeds_spend = 환불 금액이 결제 금액보다 큽니다.
error-signature_expired = 너무 오래된 요청입니다.
error-signature_invalid = 요청 서명이 올바르지 않습니다.

notification-card_issued-title = Sterna 카드가 발급되었습니다
notification-card_issued-body = 끝자리 { $last4 } 카드를 지금부터 사용할 수 있습니다.
notification-card_application_declined-title = Sterna 카드를 발급하지 못했습니다
notification-card_application_declined-body = 카드 발급사가 신청을 승인하지 않았습니다. 다시 신청할 수 있습니다.
notification-card_spend_approved-title = { $merchant }에서 { $amount } USD 결제
notification-card_spend_approved-body = Sterna 카드 사용 수량은 { $coins } { $symbol }입니다.
notification-card_spend_declined-title = 승인 거절: { $merchant } { $amount } USD
notification-card_spend_declined-body =
    { $reason ->
        [card_frozen] Sterna 카드가 정지되어 있습니다. 결제하려면 정지를 해제하세요.
        [account_frozen] 계정이 동결되었습니다. 고객센터에 문의해 주세요.
        [insufficient_funds] 사용 가능한 { $symbol } 잔고가 부족합니다.
        [price_stale] { $symbol } 현재 시세를 확인할 수 없었습니다. 잠시 후 다시 시도해 주세요.
        [trading_halted] { $symbol } 거래가 일시 중단되었습니다. 카드 결제 코인을 바꿔 주세요.
        [insufficient_liquidity] 지금은 그만큼의 { $symbol } 환전이 어렵습니다.
        [daily_limit_exceeded] 카드 일일 한도를 초과했습니다.
       *[card_unavailable] 지금은 Sterna 카드를 사용할 수 없습니다.
    }
notification-card_refund-title = { $merchant } 환불
notification-card_refund-body = 현금 잔고에 { $amount } USD가 입금되었습니다.
notification-card_refund_in_suspense-title = 소유자가 없는 카드 환불이 있습니다
notification-card_refund_in_suspense-body = 삭제된 계정으로 { $amount } USD가 환불되었습니다. 콘솔의 Transfers에서 배정해 주세요.
