error-price_invalid = { $symbol } 가격 또는 환율이 올바르지 않습니다.
