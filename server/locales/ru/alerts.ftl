error-alert_already_above = { $symbol } уже стоит столько или дороже. Выберите цену выше.
error-alert_already_below = { $symbol } уже стоит столько или дешевле. Выберите цену ниже.
error-too_many_active_alerts = Достигнут лимит включённых оповещений: { $maximum }. Сначала выключите одно.
error-too_many_saved_alerts = Достигнут лимит оповещений: { $maximum }. Удалите ненужные.

notification-alert_above-title = Цена { $name } поднялась выше { $target } USD
notification-alert_above-body = Цена { $symbol } достигла { $price } USD.
notification-alert_below-title = Цена { $name } опустилась ниже { $target } USD
notification-alert_below-body = Цена { $symbol } достигла { $price } USD.
