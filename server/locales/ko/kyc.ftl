error-date_of_birth_invalid = 올바르지 않은 날짜입니다. 생년월일을 확인해 주세요.
error-kyc_already_approved = 이미 본인 인증을 완료했습니다.
error-kyc_already_pending = 이미 본인 인증을 심사 중입니다.
error-kyc_already_reviewed = 이미 심사가 끝난 인증 요청입니다.
error-kyc_own_submission = 본인의 인증 요청은 다른 관리자가 심사해야 합니다.
error-legal_name_invalid = 신분증에 적힌 성명을 입력해 주세요.
error-too_young = Sterna는 만 { $age }세 이상만 이용할 수 있습니다.

notification-kyc_approved-title = 본인 인증이 완료되었습니다
notification-kyc_approved-body = 본인 확인이 끝났습니다. 이제 코인을 매수, 매도하고 보낼 수 있습니다.
notification-kyc_rejected-title = 본인 인증에 실패했습니다
notification-kyc_rejected-body = 앱에서 다시 시도할 수 있습니다. 사유: { $reason }
