error-date_of_birth_invalid = Confira sua data de nascimento. Essa data não é possível.
error-kyc_already_approved = Sua identidade já foi verificada.
error-kyc_already_pending = Já estamos verificando sua identidade.
error-kyc_already_reviewed = Esta verificação já foi analisada.
error-kyc_own_submission = Outro administrador precisa analisar sua verificação.
error-legal_name_invalid = Digite seu nome completo como está no documento.
error-too_young = Você precisa ter pelo menos { $age } anos para usar a Sterna.

notification-kyc_approved-title = Identidade verificada
notification-kyc_approved-body = Confirmamos sua identidade. Agora você pode comprar, vender e enviar cripto.
notification-kyc_rejected-title = Não conseguimos verificar sua identidade
notification-kyc_rejected-body = Você pode tentar de novo no app. Motivo: { $reason }
