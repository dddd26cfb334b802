error-price_invalid = Giá hoặc tỷ giá của { $symbol } không hợp lệ.
