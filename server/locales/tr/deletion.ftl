error-account_not_empty = Hesabınızda hâlâ varlık, NFT veya devam eden bir işlem var.
error-balance_not_donatable = { $symbol } bakiyeniz değişti ya da satılabilir veya gönderilebilir durumda. Yeniden kontrol edin.

mail-account_deleted-subject = Sterna hesabınız silindi
mail-account_deleted-body =
    Sterna hesabınızı sildik. Yatırma adreslerini kullanmayı bırakın: bunlara gönderilen coinler artık size ulaşmaz.

    Finansal kayıt kuralları gereği kimlik doğrulamanızı, işlem geçmişinizi ve destek sohbetlerinizi saklarız. Bu e-posta adresiyle istediğiniz zaman yeni hesap açabilirsiniz.
mail-donation_made-subject = Koruma fonuna bağış yaptınız
mail-donation_made-body =
    Sterna hesabınızdaki varlıklar veya NFT’ler koruma fonuna bağışlandı. Ayrıntılar Hareketler’de.

    Bu siz değilseniz şifrenizi değiştirin ve desteğe başvurun.
