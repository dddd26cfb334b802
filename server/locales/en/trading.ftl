error-order_not_cancellable = This order can no longer be cancelled.
error-order_too_small = An order must be worth at least { $minimum } USD.
error-price_off_tick = Enter a price in steps of { $step }.
error-price_out_of_range = Enter a price from { $minimum } to { $maximum } USD.
error-quantity_off_lot = Enter an amount in steps of { $step }.
error-stop_price_too_high = The stop price of a sell must be below the current price of { $price } USD.
error-stop_price_too_low = The stop price of a buy must be above the current price of { $price } USD.
error-too_many_api_keys = You’ve reached the limit of { $maximum } API keys. Revoke one first.
error-too_many_open_orders = You’ve reached the limit of { $maximum } open orders in this market. Cancel one first.
error-trading_busy = Trading is very busy right now. Please try again in a moment.

mail-api_key_created-subject = A new API key on your Sterna account
mail-api_key_created-body =
    The API key “{ $name }” was created on your Sterna account. It can’t withdraw funds.

    If this wasn’t you, revoke the key in the app and change your password.
