error-amount_not_positive = 请输入大于 0 的金额。
error-amount_too_large = 金额过大。
error-amount_too_precise =
    { $decimals ->
        [0] 请输入整数。
       *[other] 最多 { $decimals } 位小数。
    }
error-forbidden = 您没有访问权限。
error-idempotency_key_reused = 该请求已用不同的内容提交过，请重新开始。
error-insufficient_funds = 可用 { $symbol } 不足。
error-insufficient_liquidity = 当前 { $symbol } 流动性不足，请尝试更小的金额。
error-internal_error = 系统出错，请重试。
error-invalid_date_range = 开始日期必须早于结束日期。
error-invalid_request = 部分信息缺失或无效。
error-not_found = 未找到相关内容。
error-not_ready = Sterna 当前繁忙，请稍后重试。
error-price_stale = 暂时没有最新价格，请稍后重试。
error-provider_not_configured = 该功能暂未开放。
error-rate_limited = 操作过于频繁，请稍后重试。
error-request_too_large = 内容过大，无法发送。
error-text_empty = 请填写所有必填项。
error-text_invalid = 文本包含不支持的字符。
error-text_too_long = 文本过长，最多 { $maximum } 个字符。
error-trading_halted = { $symbol } 交易已暂停。
error-unknown_asset = Sterna 未上线该币种。
