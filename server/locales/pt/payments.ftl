error-blocked_by_allowlist = Com a lista de permissões ativa, você não pode negociar NFTs com outras pessoas nem ver o número do seu cartão. Você pode desativá-la em Segurança; leva 24 horas.
error-card_saved_recently =
    { $hours ->
        [one] Sua lista de permissões está ativa e este cartão é novo. Você poderá sacar para ele em { $hours } hora.
       *[other] Sua lista de permissões está ativa e este cartão é novo. Você poderá sacar para ele em { $hours } horas.
    }
error-above_maximum_usd = Você pode depositar até { $maximum } USD por vez.
error-amount_buys_nothing = O valor é baixo demais para comprar esta moeda.
error-below_minimum_usd = O mínimo é { $minimum } USD.
error-card_not_saved = Seu cartão não foi salvo. Digite-o de novo.
error-daily_limit_exceeded = Isso excede seu limite diário. Hoje você ainda pode negociar { $remainder } USD.
error-payment_provider_unavailable = Não conseguimos acessar o provedor de pagamentos. Tente de novo.
error-quote_expired = Esse preço expirou. Atualize para obter outro.
error-quote_used = Você já confirmou esta ordem.
error-too_many_cards = Você pode salvar até { $maximum } cartões. Remova um primeiro.

notification-charge_failed-title = O pagamento não foi concluído
notification-charge_failed-body = Seu pagamento de { $amount } USD com { $card } falhou. Se houve cobrança, faremos o estorno.
notification-charge_refunded-title = Pagamento estornado
notification-charge_refunded-body = Estornamos { $amount } USD para { $card }.
notification-charge_succeeded-title = Pagamento concluído
notification-charge_succeeded-body = Seu pagamento de { $amount } USD com { $card } foi concluído.
notification-payout_failed-title = O saque não foi concluído
notification-payout_failed-body = Não foi possível enviar { $amount } USD para { $card }. O valor voltou ao seu saldo em dinheiro.
notification-payout_succeeded-title = Saque concluído
notification-payout_succeeded-body = Enviamos { $amount } USD para { $card }.

mail-allowlist_card_added-subject = Um cartão foi adicionado à sua conta
mail-allowlist_card_added-body =
    O cartão { $card } foi adicionado à sua conta Sterna.

    Ele poderá receber fundos da sua conta em 24 horas. Se não foi você, remova-o, altere sua senha e fale com o suporte.
mail-card_added-subject = Um cartão foi adicionado à sua conta
mail-card_added-body =
    O cartão { $card } foi adicionado à sua conta Sterna.

    Se não foi você, altere sua senha agora para pausar os saques. Depois, remova o cartão e fale com o suporte.
