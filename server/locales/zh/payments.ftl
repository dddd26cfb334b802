error-blocked_by_allowlist = 白名单开启期间，无法与他人交易 NFT，也无法查看卡号。您可以在“安全”中关闭白名单，24 小时后生效。
error-card_saved_recently = 白名单已开启，该卡为新卡，{ $hours } 小时后可提现至该卡。
error-above_maximum_usd = 单笔最多可充值 { $maximum } USD。
error-amount_buys_nothing = 金额太小，无法买入该币种。
error-below_minimum_usd = 最低金额为 { $minimum } USD。
error-card_not_saved = 银行卡未保存，请重新输入。
error-daily_limit_exceeded = 已超出每日限额。今日还可交易 { $remainder } USD。
error-payment_provider_unavailable = 无法连接支付服务商，请重试。
error-quote_expired = 报价已过期，请刷新获取新报价。
error-quote_used = 您已确认过该订单。
error-too_many_cards = 最多可保存 { $maximum } 张银行卡，请先移除一张。

notification-charge_failed-title = 支付未成功
notification-charge_failed-body = 您使用 { $card } 支付的 { $amount } USD 未成功。如已扣款，我们会退款。
notification-charge_refunded-title = 款项已退回
notification-charge_refunded-body = 已将 { $amount } USD 退回 { $card }。
notification-charge_succeeded-title = 支付成功
notification-charge_succeeded-body = 您已使用 { $card } 成功支付 { $amount } USD。
notification-payout_failed-title = 提现未成功
notification-payout_failed-body = 未能将 { $amount } USD 转入 { $card }，款项已退回现金余额。
notification-payout_succeeded-title = 提现成功
notification-payout_succeeded-body = 已将 { $amount } USD 转入 { $card }。

mail-allowlist_card_added-subject = 您的账户新增了一张银行卡
mail-allowlist_card_added-body =
    银行卡 { $card } 已添加到您的 Sterna 账户。

    24 小时后该卡即可接收您账户的资金。如非本人添加，请移除该卡、修改密码并联系客服。
mail-card_added-subject = 您的账户新增了一张银行卡
mail-card_added-body =
    银行卡 { $card } 已添加到您的 Sterna 账户。

    如非本人添加，请立即修改密码以暂停提现，然后移除该卡并联系客服。
