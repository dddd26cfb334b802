error-amount_not_positive = Digite um valor maior que zero.
error-amount_too_large = O valor é alto demais.
error-amount_too_precise =
    { $decimals ->
        [0] Digite um número inteiro.
        [one] Use no máximo { $decimals } casa decimal.
       *[other] Use no máximo { $decimals } casas decimais.
    }
error-forbidden = Você não tem acesso a isso.
error-idempotency_key_reused = Esta solicitação já foi enviada com outros dados. Comece de novo.
error-insufficient_funds = Você não tem { $symbol } suficiente disponível.
error-insufficient_liquidity = Não conseguimos cobrir essa quantidade de { $symbol } agora. Tente um valor menor.
error-internal_error = Algo deu errado do nosso lado. Tente de novo.
error-invalid_date_range = A data inicial deve ser anterior à final.
error-invalid_request = Alguns dados estão faltando ou são inválidos.
error-not_found = Não encontramos isso.
error-not_ready = A Sterna está sobrecarregada. Tente de novo em instantes.
error-price_stale = Estamos sem um preço atual. Tente de novo em instantes.
error-provider_not_configured = Este recurso ainda não está disponível.
error-rate_limited = Muitas tentativas. Aguarde um pouco e tente de novo.
error-request_too_large = É grande demais para enviar.
error-text_empty = Preencha todos os campos obrigatórios.
error-text_invalid = O texto tem caracteres não aceitos.
error-text_too_long = O texto é longo demais. Limite de caracteres: { $maximum }.
error-trading_halted = A negociação de { $symbol } está pausada.
error-unknown_asset = Essa moeda não está listada na Sterna.
