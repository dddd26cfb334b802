error-order_not_cancellable = 더 이상 취소할 수 없는 주문입니다.
error-order_too_small = 최소 주문 금액은 { $minimum } USD입니다.
error-price_off_tick = 가격을 { $step } 단위로 입력해 주세요.
error-price_out_of_range = { $minimum }~{ $maximum } USD 사이의 가격을 입력해 주세요.
error-quantity_off_lot = 수량을 { $step } 단위로 입력해 주세요.
error-stop_price_too_high = 매도 감시가는 현재가 { $price } USD보다 낮아야 합니다.
error-stop_price_too_low = 매수 감시가는 현재가 { $price } USD보다 높아야 합니다.
error-too_many_api_keys = API 키 한도({ $maximum }개)에 도달했습니다. 먼저 하나를 폐기해 주세요.
error-too_many_open_orders = 이 마켓의 미체결 주문 한도({ $maximum }건)에 도달했습니다. 먼저 하나를 취소해 주세요.
error-trading_busy = 현재 주문이 몰리고 있습니다. 잠시 후 다시 시도해 주세요.

mail-api_key_created-subject = Sterna 계정에 새 API 키가 생성되었습니다
mail-api_key_created-body =
    Sterna 계정에 ‘{ $name }’ API 키가 생성되었습니다. 이 키로는 출금할 수 없습니다.

    본인이 아니라면 앱에서 키를 폐기하고 비밀번호를 변경하세요.
