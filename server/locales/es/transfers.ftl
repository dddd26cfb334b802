error-address_book_full = Tu libreta está llena. El límite es de { $maximum } direcciones.
error-address_already_saved = Esta dirección ya está en tu libreta.
error-address_checksum_invalid = Esta dirección tiene un error. Cópiala de nuevo del destinatario.
error-address_empty = Introduce una dirección.
error-address_invalid = No es una dirección válida de { $network }.
error-address_is_contract = Es la dirección del contrato del token { $symbol }, no de una billetera. Las monedas enviadas allí se pierden.
error-address_is_own = Es tu propia dirección de Sterna.
error-address_mixed_case = Esta dirección mezcla mayúsculas y minúsculas. Cópiala de nuevo del destinatario.
error-address_testnet = Es una dirección de testnet. Las monedas reales enviadas allí se pierden.
error-address_type_unsupported = Sterna no puede enviar de forma segura a este tipo de dirección de { $network }. Pide al destinatario una dirección estándar.
error-address_unspendable = Esta dirección no es de nadie. Las monedas enviadas allí se pierden.
error-address_wrong_network = Esta dirección es de { $addressNetwork }, pero elegiste { $network }.
error-amount_below_minimum_withdrawal = Lo mínimo que puedes enviar es { $minimum } { $symbol }.
error-approval_of_own_withdrawal = Otro administrador debe revisar tu retiro.
error-asset_not_on_network = { $symbol } no está disponible en { $network }.
error-deposit_not_in_suspense = Este depósito no está pendiente de asignación.
error-memo_conflict = Esta dirección ya incluye la etiqueta { $memo }. Quita la que escribiste.
error-memo_invalid = El memo tiene caracteres no admitidos.
error-memo_not_supported = { $network } no usa memos. Quita el memo.
error-memo_tag_invalid = La etiqueta de destino es un número entero de 0 a 4294967295.
error-memo_too_long = El memo es demasiado largo para { $network }. El límite es de { $maximum } bytes.
error-memo_unknown = Es una dirección de Sterna y necesita el memo del destinatario. Confírmalo con esa persona.
error-network_paused = Las transferencias en { $network } están en pausa. Reinténtalo más tarde.
error-payment_request_amount_invalid = El monto de esta solicitud de pago no es válido.
error-payment_request_invalid = Este código QR o enlace no es una solicitud de pago válida.
error-payment_request_unsupported = Esta solicitud de pago usa una función que Sterna no admite.
error-recipient_closed = Esta dirección pertenece a una cuenta de Sterna cerrada.
error-transfer_closed = Esta transferencia se canceló o falló. Inicia otra.
error-transfer_code_attempts_exceeded = Demasiados códigos incorrectos, así que cancelamos la transferencia. Los fondos volvieron a tu saldo.
error-transfer_code_expired = El código venció, así que cancelamos la transferencia. Los fondos volvieron a tu saldo.
error-transfer_code_invalid =
    { $attemptsLeft ->
        [one] El código es incorrecto. Te queda { $attemptsLeft } intento.
       *[other] El código es incorrecto. Te quedan { $attemptsLeft } intentos.
    }
error-transfer_code_malformed = Introduce los 6 dígitos de tu código.
error-transfer_code_resend_limit = No podemos enviar otro código para esta transferencia. Cancélala y empieza de nuevo.
error-transfer_codes_locked = Demasiados códigos incorrectos. Por tu seguridad, los envíos quedan en pausa hasta 24 horas.
error-transfer_not_awaiting_code = Esta transferencia ya no necesita código.
error-transfer_not_cancellable = Esta transferencia ya no se puede cancelar.
error-unknown_network = Sterna no admite esta red.
error-unknown_token = Esta solicitud de pago es de un token que Sterna no admite en { $network }.
error-withdrawal_not_awaiting_approval = Este retiro no está pendiente de aprobación.

mail-transfer_code-subject = Confirma el envío de { $amount } { $symbol }
mail-transfer_code-body =
    Tu código es { $code }

    Vas a enviar { $amount } { $symbol } por { $network } a esta dirección:
    { $address }

    Revisa primero la cantidad y la dirección completa. Una transferencia no se puede revertir.

    El código solo sirve para esta transferencia y vence en 10 minutos. Sterna nunca te lo pedirá. Si no la iniciaste tú, cambia tu contraseña y contacta con soporte.
mail-transfer_code_with_memo-subject = { mail-transfer_code-subject }
mail-transfer_code_with_memo-body =
    Tu código es { $code }

    Vas a enviar { $amount } { $symbol } por { $network } a esta dirección:
    { $address }
    Memo: { $memo }

    Revisa primero la cantidad, el memo y la dirección completa. Una transferencia no se puede revertir.

    El código solo sirve para esta transferencia y vence en 10 minutos. Sterna nunca te lo pedirá. Si no la iniciaste tú, cambia tu contraseña y contacta con soporte.

notification-deposit_credited-title = Recibiste { $amount } { $symbol }
notification-deposit_credited-body = Los fondos ya están disponibles en tu billetera.
notification-hot_wallet_low-title = La billetera caliente de { $network } necesita { $symbol }
notification-hot_wallet_low-body = Los retiros y barridos que necesitan { $symbol } en { $network } siguen pendientes hasta que se fondee la billetera caliente.
notification-withdrawal_awaiting_approval-title = Un retiro necesita aprobación
notification-withdrawal_awaiting_approval-body = Un retiro de { $amount } { $symbol } en { $network } espera revisión en la consola.
notification-withdrawal_confirmed-title = Enviaste { $amount } { $symbol }
notification-withdrawal_confirmed-body = Los fondos llegaron a { $address }.
notification-withdrawal_failed-title = Tu envío de { $symbol } falló
notification-withdrawal_failed-body = No pudimos enviar { $amount } { $symbol } a { $address }. Los fondos volvieron a tu saldo.
