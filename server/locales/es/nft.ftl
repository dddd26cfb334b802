error-nft_collection_exists = Ya existe una colección con ese nombre.
error-nft_not_listed = Este NFT ya no está en venta.
error-nft_not_owned = Solo el dueño de este NFT puede hacerlo.
error-nft_own_item = Este NFT ya es tuyo.
error-nft_price_changed = El vendedor cambió el precio a { $price } { $symbol }. No se te cobró.

notification-nft_sold-title = Vendiste { $title }
notification-nft_sold-body = Se vendió por { $price } { $symbol }. Tras la comisión, recibiste { $proceeds } { $symbol } en tu billetera.

mail-nft_bought-subject = Compraste un NFT por { $price } { $symbol }
mail-nft_bought-body =
    Tu cuenta de Sterna pagó { $price } { $symbol } a otro usuario por «{ $title }».

    Si no fuiste tú, cambia ahora tu contraseña y contacta con soporte.
