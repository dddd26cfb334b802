error-amount_not_positive = Sıfırdan büyük bir tutar girin.
error-amount_too_large = Bu tutar çok yüksek.
error-amount_too_precise =
    { $decimals ->
        [0] Tam sayı girin.
       *[other] En fazla { $decimals } ondalık basamak kullanın.
    }
error-forbidden = Buna erişiminiz yok.
error-idempotency_key_reused = Bu istek farklı bilgilerle zaten gönderildi. Lütfen baştan başlayın.
error-insufficient_funds = Kullanılabilir { $symbol } bakiyeniz yetersiz.
error-insufficient_liquidity = Şu anda bu kadar { $symbol } karşılayamıyoruz. Daha düşük bir tutar deneyin.
error-internal_error = Bizden kaynaklı bir sorun oluştu. Lütfen tekrar deneyin.
error-invalid_date_range = Başlangıç tarihi bitiş tarihinden önce olmalı.
error-invalid_request = Bazı bilgiler eksik veya geçersiz.
error-not_found = Aradığınızı bulamadık.
error-not_ready = Sterna şu anda yoğun. Lütfen birazdan tekrar deneyin.
error-price_stale = Şu anda güncel fiyat yok. Lütfen birazdan tekrar deneyin.
error-provider_not_configured = Bu özellik henüz kullanılamıyor.
error-rate_limited = Çok fazla deneme yapıldı. Biraz bekleyip tekrar deneyin.
error-request_too_large = Gönderilemeyecek kadar büyük.
error-text_empty = Tüm zorunlu alanları doldurun.
error-text_invalid = Metinde kabul edilmeyen karakterler var.
error-text_too_long = Metin çok uzun. Karakter sınırı: { $maximum }.
error-trading_halted = { $symbol } işlemleri durduruldu.
error-unknown_asset = Bu coin Sterna’da listelenmiyor.
