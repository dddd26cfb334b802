error-amount_not_positive = Enter an amount above zero.
error-amount_too_large = That amount is too large.
error-amount_too_precise =
    { $decimals ->
        [0] Enter a whole number.
        [one] Use at most { $decimals } decimal place.
       *[other] Use at most { $decimals } decimal places.
    }
error-forbidden = You don’t have access to this.
error-idempotency_key_reused = This request was already sent with different details. Please start again.
error-insufficient_funds = You don’t have enough { $symbol } available.
error-insufficient_liquidity = We can’t cover that much { $symbol } right now. Try a smaller amount.
error-internal_error = Something went wrong on our side. Please try again.
error-invalid_date_range = The start date must be before the end date.
error-invalid_request = Some of the details are missing or not valid.
error-not_found = We couldn’t find that.
error-not_ready = Sterna is busy right now. Please try again shortly.
error-price_stale = We don’t have a current price right now. Please try again shortly.
error-provider_not_configured = This feature isn’t available yet.
error-rate_limited = Too many attempts. Wait a moment and try again.
error-request_too_large = That is too large to send.
error-text_empty = Fill in every required field.
error-text_invalid = The text has characters that we can’t accept.
error-text_too_long = That text is too long. The character limit is { $maximum }.
error-trading_halted = Trading in { $symbol } is paused.
error-unknown_asset = That coin isn’t listed on Sterna.
