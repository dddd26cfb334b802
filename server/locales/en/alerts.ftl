error-alert_already_above = { $symbol } is already at or above that price. Choose a higher one.
error-alert_already_below = { $symbol } is already at or below that price. Choose a lower one.
error-too_many_active_alerts = You can have { $maximum } alerts on at once. Switch one off first.
error-too_many_saved_alerts = You can keep { $maximum } alerts. Delete some that you no longer need.

notification-alert_above-title = { $name } rose above { $target } USD
notification-alert_above-body = { $symbol } reached { $price } USD.
notification-alert_below-title = { $name } fell below { $target } USD
notification-alert_below-body = { $symbol } reached { $price } USD.
