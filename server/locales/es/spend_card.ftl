error-card_event_conflict = Ese pago con tarjeta ya se notificó con otros datos.
error-card_exists = Ya tienes una Tarjeta Sterna.
error-card_issuer_unavailable = No pudimos conectar con el emisor de la tarjeta. Reinténtalo.
error-card_not_issued = Aún no tienes una Tarjeta Sterna activa.
error-card_not_offered = La Tarjeta Sterna no está disponible en tu país.
error-refund_exceeds_spend = El reembolso supera lo pagado.
error-signature_expired = Esa solicitud es demasiado antigua.
error-signature_invalid = Esa solicitud no está bien firmada.

notification-card_issued-title = Tu Tarjeta Sterna está lista
notification-card_issued-body = Ya puedes usar tu tarjeta terminada en { $last4 }.
notification-card_application_declined-title = No pudimos emitir tu Tarjeta Sterna
notification-card_application_declined-body = El emisor no aprobó tu solicitud. Puedes volver a solicitarla.
notification-card_spend_approved-title = Pagaste { $amount } USD en { $merchant }
notification-card_spend_approved-body = Tu Tarjeta Sterna usó { $coins } { $symbol }.
notification-card_spend_declined-title = Rechazado: { $amount } USD en { $merchant }
notification-card_spend_declined-body =
    { $reason ->
        [card_frozen] Tu Tarjeta Sterna está congelada. Descongélala para pagar.
        [account_frozen] Tu cuenta está congelada. Contacta con soporte.
        [insufficient_funds] No tienes suficiente { $symbol } disponible.
        [price_stale] No teníamos un precio actual de { $symbol }. Reinténtalo en breve.
        [trading_halted] Las operaciones con { $symbol } están en pausa. Elige otra moneda para tu tarjeta.
        [insufficient_liquidity] Ahora no podemos convertir esa cantidad de { $symbol }.
        [daily_limit_exceeded] Supera el límite diario de tu tarjeta.
       *[card_unavailable] Ahora no puedes usar tu Tarjeta Sterna.
    }
notification-card_refund-title = Reembolso de { $merchant }
notification-card_refund-body = Sumamos { $amount } USD a tu saldo en efectivo.
notification-card_refund_in_suspense-title = Un reembolso de tarjeta no tiene titular
notification-card_refund_in_suspense-body = Llegó un reembolso de { $amount } USD para una cuenta eliminada. Asígnalo en la consola, en Transfers.
