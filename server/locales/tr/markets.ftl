error-price_invalid = { $symbol } için fiyat veya kur geçersiz.
