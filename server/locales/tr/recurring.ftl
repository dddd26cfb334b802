error-above_daily_limit_usd = Günde en fazla { $maximum } USD tutarında alım yapabilirsiniz.
error-plan_card_removed = Bu planın kartı kaldırıldı. Sürdürmek için başka bir kart seçin.
error-too_many_plans = En fazla { $maximum } düzenli alımınız olabilir. Önce birini silin.

notification-recurring_bought-title = { $name } satın aldınız
notification-recurring_bought-body = { $amount } USD tutarındaki düzenli alımınız cüzdanınıza { $coins } { $symbol } ekledi.
notification-recurring_failed-title = Düzenli alımınız gerçekleşmedi
notification-recurring_failed-body =
    { $reason ->
        [card_declined] Kartınız reddedildiği için { $amount } USD tutarında { $name } alınamadı. Yarın tekrar deneyeceğiz.
       *[other] { $amount } USD tutarında { $name } alınamadı. Yarın tekrar deneyeceğiz.
    }
notification-recurring_paused-title = Düzenli alımınız duraklatıldı
notification-recurring_paused-body =
    { $reason ->
        [card_declined] { $amount } USD tutarındaki { $name } alımınız üst üste üç kez başarısız oldu. Kartınızı kontrol edip uygulamadan sürdürün.
       *[other] { $amount } USD tutarındaki { $name } alımınız üst üste üç kez başarısız oldu. Uygulamadan sürdürebilirsiniz.
    }
