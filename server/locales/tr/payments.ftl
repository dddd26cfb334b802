error-blocked_by_allowlist = Beyaz listeniz açıkken başkalarıyla NFT alıp satamaz ve kart numaranızı göremezsiniz. Güvenlik bölümünden kapatabilirsiniz; bu 24 saat sürer.
error-card_saved_recently = Beyaz listeniz açık ve bu kart yeni. { $hours } saat sonra bu karta para çekebilirsiniz.
error-above_maximum_usd = Tek seferde en fazla { $maximum } USD yatırabilirsiniz.
error-amount_buys_nothing = Bu tutar bu coini almak için çok düşük.
error-below_minimum_usd = En düşük tutar { $minimum } USD.
error-card_not_saved = Kartınız kaydedilmedi. Lütfen yeniden girin.
error-daily_limit_exceeded = Günlük limitinizi aşıyor. Bugün { $remainder } USD daha işlem yapabilirsiniz.
error-payment_provider_unavailable = Ödeme sağlayıcımıza ulaşılamadı. Lütfen tekrar deneyin.
error-quote_expired = Fiyatın süresi doldu. Yeni fiyat için yenileyin.
error-quote_used = Bu emri zaten onayladınız.
error-too_many_cards = En fazla { $maximum } kart kaydedebilirsiniz. Önce birini kaldırın.

notification-charge_failed-title = Ödeme gerçekleşmedi
notification-charge_failed-body = { $card } ile yaptığınız { $amount } USD tutarındaki ödeme başarısız oldu. Karttan çekildiyse iade edeceğiz.
notification-charge_refunded-title = Ödeme iade edildi
notification-charge_refunded-body = { $card } kartınıza { $amount } USD iade ettik.
notification-charge_succeeded-title = Ödeme tamamlandı
notification-charge_succeeded-body = { $card } ile yaptığınız { $amount } USD tutarındaki ödeme gerçekleşti.
notification-payout_failed-title = Para çekme gerçekleşmedi
notification-payout_failed-body = { $card } kartınıza { $amount } USD gönderilemedi. Tutar nakit bakiyenize döndü.
notification-payout_succeeded-title = Para çekme tamamlandı
notification-payout_succeeded-body = { $card } kartınıza { $amount } USD gönderdik.

mail-allowlist_card_added-subject = Hesabınıza bir kart eklendi
mail-allowlist_card_added-body =
    Sterna hesabınıza { $card } kartı eklendi.

    24 saat sonra hesabınızdan bu karta para çekilebilir. Siz eklemediyseniz kartı kaldırın, şifrenizi değiştirin ve desteğe başvurun.
mail-card_added-subject = Hesabınıza bir kart eklendi
mail-card_added-body =
    Sterna hesabınıza { $card } kartı eklendi.

    Siz eklemediyseniz hemen şifrenizi değiştirin; bu, para çekmeyi durdurur. Ardından kartı kaldırın ve desteğe başvurun.
