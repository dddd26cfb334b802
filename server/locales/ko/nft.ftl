error-nft_collection_exists = 같은 이름의 컬렉션이 이미 있습니다.
error-nft_not_listed = 더 이상 판매하지 않는 NFT입니다.
error-nft_not_owned = 이 NFT의 소유자만 할 수 있습니다.
error-nft_own_item = 이미 보유한 NFT입니다.
error-nft_price_changed = 판매자가 가격을 변경했습니다. 새 가격은 { $price } { $symbol }입니다. 결제되지 않았습니다.

notification-nft_sold-title = { $title } 매도 완료
notification-nft_sold-body = { $price } { $symbol }에 판매되었습니다. 수수료를 제하고 지갑에 { $proceeds } { $symbol } 입금되었습니다.

mail-nft_bought-subject = NFT를 { $price } { $symbol }에 구매했습니다
mail-nft_bought-body =
    Sterna 계정에서 다른 사용자의 “{ $title }” NFT를 { $price } { $symbol }에 구매했습니다.

    본인이 아니라면 지금 비밀번호를 변경하고 고객센터에 문의해 주세요.
