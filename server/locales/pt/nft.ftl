error-nft_collection_exists = Já existe uma coleção com esse nome.
error-nft_not_listed = Este NFT não está mais à venda.
error-nft_not_owned = Só o dono deste NFT pode fazer isso.
error-nft_own_item = Este NFT já é seu.
error-nft_price_changed = O vendedor mudou o preço para { $price } { $symbol }. Nada foi cobrado.

notification-nft_sold-title = Você vendeu { $title }
notification-nft_sold-body = Foi vendido por { $price } { $symbol }. Após a taxa, você recebeu { $proceeds } { $symbol } na carteira.

mail-nft_bought-subject = Você comprou um NFT por { $price } { $symbol }
mail-nft_bought-body =
    Sua conta Sterna pagou { $price } { $symbol } a outro usuário por “{ $title }”.

    Se não foi você, altere sua senha agora e fale com o suporte.
