error-alert_already_above = { $symbol } 시세가 이미 그 가격 이상입니다. 더 높은 가격을 선택해 주세요.
error-alert_already_below = { $symbol } 시세가 이미 그 가격 이하입니다. 더 낮은 가격을 선택해 주세요.
error-too_many_active_alerts = 알림은 동시에 { $maximum }개까지 켤 수 있습니다. 먼저 하나를 꺼 주세요.
error-too_many_saved_alerts = 알림은 { $maximum }개까지 보관할 수 있습니다. 필요 없는 알림을 삭제해 주세요.

notification-alert_above-title = { $name } { $target } USD 돌파
notification-alert_above-body = { $symbol } 시세가 { $price } USD에 도달했습니다.
notification-alert_below-title = { $name } { $target } USD 아래로 하락
notification-alert_below-body = { $symbol } 시세가 { $price } USD에 도달했습니다.
