error-card_event_conflict = Об этом платеже уже сообщили с другими данными.
error-card_exists = У вас уже есть карта Sterna.
error-card_issuer_unavailable = Нет связи с эмитентом карты. Повторите попытку.
error-card_not_issued = У вас пока нет активной карты Sterna.
error-card_not_offered = Карта Sterna недоступна в вашей стране.
error-refund_exceeds_spend = Возврат больше оплаченной суммы.
error-signature_expired = Запрос устарел.
error-signature_invalid = У запроса неверная подпись.

notification-card_issued-title = Ваша карта Sterna готова
notification-card_issued-body = Картой •• { $last4 } уже можно платить.
notification-card_application_declined-title = Не удалось выпустить карту Sterna
notification-card_application_declined-body = Эмитент не одобрил заявку. Можно подать её снова.
notification-card_spend_approved-title = Оплата { $amount } USD: { $merchant }
notification-card_spend_approved-body = По карте Sterna списано { $coins } { $symbol }.
notification-card_spend_declined-title = Отказ в оплате { $amount } USD: { $merchant }
notification-card_spend_declined-body =
    { $reason ->
        [card_frozen] Карта Sterna заморожена. Разморозьте её, чтобы платить.
        [account_frozen] Аккаунт заморожен. Напишите в поддержку.
        [insufficient_funds] Недостаточно доступных { $symbol }.
        [price_stale] Не было актуальной цены { $symbol }. Повторите чуть позже.
        [trading_halted] Торги { $symbol } приостановлены. Выберите для карты другую монету.
        [insufficient_liquidity] Сейчас мы не можем обменять столько { $symbol }.
        [daily_limit_exceeded] Превышен дневной лимит карты.
       *[card_unavailable] Карта Sterna сейчас недоступна.
    }
notification-card_refund-title = Возврат от { $merchant }
notification-card_refund-body = На денежный баланс зачислено { $amount } USD.
notification-card_refund_in_suspense-title = У возврата по карте нет владельца
notification-card_refund_in_suspense-body = На удалённый аккаунт пришёл возврат { $amount } USD. Назначьте получателя в консоли, в разделе Transfers.
