error-account_not_empty = Your account still holds funds, NFTs or something in progress.
error-balance_not_donatable = Your { $symbol } balance has changed, or can be sold or sent. Check it again.

mail-account_deleted-subject = Your Sterna account is deleted
mail-account_deleted-body =
    We have deleted your Sterna account. Stop using its deposit addresses: coins sent to them will no longer reach you.

    We keep your identity check, transaction history and support chats, as financial record-keeping requires. You can create a new account with this e-mail address at any time.
mail-donation_made-subject = You gave to the protection fund
mail-donation_made-body =
    Funds or NFTs in your Sterna account were given to the protection fund. Activity lists them.

    If this wasn’t you, change your password and contact support.
