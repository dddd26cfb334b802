//! Tells users of their fired alerts, in batches, so that a market crash does not hold up the price feed.

use super::alert::{AlertDirection, RESOURCE};
use crate::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::ApiResult,
    id::Id,
    money::DecimalString,
    notifications::{self, NewNotification},
    state::AppState,
    stream,
    transaction::WriteTransaction,
};

const BATCH_SIZE: i64 = 100;

struct Firing {
    id: Id,
    user_id: Id,
    symbol: String,
    direction: AlertDirection,
    target: DecimalString,
    price: DecimalString,
}

pub async fn deliver_fired_alerts(state: AppState) -> ApiResult<()> {
    while sqlx::query!("SELECT id FROM alert_firings LIMIT 1").fetch_optional(state.readers()).await?.is_some() {
        let mut transaction = state.begin_write().await?;
        deliver_batch(&mut transaction).await?;
        transaction.commit().await?;
    }
    Ok(())
}

pub(super) async fn deliver_batch(transaction: &mut WriteTransaction) -> ApiResult<()> {
    let firings = sqlx::query_as!(
        Firing,
        r#"SELECT id, user_id, symbol, direction AS "direction: _", target AS "target: _", price AS "price: _"
           FROM alert_firings ORDER BY id LIMIT ?"#,
        BATCH_SIZE
    )
    .fetch_all(transaction.connection())
    .await?;
    let Some(last_firing) = firings.last() else { return Ok(()) };
    sqlx::query!("DELETE FROM alert_firings WHERE id <= ?", last_firing.id).execute(transaction.connection()).await?;

    for firing in &firings {
        notifications::notify(transaction, firing.user_id, firing.to_notification(&transaction.state)?).await?;
        stream::publish_change(transaction, firing.user_id, RESOURCE);
    }
    activity::record(transaction, &firings.iter().map(Firing::to_activity_event).collect::<Vec<_>>()).await
}

impl Firing {
    fn to_notification(&self, state: &AppState) -> ApiResult<NewNotification> {
        Ok(NewNotification {
            kind: match self.direction {
                AlertDirection::Above => "alert_above",
                AlertDirection::Below => "alert_below",
            },
            arguments: vec![
                ("name", state.catalog.get_asset(&self.symbol)?.name.as_str().into()),
                ("symbol", self.symbol.as_str().into()),
                ("target", self.target.into()),
                ("price", self.price.into()),
            ],
            link: format!("asset/{}", self.symbol),
            is_mailed: true,
        })
    }

    fn to_activity_event(&self) -> ActivityEvent {
        ActivityEvent {
            user_id: self.user_id,
            kind: match self.direction {
                AlertDirection::Above => ActivityKind::AlertAbove,
                AlertDirection::Below => ActivityKind::AlertBelow,
            },
            reference_id: self.id,
            status: ActivityStatus::Completed,
            symbol: self.symbol.clone(),
            amount: None,
            value_usd: None,
            details: ActivityDetails { price: Some(self.target), ..ActivityDetails::default() },
        }
    }
}
