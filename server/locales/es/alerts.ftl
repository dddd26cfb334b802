error-alert_already_above = { $symbol } ya está en ese precio o por encima. Elige uno más alto.
error-alert_already_below = { $symbol } ya está en ese precio o por debajo. Elige uno más bajo.
error-too_many_active_alerts = Puedes tener { $maximum } alertas activas a la vez. Desactiva una primero.
error-too_many_saved_alerts = Puedes guardar { $maximum } alertas. Elimina las que ya no necesites.

notification-alert_above-title = { $name } superó los { $target } USD
notification-alert_above-body = { $symbol } llegó a { $price } USD.
notification-alert_below-title = { $name } bajó de { $target } USD
notification-alert_below-body = { $symbol } llegó a { $price } USD.
