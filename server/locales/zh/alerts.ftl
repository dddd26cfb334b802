error-alert_already_above = { $symbol } 已达到或高于该价格，请选择更高的价格。
error-alert_already_below = { $symbol } 已达到或低于该价格，请选择更低的价格。
error-too_many_active_alerts = 最多可同时开启 { $maximum } 个提醒，请先关闭一个。
error-too_many_saved_alerts = 最多可保留 { $maximum } 个提醒，请删除不再需要的提醒。

notification-alert_above-title = { $name } 涨破 { $target } USD
notification-alert_above-body = { $symbol } 已达到 { $price } USD。
notification-alert_below-title = { $name } 跌破 { $target } USD
notification-alert_below-body = { $symbol } 已达到 { $price } USD。
