error-price_invalid = Неверная цена или курс для { $symbol }.
