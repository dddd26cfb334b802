notification-recurring_bought-title = 已买入 { $name }
