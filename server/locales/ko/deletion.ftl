error-account_not_empty = 계정에 아직 자산, NFT 또는 진행 중인 항목이 있습니다.
error-balance_not_small = { $symbol } 잔고는 매도하거나 보낼 수 있는 수량입니다.

mail-account_deleted-subject = Sterna 탈퇴가 완료되었습니다
mail-account_deleted-body =
    Sterna 계정을 삭제했습니다. 입금 주소는 더 이상 사용하지 마세요. 그 주소로 보낸 코인은 받을 수 없습니다.

    금융 기록 보관 의무에 따라 본인 인증 정보, 거래 내역, 상담 내역은 보관됩니다. 이 이메일 주소로 언제든 다시 가입할 수 있습니다.
