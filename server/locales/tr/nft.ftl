error-nft_collection_exists = Bu adda bir koleksiyon zaten var.
error-nft_not_listed = Bu NFT artık satışta değil.
error-nft_not_owned = Bunu yalnızca NFT’nin sahibi yapabilir.
error-nft_own_item = Bu NFT zaten sizin.
error-nft_price_changed = Satıcı fiyatı { $price } { $symbol } olarak değiştirdi. Sizden ücret alınmadı.

notification-nft_sold-title = { $title } sattınız
notification-nft_sold-body = { $price } { $symbol } karşılığında satıldı. Ücret sonrası { $proceeds } { $symbol } cüzdanınızda.

mail-nft_bought-subject = { $price } { $symbol } karşılığında bir NFT aldınız
mail-nft_bought-body =
    Sterna hesabınızdan “{ $title }” için başka bir kullanıcıya { $price } { $symbol } ödendi.

    Bu siz değilseniz hemen şifrenizi değiştirin ve desteğe başvurun.
