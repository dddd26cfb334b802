error-account_not_empty = 您的账户中仍有资金、NFT 或进行中的事项。
error-balance_not_donatable = 您的 { $symbol } 余额已变化，或可以卖出或发送。请重新查看。

mail-account_deleted-subject = 您的 Sterna 账户已注销
mail-account_deleted-body =
    我们已注销您的 Sterna 账户。请勿再使用其充值地址，转入的币将无法到账。

    根据金融记录保存要求，我们会保留您的身份认证资料、交易记录和客服会话。您可以随时用此邮箱重新注册。
mail-donation_made-subject = 您已向保护基金捐赠
mail-donation_made-body =
    您 Sterna 账户中的资金或 NFT 已捐给保护基金。详情见“账单”。

    如非本人操作，请修改密码并联系客服。
