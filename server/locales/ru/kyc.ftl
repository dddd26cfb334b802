error-date_of_birth_invalid = Проверьте дату рождения: такой быть не может.
error-kyc_already_approved = Ваша личность уже подтверждена.
error-kyc_already_pending = Мы уже проверяем вашу личность.
error-kyc_already_reviewed = Эта заявка уже рассмотрена.
error-kyc_own_submission = Вашу заявку должен рассмотреть другой администратор.
error-legal_name_invalid = Введите полное имя как в документе.
error-too_young = Минимальный возраст для Sterna: { $age }.

notification-kyc_approved-title = Личность подтверждена
notification-kyc_approved-body = Проверка пройдена. Теперь можно покупать, продавать и отправлять криптовалюту.
notification-kyc_rejected-title = Не удалось подтвердить вашу личность
notification-kyc_rejected-body = Попробуйте ещё раз в приложении. Причина: { $reason }
