error-above_daily_limit_usd = Você pode comprar até { $maximum } USD por dia.
error-plan_card_removed = O cartão deste plano foi removido. Escolha outro para retomá-lo.
error-too_many_plans = Você pode ter até { $maximum } compras recorrentes. Exclua uma primeiro.

notification-recurring_bought-title = Você comprou { $name }
notification-recurring_bought-body = Sua compra recorrente de { $amount } USD adicionou { $coins } { $symbol } à carteira.
notification-recurring_failed-title = Sua compra recorrente falhou
notification-recurring_failed-body =
    { $reason ->
        [card_declined] Seu cartão foi recusado e não conseguimos comprar { $amount } USD em { $name }. Tentaremos de novo amanhã.
       *[other] Não conseguimos comprar { $amount } USD em { $name }. Tentaremos de novo amanhã.
    }
notification-recurring_paused-title = Sua compra recorrente foi pausada
notification-recurring_paused-body =
    { $reason ->
        [card_declined] Sua compra de { $amount } USD em { $name } falhou três vezes seguidas. Confira o cartão e retome-a no app.
       *[other] Sua compra de { $amount } USD em { $name } falhou três vezes seguidas. Você pode retomá-la no app.
    }
