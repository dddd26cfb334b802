error-blocked_by_allowlist = While your allowlist is on, you can’t trade NFTs with other people or see your card’s number. You can turn it off in Security, which takes 24 hours.
error-card_saved_recently =
    { $hours ->
        [one] Your allowlist is on, and this card is new. You can cash out to it in { $hours } hour.
       *[other] Your allowlist is on, and this card is new. You can cash out to it in { $hours } hours.
    }
error-above_maximum_usd = The most you can add at once is { $maximum } USD.
error-amount_buys_nothing = That amount is too small to buy any of this coin.
error-below_minimum_usd = The minimum is { $minimum } USD.
error-card_not_saved = Your card wasn’t saved. Please enter it again.
error-daily_limit_exceeded = That’s over your daily limit. You can trade { $remainder } USD more today.
error-payment_provider_unavailable = We couldn’t reach our payment provider. Please try again.
error-quote_expired = That price has expired. Refresh to get a new one.
error-quote_used = You have already confirmed this order.
error-too_many_cards = You can save up to { $maximum } cards. Remove one first.

notification-charge_failed-title = Payment didn’t go through
notification-charge_failed-body = Your payment of { $amount } USD with { $card } failed. If your card was charged, we’ll refund it.
notification-charge_refunded-title = Payment refunded
notification-charge_refunded-body = We refunded { $amount } USD to { $card }.
notification-charge_succeeded-title = Payment complete
notification-charge_succeeded-body = Your payment of { $amount } USD with { $card } went through.
notification-payout_failed-title = Cash-out didn’t go through
notification-payout_failed-body = We couldn’t pay { $amount } USD to { $card }. It’s back in your cash balance.
notification-payout_succeeded-title = Cash-out complete
notification-payout_succeeded-body = We paid { $amount } USD to { $card }.

mail-allowlist_card_added-subject = A card was added to your account
mail-allowlist_card_added-body =
    { $card } was added to your Sterna account.

    It can receive funds from your account in 24 hours. If you didn’t add it, remove it, change your password and contact support.
mail-card_added-subject = A card was added to your account
mail-card_added-body =
    { $card } was added to your Sterna account.

    If you didn’t add it, change your password now, which pauses withdrawals. Then remove the card and contact support.
