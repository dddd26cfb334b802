error-order_not_cancellable = Bu emir artık iptal edilemez.
error-order_too_small = Emir tutarı en az { $minimum } USD olmalı.
error-price_off_tick = Fiyatı { $step } adımlarıyla girin.
error-price_out_of_range = { $minimum } ile { $maximum } USD arasında bir fiyat girin.
error-quantity_off_lot = Miktarı { $step } adımlarıyla girin.
error-stop_price_too_high = Satışta stop fiyatı güncel fiyatın ({ $price } USD) altında olmalı.
error-stop_price_too_low = Alışta stop fiyatı güncel fiyatın ({ $price } USD) üzerinde olmalı.
error-too_many_api_keys = { $maximum } API anahtarı sınırına ulaştınız. Önce birini iptal edin.
error-too_many_open_orders = Bu piyasada { $maximum } açık emir sınırına ulaştınız. Önce birini iptal edin.
error-trading_busy = Şu anda işlemler çok yoğun. Lütfen birazdan tekrar deneyin.

mail-api_key_created-subject = Sterna hesabınızda yeni API anahtarı
mail-api_key_created-body =
    Sterna hesabınızda “{ $name }” adlı API anahtarı oluşturuldu. Bu anahtarla çekim yapılamaz.

    Bu siz değilseniz anahtarı uygulamadan iptal edin ve şifrenizi değiştirin.
