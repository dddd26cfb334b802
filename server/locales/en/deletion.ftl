error-account_not_empty = Your account still holds funds, NFTs or something in progress.
error-balance_not_small = Your { $symbol } balance is large enough to sell or send.

mail-account_deleted-subject = Your Sterna account is deleted
mail-account_deleted-body =
    We have deleted your Sterna account. Stop using its deposit addresses: coins sent to them will no longer reach you.

    We keep your identity check, transaction history and support chats, as financial record-keeping requires. You can create a new account with this e-mail address at any time.
