error-address_book_full = Your address book is full. The limit is { $maximum } addresses.
error-address_already_saved = This address is already in your address book.
error-address_checksum_invalid = This address has a typo. Copy it again from the recipient.
error-address_empty = Enter an address.
error-address_invalid = This isn’t a valid { $network } address.
error-address_is_contract = This is the address of the { $symbol } token contract, not of a wallet. Coins sent there are lost.
error-address_is_own = This is your own Sterna address.
error-address_mixed_case = This address mixes capital and small letters. Copy it again from the recipient.
error-address_testnet = This is a testnet address. Real coins sent there are lost.
error-address_type_unsupported = Sterna can’t safely send to this type of { $network } address. Ask the recipient for a standard wallet address.
error-address_unspendable = Nobody owns this address. Coins sent there are lost.
error-address_wrong_network = This address is for { $addressNetwork }, but you chose { $network }.
error-amount_below_minimum_withdrawal = The smallest amount that you can send is { $minimum } { $symbol }.
error-approval_of_own_withdrawal = Another admin must review your own withdrawal.
error-asset_not_on_network = { $symbol } isn’t available on { $network }.
error-deposit_not_in_suspense = This deposit is not waiting for an owner.
error-memo_conflict = This address already includes the tag { $memo }. Remove the tag that you entered.
error-memo_invalid = The memo has characters that we can’t accept.
error-memo_not_supported = { $network } doesn’t use memos. Remove the memo.
error-memo_tag_invalid = A destination tag is a whole number from 0 to 4294967295.
error-memo_too_long = The memo is too long for { $network }. The limit is { $maximum } bytes.
error-memo_unknown = This is a Sterna address, and it needs the recipient’s memo. Check the memo with them.
error-network_paused = { $network } transfers are paused for now. Please try again later.
error-payment_request_amount_invalid = The amount in this payment request isn’t valid.
error-payment_request_invalid = This QR code or link isn’t a valid payment request.
error-payment_request_unsupported = This payment request uses a feature that Sterna doesn’t support.
error-recipient_closed = This address belongs to a closed Sterna account.
error-transfer_closed = This transfer was cancelled or has failed. Start a new one.
error-transfer_code_attempts_exceeded = Too many wrong codes, so we cancelled this transfer. The funds are back in your balance.
error-transfer_code_expired = The code has expired, so we cancelled this transfer. The funds are back in your balance.
error-transfer_code_invalid =
    { $attemptsLeft ->
        [one] That code isn’t right. You have { $attemptsLeft } attempt left.
       *[other] That code isn’t right. You have { $attemptsLeft } attempts left.
    }
error-transfer_code_malformed = Enter the 6 digits of your code.
error-transfer_code_resend_limit = We can’t send another code for this transfer. Cancel it and start again.
error-transfer_codes_locked = Too many wrong codes. For your safety, sending is paused for up to 24 hours.
error-transfer_not_awaiting_code = This transfer no longer needs a code.
error-transfer_not_cancellable = This transfer can no longer be cancelled.
error-unknown_network = Sterna doesn’t support this network.
error-unknown_token = This payment request is for a token that Sterna doesn’t support on { $network }.
error-withdrawal_not_awaiting_approval = This withdrawal is not waiting for approval.

mail-transfer_code-subject = Confirm sending { $amount } { $symbol }
mail-transfer_code-body =
    Your code is { $code }

    You are sending { $amount } { $symbol } on { $network } to this address:
    { $address }

    Check the amount and the whole address first. A transfer cannot be reversed.

    The code works for this transfer only and expires in 10 minutes. Sterna will never ask you for it. If you didn’t start this transfer, change your password and contact support.
mail-transfer_code_with_memo-subject = { mail-transfer_code-subject }
mail-transfer_code_with_memo-body =
    Your code is { $code }

    You are sending { $amount } { $symbol } on { $network } to this address:
    { $address }
    Memo: { $memo }

    Check the amount, the memo and the whole address first. A transfer cannot be reversed.

    The code works for this transfer only and expires in 10 minutes. Sterna will never ask you for it. If you didn’t start this transfer, change your password and contact support.

notification-deposit_credited-title = You received { $amount } { $symbol }
notification-deposit_credited-body = It’s in your wallet and ready to use.
notification-hot_wallet_low-title = The { $network } hot wallet needs { $symbol }
notification-hot_wallet_low-body = Withdrawals and sweeps that need { $symbol } on { $network } stay pending until the hot wallet is funded.
notification-withdrawal_awaiting_approval-title = A withdrawal needs approval
notification-withdrawal_awaiting_approval-body = { $amount } { $symbol } on { $network } is waiting for review in the console.
notification-withdrawal_confirmed-title = You sent { $amount } { $symbol }
notification-withdrawal_confirmed-body = It arrived at { $address }.
notification-withdrawal_failed-title = Your { $symbol } wasn’t sent
notification-withdrawal_failed-body = We couldn’t send { $amount } { $symbol } to { $address }. The funds are back in your balance.
