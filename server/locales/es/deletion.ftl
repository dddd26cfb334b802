error-account_not_empty = Tu cuenta aún tiene fondos, NFT o algo en curso.
error-balance_not_donatable = Tu saldo de { $symbol } cambió o se puede vender o enviar. Revísalo de nuevo.

mail-account_deleted-subject = Tu cuenta de Sterna se eliminó
mail-account_deleted-body =
    Eliminamos tu cuenta de Sterna. Deja de usar sus direcciones de depósito: las monedas enviadas a ellas ya no te llegarán.

    Conservamos tu verificación de identidad, historial de transacciones y chats de soporte, como exigen las normas de registro financiero. Puedes crear otra cuenta con este correo cuando quieras.
mail-donation_made-subject = Donaste al fondo de protección
mail-donation_made-body =
    Se donaron fondos o NFT de tu cuenta de Sterna al fondo de protección. Los verás en Actividad.

    Si no fuiste tú, cambia tu contraseña y contacta con soporte.
