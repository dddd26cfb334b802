error-address_allowlisted_recently =
    { $hours ->
        [one] Sua lista de permissões está ativa e este endereço é novo. Você poderá usá-lo em { $hours } hora.
       *[other] Sua lista de permissões está ativa e este endereço é novo. Você poderá usá-lo em { $hours } horas.
    }
error-address_not_allowlisted = Sua lista de permissões está ativa. Salve este endereço na agenda e poderá usá-lo após 24 horas.
error-code_recently_sent = Acabamos de enviar um código. Você pode pedir outro em um minuto.
error-email_code_invalid = O código está errado ou expirou. Use o do nosso e-mail mais recente.
error-email_code_malformed = Digite os 6 dígitos do nosso e-mail.
error-email_not_confirmed = Confirme seu e-mail antes de enviar.
error-password_unchanged = Escolha uma senha diferente da atual.
error-reauthentication_required = Confirme sua senha para continuar.
error-too_many_codes =
    { $minutes ->
        [one] Muitos códigos errados. Tente de novo em { $minutes } minuto.
       *[other] Muitos códigos errados. Tente de novo em { $minutes } minutos.
    }
error-totp_invalid = O código está errado. Confira e tente de novo.
error-totp_required = Digite o código do seu app autenticador.
error-totp_used = Esse código já foi usado. Aguarde o próximo no app autenticador.
error-two_factor_already_enabled = A verificação em duas etapas já está ativa.
error-two_factor_not_set_up = A verificação em duas etapas não está configurada.
error-withdrawals_paused =
    { $hours ->
        [one] Após uma mudança de segurança, envios, saques, negociação de NFTs, doações e exibição do número do cartão ficam pausados por mais { $hours } hora.
       *[other] Após uma mudança de segurança, envios, saques, negociação de NFTs, doações e exibição do número do cartão ficam pausados por mais { $hours } horas.
    }
error-wrong_password = A senha está errada.

unknown-device = Dispositivo desconhecido

mail-allowlist_address_added-subject = Um endereço foi adicionado à sua lista de permissões
mail-allowlist_address_added-body =
    Este endereço da rede { $network } foi adicionado à sua agenda:
    { $address }

    Ele poderá receber fundos da sua conta em 24 horas. Se não foi você, exclua-o, altere sua senha e fale com o suporte.
mail-allowlist_disabled-subject = Sua lista de permissões será desativada em 24 horas
mail-allowlist_disabled-body =
    Em 24 horas, sua conta Sterna poderá enviar para qualquer endereço.

    Se você não pediu isso, reative a lista em Segurança, altere sua senha e fale com o suporte.
mail-confirm_email-subject = Confirme seu e-mail
mail-confirm_email-body =
    Seu código é { $code }

    Digite-o no app da Sterna para confirmar seu e-mail. Ele expira em 15 minutos.

    Se você não tem conta na Sterna, ignore este e-mail.
mail-new_device-subject = Novo acesso à sua conta Sterna
mail-new_device-body =
    Sua conta foi acessada em um novo dispositivo.

    Dispositivo: { $device }
    Endereço IP: { $ipAddress }
    Horário: { $time }

    Se não foi você, altere sua senha agora. Isso desconecta o dispositivo e pausa os saques.
mail-password_changed-subject = Sua senha da Sterna foi alterada
mail-password_changed-body =
    Sua senha foi alterada. Seus outros dispositivos foram desconectados, suas chaves de API foram revogadas e os envios que ainda não tinham saído foram cancelados. Envios, saques, negociação de NFTs, doações e exibição do número do cartão ficam pausados por 24 horas.

    Se não foi você, redefina sua senha na tela de entrada e fale com o suporte.
mail-recovery_code_used-subject = Um código de recuperação foi usado
mail-recovery_code_used-body =
    Um dos seus códigos de recuperação da Sterna foi usado e não funciona mais.

    Se não foi você, altere sua senha, crie novos códigos de recuperação e fale com o suporte.
mail-reset_password-subject = Redefina sua senha da Sterna
mail-reset_password-body =
    Seu código é { $code }

    Digite-o no app da Sterna para escolher uma nova senha. Ele expira em 15 minutos. A Sterna nunca pedirá esse código.

    Se você não pediu isso, ignore este e-mail. Sua senha continua a mesma.
mail-set_up_two_factor-subject = Configure a verificação em duas etapas
mail-set_up_two_factor-body =
    Seu código é { $code }

    Digite-o no app da Sterna para vincular um app autenticador. Ele expira em 15 minutos. A Sterna nunca pedirá esse código.

    Se você não pediu isso, outra pessoa pode estar na sua conta. Altere sua senha agora.
mail-two_factor_disabled-subject = Verificação em duas etapas desativada
mail-two_factor_disabled-body =
    A verificação em duas etapas da sua conta Sterna foi desativada. Os envios que ainda não tinham saído foram cancelados. Envios, saques, negociação de NFTs, doações e exibição do número do cartão ficam pausados por 24 horas.

    Se não foi você, altere sua senha e fale com o suporte.
mail-two_factor_enabled-subject = Verificação em duas etapas ativada
mail-two_factor_enabled-body =
    A partir de agora, entrar e enviar exigem um código do app autenticador. Seus outros dispositivos foram desconectados.

    Se não foi você, fale com o suporte agora.
mail-two_factor_reset-subject = O suporte redefiniu sua verificação em duas etapas
mail-two_factor_reset-body =
    O suporte da Sterna desativou a verificação em duas etapas da sua conta. Seus dispositivos foram desconectados, suas chaves de API foram revogadas e os envios que ainda não tinham saído foram cancelados. Envios, saques, negociação de NFTs, doações e exibição do número do cartão ficam pausados por 24 horas.

    Entre com sua senha e configure a verificação em duas etapas novamente em Segurança.

    Se você não pediu isso, redefina sua senha agora na tela de entrada e fale com o suporte.
