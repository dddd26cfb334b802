error-address_book_full = Sua agenda está cheia. O limite é de { $maximum } endereços.
error-address_already_saved = Este endereço já está na sua agenda.
error-address_checksum_invalid = Este endereço tem um erro de digitação. Copie-o de novo do destinatário.
error-address_empty = Digite um endereço.
error-address_invalid = Este não é um endereço válido da rede { $network }.
error-address_is_contract = Este é o endereço do contrato do token { $symbol }, não de uma carteira. Moedas enviadas para lá são perdidas.
error-address_is_own = Este é o seu próprio endereço Sterna.
error-address_mixed_case = Este endereço mistura maiúsculas e minúsculas. Copie-o de novo do destinatário.
error-address_testnet = Este é um endereço de testnet. Moedas reais enviadas para lá são perdidas.
error-address_type_unsupported = A Sterna não envia com segurança para este tipo de endereço { $network }. Peça ao destinatário um endereço padrão de carteira.
error-address_unspendable = Este endereço não tem dono. Moedas enviadas para lá são perdidas.
error-address_wrong_network = Este endereço é da rede { $addressNetwork }, mas você escolheu { $network }.
error-amount_below_minimum_withdrawal = O mínimo para envio é { $minimum } { $symbol }.
error-approval_of_own_withdrawal = Outro administrador precisa analisar seu saque.
error-asset_not_on_network = { $symbol } não está disponível na rede { $network }.
error-deposit_not_in_suspense = Este depósito não está aguardando um dono.
error-memo_conflict = Este endereço já inclui a tag { $memo }. Remova a que você digitou.
error-memo_invalid = O memo tem caracteres não aceitos.
error-memo_not_supported = A rede { $network } não usa memo. Remova-o.
error-memo_tag_invalid = A tag de destino é um número inteiro de 0 a 4294967295.
error-memo_too_long = O memo é longo demais para a rede { $network }. O limite é de { $maximum } bytes.
error-memo_unknown = Este é um endereço Sterna e exige o memo do destinatário. Confirme o memo com ele.
error-network_paused = As transferências na rede { $network } estão pausadas. Tente mais tarde.
error-payment_request_amount_invalid = O valor desta solicitação de pagamento é inválido.
error-payment_request_invalid = Este QR code ou link não é uma solicitação de pagamento válida.
error-payment_request_unsupported = Esta solicitação de pagamento usa um recurso que a Sterna não aceita.
error-recipient_closed = Este endereço pertence a uma conta Sterna encerrada.
error-transfer_closed = Esta transferência foi cancelada ou falhou. Inicie outra.
error-transfer_code_attempts_exceeded = Muitos códigos errados, então cancelamos a transferência. Os fundos voltaram ao seu saldo.
error-transfer_code_expired = O código expirou, então cancelamos a transferência. Os fundos voltaram ao seu saldo.
error-transfer_code_invalid =
    { $attemptsLeft ->
        [one] O código está errado. Resta { $attemptsLeft } tentativa.
       *[other] O código está errado. Restam { $attemptsLeft } tentativas.
    }
error-transfer_code_malformed = Digite os 6 dígitos do código.
error-transfer_code_resend_limit = Não podemos enviar outro código para esta transferência. Cancele-a e comece de novo.
error-transfer_codes_locked = Muitos códigos errados. Para sua segurança, os envios ficam pausados por até 24 horas.
error-transfer_not_awaiting_code = Esta transferência não precisa mais de código.
error-transfer_not_cancellable = Esta transferência não pode mais ser cancelada.
error-unknown_network = A Sterna não aceita esta rede.
error-unknown_token = Esta solicitação de pagamento é de um token que a Sterna não aceita na rede { $network }.
error-withdrawal_not_awaiting_approval = Este saque não está aguardando aprovação.

mail-transfer_code-subject = Confirme o envio de { $amount } { $symbol }
mail-transfer_code-body =
    Seu código é { $code }

    Você está enviando { $amount } { $symbol } pela rede { $network } para este endereço:
    { $address }

    Confira antes o valor e o endereço inteiro. Uma transferência não pode ser desfeita.

    O código vale só para esta transferência e expira em 10 minutos. A Sterna nunca pedirá esse código. Se não foi você quem a iniciou, altere sua senha e fale com o suporte.
mail-transfer_code_with_memo-subject = { mail-transfer_code-subject }
mail-transfer_code_with_memo-body =
    Seu código é { $code }

    Você está enviando { $amount } { $symbol } pela rede { $network } para este endereço:
    { $address }
    Memo: { $memo }

    Confira antes o valor, o memo e o endereço inteiro. Uma transferência não pode ser desfeita.

    O código vale só para esta transferência e expira em 10 minutos. A Sterna nunca pedirá esse código. Se não foi você quem a iniciou, altere sua senha e fale com o suporte.

notification-deposit_credited-title = Você recebeu { $amount } { $symbol }
notification-deposit_credited-body = O valor já está disponível na sua carteira.
notification-hot_wallet_low-title = A carteira quente da rede { $network } precisa de { $symbol }
notification-hot_wallet_low-body = Saques e consolidações que precisam de { $symbol } na rede { $network } ficam pendentes até a carteira quente ser abastecida.
notification-withdrawal_awaiting_approval-title = Um saque precisa de aprovação
notification-withdrawal_awaiting_approval-body = Um saque de { $amount } { $symbol } na rede { $network } aguarda análise no console.
notification-withdrawal_confirmed-title = Você enviou { $amount } { $symbol }
notification-withdrawal_confirmed-body = O valor chegou a { $address }.
notification-withdrawal_failed-title = Seu envio de { $symbol } falhou
notification-withdrawal_failed-body = Não foi possível enviar { $amount } { $symbol } para { $address }. Os fundos voltaram ao seu saldo.
