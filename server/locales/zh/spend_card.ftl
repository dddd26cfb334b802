error-card_event_conflict = 该笔刷卡消费已用不同的内容上报过。
error-card_exists = 您已有一张 Sterna 卡。
error-card_issuer_unavailable = 无法连接发卡机构，请重试。
error-card_not_issued = 您还没有已激活的 Sterna 卡。
error-card_not_offered = Sterna 卡未在您所在的国家/地区提供。
error-refund_exceeds_spend = 退款金额超过了支付金额。
error-signature_expired = 该请求已过期。
error-signature_invalid = 该请求的签名不正确。

notification-card_issued-title = 您的 Sterna 卡已开通
notification-card_issued-body = 尾号 { $last4 } 的卡片现在可以使用了。
notification-card_application_declined-title = Sterna 卡未能开通
notification-card_application_declined-body = 发卡机构未批准您的申请，您可以重新申请。
notification-card_spend_approved-title = 已在 { $merchant } 支付 { $amount } USD
notification-card_spend_approved-body = 您的 Sterna 卡使用了 { $coins } { $symbol }。
notification-card_spend_declined-title = 支付被拒：{ $merchant }，{ $amount } USD
notification-card_spend_declined-body =
    { $reason ->
        [card_frozen] 您的 Sterna 卡已冻结，解冻后才能支付。
        [account_frozen] 您的账户已冻结，请联系客服。
        [insufficient_funds] 可用 { $symbol } 不足。
        [price_stale] 暂无 { $symbol } 的最新价格，请稍后重试。
        [trading_halted] { $symbol } 交易已暂停，请为卡片选择其他币种。
        [insufficient_liquidity] 当前无法兑换这么多 { $symbol }。
        [daily_limit_exceeded] 已超出卡片的每日限额。
       *[card_unavailable] 您的 Sterna 卡暂时无法使用。
    }
notification-card_refund-title = 来自 { $merchant } 的退款
notification-card_refund-body = { $amount } USD 已存入现金余额。
notification-card_refund_in_suspense-title = 一笔卡退款没有归属账户
notification-card_refund_in_suspense-body = 已注销的账户收到一笔 { $amount } USD 的退款。请在控制台的 Transfers 页面分配。
