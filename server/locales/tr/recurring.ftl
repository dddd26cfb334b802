notification-recurring_bought-title = { $name } satın aldınız
