error-address_book_full = Adres defteriniz dolu. Sınır { $maximum } adres.
error-address_already_saved = Bu adres zaten adres defterinizde.
error-address_checksum_invalid = Bu adreste yazım hatası var. Alıcıdan yeniden kopyalayın.
error-address_empty = Bir adres girin.
error-address_invalid = Bu geçerli bir { $network } adresi değil.
error-address_is_contract = Bu bir cüzdanın değil, { $symbol } token sözleşmesinin adresi. Buraya gönderilen coinler kaybolur.
error-address_is_own = Bu sizin kendi Sterna adresiniz.
error-address_mixed_case = Bu adreste büyük ve küçük harfler karışık. Alıcıdan yeniden kopyalayın.
error-address_testnet = Bu bir test ağı adresi. Buraya gönderilen gerçek coinler kaybolur.
error-address_type_unsupported = Sterna bu tür { $network } adreslerine güvenle gönderim yapamaz. Alıcıdan standart bir cüzdan adresi isteyin.
error-address_unspendable = Bu adresin sahibi yok. Buraya gönderilen coinler kaybolur.
error-address_wrong_network = Bu adres { $addressNetwork } ağına ait, ancak { $network } ağını seçtiniz.
error-amount_below_minimum_withdrawal = En az { $minimum } { $symbol } gönderebilirsiniz.
error-approval_of_own_withdrawal = Kendi çekiminizi başka bir yönetici incelemeli.
error-asset_not_on_network = { $symbol }, { $network } ağında kullanılamıyor.
error-deposit_not_in_suspense = Bu yatırma işlemi sahip beklemiyor.
error-memo_conflict = Bu adres zaten { $memo } etiketini içeriyor. Girdiğiniz etiketi kaldırın.
error-memo_invalid = Memoda kabul edilmeyen karakterler var.
error-memo_not_supported = { $network } ağında memo kullanılmaz. Memoyu kaldırın.
error-memo_tag_invalid = Hedef etiketi 0 ile 4294967295 arasında bir tam sayıdır.
error-memo_too_long = Memo { $network } için çok uzun. Sınır { $maximum } bayt.
error-memo_unknown = Bu bir Sterna adresi ve alıcının memosu gerekiyor. Memoyu alıcıyla teyit edin.
error-network_paused = { $network } transferleri şimdilik durduruldu. Lütfen daha sonra tekrar deneyin.
error-payment_request_amount_invalid = Bu ödeme isteğindeki tutar geçersiz.
error-payment_request_invalid = Bu QR kod veya bağlantı geçerli bir ödeme isteği değil.
error-payment_request_unsupported = Bu ödeme isteği Sterna’nın desteklemediği bir özellik kullanıyor.
error-recipient_closed = Bu adres kapatılmış bir Sterna hesabına ait.
error-transfer_closed = Bu transfer iptal edildi veya başarısız oldu. Yenisini başlatın.
error-transfer_code_attempts_exceeded = Çok fazla yanlış kod girildiği için transferi iptal ettik. Tutar bakiyenize döndü.
error-transfer_code_expired = Kodun süresi dolduğu için transferi iptal ettik. Tutar bakiyenize döndü.
error-transfer_code_invalid = Kod yanlış. { $attemptsLeft } deneme hakkınız kaldı.
error-transfer_code_malformed = 6 haneli kodunuzu girin.
error-transfer_code_resend_limit = Bu transfer için başka kod gönderemeyiz. İptal edip yeniden başlayın.
error-transfer_codes_locked = Çok fazla yanlış kod girildi. Güvenliğiniz için gönderim 24 saate kadar durduruldu.
error-transfer_not_awaiting_code = Bu transfer için artık kod gerekmiyor.
error-transfer_not_cancellable = Bu transfer artık iptal edilemez.
error-unknown_network = Sterna bu ağı desteklemiyor.
error-unknown_token = Bu ödeme isteği, Sterna’nın { $network } ağında desteklemediği bir token için.
error-withdrawal_not_awaiting_approval = Bu çekim onay beklemiyor.

mail-transfer_code-subject = { $amount } { $symbol } gönderimini onaylayın
mail-transfer_code-body =
    Kodunuz: { $code }

    { $network } ağında şu adrese { $amount } { $symbol } gönderiyorsunuz:
    { $address }

    Önce miktarı ve adresin tamamını kontrol edin. Transfer geri alınamaz.

    Kod yalnızca bu transfer için ve 10 dakika geçerlidir. Sterna bu kodu sizden asla istemez. Transferi siz başlatmadıysanız şifrenizi değiştirin ve desteğe başvurun.
mail-transfer_code_with_memo-subject = { mail-transfer_code-subject }
mail-transfer_code_with_memo-body =
    Kodunuz: { $code }

    { $network } ağında şu adrese { $amount } { $symbol } gönderiyorsunuz:
    { $address }
    Memo: { $memo }

    Önce miktarı, memoyu ve adresin tamamını kontrol edin. Transfer geri alınamaz.

    Kod yalnızca bu transfer için ve 10 dakika geçerlidir. Sterna bu kodu sizden asla istemez. Transferi siz başlatmadıysanız şifrenizi değiştirin ve desteğe başvurun.

notification-deposit_credited-title = Hesabınıza { $amount } { $symbol } geldi
notification-deposit_credited-body = Cüzdanınızda ve kullanıma hazır.
notification-hot_wallet_low-title = { $network } sıcak cüzdanına { $symbol } gerekiyor
notification-hot_wallet_low-body = { $network } ağında { $symbol } gerektiren çekim ve toplama işlemleri, sıcak cüzdan fonlanana kadar bekler.
notification-withdrawal_awaiting_approval-title = Bir çekim onay bekliyor
notification-withdrawal_awaiting_approval-body = { $network } ağındaki { $amount } { $symbol } konsolda inceleme bekliyor.
notification-withdrawal_confirmed-title = { $amount } { $symbol } gönderdiniz
notification-withdrawal_confirmed-body = { $address } adresine ulaştı.
notification-withdrawal_failed-title = { $symbol } gönderilemedi
notification-withdrawal_failed-body = { $address } adresine { $amount } { $symbol } gönderilemedi. Tutar bakiyenize döndü.
