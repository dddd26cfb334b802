error-account_not_empty = Sua conta ainda tem fundos, NFTs ou algo em andamento.
error-balance_not_donatable = Seu saldo de { $symbol } mudou ou pode ser vendido ou enviado. Confira de novo.

mail-account_deleted-subject = Sua conta Sterna foi excluída
mail-account_deleted-body =
    Excluímos sua conta Sterna. Pare de usar os endereços de depósito dela: moedas enviadas a eles não chegarão mais a você.

    Mantemos sua verificação de identidade, histórico de transações e chats de suporte, como exigem as normas de registro financeiro. Você pode criar outra conta com este e-mail quando quiser.
mail-donation_made-subject = Você doou ao fundo de proteção
mail-donation_made-body =
    Fundos ou NFTs da sua conta Sterna foram doados ao fundo de proteção. Eles aparecem em Atividade.

    Se não foi você, altere sua senha e fale com o suporte.
