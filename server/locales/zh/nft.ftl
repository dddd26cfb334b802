error-nft_collection_exists = 已存在同名系列。
error-nft_not_listed = 该 NFT 已不再出售。
error-nft_not_owned = 只有该 NFT 的持有者才能操作。
error-nft_own_item = 您已持有该 NFT。
error-nft_price_changed = 卖家已将价格改为 { $price } { $symbol }，未向您扣款。

notification-nft_sold-title = 已卖出 { $title }
notification-nft_sold-body = 成交价 { $price } { $symbol }。扣除手续费后，{ $proceeds } { $symbol } 已存入您的钱包。

mail-nft_bought-subject = 您以 { $price } { $symbol } 购买了一个 NFT
mail-nft_bought-body =
    您的 Sterna 账户向另一位用户支付了 { $price } { $symbol }，用于购买“{ $title }”。

    如非本人操作，请立即修改密码并联系客服。
