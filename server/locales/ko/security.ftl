error-address_allowlisted_recently = 화이트리스트가 켜져 있고 새로 등록한 주소입니다. { $hours }시간 후에 보낼 수 있습니다.
error-address_not_allowlisted = 화이트리스트가 켜져 있습니다. 이 주소를 주소록에 저장하면 24시간 후에 보낼 수 있습니다.
error-code_recently_sent = 방금 코드를 보냈습니다. 1분 후에 다시 요청할 수 있습니다.
error-email_code_invalid = 코드가 틀렸거나 만료되었습니다. 가장 최근 이메일의 코드를 입력해 주세요.
error-email_code_malformed = 이메일로 받은 6자리 숫자를 입력해 주세요.
error-email_not_confirmed = 보내기 전에 이메일 주소를 인증해 주세요.
error-password_unchanged = 현재 비밀번호와 다른 비밀번호를 입력해 주세요.
error-reauthentication_required = 계속하려면 비밀번호를 확인해 주세요.
error-too_many_codes = 코드를 너무 많이 틀렸습니다. { $minutes }분 후에 다시 시도해 주세요.
error-totp_invalid = 코드가 올바르지 않습니다. 확인 후 다시 시도해 주세요.
error-totp_required = OTP 앱의 코드를 입력해 주세요.
error-totp_used = 이미 사용한 코드입니다. OTP 앱의 다음 코드를 기다려 주세요.
error-two_factor_already_enabled = 2단계 인증이 이미 켜져 있습니다.
error-two_factor_not_set_up = 2단계 인증이 설정되지 않았습니다.
error-withdrawals_paused = 보안 설정이 변경되어 보내기, 출금, NFT 거래, 기부, 카드 번호 확인이 { $hours }시간 더 제한됩니다.
error-wrong_password = 비밀번호가 올바르지 않습니다.

unknown-device = 알 수 없는 기기

mail-allowlist_address_added-subject = 화이트리스트에 주소가 추가되었습니다
mail-allowlist_address_added-body =
    다음 { $network } 주소가 주소록에 추가되었습니다.
    { $address }

    24시간 후부터 이 주소로 자산을 보낼 수 있습니다. 직접 추가하지 않았다면 주소를 삭제하고 비밀번호를 변경한 뒤 고객센터에 문의해 주세요.
mail-allowlist_disabled-subject = 24시간 후 화이트리스트가 해제됩니다
mail-allowlist_disabled-body =
    24시간 후부터 Sterna 계정에서 모든 주소로 보낼 수 있게 됩니다.

    직접 요청하지 않았다면 보안 메뉴에서 화이트리스트를 다시 켜고 비밀번호를 변경한 뒤 고객센터에 문의해 주세요.
mail-confirm_email-subject = 이메일 주소를 인증해 주세요
mail-confirm_email-body =
    인증 코드: { $code }

    Sterna 앱에 입력해 이메일 주소를 인증하세요. 코드는 15분 후 만료됩니다.

    Sterna 계정이 없다면 이 이메일은 무시하셔도 됩니다.
mail-new_device-subject = Sterna 계정에 새로운 로그인이 있습니다
mail-new_device-body =
    새 기기에서 계정에 로그인했습니다.

    기기: { $device }
    IP 주소: { $ipAddress }
    시간: { $time }

    본인이 아니라면 지금 비밀번호를 변경하세요. 해당 기기가 로그아웃되고 출금이 일시 중단됩니다.
mail-password_changed-subject = Sterna 비밀번호가 변경되었습니다
mail-password_changed-body =
    비밀번호가 변경되었습니다. 다른 기기는 로그아웃되고 API 키는 폐기되었으며, 아직 나가지 않은 전송은 취소되었습니다. 보내기, 출금, NFT 거래, 기부, 카드 번호 확인은 24시간 동안 제한됩니다.

    본인이 아니라면 로그인 화면에서 비밀번호를 재설정하고 고객센터에 문의해 주세요.
mail-recovery_code_used-subject = 복구 코드가 사용되었습니다
mail-recovery_code_used-body =
    Sterna 복구 코드 하나가 사용되었으며, 이 코드는 더 이상 쓸 수 없습니다.

    본인이 아니라면 비밀번호를 변경하고 복구 코드를 새로 만든 뒤 고객센터에 문의해 주세요.
mail-reset_password-subject = Sterna 비밀번호 재설정
mail-reset_password-body =
    인증 코드: { $code }

    Sterna 앱에 입력해 새 비밀번호를 설정하세요. 코드는 15분 후 만료됩니다. Sterna는 절대 코드를 묻지 않습니다.

    직접 요청하지 않았다면 이 이메일은 무시하셔도 됩니다. 비밀번호는 바뀌지 않습니다.
mail-set_up_two_factor-subject = 2단계 인증 설정
mail-set_up_two_factor-body =
    인증 코드: { $code }

    Sterna 앱에 입력해 OTP 앱을 연결하세요. 코드는 15분 후 만료됩니다. Sterna는 절대 코드를 묻지 않습니다.

    직접 요청하지 않았다면 다른 사람이 계정에 로그인했을 수 있습니다. 지금 비밀번호를 변경하세요.
mail-two_factor_disabled-subject = 2단계 인증이 꺼졌습니다
mail-two_factor_disabled-body =
    Sterna 계정의 2단계 인증이 꺼졌습니다. 아직 나가지 않은 전송은 취소되었습니다. 보내기, 출금, NFT 거래, 기부, 카드 번호 확인은 24시간 동안 제한됩니다.

    본인이 아니라면 비밀번호를 변경하고 고객센터에 문의해 주세요.
mail-two_factor_enabled-subject = 2단계 인증이 켜졌습니다
mail-two_factor_enabled-body =
    이제 로그인하거나 보낼 때 OTP 앱의 코드가 필요합니다. 다른 기기는 로그아웃되었습니다.

    본인이 아니라면 즉시 고객센터에 문의해 주세요.
mail-two_factor_reset-subject = 고객센터에서 2단계 인증을 초기화했습니다
mail-two_factor_reset-body =
    Sterna 고객센터에서 계정의 2단계 인증을 껐습니다. 모든 기기는 로그아웃되고 API 키는 폐기되었으며, 아직 나가지 않은 전송은 취소되었습니다. 보내기, 출금, NFT 거래, 기부, 카드 번호 확인은 24시간 동안 제한됩니다.

    비밀번호로 로그인한 뒤 보안 메뉴에서 2단계 인증을 다시 설정해 주세요.

    직접 요청하지 않았다면 지금 로그인 화면에서 비밀번호를 재설정하고 고객센터에 문의해 주세요.
