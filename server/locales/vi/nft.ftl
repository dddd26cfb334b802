error-nft_collection_exists = Đã có bộ sưu tập mang tên này.
error-nft_not_listed = NFT này không còn được bán.
error-nft_not_owned = Chỉ chủ sở hữu NFT này mới có thể làm vậy.
error-nft_own_item = Bạn đã sở hữu NFT này.
error-nft_price_changed = Người bán đã đổi giá thành { $price } { $symbol }. Bạn chưa bị trừ tiền.

notification-nft_sold-title = Bạn đã bán { $title }
notification-nft_sold-body = Đã bán với giá { $price } { $symbol }. Sau phí, { $proceeds } { $symbol } đã vào ví của bạn.

mail-nft_bought-subject = Bạn đã mua một NFT với giá { $price } { $symbol }
mail-nft_bought-body =
    Tài khoản Sterna của bạn đã trả { $price } { $symbol } cho một người dùng khác để mua “{ $title }”.

    Nếu không phải bạn, hãy đổi mật khẩu ngay và liên hệ hỗ trợ.
