error-card_event_conflict = Esse pagamento já foi informado com outros dados.
error-card_exists = Você já tem um Cartão Sterna.
error-card_issuer_unavailable = Não conseguimos acessar o emissor do cartão. Tente de novo.
error-card_not_issued = Você ainda não tem um Cartão Sterna ativo.
error-card_not_offered = O Cartão Sterna não está disponível no seu país.
error-refund_exceeds_spend = O estorno é maior que o valor pago.
error-signature_expired = Essa solicitação é antiga demais.
error-signature_invalid = Essa solicitação não está assinada corretamente.

notification-card_issued-title = Seu Cartão Sterna está pronto
notification-card_issued-body = Você já pode usar seu cartão com final { $last4 }.
notification-card_application_declined-title = Não foi possível emitir seu Cartão Sterna
notification-card_application_declined-body = O emissor não aprovou seu pedido. Você pode pedir de novo.
notification-card_spend_approved-title = Você pagou { $amount } USD em { $merchant }
notification-card_spend_approved-body = Seu Cartão Sterna usou { $coins } { $symbol }.
notification-card_spend_declined-title = Recusado: { $amount } USD em { $merchant }
notification-card_spend_declined-body =
    { $reason ->
        [card_frozen] Seu Cartão Sterna está bloqueado. Desbloqueie-o para pagar.
        [account_frozen] Sua conta está bloqueada. Fale com o suporte.
        [insufficient_funds] Você não tem { $symbol } suficiente disponível.
        [price_stale] Estávamos sem preço atual de { $symbol }. Tente de novo em instantes.
        [trading_halted] A negociação de { $symbol } está pausada. Escolha outra moeda para o cartão.
        [insufficient_liquidity] Não conseguimos converter essa quantidade de { $symbol } agora.
        [daily_limit_exceeded] Isso excede o limite diário do cartão.
       *[card_unavailable] Seu Cartão Sterna não pode ser usado agora.
    }
notification-card_refund-title = Estorno de { $merchant }
notification-card_refund-body = Adicionamos { $amount } USD ao seu saldo em dinheiro.
notification-card_refund_in_suspense-title = Um estorno de cartão está sem titular
notification-card_refund_in_suspense-body = Chegou um estorno de { $amount } USD para uma conta excluída. Atribua-o no console, em Transfers.
