notification-recurring_bought-title = Compraste { $name }
