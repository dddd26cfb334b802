error-blocked_by_allowlist = Con la lista blanca activa no puedes comprar ni vender NFT a otras personas ni ver el número de tu tarjeta. Puedes desactivarla en Seguridad; tarda 24 horas.
error-card_saved_recently =
    { $hours ->
        [one] Tu lista blanca está activa y esta tarjeta es nueva. Podrás retirar a ella en { $hours } hora.
       *[other] Tu lista blanca está activa y esta tarjeta es nueva. Podrás retirar a ella en { $hours } horas.
    }
error-above_maximum_usd = Puedes depositar hasta { $maximum } USD por vez.
error-amount_buys_nothing = El monto es demasiado bajo para comprar esta moneda.
error-below_minimum_usd = El mínimo es { $minimum } USD.
error-card_not_saved = Tu tarjeta no se guardó. Introdúcela de nuevo.
error-daily_limit_exceeded = Supera tu límite diario. Hoy puedes operar { $remainder } USD más.
error-payment_provider_unavailable = No pudimos conectar con el proveedor de pagos. Reinténtalo.
error-quote_expired = Ese precio venció. Actualiza para obtener otro.
error-quote_used = Ya confirmaste esta orden.
error-too_many_cards = Puedes guardar hasta { $maximum } tarjetas. Elimina una primero.

notification-charge_failed-title = El pago no se completó
notification-charge_failed-body = Tu pago de { $amount } USD con { $card } falló. Si se cobró a tu tarjeta, te lo reembolsaremos.
notification-charge_refunded-title = Pago reembolsado
notification-charge_refunded-body = Reembolsamos { $amount } USD a { $card }.
notification-charge_succeeded-title = Pago completado
notification-charge_succeeded-body = Tu pago de { $amount } USD con { $card } se completó.
notification-payout_failed-title = El retiro no se completó
notification-payout_failed-body = No pudimos enviar { $amount } USD a { $card }. El dinero volvió a tu saldo en efectivo.
notification-payout_succeeded-title = Retiro completado
notification-payout_succeeded-body = Enviamos { $amount } USD a { $card }.

mail-allowlist_card_added-subject = Se añadió una tarjeta a tu cuenta
mail-allowlist_card_added-body =
    Se añadió la tarjeta { $card } a tu cuenta de Sterna.

    Podrá recibir fondos de tu cuenta en 24 horas. Si no la añadiste tú, elimínala, cambia tu contraseña y contacta con soporte.
mail-card_added-subject = Se añadió una tarjeta a tu cuenta
mail-card_added-body =
    Se añadió la tarjeta { $card } a tu cuenta de Sterna.

    Si no la añadiste tú, cambia ahora tu contraseña para pausar los retiros. Después, elimina la tarjeta y contacta con soporte.
