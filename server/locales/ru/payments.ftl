error-blocked_by_allowlist = Пока белый список включён, нельзя торговать NFT с другими людьми и смотреть номер карты. Его можно отключить в разделе «Безопасность», это займёт 24 часа.
error-card_saved_recently =
    { $hours ->
        [one] Белый список включён, а карта новая. Вывести на неё можно через { $hours } час.
        [few] Белый список включён, а карта новая. Вывести на неё можно через { $hours } часа.
        [many] Белый список включён, а карта новая. Вывести на неё можно через { $hours } часов.
       *[other] Белый список включён, а карта новая. Вывести на неё можно через { $hours } часа.
    }
error-above_maximum_usd = За раз можно внести не более { $maximum } USD.
error-amount_buys_nothing = Сумма слишком мала для покупки этой монеты.
error-below_minimum_usd = Минимум — { $minimum } USD.
error-card_not_saved = Карта не сохранена. Введите её ещё раз.
error-daily_limit_exceeded = Превышен дневной лимит. Сегодня доступно ещё { $remainder } USD.
error-payment_provider_unavailable = Нет связи с платёжным провайдером. Повторите попытку.
error-quote_expired = Срок цены истёк. Обновите, чтобы получить новую.
error-quote_used = Вы уже подтвердили этот ордер.
error-too_many_cards = Достигнут лимит карт: { $maximum }. Сначала удалите одну.

notification-charge_failed-title = Платёж не прошёл
notification-charge_failed-body = Платёж на { $amount } USD картой { $card } не прошёл. Если деньги списались, мы их вернём.
notification-charge_refunded-title = Платёж возвращён
notification-charge_refunded-body = Мы вернули { $amount } USD на карту { $card }.
notification-charge_succeeded-title = Платёж выполнен
notification-charge_succeeded-body = Платёж на { $amount } USD картой { $card } прошёл.
notification-payout_failed-title = Вывод не прошёл
notification-payout_failed-body = Не удалось перевести { $amount } USD на карту { $card }. Сумма вернулась на денежный баланс.
notification-payout_succeeded-title = Вывод выполнен
notification-payout_succeeded-body = Мы перевели { $amount } USD на карту { $card }.

mail-allowlist_card_added-subject = В ваш аккаунт добавлена карта
mail-allowlist_card_added-body =
    В ваш аккаунт Sterna добавлена карта { $card }.

    Через 24 часа на неё можно будет выводить средства. Если добавили не вы, удалите её, смените пароль и напишите в поддержку.
mail-card_added-subject = В ваш аккаунт добавлена карта
mail-card_added-body =
    В ваш аккаунт Sterna добавлена карта { $card }.

    Если добавили не вы, немедленно смените пароль: это приостановит вывод средств. Затем удалите карту и напишите в поддержку.
