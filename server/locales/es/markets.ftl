error-price_invalid = El precio o el tipo de cambio de { $symbol } no es válido.
