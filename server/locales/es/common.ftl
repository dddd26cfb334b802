error-amount_not_positive = Introduce un monto mayor que cero.
error-amount_too_large = El monto es demasiado alto.
error-amount_too_precise =
    { $decimals ->
        [0] Introduce un número entero.
        [one] Usa como máximo { $decimals } decimal.
       *[other] Usa como máximo { $decimals } decimales.
    }
error-forbidden = No tienes acceso a esto.
error-idempotency_key_reused = Esta solicitud ya se envió con otros datos. Empieza de nuevo.
error-insufficient_funds = No tienes suficiente { $symbol } disponible.
error-insufficient_liquidity = Ahora no podemos cubrir esa cantidad de { $symbol }. Prueba un monto menor.
error-internal_error = Algo falló de nuestro lado. Reinténtalo.
error-invalid_date_range = La fecha inicial debe ser anterior a la final.
error-invalid_request = Faltan algunos datos o no son válidos.
error-not_found = No pudimos encontrarlo.
error-not_ready = Sterna está saturada ahora. Reinténtalo en breve.
error-price_stale = Ahora no tenemos un precio actual. Reinténtalo en breve.
error-provider_not_configured = Esta función aún no está disponible.
error-rate_limited = Demasiados intentos. Espera un momento y reinténtalo.
error-request_too_large = Es demasiado grande para enviarlo.
error-text_empty = Completa todos los campos obligatorios.
error-text_invalid = El texto tiene caracteres no admitidos.
error-text_too_long = El texto es demasiado largo. Límite de caracteres: { $maximum }.
error-trading_halted = Las operaciones con { $symbol } están en pausa.
error-unknown_asset = Esa moneda no está listada en Sterna.
