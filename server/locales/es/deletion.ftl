error-account_not_empty = Tu cuenta aún tiene fondos, NFT o algo en curso.
error-balance_not_small = Tu saldo de { $symbol } alcanza para vender o enviar.

mail-account_deleted-subject = Tu cuenta de Sterna se eliminó
mail-account_deleted-body =
    Eliminamos tu cuenta de Sterna. Deja de usar sus direcciones de depósito: las monedas enviadas a ellas ya no te llegarán.

    Conservamos tu verificación de identidad, historial de transacciones y chats de soporte, como exigen las normas de registro financiero. Puedes crear otra cuenta con este correo cuando quieras.
