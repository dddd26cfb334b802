error-date_of_birth_invalid = Doğum tarihinizi kontrol edin. Bu tarih geçerli değil.
error-kyc_already_approved = Kimliğiniz zaten doğrulandı.
error-kyc_already_pending = Kimliğinizi zaten inceliyoruz.
error-kyc_already_reviewed = Bu kimlik başvurusu zaten incelendi.
error-kyc_own_submission = Kendi başvurunuzu başka bir yönetici incelemeli.
error-legal_name_invalid = Ad ve soyadınızı kimliğinizde yazdığı gibi girin.
error-too_young = Sterna’yı kullanmak için en az { $age } yaşında olmalısınız.

notification-kyc_approved-title = Kimliğiniz doğrulandı
notification-kyc_approved-body = Kimliğiniz onaylandı. Artık kripto alabilir, satabilir ve gönderebilirsiniz.
notification-kyc_rejected-title = Kimliğiniz doğrulanamadı
notification-kyc_rejected-body = Uygulamadan tekrar deneyebilirsiniz. Neden: { $reason }
