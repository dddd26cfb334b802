error-price_invalid = O preço ou a cotação de { $symbol } é inválido.
