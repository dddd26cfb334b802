error-above_daily_limit_usd = The most you can buy in a day is { $maximum } USD.
error-plan_card_removed = This plan’s card was removed. Choose another card to resume it.
error-too_many_plans = You can have up to { $maximum } recurring buys. Delete one first.

notification-recurring_bought-title = You bought { $name }
notification-recurring_bought-body = Your recurring buy of { $amount } USD added { $coins } { $symbol } to your wallet.
notification-recurring_failed-title = Your recurring buy didn’t go through
notification-recurring_failed-body =
    { $reason ->
        [card_declined] Your card was declined, so we couldn’t buy { $amount } USD of { $name }. We’ll try again tomorrow.
       *[other] We couldn’t buy { $amount } USD of { $name }. We’ll try again tomorrow.
    }
notification-recurring_paused-title = Your recurring buy is paused
notification-recurring_paused-body =
    { $reason ->
        [card_declined] Your { $amount } USD buy of { $name } failed three times in a row. Check your card, then resume it in the app.
       *[other] Your { $amount } USD buy of { $name } failed three times in a row. You can resume it in the app.
    }
