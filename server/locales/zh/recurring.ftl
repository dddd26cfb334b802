error-above_daily_limit_usd = 每日最多可买入 { $maximum } USD。
error-plan_card_removed = 该计划的银行卡已移除，请另选一张卡以恢复。
error-too_many_plans = 最多可创建 { $maximum } 个定投，请先删除一个。

notification-recurring_bought-title = 已买入 { $name }
notification-recurring_bought-body = 本期定投 { $amount } USD，{ $coins } { $symbol } 已存入您的钱包。
notification-recurring_failed-title = 本期定投未成功
notification-recurring_failed-body =
    { $reason ->
        [card_declined] 银行卡被拒，未能买入 { $amount } USD 的 { $name }。我们将在明天重试。
       *[other] 未能买入 { $amount } USD 的 { $name }。我们将在明天重试。
    }
notification-recurring_paused-title = 您的定投已暂停
notification-recurring_paused-body =
    { $reason ->
        [card_declined] 您 { $amount } USD 的 { $name } 定投连续三次失败。请检查银行卡，然后在应用中恢复。
       *[other] 您 { $amount } USD 的 { $name } 定投连续三次失败，可在应用中恢复。
    }
