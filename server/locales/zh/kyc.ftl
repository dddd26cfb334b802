error-date_of_birth_invalid = 出生日期无效，请检查。
error-kyc_already_approved = 您已完成身份认证。
error-kyc_already_pending = 您的身份认证已在审核中。
error-kyc_already_reviewed = 该身份认证已审核。
error-kyc_own_submission = 您本人的身份认证须由其他管理员审核。
error-legal_name_invalid = 请输入证件上的完整姓名。
error-too_young = 须年满 { $age } 周岁才能使用 Sterna。

notification-kyc_approved-title = 认证已通过
notification-kyc_approved-body = 您的身份已确认，现在可以买入、卖出和发送加密货币了。
notification-kyc_rejected-title = 身份认证未通过
notification-kyc_rejected-body = 您可以在应用中重试。原因：{ $reason }
