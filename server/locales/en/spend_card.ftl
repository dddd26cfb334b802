error-card_event_conflict = That card payment was already reported with different details.
error-card_exists = You already have a Sterna Card.
error-card_issuer_unavailable = We couldn’t reach the card issuer. Please try again.
error-card_not_issued = You don’t have an active Sterna Card yet.
error-card_not_offered = The Sterna Card isn’t available in your country.
error-refund_exceeds_spend = The refund is more than what was paid.
error-signature_expired = That request is too old.
error-signature_invalid = That request isn’t signed correctly.

notification-card_issued-title = Your Sterna Card is ready
notification-card_issued-body = Your card ending in { $last4 } can be used now.
notification-card_application_declined-title = We couldn’t issue your Sterna Card
notification-card_application_declined-body = The card issuer didn’t approve your application. You can apply again.
notification-card_spend_approved-title = Paid { $amount } USD at { $merchant }
notification-card_spend_approved-body = Your Sterna Card used { $coins } { $symbol }.
notification-card_spend_declined-title = Declined: { $amount } USD at { $merchant }
notification-card_spend_declined-body =
    { $reason ->
        [card_frozen] Your Sterna Card is frozen. Unfreeze it to pay.
        [account_frozen] Your account is frozen. Please contact support.
        [insufficient_funds] You don’t have enough { $symbol } available.
        [price_stale] We had no current price for { $symbol }. Please try again shortly.
        [trading_halted] Trading in { $symbol } is paused. Choose another coin for your card.
        [insufficient_liquidity] We can’t convert that much { $symbol } right now.
        [daily_limit_exceeded] That’s over your card’s daily limit.
       *[card_unavailable] Your Sterna Card can’t be used right now.
    }
notification-card_refund-title = Refund from { $merchant }
notification-card_refund-body = { $amount } USD is in your cash balance.
notification-card_refund_in_suspense-title = A card refund has no owner
notification-card_refund_in_suspense-body = A refund of { $amount } USD arrived for a deleted account. Assign it in the console, under Transfers.
