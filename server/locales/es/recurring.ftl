error-above_daily_limit_usd = Puedes comprar hasta { $maximum } USD al día.
error-plan_card_removed = Se eliminó la tarjeta de este plan. Elige otra para reanudarlo.
error-too_many_plans = Puedes tener hasta { $maximum } compras recurrentes. Elimina una primero.

notification-recurring_bought-title = Compraste { $name }
notification-recurring_bought-body = Tu compra recurrente de { $amount } USD sumó { $coins } { $symbol } a tu billetera.
notification-recurring_failed-title = Tu compra recurrente falló
notification-recurring_failed-body =
    { $reason ->
        [card_declined] Tu tarjeta fue rechazada y no pudimos comprar { $amount } USD de { $name }. Lo reintentaremos mañana.
       *[other] No pudimos comprar { $amount } USD de { $name }. Lo reintentaremos mañana.
    }
notification-recurring_paused-title = Tu compra recurrente está en pausa
notification-recurring_paused-body =
    { $reason ->
        [card_declined] Tu compra de { $amount } USD de { $name } falló tres veces seguidas. Revisa tu tarjeta y reanúdala en la app.
       *[other] Tu compra de { $amount } USD de { $name } falló tres veces seguidas. Puedes reanudarla en la app.
    }
