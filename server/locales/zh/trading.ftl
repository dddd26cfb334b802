error-order_not_cancellable = 该订单已无法撤销。
error-order_too_small = 订单金额不得低于 { $minimum } USD。
error-price_off_tick = 价格须为 { $step } 的整数倍。
error-price_out_of_range = 请输入 { $minimum } 至 { $maximum } USD 之间的价格。
error-quantity_off_lot = 数量须为 { $step } 的整数倍。
error-stop_price_too_high = 卖单的触发价须低于当前价格 { $price } USD。
error-stop_price_too_low = 买单的触发价须高于当前价格 { $price } USD。
error-too_many_api_keys = API 密钥已达 { $maximum } 个上限，请先撤销一个。
error-too_many_open_orders = 该市场的当前委托已达 { $maximum } 笔上限，请先撤销一笔。
error-trading_busy = 当前交易繁忙，请稍后重试。

mail-api_key_created-subject = 您的 Sterna 账户新增了 API 密钥
mail-api_key_created-body =
    您的 Sterna 账户创建了 API 密钥“{ $name }”。该密钥无法提取资金。

    如非本人操作，请在应用中撤销该密钥并修改密码。
