notification-recurring_bought-title = Você comprou { $name }
