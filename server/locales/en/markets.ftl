error-price_invalid = The price or rate for { $symbol } isn’t valid.
