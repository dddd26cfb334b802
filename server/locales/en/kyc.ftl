error-date_of_birth_invalid = Check your date of birth. That date isn’t possible.
error-kyc_already_approved = Your identity is already verified.
error-kyc_already_pending = We’re already checking your identity.
error-kyc_already_reviewed = This identity check has already been reviewed.
error-kyc_own_submission = Another admin has to review your own identity check.
error-legal_name_invalid = Enter your full name as it appears on your ID.
error-too_young = You must be at least { $age } to use Sterna.

notification-kyc_approved-title = You’re verified
notification-kyc_approved-body = Your identity is confirmed. You can now buy, sell and send crypto.
notification-kyc_rejected-title = We couldn’t verify your identity
notification-kyc_rejected-body = You can try again in the app. Reason: { $reason }
