error-account_not_empty = 계정에 아직 자산, NFT 또는 진행 중인 항목이 있습니다.
error-balance_not_donatable = { $symbol } 잔고가 바뀌었거나 매도 또는 보내기가 가능합니다. 다시 확인해 주세요.

mail-account_deleted-subject = Sterna 탈퇴가 완료되었습니다
mail-account_deleted-body =
    Sterna 계정을 삭제했습니다. 입금 주소는 더 이상 사용하지 마세요. 그 주소로 보낸 코인은 받을 수 없습니다.

    금융 기록 보관 의무에 따라 본인 인증 정보, 거래 내역, 상담 내역은 보관됩니다. 이 이메일 주소로 언제든 다시 가입할 수 있습니다.
mail-donation_made-subject = 보호 기금에 기부했습니다
mail-donation_made-body =
    Sterna 계정의 자산 또는 NFT가 보호 기금에 기부되었습니다. 활동 내역에서 확인할 수 있습니다.

    본인이 아니라면 비밀번호를 변경하고 고객센터에 문의해 주세요.
