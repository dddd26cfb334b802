notification-recurring_bought-title = { $name } 매수 완료
