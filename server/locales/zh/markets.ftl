error-price_invalid = { $symbol } 的价格或汇率无效。
