error-address_book_full = 地址簿已满，最多可保存 { $maximum } 个地址。
error-address_already_saved = 该地址已在地址簿中。
error-address_checksum_invalid = 该地址有误，请从收款方重新复制。
error-address_empty = 请输入地址。
error-address_invalid = 这不是有效的 { $network } 地址。
error-address_is_contract = 这是 { $symbol } 代币合约地址，不是钱包地址。转入的币将会丢失。
error-address_is_own = 这是您自己的 Sterna 地址。
error-address_mixed_case = 该地址大小写混用，请从收款方重新复制。
error-address_testnet = 这是测试网地址，转入的真实资产将会丢失。
error-address_type_unsupported = Sterna 无法安全地向此类 { $network } 地址发送，请向收款方索要标准钱包地址。
error-address_unspendable = 该地址无人持有，转入的币将会丢失。
error-address_wrong_network = 该地址属于 { $addressNetwork }，但您选择的是 { $network }。
error-amount_below_minimum_withdrawal = 最低发送数量为 { $minimum } { $symbol }。
error-approval_of_own_withdrawal = 您本人的提币须由其他管理员审核。
error-asset_not_on_network = { $network } 不支持 { $symbol }。
error-deposit_not_in_suspense = 该笔充值不在待认领状态。
error-memo_conflict = 该地址已包含标签 { $memo }，请删除您输入的标签。
error-memo_invalid = Memo 包含不支持的字符。
error-memo_not_supported = { $network } 不使用 Memo，请将其删除。
error-memo_tag_invalid = 目标标签须为 0 至 4294967295 之间的整数。
error-memo_too_long = Memo 过长，{ $network } 最多支持 { $maximum } 字节。
error-memo_unknown = 这是 Sterna 地址，需要填写收款方的 Memo，请与对方核对。
error-network_paused = { $network } 转账已暂停，请稍后重试。
error-payment_request_amount_invalid = 该付款请求中的金额无效。
error-payment_request_invalid = 该二维码或链接不是有效的付款请求。
error-payment_request_unsupported = 该付款请求使用了 Sterna 不支持的功能。
error-recipient_closed = 该地址属于已注销的 Sterna 账户。
error-transfer_closed = 该转账已取消或失败，请重新发起。
error-transfer_code_attempts_exceeded = 验证码错误次数过多，转账已取消，资金已退回余额。
error-transfer_code_expired = 验证码已过期，转账已取消，资金已退回余额。
error-transfer_code_invalid = 验证码错误，还可尝试 { $attemptsLeft } 次。
error-transfer_code_malformed = 请输入 6 位验证码。
error-transfer_code_resend_limit = 无法再为该转账发送验证码，请取消后重新发起。
error-transfer_codes_locked = 验证码错误次数过多。为保障安全，发送功能最长暂停 24 小时。
error-transfer_not_awaiting_code = 该转账已不需要验证码。
error-transfer_not_cancellable = 该转账已无法取消。
error-unknown_network = Sterna 不支持该网络。
error-unknown_token = 该付款请求中的代币在 { $network } 上不受 Sterna 支持。
error-withdrawal_not_awaiting_approval = 该笔提币不在待审批状态。

mail-transfer_code-subject = 确认发送 { $amount } { $symbol }
mail-transfer_code-body =
    您的验证码是 { $code }

    您正通过 { $network } 向以下地址发送 { $amount } { $symbol }：
    { $address }

    请先核对数量和完整地址。转账无法撤回。

    验证码仅适用于本次转账，10 分钟内有效。Sterna 绝不会向您索要验证码。如非本人发起，请修改密码并联系客服。
mail-transfer_code_with_memo-subject = { mail-transfer_code-subject }
mail-transfer_code_with_memo-body =
    您的验证码是 { $code }

    您正通过 { $network } 向以下地址发送 { $amount } { $symbol }：
    { $address }
    Memo：{ $memo }

    请先核对数量、Memo 和完整地址。转账无法撤回。

    验证码仅适用于本次转账，10 分钟内有效。Sterna 绝不会向您索要验证码。如非本人发起，请修改密码并联系客服。

notification-deposit_credited-title = 您已收到 { $amount } { $symbol }
notification-deposit_credited-body = 已存入您的钱包，可立即使用。
notification-hot_wallet_low-title = { $network } 热钱包需要补充 { $symbol }
notification-hot_wallet_low-body = 在热钱包补充资金前，{ $network } 上需要 { $symbol } 的提币和归集将保持待处理。
notification-withdrawal_awaiting_approval-title = 有一笔提币待审批
notification-withdrawal_awaiting_approval-body = { $network } 上的 { $amount } { $symbol } 正在控制台等待审核。
notification-withdrawal_confirmed-title = 您已发送 { $amount } { $symbol }
notification-withdrawal_confirmed-body = 已到达 { $address }。
notification-withdrawal_failed-title = 您的 { $symbol } 未能发送
notification-withdrawal_failed-body = 未能向 { $address } 发送 { $amount } { $symbol }，资金已退回余额。
