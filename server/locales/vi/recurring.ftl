error-above_daily_limit_usd = Mỗi ngày bạn có thể mua tối đa { $maximum } USD.
error-plan_card_removed = Thẻ của kế hoạch này đã bị xóa. Hãy chọn thẻ khác để tiếp tục.
error-too_many_plans = Bạn có thể có tối đa { $maximum } lệnh mua định kỳ. Hãy xóa bớt một lệnh.

notification-recurring_bought-title = Bạn đã mua { $name }
notification-recurring_bought-body = Lệnh mua định kỳ { $amount } USD đã thêm { $coins } { $symbol } vào ví của bạn.
notification-recurring_failed-title = Mua định kỳ không thành công
notification-recurring_failed-body =
    { $reason ->
        [card_declined] Thẻ bị từ chối nên không thể mua { $amount } USD { $name }. Chúng tôi sẽ thử lại vào ngày mai.
       *[other] Không thể mua { $amount } USD { $name }. Chúng tôi sẽ thử lại vào ngày mai.
    }
notification-recurring_paused-title = Mua định kỳ đã tạm dừng
notification-recurring_paused-body =
    { $reason ->
        [card_declined] Lệnh mua { $amount } USD { $name } thất bại ba lần liên tiếp. Hãy kiểm tra thẻ rồi tiếp tục trong ứng dụng.
       *[other] Lệnh mua { $amount } USD { $name } thất bại ba lần liên tiếp. Bạn có thể tiếp tục trong ứng dụng.
    }
