error-amount_not_positive = Введите сумму больше нуля.
error-amount_too_large = Сумма слишком велика.
error-amount_too_precise =
    { $decimals ->
        [0] Введите целое число.
        [one] Не более { $decimals } знака после запятой.
        [few] Не более { $decimals } знаков после запятой.
        [many] Не более { $decimals } знаков после запятой.
       *[other] Не более { $decimals } знаков после запятой.
    }
error-forbidden = У вас нет доступа.
error-idempotency_key_reused = Этот запрос уже отправлен с другими данными. Начните заново.
error-insufficient_funds = Недостаточно доступных { $symbol }.
error-insufficient_liquidity = Сейчас мы не можем обеспечить столько { $symbol }. Попробуйте сумму поменьше.
error-internal_error = У нас произошёл сбой. Повторите попытку.
error-invalid_date_range = Дата начала должна быть раньше даты окончания.
error-invalid_request = Часть данных не указана или неверна.
error-not_found = Ничего не найдено.
error-not_ready = Sterna сейчас перегружена. Повторите чуть позже.
error-price_stale = Сейчас нет актуальной цены. Повторите чуть позже.
error-provider_not_configured = Эта функция пока недоступна.
error-rate_limited = Слишком много попыток. Подождите немного и повторите.
error-request_too_large = Слишком большой объём для отправки.
error-text_empty = Заполните все обязательные поля.
error-text_invalid = В тексте есть недопустимые символы.
error-text_too_long = Текст слишком длинный. Лимит символов: { $maximum }.
error-trading_halted = Торги { $symbol } приостановлены.
error-unknown_asset = Этой монеты нет на Sterna.
