error-alert_already_above = { $symbol } já está nesse preço ou acima. Escolha um maior.
error-alert_already_below = { $symbol } já está nesse preço ou abaixo. Escolha um menor.
error-too_many_active_alerts = Você pode ter { $maximum } alertas ativos ao mesmo tempo. Desative um primeiro.
error-too_many_saved_alerts = Você pode manter { $maximum } alertas. Exclua os que não usa mais.

notification-alert_above-title = { $name } passou de { $target } USD
notification-alert_above-body = { $symbol } chegou a { $price } USD.
notification-alert_below-title = { $name } caiu abaixo de { $target } USD
notification-alert_below-body = { $symbol } chegou a { $price } USD.
