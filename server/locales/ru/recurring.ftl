notification-recurring_bought-title = Вы купили { $name }
