error-above_daily_limit_usd = 하루 최대 { $maximum } USD까지 매수할 수 있습니다.
error-plan_card_removed = 이 정기 매수의 카드가 삭제되었습니다. 재개하려면 다른 카드를 선택해 주세요.
error-too_many_plans = 정기 매수는 최대 { $maximum }개까지 만들 수 있습니다. 먼저 하나를 삭제해 주세요.

notification-recurring_bought-title = { $name } 매수 완료
notification-recurring_bought-body = { $amount } USD 정기 매수로 지갑에 { $coins } { $symbol } 입금되었습니다.
notification-recurring_failed-title = 정기 매수에 실패했습니다
notification-recurring_failed-body =
    { $reason ->
        [card_declined] 카드 승인이 거절되어 { $name } { $amount } USD어치를 매수하지 못했습니다. 내일 다시 시도합니다.
       *[other] { $name } { $amount } USD어치를 매수하지 못했습니다. 내일 다시 시도합니다.
    }
notification-recurring_paused-title = 정기 매수가 일시 중지되었습니다
notification-recurring_paused-body =
    { $reason ->
        [card_declined] { $name } { $amount } USD 매수가 세 번 연속 실패했습니다. 카드를 확인한 뒤 앱에서 재개해 주세요.
       *[other] { $name } { $amount } USD 매수가 세 번 연속 실패했습니다. 앱에서 재개할 수 있습니다.
    }
