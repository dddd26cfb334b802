error-address_book_full = 주소록이 가득 찼습니다. 최대 { $maximum }개까지 저장할 수 있습니다.
error-address_already_saved = 이미 주소록에 있는 주소입니다.
error-address_checksum_invalid = 주소에 오타가 있습니다. 받는 사람의 주소를 다시 복사해 주세요.
error-address_empty = 주소를 입력해 주세요.
error-address_invalid = 올바른 { $network } 주소가 아닙니다.
error-address_is_contract = 지갑이 아닌 { $symbol } 토큰 컨트랙트 주소입니다. 이곳으로 보낸 코인은 되찾을 수 없습니다.
error-address_is_own = 본인의 Sterna 주소입니다.
error-address_mixed_case = 주소에 대소문자가 섞여 있습니다. 받는 사람의 주소를 다시 복사해 주세요.
error-address_testnet = 테스트넷 주소입니다. 이곳으로 보낸 실제 코인은 되찾을 수 없습니다.
error-address_type_unsupported = 이 유형의 { $network } 주소로는 안전하게 보낼 수 없습니다. 받는 사람에게 일반 지갑 주소를 요청해 주세요.
error-address_unspendable = 소유자가 없는 주소입니다. 이곳으로 보낸 코인은 되찾을 수 없습니다.
error-address_wrong_network = { $addressNetwork } 주소인데 { $network } 네트워크를 선택했습니다.
error-amount_below_minimum_withdrawal = 최소 전송 수량은 { $minimum } { $symbol }입니다.
error-approval_of_own_withdrawal = 본인의 출금은 다른 관리자가 심사해야 합니다.
error-asset_not_on_network = { $network }에서는 { $symbol } 전송을 지원하지 않습니다.
error-deposit_not_in_suspense = 소유자 지정을 기다리는 입금이 아닙니다.
error-memo_conflict = 이 주소에는 이미 { $memo } 태그가 포함되어 있습니다. 입력한 태그를 지워 주세요.
error-memo_invalid = 메모에 사용할 수 없는 문자가 있습니다.
error-memo_not_supported = { $network } 네트워크는 메모를 사용하지 않습니다. 메모를 지워 주세요.
error-memo_tag_invalid = 데스티네이션 태그는 0~4294967295 사이의 정수입니다.
error-memo_too_long = 메모가 너무 깁니다. { $network } 네트워크의 한도는 { $maximum }바이트입니다.
error-memo_unknown = Sterna 주소이므로 받는 사람의 메모가 필요합니다. 상대방에게 메모를 확인해 주세요.
error-network_paused = { $network } 전송이 일시 중단되었습니다. 나중에 다시 시도해 주세요.
error-payment_request_amount_invalid = 결제 요청의 금액이 올바르지 않습니다.
error-payment_request_invalid = 올바른 결제 요청 QR 코드나 링크가 아닙니다.
error-payment_request_unsupported = Sterna가 지원하지 않는 기능을 쓰는 결제 요청입니다.
error-recipient_closed = 탈퇴한 Sterna 계정의 주소입니다.
error-transfer_closed = 취소되었거나 실패한 전송입니다. 새로 시작해 주세요.
error-transfer_code_attempts_exceeded = 코드를 너무 많이 틀려 전송을 취소했습니다. 자산은 잔고로 반환되었습니다.
error-transfer_code_expired = 코드가 만료되어 전송을 취소했습니다. 자산은 잔고로 반환되었습니다.
error-transfer_code_invalid = 코드가 올바르지 않습니다. { $attemptsLeft }회 더 시도할 수 있습니다.
error-transfer_code_malformed = 6자리 코드를 입력해 주세요.
error-transfer_code_resend_limit = 이 전송에는 코드를 더 보낼 수 없습니다. 취소하고 다시 시작해 주세요.
error-transfer_codes_locked = 코드를 너무 많이 틀렸습니다. 보안을 위해 보내기가 최대 24시간 제한됩니다.
error-transfer_not_awaiting_code = 더 이상 코드가 필요 없는 전송입니다.
error-transfer_not_cancellable = 더 이상 취소할 수 없는 전송입니다.
error-unknown_network = Sterna가 지원하지 않는 네트워크입니다.
error-unknown_token = { $network } 네트워크에서 Sterna가 지원하지 않는 토큰의 결제 요청입니다.
error-withdrawal_not_awaiting_approval = 승인 대기 중인 출금이 아닙니다.

mail-transfer_code-subject = { $amount } { $symbol } 전송을 확인해 주세요
mail-transfer_code-body =
    인증 코드: { $code }

    { $network } 네트워크로 다음 주소에 { $amount } { $symbol } 전송을 요청했습니다.
    { $address }

    수량과 전체 주소를 먼저 확인하세요. 전송은 되돌릴 수 없습니다.

    이 코드는 이번 전송에만 쓸 수 있으며 10분 후 만료됩니다. Sterna는 절대 코드를 묻지 않습니다. 직접 요청하지 않았다면 비밀번호를 변경하고 고객센터에 문의해 주세요.
mail-transfer_code_with_memo-subject = { mail-transfer_code-subject }
mail-transfer_code_with_memo-body =
    인증 코드: { $code }

    { $network } 네트워크로 다음 주소에 { $amount } { $symbol } 전송을 요청했습니다.
    { $address }
    메모: { $memo }

    수량, 메모, 전체 주소를 먼저 확인하세요. 전송은 되돌릴 수 없습니다.

    이 코드는 이번 전송에만 쓸 수 있으며 10분 후 만료됩니다. Sterna는 절대 코드를 묻지 않습니다. 직접 요청하지 않았다면 비밀번호를 변경하고 고객센터에 문의해 주세요.

notification-deposit_credited-title = { $amount } { $symbol } 입금 완료
notification-deposit_credited-body = 지갑에 들어와 바로 사용할 수 있습니다.
notification-hot_wallet_low-title = { $network } 핫월렛에 { $symbol } 충전이 필요합니다
notification-hot_wallet_low-body = 핫월렛을 충전할 때까지 { $network }에서 { $symbol } 잔고가 필요한 출금과 집금은 대기 상태로 남습니다.
notification-withdrawal_awaiting_approval-title = 승인이 필요한 출금이 있습니다
notification-withdrawal_awaiting_approval-body = { $network } 네트워크의 { $amount } { $symbol } 출금이 콘솔에서 심사를 기다리고 있습니다.
notification-withdrawal_confirmed-title = { $amount } { $symbol } 전송 완료
notification-withdrawal_confirmed-body = { $address } 주소에 도착했습니다.
notification-withdrawal_failed-title = { $symbol } 전송 실패
notification-withdrawal_failed-body = { $address } 주소로 { $amount } { $symbol } 전송에 실패했습니다. 자산은 잔고로 반환되었습니다.
