notification-recurring_bought-title = Bạn đã mua { $name }
