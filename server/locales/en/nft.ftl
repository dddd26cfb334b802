error-nft_collection_exists = A collection with that name already exists.
error-nft_not_listed = This NFT is no longer for sale.
error-nft_not_owned = Only the owner of this NFT can do that.
error-nft_own_item = You already own this NFT.
error-nft_price_changed = The seller changed the price to { $price } { $symbol }. You haven’t been charged.

notification-nft_sold-title = You sold { $title }
notification-nft_sold-body = It sold for { $price } { $symbol }. After the fee, { $proceeds } { $symbol } is in your wallet.

mail-nft_bought-subject = You bought an NFT for { $price } { $symbol }
mail-nft_bought-body =
    Your Sterna account paid another user { $price } { $symbol } for “{ $title }”.

    If this wasn’t you, change your password now and contact support.
