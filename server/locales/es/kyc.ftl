error-date_of_birth_invalid = Revisa tu fecha de nacimiento. Esa fecha no es posible.
error-kyc_already_approved = Tu identidad ya está verificada.
error-kyc_already_pending = Ya estamos verificando tu identidad.
error-kyc_already_reviewed = Esta verificación ya fue revisada.
error-kyc_own_submission = Otro administrador debe revisar tu verificación.
error-legal_name_invalid = Escribe tu nombre completo como aparece en tu documento.
error-too_young = Debes tener al menos { $age } años para usar Sterna.

notification-kyc_approved-title = Identidad verificada
notification-kyc_approved-body = Confirmamos tu identidad. Ya puedes comprar, vender y enviar cripto.
notification-kyc_rejected-title = No pudimos verificar tu identidad
notification-kyc_rejected-body = Puedes reintentarlo en la app. Motivo: { $reason }
