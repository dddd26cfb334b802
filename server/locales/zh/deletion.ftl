error-account_not_empty = 您的账户中仍有资金、NFT 或进行中的事项。
error-balance_not_small = 您的 { $symbol } 余额足以卖出或发送。

mail-account_deleted-subject = 您的 Sterna 账户已注销
mail-account_deleted-body =
    我们已注销您的 Sterna 账户。请勿再使用其充值地址，转入的币将无法到账。

    根据金融记录保存要求，我们会保留您的身份认证资料、交易记录和客服会话。您可以随时用此邮箱重新注册。
