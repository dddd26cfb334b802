//! A Sterna Card with a few weeks of spends, for the login with holdings.

use chrono::TimeDelta;
use rust_decimal::{Decimal, dec};
use sterna_fakes::Fakes;
use sterna_server::{
    id::Id,
    spend_card::{
        self, CardAuthorization, CardRefund,
        MerchantCategory::{self, Dining, Entertainment, Groceries, Shopping, Transport, Travel},
    },
    state::AppState,
};

use super::past::PastState;
use crate::card_spends::get_issuer_card_id;

/// Hours ago, merchant, category and USD, oldest first. The flight costs more than the login holds.
const SPENDS: [(i64, &str, MerchantCategory, Decimal); 8] = [
    (410, "Harbour Cinema", Entertainment, dec!(14.50)),
    (330, "Fresh Market", Groceries, dec!(38.72)),
    (260, "Paper & Ink", Shopping, dec!(24.90)),
    (170, "Noodle House", Dining, dec!(21.40)),
    (120, "Skyline Air", Travel, dec!(4240)),
    (75, "City Rail", Transport, dec!(18)),
    (26, "Fresh Market", Groceries, dec!(62.15)),
    (2, "Corner Coffee", Dining, dec!(4.80)),
];
const FUNDING_SYMBOL: &str = "USDT";
const SHOPPING_REFUND_DELAY: TimeDelta = TimeDelta::days(2);

pub async fn seed_card(state: &AppState, fakes: &Fakes, user_id: Id) -> anyhow::Result<()> {
    let mut transaction = state.begin_write().await?;
    transaction.now = state.now() - TimeDelta::days(20);
    spend_card::insert_application(&mut transaction, user_id, FUNDING_SYMBOL).await?;
    transaction.commit().await?;
    spend_card::sync_spend_cards(state.clone()).await?;
    let card_id = get_issuer_card_id(state, user_id).await?;

    let past = PastState::open(state, fakes).await?;
    for (hours_ago, merchant, category, usd) in SPENDS {
        past.set_time_ago(TimeDelta::hours(hours_ago));
        past.publish_price(FUNDING_SYMBOL).await?;
        let mut transaction = past.state.begin_write().await?;
        let authorization = CardAuthorization {
            id: format!("seed-spend-{hours_ago}"),
            card_id: card_id.clone(),
            merchant: merchant.to_owned(),
            category,
            fiat_amount: usd.into(),
        };
        let decision = spend_card::authorize_spend(&mut transaction, &authorization).await?;
        if decision.approved && matches!(category, Shopping) {
            transaction.now = transaction.now + SHOPPING_REFUND_DELAY;
            let id = format!("seed-refund-{hours_ago}");
            let refund = CardRefund { id, authorization_id: authorization.id, fiat_amount: usd.into() };
            spend_card::refund_spend(&mut transaction, &refund).await?;
        }
        transaction.commit().await?;
    }
    past.close().await;
    Ok(())
}
