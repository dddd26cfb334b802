error-address_allowlisted_recently =
    { $hours ->
        [one] Tu lista blanca está activa y esta dirección es nueva. Podrás usarla en { $hours } hora.
       *[other] Tu lista blanca está activa y esta dirección es nueva. Podrás usarla en { $hours } horas.
    }
error-address_not_allowlisted = Tu lista blanca está activa. Guarda esta dirección en tu libreta y podrás usarla 24 horas después.
error-code_recently_sent = Acabamos de enviarte un código. Podrás pedir otro en un minuto.
error-email_code_invalid = El código es incorrecto o venció. Usa el de nuestro último correo.
error-email_code_malformed = Introduce los 6 dígitos de nuestro correo.
error-email_not_confirmed = Confirma tu correo antes de enviar.
error-password_unchanged = Elige una contraseña distinta de la actual.
error-reauthentication_required = Confirma tu contraseña para continuar.
error-too_many_codes =
    { $minutes ->
        [one] Demasiados códigos incorrectos. Reinténtalo en { $minutes } minuto.
       *[other] Demasiados códigos incorrectos. Reinténtalo en { $minutes } minutos.
    }
error-totp_invalid = El código es incorrecto. Revísalo y reinténtalo.
error-totp_required = Introduce el código de tu app de autenticación.
error-totp_used = Ese código ya se usó. Espera el siguiente en tu app de autenticación.
error-two_factor_already_enabled = La verificación en dos pasos ya está activa.
error-two_factor_not_set_up = La verificación en dos pasos no está configurada.
error-withdrawals_paused =
    { $hours ->
        [one] Tras un cambio de seguridad, los envíos, los retiros, la compraventa de NFT, las donaciones y la consulta del número de tarjeta siguen en pausa { $hours } hora más.
       *[other] Tras un cambio de seguridad, los envíos, los retiros, la compraventa de NFT, las donaciones y la consulta del número de tarjeta siguen en pausa { $hours } horas más.
    }
error-wrong_password = La contraseña es incorrecta.

unknown-device = Dispositivo desconocido

mail-allowlist_address_added-subject = Se añadió una dirección a tu lista blanca
mail-allowlist_address_added-body =
    Se añadió esta dirección de { $network } a tu libreta:
    { $address }

    Podrá recibir fondos de tu cuenta en 24 horas. Si no la añadiste tú, elimínala, cambia tu contraseña y contacta con soporte.
mail-allowlist_disabled-subject = Tu lista blanca se desactivará en 24 horas
mail-allowlist_disabled-body =
    En 24 horas tu cuenta de Sterna podrá enviar a cualquier dirección.

    Si no lo pediste, reactiva la lista blanca en Seguridad, cambia tu contraseña y contacta con soporte.
mail-confirm_email-subject = Confirma tu correo
mail-confirm_email-body =
    Tu código es { $code }

    Introdúcelo en la app de Sterna para confirmar tu correo. Vence en 15 minutos.

    Si no tienes cuenta en Sterna, ignora este correo.
mail-new_device-subject = Nuevo inicio de sesión en tu cuenta de Sterna
mail-new_device-body =
    Se inició sesión en tu cuenta desde un dispositivo nuevo.

    Dispositivo: { $device }
    Dirección IP: { $ipAddress }
    Hora: { $time }

    Si no fuiste tú, cambia tu contraseña ahora. Eso cierra la sesión del dispositivo y pausa los retiros.
mail-password_changed-subject = Se cambió tu contraseña de Sterna
mail-password_changed-body =
    Se cambió tu contraseña. Cerramos la sesión en tus otros dispositivos, revocamos tus claves API y cancelamos los envíos que aún no habían salido. Los envíos, los retiros, la compraventa de NFT, las donaciones y la consulta del número de tarjeta quedan en pausa 24 horas.

    Si no fuiste tú, restablece tu contraseña desde la pantalla de inicio de sesión y contacta con soporte.
mail-recovery_code_used-subject = Se usó un código de recuperación
mail-recovery_code_used-body =
    Se usó uno de tus códigos de recuperación de Sterna y ya no funciona.

    Si no fuiste tú, cambia tu contraseña, crea nuevos códigos de recuperación y contacta con soporte.
mail-reset_password-subject = Restablece tu contraseña de Sterna
mail-reset_password-body =
    Tu código es { $code }

    Introdúcelo en la app de Sterna para elegir una nueva contraseña. Vence en 15 minutos. Sterna nunca te lo pedirá.

    Si no lo pediste, ignora este correo. Tu contraseña no cambia.
mail-set_up_two_factor-subject = Configura la verificación en dos pasos
mail-set_up_two_factor-body =
    Tu código es { $code }

    Introdúcelo en la app de Sterna para vincular una app de autenticación. Vence en 15 minutos. Sterna nunca te lo pedirá.

    Si no lo pediste, puede que otra persona haya entrado en tu cuenta. Cambia tu contraseña ahora.
mail-two_factor_disabled-subject = Verificación en dos pasos desactivada
mail-two_factor_disabled-body =
    Se desactivó la verificación en dos pasos de tu cuenta de Sterna. Cancelamos los envíos que aún no habían salido. Los envíos, los retiros, la compraventa de NFT, las donaciones y la consulta del número de tarjeta quedan en pausa 24 horas.

    Si no fuiste tú, cambia tu contraseña y contacta con soporte.
mail-two_factor_enabled-subject = Verificación en dos pasos activada
mail-two_factor_enabled-body =
    Desde ahora necesitarás un código de tu app de autenticación para iniciar sesión y enviar. Cerramos la sesión en tus otros dispositivos.

    Si no fuiste tú, contacta con soporte ahora.
mail-two_factor_reset-subject = Soporte restableció tu verificación en dos pasos
mail-two_factor_reset-body =
    El soporte de Sterna desactivó la verificación en dos pasos de tu cuenta. Cerramos la sesión en tus dispositivos, revocamos tus claves API y cancelamos los envíos que aún no habían salido. Los envíos, los retiros, la compraventa de NFT, las donaciones y la consulta del número de tarjeta quedan en pausa 24 horas.

    Inicia sesión con tu contraseña y vuelve a configurar la verificación en dos pasos en Seguridad.

    Si no lo pediste tú, restablece ahora tu contraseña desde la pantalla de inicio de sesión y contacta con soporte.
