error-account_not_empty = Sua conta ainda tem fundos, NFTs ou algo em andamento.
error-balance_not_small = Seu saldo de { $symbol } é suficiente para vender ou enviar.

mail-account_deleted-subject = Sua conta Sterna foi excluída
mail-account_deleted-body =
    Excluímos sua conta Sterna. Pare de usar os endereços de depósito dela: moedas enviadas a eles não chegarão mais a você.

    Mantemos sua verificação de identidade, histórico de transações e chats de suporte, como exigem as normas de registro financeiro. Você pode criar outra conta com este e-mail quando quiser.
