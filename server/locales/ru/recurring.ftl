error-above_daily_limit_usd = За день можно купить не более чем на { $maximum } USD.
error-plan_card_removed = Карта этой автопокупки удалена. Выберите другую, чтобы возобновить.
error-too_many_plans = Достигнут лимит автопокупок: { $maximum }. Сначала удалите одну.

notification-recurring_bought-title = Вы купили { $name }
notification-recurring_bought-body = Автопокупка на { $amount } USD добавила в кошелёк { $coins } { $symbol }.
notification-recurring_failed-title = Автопокупка не прошла
notification-recurring_failed-body =
    { $reason ->
        [card_declined] Карта отклонена, и купить { $name } на { $amount } USD не удалось. Повторим завтра.
       *[other] Не удалось купить { $name } на { $amount } USD. Повторим завтра.
    }
notification-recurring_paused-title = Автопокупка приостановлена
notification-recurring_paused-body =
    { $reason ->
        [card_declined] Покупка { $name } на { $amount } USD не прошла три раза подряд. Проверьте карту и возобновите её в приложении.
       *[other] Покупка { $name } на { $amount } USD не прошла три раза подряд. Возобновить её можно в приложении.
    }
