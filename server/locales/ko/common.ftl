error-amount_not_positive = 0보다 큰 금액을 입력해 주세요.
error-amount_too_large = 금액이 너무 큽니다.
error-amount_too_precise =
    { $decimals ->
        [0] 정수를 입력해 주세요.
       *[other] 소수점 { $decimals }자리까지 입력할 수 있습니다.
    }
error-forbidden = 접근 권한이 없습니다.
error-idempotency_key_reused = 이미 다른 내용으로 전송된 요청입니다. 처음부터 다시 진행해 주세요.
error-insufficient_funds = 사용 가능한 { $symbol } 잔고가 부족합니다.
error-insufficient_liquidity = 현재 { $symbol } 유동성이 부족합니다. 더 적은 금액으로 시도해 주세요.
error-internal_error = 서비스에 문제가 발생했습니다. 다시 시도해 주세요.
error-invalid_date_range = 시작일은 종료일보다 앞서야 합니다.
error-invalid_request = 일부 정보가 누락되었거나 올바르지 않습니다.
error-not_found = 요청한 항목을 찾을 수 없습니다.
error-not_ready = 현재 접속이 많습니다. 잠시 후 다시 시도해 주세요.
error-price_stale = 현재 시세를 확인할 수 없습니다. 잠시 후 다시 시도해 주세요.
error-provider_not_configured = 아직 이용할 수 없는 기능입니다.
error-rate_limited = 시도 횟수가 너무 많습니다. 잠시 후 다시 시도해 주세요.
error-request_too_large = 용량이 너무 커서 보낼 수 없습니다.
error-text_empty = 필수 항목을 모두 입력해 주세요.
error-text_invalid = 사용할 수 없는 문자가 포함되어 있습니다.
error-text_too_long = 내용이 너무 깁니다. 최대 { $maximum }자까지 입력할 수 있습니다.
error-trading_halted = { $symbol } 거래가 일시 중단되었습니다.
error-unknown_asset = Sterna에 상장되지 않은 코인입니다.
