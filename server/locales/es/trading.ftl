error-order_not_cancellable = Esta orden ya no se puede cancelar.
error-order_too_small = La orden debe valer al menos { $minimum } USD.
error-price_off_tick = Introduce un precio en múltiplos de { $step }.
error-price_out_of_range = Introduce un precio de { $minimum } a { $maximum } USD.
error-quantity_off_lot = Introduce una cantidad en múltiplos de { $step }.
error-stop_price_too_high = El precio stop de una venta debe ser menor que el precio actual de { $price } USD.
error-stop_price_too_low = El precio stop de una compra debe ser mayor que el precio actual de { $price } USD.
error-too_many_api_keys = Alcanzaste el límite de { $maximum } claves API. Revoca una primero.
error-too_many_open_orders = Alcanzaste el límite de { $maximum } órdenes abiertas en este mercado. Cancela una primero.
error-trading_busy = Hay mucha actividad en este momento. Reinténtalo en breve.

mail-api_key_created-subject = Nueva clave API en tu cuenta de Sterna
mail-api_key_created-body =
    Se creó la clave API “{ $name }” en tu cuenta de Sterna. No puede retirar fondos.

    Si no fuiste tú, revoca la clave en la app y cambia tu contraseña.
