error-nft_collection_exists = Коллекция с таким названием уже есть.
error-nft_not_listed = Этот NFT больше не продаётся.
error-nft_not_owned = Это может сделать только владелец NFT.
error-nft_own_item = Этот NFT уже ваш.
error-nft_price_changed = Продавец изменил цену на { $price } { $symbol }. Средства не списаны.

notification-nft_sold-title = Вы продали { $title }
notification-nft_sold-body = Цена продажи — { $price } { $symbol }. После комиссии в кошелёк зачислено { $proceeds } { $symbol }.

mail-nft_bought-subject = Вы купили NFT за { $price } { $symbol }
mail-nft_bought-body =
    С вашего аккаунта Sterna другому пользователю оплачена покупка «{ $title }» за { $price } { $symbol }.

    Если это были не вы, немедленно смените пароль и напишите в поддержку.
