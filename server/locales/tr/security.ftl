error-address_allowlisted_recently = Beyaz listeniz açık ve bu adres yeni. { $hours } saat sonra gönderim yapabilirsiniz.
error-address_not_allowlisted = Beyaz listeniz açık. Bu adresi adres defterinize kaydedin, 24 saat sonra gönderim yapabilirsiniz.
error-code_recently_sent = Az önce kod gönderdik. Bir dakika sonra yenisini isteyebilirsiniz.
error-email_code_invalid = Kod yanlış veya süresi dolmuş. Son e-postamızdaki kodu kullanın.
error-email_code_malformed = E-postamızdaki 6 haneli kodu girin.
error-email_not_confirmed = Göndermeden önce e-posta adresinizi onaylayın.
error-password_unchanged = Mevcut şifrenizden farklı bir şifre seçin.
error-reauthentication_required = Devam etmek için şifrenizi onaylayın.
error-too_many_codes = Çok fazla yanlış kod girildi. { $minutes } dakika sonra tekrar deneyin.
error-totp_invalid = Kod yanlış. Kontrol edip tekrar deneyin.
error-totp_required = Doğrulayıcı uygulamanızdaki kodu girin.
error-totp_used = Bu kod kullanıldı. Doğrulayıcı uygulamanızda sonraki kodu bekleyin.
error-two_factor_already_enabled = İki adımlı doğrulama zaten açık.
error-two_factor_not_set_up = İki adımlı doğrulama kurulmamış.
error-withdrawals_paused = Güvenlik değişikliği nedeniyle gönderim, para çekme, NFT alım satımı, bağış ve kart numarasını görüntüleme { $hours } saat daha kapalı.
error-wrong_password = Şifre yanlış.

unknown-device = Bilinmeyen cihaz

mail-allowlist_address_added-subject = Beyaz listenize bir adres eklendi
mail-allowlist_address_added-body =
    Adres defterinize şu { $network } adresi eklendi:
    { $address }

    24 saat sonra hesabınızdan bu adrese gönderim yapılabilir. Siz eklemediyseniz adresi silin, şifrenizi değiştirin ve desteğe başvurun.
mail-allowlist_disabled-subject = Beyaz listeniz 24 saat sonra kapanacak
mail-allowlist_disabled-body =
    24 saat sonra Sterna hesabınızdan her adrese gönderim yapılabilecek.

    Bunu siz istemediyseniz Güvenlik bölümünden beyaz listeyi yeniden açın, şifrenizi değiştirin ve desteğe başvurun.
mail-confirm_email-subject = E-posta adresinizi onaylayın
mail-confirm_email-body =
    Kodunuz: { $code }

    E-posta adresinizi onaylamak için Sterna uygulamasına girin. Kod 15 dakika geçerlidir.

    Sterna hesabınız yoksa bu e-postayı yok sayabilirsiniz.
mail-new_device-subject = Sterna hesabınıza yeni giriş
mail-new_device-body =
    Hesabınıza yeni bir cihazdan giriş yapıldı.

    Cihaz: { $device }
    IP adresi: { $ipAddress }
    Zaman: { $time }

    Bu siz değilseniz hemen şifrenizi değiştirin. Böylece cihazın oturumu kapanır ve çekimler durur.
mail-password_changed-subject = Sterna şifreniz değiştirildi
mail-password_changed-body =
    Şifreniz değiştirildi. Diğer cihazlarınızdaki oturumlar kapatıldı, API anahtarlarınız ve henüz çıkmamış gönderimleriniz iptal edildi. Gönderim, para çekme, NFT alım satımı, bağış ve kart numarasını görüntüleme 24 saat boyunca kapalı.

    Bu siz değilseniz giriş ekranından şifrenizi sıfırlayın ve desteğe başvurun.
mail-recovery_code_used-subject = Bir kurtarma kodu kullanıldı
mail-recovery_code_used-body =
    Sterna kurtarma kodlarınızdan biri kullanıldı ve artık geçerli değil.

    Bu siz değilseniz şifrenizi değiştirin, yeni kurtarma kodları oluşturun ve desteğe başvurun.
mail-reset_password-subject = Sterna şifrenizi sıfırlayın
mail-reset_password-body =
    Kodunuz: { $code }

    Yeni şifre belirlemek için Sterna uygulamasına girin. Kod 15 dakika geçerlidir. Sterna bu kodu sizden asla istemez.

    Bunu siz istemediyseniz bu e-postayı yok sayabilirsiniz. Şifreniz değişmez.
mail-set_up_two_factor-subject = İki adımlı doğrulamayı kurun
mail-set_up_two_factor-body =
    Kodunuz: { $code }

    Doğrulayıcı uygulama bağlamak için Sterna uygulamasına girin. Kod 15 dakika geçerlidir. Sterna bu kodu sizden asla istemez.

    Bunu siz istemediyseniz hesabınıza başkası giriş yapmış olabilir. Hemen şifrenizi değiştirin.
mail-two_factor_disabled-subject = İki adımlı doğrulama kapalı
mail-two_factor_disabled-body =
    Sterna hesabınızda iki adımlı doğrulama kapatıldı. Henüz çıkmamış gönderimler iptal edildi. Gönderim, para çekme, NFT alım satımı, bağış ve kart numarasını görüntüleme 24 saat boyunca kapalı.

    Bu siz değilseniz şifrenizi değiştirin ve desteğe başvurun.
mail-two_factor_enabled-subject = İki adımlı doğrulama açık
mail-two_factor_enabled-body =
    Artık giriş ve gönderim için doğrulayıcı uygulamanızdaki kod gerekiyor. Diğer cihazlarınızdaki oturumlar kapatıldı.

    Bu siz değilseniz hemen desteğe başvurun.
mail-two_factor_reset-subject = Destek ekibi iki adımlı doğrulamanızı sıfırladı
mail-two_factor_reset-body =
    Sterna destek ekibi hesabınızda iki adımlı doğrulamayı kapattı. Cihazlarınızdaki oturumlar kapatıldı, API anahtarlarınız ve henüz çıkmamış gönderimleriniz iptal edildi. Gönderim, para çekme, NFT alım satımı, bağış ve kart numarasını görüntüleme 24 saat boyunca kapalı.

    Şifrenizle giriş yapın, ardından Güvenlik bölümünden iki adımlı doğrulamayı yeniden kurun.

    Bunu siz istemediyseniz hemen giriş ekranından şifrenizi sıfırlayın ve desteğe başvurun.
