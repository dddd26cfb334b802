error-order_not_cancellable = Esta ordem não pode mais ser cancelada.
error-order_too_small = A ordem deve valer pelo menos { $minimum } USD.
error-price_off_tick = Digite um preço em múltiplos de { $step }.
error-price_out_of_range = Digite um preço de { $minimum } a { $maximum } USD.
error-quantity_off_lot = Digite uma quantidade em múltiplos de { $step }.
error-stop_price_too_high = O preço stop de uma venda deve ficar abaixo do preço atual de { $price } USD.
error-stop_price_too_low = O preço stop de uma compra deve ficar acima do preço atual de { $price } USD.
error-too_many_api_keys = Você atingiu o limite de { $maximum } chaves de API. Revogue uma primeiro.
error-too_many_open_orders = Você atingiu o limite de { $maximum } ordens abertas neste mercado. Cancele uma primeiro.
error-trading_busy = O volume de negociação está muito alto. Tente de novo em instantes.

mail-api_key_created-subject = Nova chave de API na sua conta Sterna
mail-api_key_created-body =
    A chave de API “{ $name }” foi criada na sua conta Sterna. Ela não pode sacar fundos.

    Se não foi você, revogue a chave no app e altere sua senha.
