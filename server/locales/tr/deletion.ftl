error-account_not_empty = Hesabınızda hâlâ varlık, NFT veya devam eden bir işlem var.
error-balance_not_small = { $symbol } bakiyeniz satmaya veya göndermeye yetiyor.

mail-account_deleted-subject = Sterna hesabınız silindi
mail-account_deleted-body =
    Sterna hesabınızı sildik. Yatırma adreslerini kullanmayı bırakın: bunlara gönderilen coinler artık size ulaşmaz.

    Finansal kayıt kuralları gereği kimlik doğrulamanızı, işlem geçmişinizi ve destek sohbetlerinizi saklarız. Bu e-posta adresiyle istediğiniz zaman yeni hesap açabilirsiniz.
