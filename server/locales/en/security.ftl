error-address_allowlisted_recently =
    { $hours ->
        [one] Your allowlist is on, and this address is new. You can send to it in { $hours } hour.
       *[other] Your allowlist is on, and this address is new. You can send to it in { $hours } hours.
    }
error-address_not_allowlisted = Your allowlist is on. Save this address in your address book, and you can send to it 24 hours later.
error-code_recently_sent = We have just sent you a code. You can ask for another in a minute.
error-email_code_invalid = That code isn’t right or has expired. Use the code in our latest e-mail.
error-email_code_malformed = Enter the 6 digits from our e-mail.
error-email_not_confirmed = Confirm your e-mail address before you send.
error-password_unchanged = Choose a password that differs from your current one.
error-reauthentication_required = Confirm your password to continue.
error-too_many_codes =
    { $minutes ->
        [one] Too many wrong codes. Try again in { $minutes } minute.
       *[other] Too many wrong codes. Try again in { $minutes } minutes.
    }
error-totp_invalid = That code isn’t right. Check it and try again.
error-totp_required = Enter the code from your authenticator app.
error-totp_used = That code has been used. Wait for the next one in your authenticator app.
error-two_factor_already_enabled = 2-factor authentication is already on.
error-two_factor_not_set_up = 2-factor authentication isn’t set up.
error-withdrawals_paused =
    { $hours ->
        [one] After a security change, sending, cashing out, trading NFTs, donating and showing your card number are paused for { $hours } more hour.
       *[other] After a security change, sending, cashing out, trading NFTs, donating and showing your card number are paused for { $hours } more hours.
    }
error-wrong_password = That password isn’t right.

unknown-device = Unknown device

mail-allowlist_address_added-subject = An address was added to your allowlist
mail-allowlist_address_added-body =
    This { $network } address was added to your address book:
    { $address }

    It can receive funds from your account in 24 hours. If you didn’t add it, delete it, change your password and contact support.
mail-allowlist_disabled-subject = Your allowlist turns off in 24 hours
mail-allowlist_disabled-body =
    In 24 hours your Sterna account will be able to send to any address.

    If you didn’t ask for this, turn the allowlist back on in Security, change your password and contact support.
mail-confirm_email-subject = Confirm your e-mail address
mail-confirm_email-body =
    Your code is { $code }

    Enter it in the Sterna app to confirm your e-mail address. It expires in 15 minutes.

    If you have no Sterna account, you can ignore this e-mail.
mail-new_device-subject = New sign-in to your Sterna account
mail-new_device-body =
    Your account was signed in on a new device.

    Device: { $device }
    IP address: { $ipAddress }
    Time: { $time }

    If this wasn’t you, change your password now. That signs the device out and pauses withdrawals.
mail-password_changed-subject = Your Sterna password was changed
mail-password_changed-body =
    Your password was changed. Your other devices are signed out, your API keys are revoked, and sends that had not left yet are cancelled. Sending, cashing out, trading NFTs, donating and showing your card number are paused for 24 hours.

    If this wasn’t you, reset your password from the sign-in screen and contact support.
mail-recovery_code_used-subject = A recovery code was used
mail-recovery_code_used-body =
    One of your Sterna recovery codes was used, and it no longer works.

    If this wasn’t you, change your password, create new recovery codes and contact support.
mail-reset_password-subject = Reset your Sterna password
mail-reset_password-body =
    Your code is { $code }

    Enter it in the Sterna app to choose a new password. It expires in 15 minutes. Sterna will never ask you for it.

    If you didn’t ask for this, you can ignore this e-mail. Your password stays the same.
mail-set_up_two_factor-subject = Set up 2-factor authentication
mail-set_up_two_factor-body =
    Your code is { $code }

    Enter it in the Sterna app to link an authenticator app. It expires in 15 minutes. Sterna will never ask you for it.

    If you didn’t ask for this, someone else may be signed in to your account. Change your password now.
mail-two_factor_disabled-subject = 2-factor authentication is off
mail-two_factor_disabled-body =
    2-factor authentication was turned off for your Sterna account. Sends that had not left yet are cancelled. Sending, cashing out, trading NFTs, donating and showing your card number are paused for 24 hours.

    If this wasn’t you, change your password and contact support.
mail-two_factor_enabled-subject = 2-factor authentication is on
mail-two_factor_enabled-body =
    From now on, signing in and sending need a code from your authenticator app. Your other devices are signed out.

    If this wasn’t you, contact support now.
mail-two_factor_reset-subject = Support reset your 2-factor authentication
mail-two_factor_reset-body =
    Sterna support turned off 2-factor authentication for your account. Your devices are signed out, your API keys are revoked, and sends that had not left yet are cancelled. Sending, cashing out, trading NFTs, donating and showing your card number are paused for 24 hours.

    Sign in with your password, then set up 2-factor authentication again in Security.

    If you didn’t ask for this, reset your password from the sign-in screen now and contact support.
