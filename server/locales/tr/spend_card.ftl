error-card_event_conflict = Bu kart ödemesi farklı bilgilerle zaten bildirildi.
error-card_exists = Zaten bir Sterna Kartınız var.
error-card_issuer_unavailable = Kartı çıkaran kuruluşa ulaşılamadı. Lütfen tekrar deneyin.
error-card_not_issued = Henüz etkin bir Sterna Kartınız yok.
error-card_not_offered = Sterna Kart ülkenizde sunulmuyor.
error-refund_exceeds_spend = İade, ödenen tutardan fazla.
error-signature_expired = Bu istek çok eski.
error-signature_invalid = Bu istek doğru imzalanmamış.

notification-card_issued-title = Sterna Kartınız hazır
notification-card_issued-body = Sonu { $last4 } olan kartınızı artık kullanabilirsiniz.
notification-card_application_declined-title = Sterna Kartınız çıkarılamadı
notification-card_application_declined-body = Kartı çıkaran kuruluş başvurunuzu onaylamadı. Yeniden başvurabilirsiniz.
notification-card_spend_approved-title = { $merchant }: { $amount } USD ödendi
notification-card_spend_approved-body = Sterna Kartınız { $coins } { $symbol } kullandı.
notification-card_spend_declined-title = Reddedildi: { $merchant }, { $amount } USD
notification-card_spend_declined-body =
    { $reason ->
        [card_frozen] Sterna Kartınız dondurulmuş. Ödeme için kartı açın.
        [account_frozen] Hesabınız donduruldu. Lütfen desteğe başvurun.
        [insufficient_funds] Kullanılabilir { $symbol } bakiyeniz yetersiz.
        [price_stale] { $symbol } için güncel fiyat yoktu. Lütfen birazdan tekrar deneyin.
        [trading_halted] { $symbol } işlemleri durduruldu. Kartınız için başka bir coin seçin.
        [insufficient_liquidity] Şu anda bu kadar { $symbol } dönüştüremiyoruz.
        [daily_limit_exceeded] Kartınızın günlük limitini aşıyor.
       *[card_unavailable] Sterna Kartınız şu anda kullanılamıyor.
    }
notification-card_refund-title = İade: { $merchant }
notification-card_refund-body = { $amount } USD nakit bakiyenize eklendi.
notification-card_refund_in_suspense-title = Bir kart iadesinin sahibi yok
notification-card_refund_in_suspense-body = Silinmiş bir hesaba { $amount } USD iade geldi. Konsoldaki Transfers bölümünden bir kullanıcıya atayın.
