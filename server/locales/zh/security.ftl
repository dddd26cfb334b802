error-address_allowlisted_recently = 白名单已开启，该地址为新地址，{ $hours } 小时后可向其发送。
error-address_not_allowlisted = 白名单已开启。请将该地址存入地址簿，24 小时后即可向其发送。
error-code_recently_sent = 验证码刚刚已发送，一分钟后可重新获取。
error-email_code_invalid = 验证码错误或已过期，请使用最新邮件中的验证码。
error-email_code_malformed = 请输入邮件中的 6 位数字。
error-email_not_confirmed = 发送前请先验证邮箱。
error-password_unchanged = 新密码不能与当前密码相同。
error-reauthentication_required = 请确认密码以继续。
error-too_many_codes = 验证码错误次数过多，请 { $minutes } 分钟后重试。
error-totp_invalid = 验证码错误，请检查后重试。
error-totp_required = 请输入身份验证器中的验证码。
error-totp_used = 该验证码已使用，请等待身份验证器生成下一个。
error-two_factor_already_enabled = 双重验证已开启。
error-two_factor_not_set_up = 尚未设置双重验证。
error-withdrawals_paused = 安全设置变更后，发送、提现、NFT 交易、捐赠和查看卡号还将暂停 { $hours } 小时。
error-wrong_password = 密码错误。

unknown-device = 未知设备

mail-allowlist_address_added-subject = 您的白名单新增了一个地址
mail-allowlist_address_added-body =
    以下 { $network } 地址已加入您的地址簿：
    { $address }

    24 小时后该地址即可接收您账户的资金。如非本人添加，请删除该地址、修改密码并联系客服。
mail-allowlist_disabled-subject = 您的白名单将在 24 小时后关闭
mail-allowlist_disabled-body =
    24 小时后，您的 Sterna 账户将可以向任意地址发送。

    如非本人操作，请在“安全”中重新开启白名单、修改密码并联系客服。
mail-confirm_email-subject = 验证您的邮箱
mail-confirm_email-body =
    您的验证码是 { $code }

    请在 Sterna 应用中输入以验证邮箱。验证码 15 分钟内有效。

    如果您没有 Sterna 账户，请忽略此邮件。
mail-new_device-subject = 您的 Sterna 账户有新的登录
mail-new_device-body =
    您的账户在一台新设备上登录。

    设备：{ $device }
    IP 地址：{ $ipAddress }
    时间：{ $time }

    如非本人操作，请立即修改密码。该设备将被退出登录，提现也会暂停。
mail-password_changed-subject = 您的 Sterna 密码已修改
mail-password_changed-body =
    您的密码已修改。其他设备已退出登录，API 密钥已撤销，尚未发出的转账已取消。发送、提现、NFT 交易、捐赠和查看卡号将暂停 24 小时。

    如非本人操作，请在登录页面重置密码并联系客服。
mail-recovery_code_used-subject = 一个恢复码已被使用
mail-recovery_code_used-body =
    您的一个 Sterna 恢复码已被使用，该恢复码现已失效。

    如非本人操作，请修改密码、生成新的恢复码并联系客服。
mail-reset_password-subject = 重置您的 Sterna 密码
mail-reset_password-body =
    您的验证码是 { $code }

    请在 Sterna 应用中输入以设置新密码。验证码 15 分钟内有效。Sterna 绝不会向您索要验证码。

    如非本人操作，请忽略此邮件，您的密码不会改变。
mail-set_up_two_factor-subject = 设置双重验证
mail-set_up_two_factor-body =
    您的验证码是 { $code }

    请在 Sterna 应用中输入以绑定身份验证器。验证码 15 分钟内有效。Sterna 绝不会向您索要验证码。

    如非本人操作，可能有他人登录了您的账户，请立即修改密码。
mail-two_factor_disabled-subject = 双重验证已关闭
mail-two_factor_disabled-body =
    您的 Sterna 账户已关闭双重验证。尚未发出的转账已取消。发送、提现、NFT 交易、捐赠和查看卡号将暂停 24 小时。

    如非本人操作，请修改密码并联系客服。
mail-two_factor_enabled-subject = 双重验证已开启
mail-two_factor_enabled-body =
    从现在起，登录和发送都需要身份验证器中的验证码。其他设备已退出登录。

    如非本人操作，请立即联系客服。
mail-two_factor_reset-subject = 客服已重置您的双重验证
mail-two_factor_reset-body =
    Sterna 客服已关闭您账户的双重验证。您的设备已退出登录，API 密钥已撤销，尚未发出的转账已取消。发送、提现、NFT 交易、捐赠和查看卡号将暂停 24 小时。

    请使用密码登录，然后在“安全”中重新设置双重验证。

    如非本人申请，请立即在登录页面重置密码并联系客服。
