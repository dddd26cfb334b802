error-order_not_cancellable = Этот ордер уже нельзя отменить.
error-order_too_small = Сумма ордера — не менее { $minimum } USD.
error-price_off_tick = Введите цену с шагом { $step }.
error-price_out_of_range = Введите цену от { $minimum } до { $maximum } USD.
error-quantity_off_lot = Введите количество с шагом { $step }.
error-stop_price_too_high = Стоп-цена продажи должна быть ниже текущей цены { $price } USD.
error-stop_price_too_low = Стоп-цена покупки должна быть выше текущей цены { $price } USD.
error-too_many_api_keys = Достигнут лимит API-ключей: { $maximum }. Сначала отзовите один.
error-too_many_open_orders = Достигнут лимит открытых ордеров на этом рынке: { $maximum }. Сначала отмените один.
error-trading_busy = Сейчас высокая нагрузка на торги. Повторите чуть позже.

mail-api_key_created-subject = Новый API-ключ в аккаунте Sterna
mail-api_key_created-body =
    В вашем аккаунте Sterna создан API-ключ «{ $name }». Выводить средства он не может.

    Если это были не вы, отзовите ключ в приложении и смените пароль.
