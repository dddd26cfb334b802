error-address_book_full = Адресная книга заполнена. Лимит адресов: { $maximum }.
error-address_already_saved = Этот адрес уже есть в адресной книге.
error-address_checksum_invalid = В адресе опечатка. Скопируйте его у получателя ещё раз.
error-address_empty = Введите адрес.
error-address_invalid = Это недействительный адрес для сети { $network }.
error-address_is_contract = Это адрес контракта токена { $symbol }, а не кошелька. Отправленные туда монеты пропадут.
error-address_is_own = Это ваш собственный адрес Sterna.
error-address_mixed_case = В адресе смешаны заглавные и строчные буквы. Скопируйте его у получателя ещё раз.
error-address_testnet = Это адрес тестовой сети. Отправленные туда настоящие монеты пропадут.
error-address_type_unsupported = Sterna не может безопасно отправить на адрес { $network } такого типа. Попросите у получателя обычный адрес кошелька.
error-address_unspendable = У этого адреса нет владельца. Отправленные туда монеты пропадут.
error-address_wrong_network = Это адрес сети { $addressNetwork }, а выбрана сеть { $network }.
error-amount_below_minimum_withdrawal = Минимальная сумма отправки — { $minimum } { $symbol }.
error-approval_of_own_withdrawal = Ваш вывод должен проверить другой администратор.
error-asset_not_on_network = { $symbol } не поддерживается в сети { $network }.
error-deposit_not_in_suspense = Этот депозит не ожидает владельца.
error-memo_conflict = В адресе уже есть тег { $memo }. Удалите введённый тег.
error-memo_invalid = В мемо есть недопустимые символы.
error-memo_not_supported = В сети { $network } мемо не используется. Удалите его.
error-memo_tag_invalid = Тег назначения — целое число от 0 до 4294967295.
error-memo_too_long = Мемо слишком длинное для сети { $network }. Лимит в байтах: { $maximum }.
error-memo_unknown = Это адрес Sterna, и для него нужно мемо получателя. Уточните его у получателя.
error-network_paused = Переводы в сети { $network } приостановлены. Повторите позже.
error-payment_request_amount_invalid = В запросе на оплату неверная сумма.
error-payment_request_invalid = Этот QR-код или ссылка — не запрос на оплату.
error-payment_request_unsupported = В запросе на оплату есть функция, которую Sterna не поддерживает.
error-recipient_closed = Этот адрес принадлежит закрытому аккаунту Sterna.
error-transfer_closed = Перевод отменён или не прошёл. Создайте новый.
error-transfer_code_attempts_exceeded = Слишком много неверных кодов, и мы отменили перевод. Средства вернулись на баланс.
error-transfer_code_expired = Срок кода истёк, и мы отменили перевод. Средства вернулись на баланс.
error-transfer_code_invalid =
    { $attemptsLeft ->
        [one] Неверный код. Осталась { $attemptsLeft } попытка.
        [few] Неверный код. Осталось { $attemptsLeft } попытки.
        [many] Неверный код. Осталось { $attemptsLeft } попыток.
       *[other] Неверный код. Осталось { $attemptsLeft } попытки.
    }
error-transfer_code_malformed = Введите 6 цифр кода.
error-transfer_code_resend_limit = Для этого перевода больше нельзя отправить код. Отмените его и начните заново.
error-transfer_codes_locked = Слишком много неверных кодов. Для вашей безопасности отправка приостановлена на срок до 24 часов.
error-transfer_not_awaiting_code = Этому переводу код больше не нужен.
error-transfer_not_cancellable = Этот перевод уже нельзя отменить.
error-unknown_network = Sterna не поддерживает эту сеть.
error-unknown_token = В запросе указан токен, который Sterna не поддерживает в сети { $network }.
error-withdrawal_not_awaiting_approval = Этот вывод не ожидает одобрения.

mail-transfer_code-subject = Подтвердите отправку { $amount } { $symbol }
mail-transfer_code-body =
    Ваш код: { $code }

    Вы отправляете { $amount } { $symbol } в сети { $network } на адрес:
    { $address }

    Сначала проверьте сумму и весь адрес. Отменить перевод будет невозможно.

    Код подходит только для этого перевода и действует 10 минут. Сотрудники Sterna никогда его не спрашивают. Если перевод начали не вы, смените пароль и напишите в поддержку.
mail-transfer_code_with_memo-subject = { mail-transfer_code-subject }
mail-transfer_code_with_memo-body =
    Ваш код: { $code }

    Вы отправляете { $amount } { $symbol } в сети { $network } на адрес:
    { $address }
    Мемо: { $memo }

    Сначала проверьте сумму, мемо и весь адрес. Отменить перевод будет невозможно.

    Код подходит только для этого перевода и действует 10 минут. Сотрудники Sterna никогда его не спрашивают. Если перевод начали не вы, смените пароль и напишите в поддержку.

notification-deposit_credited-title = Вы получили { $amount } { $symbol }
notification-deposit_credited-body = Средства в кошельке и готовы к использованию.
notification-hot_wallet_low-title = Горячему кошельку { $network } не хватает { $symbol }
notification-hot_wallet_low-body = Выводы и сбор депозитов, которым нужен { $symbol } в сети { $network }, ждут пополнения горячего кошелька.
notification-withdrawal_awaiting_approval-title = Вывод ждёт одобрения
notification-withdrawal_awaiting_approval-body = Вывод { $amount } { $symbol } в сети { $network } ждёт проверки в консоли.
notification-withdrawal_confirmed-title = Вы отправили { $amount } { $symbol }
notification-withdrawal_confirmed-body = Средства поступили на адрес { $address }.
notification-withdrawal_failed-title = Не удалось отправить { $symbol }
notification-withdrawal_failed-body = Не удалось отправить { $amount } { $symbol } на адрес { $address }. Средства вернулись на баланс.
